import type { ReactElement } from 'react';

import { useCommonStrings } from '@/components/common/common.i18n';
import { useRequireSignIn } from '@/hooks/use-require-sign-in';
import { useSession } from '@/stores/session-store';
import { EmptyState } from '@/ui/empty-state';
import { Page } from '@/ui/page';

import { useSignInStrings } from './sign-in.i18n';

interface SignedInPageProps {
  title: string;
  children: ReactElement;
}

/** Mounts `children` only with a session. A link or an expired session can lead here without one. */
export function SignedInPage({ title, children }: SignedInPageProps): ReactElement {
  const t = useSignInStrings();
  const tCommon = useCommonStrings();
  const requireSignIn = useRequireSignIn();
  if (useSession() !== null) {
    return children;
  }
  return (
    <Page title={title} backLabel={tCommon('back')}>
      <EmptyState
        title={t('required')}
        action={{ label: t('signIn'), onPress: () => requireSignIn(() => undefined) }}
      />
    </Page>
  );
}
