import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLinesWithIds } from '@/api/lines';
import { useFavorites } from '@/stores/favorites-store';
import { Card } from '@/ui/card';
import { Divider } from '@/ui/divider';

import { CommuteJourney } from './commute-journey';
import { FavoriteStatuses } from './favorite-statuses';

/** The map's card. A rider with no favourite line and no commute sees none. */
export function CommuteCard(): ReactElement | null {
  const { lineIds, home, work } = useFavorites();
  const lines = useLinesWithIds(lineIds);
  const hasLines = lines.length > 0;
  const hasCommute = home !== null && work !== null;
  if (!hasLines && !hasCommute) {
    return null;
  }
  return (
    <Card variant="floating" isPadded={false} style={[styles.card, hasCommute && styles.wide]}>
      {hasLines && <FavoriteStatuses lines={lines} />}
      {hasLines && hasCommute && <Divider />}
      {hasCommute && <CommuteJourney home={home} work={work} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
  wide: { flexBasis: 260 },
});
