import { useState, type ReactElement } from 'react';

import { useMe } from '@/api/me';
import { useJoinPack, useLeavePack, type Pack } from '@/api/packs';
import { useCommonStrings } from '@/components/common/common.i18n';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useRequireSignIn } from '@/hooks/use-require-sign-in';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { playSuccessHaptic } from '@/ui/haptics';
import { navigateBack } from '@/ui/navigate-back';
import { showToast } from '@/ui/toast-store';

import { usePackStrings } from './packs.i18n';

function LeaveButton({ pack }: { pack: Pack }): ReactElement {
  const t = usePackStrings();
  const tCommon = useCommonStrings();
  const getErrorMessage = useErrorMessage();
  const { mutate: leavePack, isPending } = useLeavePack(pack.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmLeaving(): void {
    leavePack(undefined, {
      onSettled: () => setIsConfirming(false),
      onError: (error) => showToast(getErrorMessage(error), 'danger'),
      onSuccess: () => {
        showToast(t('left'));
        navigateBack();
      },
    });
  }

  return (
    <>
      <Button variant="secondary" label={t('leave')} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        isLoading={isPending}
        title={t('leaveTitle', { name: pack.name })}
        message={t(pack.memberCount === 1 ? 'leaveLastHint' : 'leaveHint')}
        confirmLabel={t('confirmLeave')}
        cancelLabel={tCommon('cancel')}
        onConfirm={confirmLeaving}
        onCancel={() => setIsConfirming(false)}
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

  if (myPackId === pack.id) return <LeaveButton pack={pack} />;
  if (pack.memberCount >= pack.maxMemberCount && !isPending) {
    return <Banner tone="warning" message={t('fullHint')} />;
  }
  if (myPackId) return <Banner message={t('otherPackHint')} />;
  return (
    <Button label={t('join')} isLoading={isPending} onPress={() => requireSignIn(submitJoining)} />
  );
}
