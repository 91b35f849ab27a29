import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { POSITION_ENDPOINT } from '@/api/journeys';
import { usePosition } from '@/hooks/use-position';
import { Card } from '@/ui/card';
import { Divider } from '@/ui/divider';
import { playSelectionHaptic } from '@/ui/haptics';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { colors, fontFamilies, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { openEndpointPicker, updateSearch } from './journey-navigation';
import type { EndpointRole, JourneySearch } from './journey-search';
import { useJourneyStrings } from './journeys.i18n';
import { useJourneyLabels } from './use-journey-labels';

const ICON_SIZE = 20;

interface EndpointFieldProps {
  search: JourneySearch;
  role: EndpointRole;
}

function EndpointField({ search, role }: EndpointFieldProps): ReactElement {
  const t = useJourneyStrings();
  const { formatEndpoint } = useJourneyLabels();
  const { permission } = usePosition();
  const endpoint = search[role];
  const isPosition = endpoint?.value === POSITION_ENDPOINT;
  const isFilled = endpoint !== null && (!isPosition || permission === 'granted');
  const text = isFilled ? formatEndpoint(endpoint) : t(`${role}.empty`);
  const originColor = isFilled && isPosition ? colors.userPosition : colors.text;
  return (
    <Touchable
      aria-label={`${t(role)}, ${text}`}
      feedback="highlight"
      onPress={() => openEndpointPicker(search, role)}
      style={styles.field}
    >
      <Icon
        name={role === 'origin' ? 'record-circle-outline' : 'map-marker'}
        size={ICON_SIZE}
        color={role === 'origin' ? originColor : colors.danger}
      />
      <Text
        variant="bodyLarge"
        color={isFilled ? 'text' : 'textMuted'}
        numberOfLines={2}
        style={styles.text}
      >
        {text}
      </Text>
    </Touchable>
  );
}

export function EndpointForm({ search }: { search: JourneySearch }): ReactElement {
  const t = useJourneyStrings();
  const { origin, destination } = search;

  function swapEndpoints(): void {
    if (destination) {
      playSelectionHaptic();
      updateSearch({ ...search, origin: destination, destination: origin });
    }
  }

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.fields}>
        <EndpointField search={search} role="origin" />
        <Divider inset={spacing.lg + ICON_SIZE + spacing.md} />
        <EndpointField search={search} role="destination" />
      </View>
      <IconButton
        icon="swap-vertical"
        variant="filled"
        label={t('swap')}
        isDisabled={destination === null}
        onPress={swapEndpoints}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingRight: spacing.md },
  fields: { flex: 1 },
  field: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1, fontFamily: fontFamilies.medium },
});
