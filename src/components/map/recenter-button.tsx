import { useState } from 'react';
import type { ReactElement } from 'react';

import type { Network } from '@/api/schemas';
import { useCommonStrings } from '@/components/common/common.i18n';
import { usePosition } from '@/hooks/use-position';
import { isWithinBounds } from '@/lib/geo';
import { useServices } from '@/services/services-context';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { IconButton } from '@/ui/icon-button';
import { showToast } from '@/ui/toast-store';
import { colors } from '@/ui/tokens';

import { useMapStrings } from './map.i18n';

interface RecenterButtonProps {
  network: Network;
  onRecenter: () => void;
}

export function RecenterButton({ network, onRecenter }: RecenterButtonProps): ReactElement {
  const t = useMapStrings();
  const tCommon = useCommonStrings();
  const { location } = useServices();
  const { permission, position, requestPermission } = usePosition();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  async function handlePress(): Promise<void> {
    onRecenter();
    if (permission !== 'granted') {
      setIsDialogVisible((await requestPermission()) === 'denied');
    } else if (position === null) {
      showToast(t('locating'));
    } else if (!isWithinBounds(position, network.bounds)) {
      showToast(t('outsideNetwork', { name: network.name }));
    }
  }

  return (
    <>
      <IconButton
        variant="floating"
        icon={position === null ? 'crosshairs-question' : 'crosshairs-gps'}
        color={position === null ? colors.textMuted : colors.info}
        label={t('recenter')}
        onPress={() => void handlePress()}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title={t('locationOffTitle')}
        message={t('locationOffMessage')}
        confirmLabel={t('openSettings')}
        cancelLabel={tCommon('cancel')}
        onCancel={() => setIsDialogVisible(false)}
        onConfirm={() => {
          setIsDialogVisible(false);
          void location.openSettings();
        }}
      />
    </>
  );
}
