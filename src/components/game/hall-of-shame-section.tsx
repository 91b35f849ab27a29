import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useHallOfShame } from '@/api/game';
import { SectionQueryView } from '@/components/common/section-query-view';
import { useFormatters } from '@/hooks/use-formatters';
import { Section } from '@/ui/section-header';

import { HallOfShameCard } from './hall-of-shame-card';
import { useRankingStrings } from './rankings.i18n';

export function HallOfShameSection(): ReactElement {
  const t = useRankingStrings();
  const { formatMonth } = useFormatters();
  const query = useHallOfShame();
  const { month = null, publishedMonths = [] } = query.data ?? {};
  const action = { label: t('earlierMonths'), onPress: () => router.push('/hall-of-shame') };
  return (
    <Section
      title={t('hallOfShame')}
      hint={month === null ? undefined : formatMonth(month)}
      action={publishedMonths.length > 1 ? action : undefined}
    >
      <SectionQueryView query={query} skeletonHeight={380}>
        {({ items }) => <HallOfShameCard entries={items} />}
      </SectionQueryView>
    </Section>
  );
}
