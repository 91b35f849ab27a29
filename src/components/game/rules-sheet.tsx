import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCommonStrings } from '@/components/common/common.i18n';
import { Banner } from '@/ui/banner';
import { AchievementBadge } from '@/ui/drawings/achievement-badge';
import { Crown } from '@/ui/drawings/crown';
import { FleezToken } from '@/ui/drawings/fleez-token';
import { Mascot } from '@/ui/drawings/mascot';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

import { useGameStrings } from './game.i18n';
import { useRulesStrings } from './rules.i18n';

const DRAWING_SIZE = 48;

const RULES = [
  { key: 'stake', drawing: <FleezToken size={DRAWING_SIZE} /> },
  { key: 'verdict', drawing: <Mascot id="owl" size={DRAWING_SIZE} /> },
  { key: 'payout', drawing: <Crown size={DRAWING_SIZE} /> },
  {
    key: 'month',
    drawing: <AchievementBadge code="monthly_winner" isEarned size={DRAWING_SIZE} />,
  },
] as const;

export function RulesSheet(): ReactElement {
  const t = useRulesStrings();
  const tGame = useGameStrings();
  const tCommon = useCommonStrings();
  return (
    <Sheet title={tGame('rules')} closeLabel={tCommon('close')}>
      {RULES.map(({ key, drawing }) => (
        <View key={key} style={styles.rule}>
          {drawing}
          <View style={styles.texts}>
            <Text role="heading" variant="headline">
              {t(`${key}.title`)}
            </Text>
            <Text color="textSecondary">{t(`${key}.text`)}</Text>
          </View>
        </View>
      ))}
      <Banner tone="success" icon="cash-off" message={t('noMoney')} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rule: { flexDirection: 'row', gap: spacing.lg },
  texts: { flex: 1, gap: spacing.xxs },
});
