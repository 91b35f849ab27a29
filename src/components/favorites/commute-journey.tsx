import { router, useIsFocused } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCoordinates, listRideLegs, useJourneys } from '@/api/journeys';
import { useCommonStrings } from '@/components/common/common.i18n';
import { useLineLabels } from '@/components/common/use-line-labels';
import { useDataAge } from '@/hooks/use-data-age';
import { useNow } from '@/hooks/use-now';
import { usePosition } from '@/hooks/use-position';
import { formatTimeOfDay } from '@/lib/paris-time';
import type { AddressRole, SavedAddress } from '@/stores/favorites-store';
import { IconButton } from '@/ui/icon-button';
import { LineBadge } from '@/ui/line-badge';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { getDefaultDestination, getOppositeRole } from './commute-direction';
import { useFavoriteStrings } from './favorites.i18n';

/** The next departure between home and work, with a button that reverses the direction. */
export function CommuteJourney(addresses: Record<AddressRole, SavedAddress>): ReactElement {
  const t = useFavoriteStrings();
  const tCommon = useCommonStrings();
  const { formatLineName } = useLineLabels();
  const now = useNow();
  const defaultRole = getDefaultDestination(addresses, usePosition().position, now);
  // A reversal lapses when the default changes, as it does once the rider has arrived.
  const [reversedRole, setReversedRole] = useState<AddressRole | null>(null);
  const isReversed = reversedRole === defaultRole;
  const destinationRole = isReversed ? getOppositeRole(defaultRole) : defaultRole;
  const origin = addresses[getOppositeRole(destinationRole)];
  const destination = addresses[destinationRole];

  const request = { from: formatCoordinates(origin), to: formatCoordinates(destination) };
  const query = useJourneys(request, { isVisible: useIsFocused(), isPublic: true });
  const age = useDataAge(query);
  // A walk can start at any time, whatever its `departureAt`.
  const journey = query.data?.items.find(
    (option) => listRideLegs(option).length === 0 || new Date(option.departureAt) >= now,
  );
  const firstLine = journey && listRideLegs(journey).at(0)?.line;

  function getHeadline(): string {
    if (journey) {
      return t('departure', { time: formatTimeOfDay(journey.departureAt) });
    }
    if (query.error !== null) {
      return t('unavailable');
    }
    return query.data?.items.length === 0 ? t('noJourney') : tCommon('loading');
  }

  const direction = t(`toward.${destinationRole}`);
  const headline = getHeadline();
  const arrival = journey && t('arrival', { time: formatTimeOfDay(journey.arrivalAt) });
  const updated = journey && age && t('updated', { age });
  const labelParts = [
    direction,
    headline,
    firstLine && formatLineName(firstLine),
    arrival,
    updated,
  ];
  const params = { ...request, fromName: origin.name, toName: destination.name };
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        feedback="highlight"
        onPress={() => router.push({ pathname: '/journeys', params })}
        style={styles.journey}
      >
        <View style={styles.headline}>
          {firstLine && <LineBadge line={firstLine} size="small" />}
          <Text variant="headline" color={journey ? 'text' : 'textMuted'} isTabular>
            {headline}
          </Text>
        </View>
        <Text variant="caption" color="textSecondary" isTabular>
          {[direction, arrival].filter(Boolean).join(' · ')}
        </Text>
        {updated && (
          <Text variant="caption" color="warning">
            {updated}
          </Text>
        )}
      </Touchable>
      <IconButton
        icon="swap-vertical"
        color={colors.textSecondary}
        label={t('reverse')}
        onPress={() => setReversedRole(isReversed ? null : defaultRole)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  journey: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
