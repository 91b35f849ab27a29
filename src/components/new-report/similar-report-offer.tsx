import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useThankReport } from '@/api/report-detail';
import type { Report } from '@/api/schemas';
import { LineBadgeList } from '@/components/common/line-badge-list';
import { useReportSummary } from '@/components/map/use-report-summary';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useNow } from '@/hooks/use-now';
import { useRequireSignIn } from '@/hooks/use-require-sign-in';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast-store';
import { colors, radii, spacing } from '@/ui/tokens';

import { useNewReportStrings } from './new-report.i18n';

interface SimilarReportOfferProps {
  report: Report;
  onThanked: () => void;
}

export function SimilarReportOffer({ report, onThanked }: SimilarReportOfferProps): ReactElement {
  const t = useNewReportStrings();
  const getErrorMessage = useErrorMessage();
  const requireSignIn = useRequireSignIn();
  const thank = useThankReport();
  const { lines, stopName, age, label } = useReportSummary(report, useNow());

  function sendThank(): void {
    thank.mutateAsync(report.id).then(onThanked, (error: unknown) => {
      showToast(getErrorMessage(error), 'danger');
    });
  }

  return (
    <View style={styles.offer}>
      <View accessible role="status" aria-label={`${t('similar')}, ${label}`} style={styles.texts}>
        <View style={styles.title}>
          <Text variant="label">{t('similar')}</Text>
          <LineBadgeList lines={lines} maxCount={2} />
        </View>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {stopName} · {age}
        </Text>
      </View>
      <Button
        label={t('thankInstead')}
        icon="heart"
        size="small"
        isLoading={thank.isPending}
        onPress={() => requireSignIn(sendThank)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.sunken,
  },
  button: { flexGrow: 1 },
  texts: { flexGrow: 1, flexBasis: 120, gap: spacing.xxs },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
