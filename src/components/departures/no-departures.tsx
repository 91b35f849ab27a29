import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Departure } from '@/api/departures';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Section } from '@/ui/section-header';
import { spacing } from '@/ui/tokens';

import { DepartureRow } from './departure-row';
import { useDepartureStrings } from './departures.i18n';

interface NoDeparturesProps {
  hasStopInRange: boolean;
  firstDeparture: Departure | null;
  now: Date;
  /** Given when filters are set. */
  onClearFilters?: () => void;
}

/** Says why nothing leaves in the next hour, and what to do next. */
export function NoDepartures({
  hasStopInRange,
  firstDeparture,
  now,
  onClearFilters,
}: NoDeparturesProps): ReactElement {
  const t = useDepartureStrings();
  const clearAction = onClearFilters && { label: t('showAll'), onPress: onClearFilters };
  if (!hasStopInRange) {
    return (
      <EmptyState
        title={t('noStopTitle')}
        message={t('noStopMessage')}
        action={{ label: t('pickStop'), icon: 'magnify', onPress: () => router.push('/pick-stop') }}
      />
    );
  }
  if (firstDeparture === null) {
    return clearAction ? (
      <EmptyState mascotId="cat" title={t('noMatchTitle')} action={clearAction} />
    ) : (
      <EmptyState mood="sad" title={t('noServiceTitle')} message={t('noServiceMessage')} />
    );
  }
  return (
    <EmptyState
      mood="sleepy"
      title={t(clearAction ? 'noMatchTitle' : 'serviceEndedTitle')}
      message={t('serviceEndedMessage')}
      secondaryAction={clearAction}
    >
      <View style={styles.firstDeparture}>
        <Section title={t('firstDeparture')}>
          <Card isPadded={false}>
            <DepartureRow departure={firstDeparture} now={now} hasStopName />
          </Card>
        </Section>
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  firstDeparture: { alignSelf: 'stretch', paddingTop: spacing.sm },
});
