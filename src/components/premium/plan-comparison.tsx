import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/ui/card';
import { withAlpha } from '@/ui/color';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';

import { usePaywallStrings } from './paywall.i18n';

const EXTENDED_FEATURES = ['alerts', 'mascots'] as const;
const FREE_FEATURES = ['transit', 'community'] as const;

interface PlanCellsProps {
  free: ReactNode;
  premium: ReactNode;
}

function PlanCells({ free, premium }: PlanCellsProps): ReactElement {
  return (
    <>
      <View style={styles.cell}>{free}</View>
      <View style={[styles.cell, styles.premiumCell]}>{premium}</View>
    </>
  );
}

interface FeatureRowProps extends PlanCellsProps {
  name: string;
  accessibilityLabel: string;
}

function FeatureRow({ name, accessibilityLabel, ...cells }: FeatureRowProps): ReactElement {
  return (
    <View accessible role="group" aria-label={accessibilityLabel} style={styles.row}>
      <View style={styles.name}>
        <Text variant="label">{name}</Text>
      </View>
      <PlanCells {...cells} />
    </View>
  );
}

export function PlanComparison(): ReactElement {
  const t = usePaywallStrings();
  return (
    <Card isPadded={false} style={styles.table}>
      <View aria-hidden style={styles.header}>
        <View style={styles.name} />
        <PlanCells
          free={
            <Text variant="overline" color="textMuted" align="center">
              {t('freePlan')}
            </Text>
          }
          premium={
            <Text variant="overline" color="gold" align="center">
              {t('premiumPlan')}
            </Text>
          }
        />
      </View>
      {EXTENDED_FEATURES.map((feature) => {
        const name = t(`feature.${feature}`);
        const values = { free: t(`free.${feature}`), premium: t(`premium.${feature}`) };
        return (
          <FeatureRow
            key={feature}
            name={name}
            accessibilityLabel={t('extendedFeature', { name, ...values })}
            free={
              <Text color="textSecondary" align="center">
                {values.free}
              </Text>
            }
            premium={
              <Text variant="label" color="gold" align="center">
                {values.premium}
              </Text>
            }
          />
        );
      })}
      {FREE_FEATURES.map((feature) => (
        <FeatureRow
          key={feature}
          name={t(`feature.${feature}`)}
          accessibilityLabel={t('freeFeature', { name: t(`feature.${feature}`) })}
          free={<Icon name="check" color={colors.textSecondary} />}
          premium={<Icon name="check-bold" color={colors.gold} />}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { overflow: 'hidden' },
  header: { flexDirection: 'row' },
  row: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.borderSoft },
  name: {
    width: '42%',
    justifyContent: 'center',
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.md },
  premiumCell: { backgroundColor: withAlpha(colors.gold, 0.1) },
});
