import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Report, Schemas } from '@/api/schemas';
import { useCommonStrings } from '@/components/common/common.i18n';
import { QueryView } from '@/components/common/query-view';
import { Banner } from '@/ui/banner';
import { Card } from '@/ui/card';
import { getVisibleColor } from '@/ui/color';
import { Section } from '@/ui/section-header';
import { SkeletonList } from '@/ui/skeleton';
import { spacing } from '@/ui/tokens';

import { layOutDiagram } from './diagram-layout';
import { DiagramStop } from './diagram-stop';
import { useLineStrings } from './line.i18n';

type LineDetail = Schemas['LineDetail'];

interface StopsSectionProps {
  query: UseQueryResult<LineDetail>;
  reports: Report[];
}

function StopDiagram({ line, reports }: { line: LineDetail; reports: Report[] }): ReactElement {
  const stopsById = new Map(line.stops.map((stop) => [stop.id, stop]));
  const color = getVisibleColor(line.color);
  return (
    <Card isPadded={false} style={styles.card}>
      {layOutDiagram(line.branches.map(({ stopIds }) => stopIds)).map((row) => {
        const stop = stopsById.get(row.stopId);
        const stopReports = reports.filter(({ stopId }) => stopId === row.stopId);
        return (
          stop && (
            <DiagramStop key={stop.id} row={row} stop={stop} color={color} reports={stopReports} />
          )
        );
      })}
    </Card>
  );
}

export function StopsSection({ query, reports }: StopsSectionProps): ReactElement {
  const t = useLineStrings();
  const tCommon = useCommonStrings();
  const stopCount = query.data?.stops.length ?? 0;
  return (
    <Section title={t('stops')} hint={stopCount > 0 ? String(stopCount) : undefined}>
      <QueryView
        query={query}
        skeleton={<SkeletonList label={tCommon('loading')} hasTrailing={false} />}
        isCompact
      >
        {(line) =>
          stopCount > 0 ? (
            <StopDiagram line={line} reports={reports} />
          ) : (
            <Banner message={t('retired')} />
          )
        }
      </QueryView>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
});
