import type { ReactElement } from 'react';

import { IconButton } from '@/ui/icon-button';
import { showToast } from '@/ui/toast-store';
import { colors } from '@/ui/tokens';

import { useStatusLayer, useStatusLayerStore } from './status-layer-store';
import { useTrafficStrings } from './traffic.i18n';

export function StatusLayerToggle(): ReactElement | null {
  const t = useTrafficStrings();
  const { isAvailable, isVisible } = useStatusLayer();
  if (!isAvailable) {
    return null;
  }
  return (
    <IconButton
      variant="floating"
      icon={isVisible ? 'layers' : 'layers-outline'}
      color={isVisible ? colors.warning : colors.text}
      label={t(isVisible ? 'showLineColors' : 'showStatuses')}
      onPress={() => {
        useStatusLayerStore.setState({ isEnabled: !isVisible });
        showToast(t(isVisible ? 'lineColorsShown' : 'statusesShown'));
      }}
    />
  );
}
