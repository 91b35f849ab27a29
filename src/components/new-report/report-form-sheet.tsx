import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSimilarReports } from '@/api/report-detail';
import { DraftSheet } from '@/components/common/draft-sheet';
import { useRequireSignIn } from '@/hooks/use-require-sign-in';
import { Chip, ChipRow } from '@/ui/chip';
import { Icon } from '@/ui/icon';
import type { ReportType } from '@/ui/report-types';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast-store';
import { colors, spacing } from '@/ui/tokens';

import { FixBanner } from './fix-banner';
import { LineToggles } from './line-toggles';
import { useNewReportStrings } from './new-report.i18n';
import { isNoteValid, NoteField } from './note-field';
import { SendControls } from './send-controls';
import { SimilarReportOffer } from './similar-report-offer';
import { StopChoices } from './stop-choices';
import { TypeGrid } from './type-grid';
import { useReportFix } from './use-report-fix';
import { useReportSubmission } from './use-report-submission';
import type { ReportOutcome } from './use-report-submission';
import { useReportTarget } from './use-report-target';
import { useRetryCountdown } from './use-retry-countdown';

interface ReportFormSheetProps {
  onDone: (outcome: ReportOutcome) => void;
}

export function ReportFormSheet({ onDone }: ReportFormSheetProps): ReactElement {
  const t = useNewReportStrings();
  const requireSignIn = useRequireSignIn();
  const [type, setType] = useState<ReportType | null>(null);
  const [note, setNote] = useState('');
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const fix = useReportFix();
  const target = useReportTarget(fix.firstFix);
  const submission = useReportSubmission(fix, target, onDone);
  const remainingWaitS = useRetryCountdown(submission.error);

  const comparedLineIds = target.lineIds.length > 0 ? target.lineIds : target.offeredLineIds;
  const similarReport = useSimilarReports(fix.firstFix, comparedLineIds).data?.find(
    (report) => report.type === type,
  );
  const isLocating = fix.status === 'locating';
  const canListStops = isLocating || fix.firstFix !== null;

  function send(sentType: ReportType | null): void {
    if (sentType === null) {
      showToast(t('typeRequired'));
      return;
    }
    setType(sentType);
    setIsSubmitted(true);
    const isBusy = submission.isSubmitting || (remainingWaitS ?? 0) > 0;
    if (!isBusy && isNoteValid(sentType, note)) {
      requireSignIn(() => void submission.submit({ type: sentType, note }));
    }
  }

  return (
    <DraftSheet
      title={t('title')}
      subtitle={t('longPressHint')}
      discardTitle={t('discardTitle')}
      hasUnsavedText={note.trim() !== ''}
      footer={
        <>
          <FixBanner fix={fix} />
          {similarReport && (
            <SimilarReportOffer
              report={similarReport}
              onThanked={() => onDone({ kind: 'thanked', report: similarReport })}
            />
          )}
          <SendControls
            submission={submission}
            remainingWaitS={remainingWaitS}
            hasType={type !== null}
            hasSimilarReport={similarReport !== undefined}
            onSend={() => send(type)}
          />
        </>
      }
    >
      <View style={styles.form}>
        <TypeGrid selectedType={type} onSelect={setType} onSend={send} />
        {isNoteOpen || type === 'lost_item' ? (
          <NoteField
            type={type}
            note={note}
            isSubmitted={isSubmitted}
            autoFocus
            onChange={(text) => {
              setIsNoteOpen(true);
              setNote(text);
            }}
          />
        ) : (
          <ChipRow isWrapping>
            <Chip label={t('addNote')} icon="pencil-outline" onPress={() => setIsNoteOpen(true)} />
          </ChipRow>
        )}
        {canListStops && <StopChoices target={target} isLocating={isLocating} />}
        <LineToggles
          target={target}
          isWaitingForStops={canListStops && target.stopsStatus === 'pending'}
        />
        <View style={styles.pinNote}>
          <Icon name="map-marker-account-outline" size={16} color={colors.textMuted} />
          <Text variant="caption" color="textMuted" style={styles.pinNoteText}>
            {t('pinNote')}
          </Text>
        </View>
      </View>
    </DraftSheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  pinNote: { flexDirection: 'row', gap: 6 },
  pinNoteText: { flex: 1 },
});
