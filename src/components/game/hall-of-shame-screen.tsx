import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHallOfShame } from '@/api/game';
import { useCurrentNetwork } from '@/api/networks';
import { useCommonStrings } from '@/components/common/common.i18n';
import { QueryView } from '@/components/common/query-view';
import { useFormatters } from '@/hooks/use-formatters';
import { Chip, ChipRow } from '@/ui/chip';
import { Page } from '@/ui/page';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

import { HallOfShameCard } from './hall-of-shame-card';
import { useRankingStrings } from './rankings.i18n';

export function HallOfShameScreen(): ReactElement {
  const t = useRankingStrings();
  const tCommon = useCommonStrings();
  const { formatMonth } = useFormatters();
  const network = useCurrentNetwork();
  const [chosenMonth, setChosenMonth] = useState<string>();
  const { publishedMonths = [] } = useHallOfShame().data ?? {};
  const query = useHallOfShame(chosenMonth);
  return (
    <Page title={t('hallOfShame')} subtitle={network?.name} backLabel={tCommon('back')}>
      {publishedMonths.length > 0 && (
        <View style={styles.months}>
          <ChipRow>
            {publishedMonths.map((month) => (
              <Chip
                key={month}
                role="radio"
                label={formatMonth(month)}
                isSelected={month === (chosenMonth ?? publishedMonths[0])}
                onPress={() => setChosenMonth(month)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <QueryView query={query}>{({ items }) => <HallOfShameCard entries={items} />}</QueryView>
      <Text color="textMuted" align="center">
        {t('hallExplanation')}
      </Text>
    </Page>
  );
}

const styles = StyleSheet.create({
  months: { marginHorizontal: -spacing.lg, marginBottom: -spacing.md },
});
