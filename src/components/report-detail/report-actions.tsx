import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { invalidateReport, useThankReport, useVoteResolved } from '@/api/report-detail';
import type { ReportDetail } from '@/api/report-detail';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useRequireSignIn } from '@/hooks/use-require-sign-in';
import { Button } from '@/ui/button';
import { playSuccessHaptic } from '@/ui/haptics';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast-store';
import { spacing } from '@/ui/tokens';

import { useReportDetailStrings } from './report-detail.i18n';

export function ReportActions({ report }: { report: ReportDetail }): ReactElement {
  const t = useReportDetailStrings();
  const getErrorMessage = useErrorMessage();
  const requireSignIn = useRequireSignIn();
  const thank = useThankReport();
  const vote = useVoteResolved();
  const { id, isOwn, isResolved, hasThanked, hasVotedResolved, resolutionVoteCount } = report;

  function runAction({ mutateAsync }: UseMutationResult<ReportDetail, Error, string>): void {
    requireSignIn(() => {
      mutateAsync(id).then(playSuccessHaptic, (error: unknown) => {
        showToast(getErrorMessage(error), 'danger');
        void invalidateReport(id);
      });
    });
  }

  const voteLabel = report.type === 'lost_item' ? t('voteReturned') : t('voteResolved');
  return (
    <>
      <View style={styles.buttons}>
        {!isOwn && (
          <Button
            label={hasThanked ? t('thanked') : t('thank')}
            icon={hasThanked ? 'heart' : 'heart-outline'}
            variant={isResolved ? 'secondary' : 'primary'}
            isDisabled={hasThanked}
            isLoading={thank.isPending}
            onPress={() => runAction(thank)}
            style={styles.button}
          />
        )}
        {!isResolved && (
          <Button
            label={hasVotedResolved ? t('voted') : voteLabel}
            icon="check"
            variant="secondary"
            isDisabled={hasVotedResolved}
            isLoading={vote.isPending}
            onPress={() => runAction(vote)}
            style={styles.button}
          />
        )}
      </View>
      {!isResolved && resolutionVoteCount > 0 && (
        <Text variant="caption" color="textMuted">
          {hasVotedResolved ? t('ownVotePending') : t('otherVotePending')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
