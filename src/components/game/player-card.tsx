import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAchievements } from '@/api/badges';
import { useMe } from '@/api/me';
import type { User } from '@/api/schemas';
import { useMascotSize } from '@/components/common/use-mascot-size';
import { useFormatters } from '@/hooks/use-formatters';
import { useSession } from '@/stores/session-store';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Crown } from '@/ui/drawings/crown';
import { FleezToken } from '@/ui/drawings/fleez-token';
import { Mascot } from '@/ui/drawings/mascot';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';

import { useGameStrings } from './game.i18n';
import { useGameLabels } from './use-game-labels';

const CURRENCY_SIZE = 26;

interface BalanceProps {
  drawing: ReactNode;
  value: number;
  unit: string;
  label: string;
}

function Balance({ drawing, value, unit, label }: BalanceProps): ReactElement {
  const { formatNumber } = useFormatters();
  return (
    <View accessible role="group" aria-label={label}>
      <View style={styles.figure}>
        {drawing}
        <Text variant="figure" isTabular>
          {formatNumber(value)}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary" style={styles.unit}>
        {unit}
      </Text>
    </View>
  );
}

function SignedInCard({ user }: { user: User }): ReactElement {
  const t = useGameStrings();
  const mascotSize = useMascotSize();
  const { formatFleez, formatCrowns } = useGameLabels();
  const streakDayCount = useAchievements().data?.streakDayCount ?? 0;
  return (
    <Card style={[styles.card, styles.row]}>
      <Mascot
        id={user.mascotId}
        mood={user.fleezBalance > 0 ? 'happy' : 'sleepy'}
        size={mascotSize}
      />
      <View style={styles.texts}>
        <View style={styles.identity}>
          <Text variant="headline">{user.displayName}</Text>
          {streakDayCount > 1 && (
            <Tag tone="warning" icon="fire" label={t('streak', { count: streakDayCount })} />
          )}
        </View>
        <View style={styles.balances}>
          <Balance
            drawing={<FleezToken size={CURRENCY_SIZE} />}
            value={user.fleezBalance}
            unit={t('fleezUnit')}
            label={formatFleez(user.fleezBalance)}
          />
          <Balance
            drawing={<Crown size={CURRENCY_SIZE} />}
            value={user.crownsMonth}
            unit={t('crownsUnit')}
            label={`${formatCrowns(user.crownsMonth)} ${t('crownsUnit')}`}
          />
        </View>
      </View>
    </Card>
  );
}

function SignedOutCard(): ReactElement {
  const t = useGameStrings();
  const mascotSize = useMascotSize();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Mascot id="pigeon" mood="celebrating" size={mascotSize} />
        <View style={styles.texts}>
          <Text variant="title">{t('pitchTitle')}</Text>
          <Text color="textSecondary">{t('pitch')}</Text>
        </View>
      </View>
      <Button variant="secondary" label={t('signIn')} onPress={() => router.push('/sign-in')} />
    </Card>
  );
}

export function PlayerCard(): ReactElement | undefined {
  const user = useMe().data;
  if (useSession() === null) {
    return <SignedOutCard />;
  }
  return user && <SignedInCard user={user} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, backgroundColor: colors.mapLand },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  identity: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  balances: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  figure: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  unit: { marginLeft: CURRENCY_SIZE + spacing.xs },
});
