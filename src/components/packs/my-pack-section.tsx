import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMe } from '@/api/me';
import { usePack } from '@/api/packs';
import { SectionQueryView } from '@/components/common/section-query-view';
import { useRankingStrings } from '@/components/game/rankings.i18n';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Mascot } from '@/ui/drawings/mascot';
import { ListGroup } from '@/ui/list-row';
import { Section } from '@/ui/section-header';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

import { PackRow } from './pack-row';
import { usePackStrings } from './packs.i18n';

function openPacks(): void {
  router.push('/packs');
}

function MyPack({ packId }: { packId: string }): ReactElement {
  const t = usePackStrings();
  const tRanking = useRankingStrings();
  const query = usePack(packId);
  return (
    <Section title={t('myPack')} action={{ label: t('seeAll'), onPress: openPacks }}>
      <SectionQueryView query={query} skeletonHeight={64}>
        {({ rank, ...pack }) => (
          <ListGroup>
            <PackRow pack={pack} note={rank === null ? undefined : tRanking('rank', { rank })} />
          </ListGroup>
        )}
      </SectionQueryView>
    </Section>
  );
}

export function MyPackSection(): ReactElement {
  const t = usePackStrings();
  const packId = useMe().data?.packId;
  if (packId) {
    return <MyPack packId={packId} />;
  }
  return (
    <Section title={t('myPack')}>
      <Card>
        <View style={styles.mascots}>
          <Mascot id="sparrow" size={56} />
          <Mascot id="cat" mood="celebrating" size={72} />
          <Mascot id="hedgehog" size={56} />
        </View>
        <View style={styles.texts}>
          <Text variant="title" align="center">
            {t('noPack')}
          </Text>
          <Text color="textMuted" align="center">
            {t('noPackHint')}
          </Text>
        </View>
        <Button variant="secondary" label={t('find')} onPress={openPacks} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  mascots: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
  texts: { gap: spacing.xs },
});
