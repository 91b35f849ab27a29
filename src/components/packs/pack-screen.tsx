import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { hasErrorCode } from '@/api/api-error';
import { usePack, type Pack } from '@/api/packs';
import { useCommonStrings } from '@/components/common/common.i18n';
import { QueryView } from '@/components/common/query-view';
import { CrownCount } from '@/components/game/crown-count';
import { useRankingStrings } from '@/components/game/rankings.i18n';
import { useSession } from '@/stores/session-store';
import { Card } from '@/ui/card';
import { MascotAvatar } from '@/ui/drawings/mascot';
import { EmptyState } from '@/ui/empty-state';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Page } from '@/ui/page';
import { Section } from '@/ui/section-header';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';

import { PackEmblem } from './pack-emblem';
import { PackMembership } from './pack-membership';
import { usePackStrings } from './packs.i18n';

function PackDetails({ pack }: { pack: Pack }): ReactElement {
  const t = usePackStrings();
  const tRanking = useRankingStrings();
  const myId = useSession()?.userId;
  const { name, rank, crownsMonth, members, memberCount, maxMemberCount } = pack;
  return (
    <>
      <Card style={styles.summary}>
        <PackEmblem name={name} size={88} />
        <Text role="heading" variant="figure" align="center">
          {name}
        </Text>
        <CrownCount crowns={crownsMonth} variant="display" />
        {rank !== null && <Tag tone="gold" icon="podium" label={t('monthRank', { rank })} />}
      </Card>
      <Section title={t('members')} hint={`${memberCount}/${maxMemberCount}`}>
        <ListGroup>
          {members.map((member) => (
            <ListRow
              key={member.id}
              leading={<MascotAvatar id={member.mascotId} />}
              title={member.displayName}
              subtitle={member.id === myId ? tRanking('you') : undefined}
              trailing={<CrownCount crowns={member.crownsMonth} />}
            />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}

export function PackScreen(): ReactElement {
  const t = usePackStrings();
  const tCommon = useCommonStrings();
  const { packId } = useLocalSearchParams<{ packId: string }>();
  const query = usePack(packId);
  const isDeleted = hasErrorCode(query.error, 'NOT_FOUND');
  return (
    <Page
      title={t('pack')}
      backLabel={tCommon('back')}
      footer={!isDeleted && query.data && <PackMembership pack={query.data} />}
    >
      {isDeleted ? (
        <EmptyState mascotId="cat" mood="sad" title={t('gone')} />
      ) : (
        <QueryView query={query}>{(pack) => <PackDetails pack={pack} />}</QueryView>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
    backgroundColor: colors.mapLand,
  },
});
