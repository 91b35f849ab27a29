import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLinesWithIds } from '@/api/lines';
import { useMyMascotId } from '@/api/me';
import { useCommonStrings } from '@/components/common/common.i18n';
import { LineBadgeList } from '@/components/common/line-badge-list';
import { Button } from '@/ui/button';
import { Mascot } from '@/ui/drawings/mascot';
import { Icon } from '@/ui/icon';
import { navigateBack } from '@/ui/navigate-back';
import { ReportTypeIcon } from '@/ui/report-type-icon';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';

import { useNewReportStrings } from './new-report.i18n';
import type { ReportOutcome } from './use-report-submission';

const MAX_BADGE_COUNT = 4;

/** Short, so that the new pin is visible on the map above it. */
export function OutcomeSheet({ kind, report }: ReportOutcome): ReactElement {
  const t = useNewReportStrings();
  const tCommon = useCommonStrings();
  const lines = useLinesWithIds(report.lineIds);
  const mascotId = useMyMascotId();
  const isQueued = kind === 'queued';

  return (
    <Sheet
      title={t(`outcomeTitle.${kind}`)}
      titleLeading={
        <Icon
          name={isQueued ? 'timer-sand' : 'check-circle'}
          size={28}
          color={isQueued ? colors.info : colors.success}
        />
      }
      closeLabel={tCommon('close')}
      footer={
        <View style={styles.buttons}>
          {!isQueued && (
            <Button
              label={t('viewReport')}
              variant="secondary"
              onPress={() => router.replace(`/reports/${report.id}`)}
              style={styles.button}
            />
          )}
          <Button label={t('done')} onPress={navigateBack} style={styles.button} />
        </View>
      }
    >
      <View style={styles.content}>
        <Mascot id={mascotId} mood={isQueued ? 'sleepy' : 'celebrating'} size={104} />
        <View style={styles.texts}>
          <View style={styles.subject}>
            <ReportTypeIcon type={report.type} size={26} />
            <Text variant="headline">{tCommon(`reportType.${report.type}`)}</Text>
            <LineBadgeList lines={lines} maxCount={MAX_BADGE_COUNT} />
          </View>
          {report.stopName !== null && <Text variant="label">{report.stopName}</Text>}
          <Text role="status" color="textMuted">
            {t(`outcomeMessage.${kind}`)}
          </Text>
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, gap: spacing.xs },
  subject: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexBasis: 120 },
});
