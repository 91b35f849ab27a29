import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactElement } from 'react';

import { signOut } from '@/api/account';
import type { SentCode } from '@/api/account';
import { useMe } from '@/api/me';
import { useFinishSignIn } from '@/hooks/use-require-sign-in';
import { playSuccessHaptic } from '@/ui/haptics';

import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { NameStep } from './name-step';

export function SignInScreen(): ReactElement {
  const { data: me } = useMe();
  const finishSignIn = useFinishSignIn();
  const [sentCode, setSentCode] = useState<SentCode>();
  const [step, setStep] = useState<'email' | 'code' | 'name'>('email');
  const isComplete = me?.hasAcceptedTerms === true;
  // The last step stays on screen while the page closes.
  if (me?.hasAcceptedTerms === false && step !== 'name') {
    setStep('name');
  }

  const onComplete = useEffectEvent(() => {
    playSuccessHaptic();
    finishSignIn();
  });
  useEffect(() => {
    if (isComplete) {
      onComplete();
    }
  }, [isComplete]);

  if (step === 'name' && me) {
    return (
      <NameStep
        onChangeEmail={() => {
          setSentCode(undefined);
          signOut();
        }}
      />
    );
  }
  if (step === 'code' && sentCode) {
    return (
      <CodeStep sentCode={sentCode} onResent={setSentCode} onChangeEmail={() => setStep('email')} />
    );
  }
  return (
    <EmailStep
      previousCode={sentCode}
      onSent={(newCode) => {
        setSentCode(newCode);
        setStep('code');
      }}
    />
  );
}
