import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Departure } from '@/api/departures';
import { Tag } from '@/ui/tag';
import { spacing } from '@/ui/tokens';

import { useDepartureStrings } from './departures.i18n';
import { useDepartureLabels } from './use-departure-labels';

interface DepartureTagsProps {
  departure: Departure;
  /** A row shows air conditioning as an icon instead. */
  hasAirConditioningTag?: boolean;
}

export function DepartureTags({
  departure,
  hasAirConditioningTag = false,
}: DepartureTagsProps): ReactElement | null {
  const t = useDepartureStrings();
  const { formatDelay } = useDepartureLabels();
  const { delayMin, track, shortTrain, airConditioned, cancelled } = departure;
  const delay = formatDelay(delayMin);
  const isAirConditioningShown = hasAirConditioningTag && airConditioned !== null;
  if (cancelled || !(delay || track || shortTrain || isAirConditioningShown)) {
    return null;
  }
  return (
    <View style={styles.tags}>
      {delay !== undefined && <Tag label={delay} tone={delayMin > 0 ? 'warning' : 'info'} />}
      {track !== null && <Tag label={t('track', { track })} />}
      {shortTrain && <Tag label={t('shortTrain')} />}
      {isAirConditioningShown && (
        <Tag
          label={t(airConditioned ? 'airConditioned' : 'notAirConditioned')}
          icon={airConditioned ? 'snowflake' : 'snowflake-off'}
          tone={airConditioned ? 'info' : 'neutral'}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: spacing.xs },
});
