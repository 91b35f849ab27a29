import { useState, type ReactElement } from 'react';

import { useMe } from '@/api/me';
import { useJoinPack, useLeavePack, type Pack } from '@/api/packs';
import { MutationDialog } from '@/components/common/mutation-dialog';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useRequireSignIn } from '@/hooks/use-require-sign-in';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { playSuccessHaptic } from '@/ui/haptics';
import { navigateBack } from '@/ui/navigate-back';
import { showToast } from '@/ui/toast-store';

import { usePackStrings } from './packs.i18n';

function LeaveButton({ pack }: { pack: Pack }): ReactElement {
  const t = usePackStrings();
  const leaving = useLeavePack(pack.id);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant="secondary" label={t('leave')} onPress={() => setIsConfirming(true)} />
      <MutationDialog
        isVisible={isConfirming}
        title={t('leaveTitle', { name: pack.name })}
        message={t(pack.memberCount === 1 ? 'leaveLastHint' : 'leaveHint')}
        confirmLabel={t('confirmLeave')}
        successMessage={t('left')}
        mutation={leaving}
        onClose={() => setIsConfirming(false)}
        onSuccess={navigateBack}
      />
    </>
  );
}

/** The button to join or leave `pack`, or the reason why the rider cannot join it. */
export function PackMembership({ pack }: { pack: Pack }): ReactElement {
  const t = usePackStrings();
  const getErrorMessage = useErrorMessage();
  const requireSignIn = useRequireSignIn();
  const myPackId = useMe().data?.packId;
  const { mutate: joinPack, isPending } = useJoinPack(pack.id);

  function submitJoining(): void {
    joinPack(undefined, {
      onError: (error) => showToast(getErrorMessage(error), 'danger'),
      onSuccess: () => {
        playSuccessHaptic();
        showToast(t('joined'), 'success');
      },
    });
  }

  if (myPackId === pack.id) {
    return <LeaveButton pack={pack} />;
  }
  if (pack.memberCount >= pack.maxMemberCount && !isPending) {
    return <Banner tone="warning" message={t('fullHint')} />;
  }
  if (myPackId) {
    return <Banner message={t('otherPackHint')} />;
  }
  return (
    <Button label={t('join')} isLoading={isPending} onPress={() => requireSignIn(submitJoining)} />
  );
}
