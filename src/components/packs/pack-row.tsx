import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { PackSummary } from '@/api/packs';
import { CrownCount } from '@/components/game/crown-count';
import { ListRow } from '@/ui/list-row';

import { PackEmblem } from './pack-emblem';
import { usePackStrings } from './packs.i18n';

export function PackRow({ pack, note }: { pack: PackSummary; note?: string }): ReactElement {
  const t = usePackStrings();
  const { id, name, crownsMonth, memberCount, maxMemberCount } = pack;
  const details = [
    t('memberCount', { memberCount, maxMemberCount }),
    note ?? (memberCount >= maxMemberCount ? t('full') : undefined),
  ];
  return (
    <ListRow
      leading={<PackEmblem name={name} size={40} />}
      title={name}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<CrownCount crowns={crownsMonth} variant="label" />}
      hasChevron={false}
      onPress={() => router.push(`/packs/${id}`)}
    />
  );
}
