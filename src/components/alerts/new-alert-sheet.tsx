import { useMutation, useQuery } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMe } from '@/api/me';
import { useServices } from '@/services/services-context';
import { Button } from '@/ui/button';
import { Mascot } from '@/ui/drawings/mascot';
import { navigateBack } from '@/ui/navigate-back';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

import { findPermissionQuestion, markQuestionAnswered } from './alert-questions';
import type { PermissionQuestion } from './alert-questions';
import { useAlertRequestParams } from './alert-request';
import { useAlertStrings } from './alerts.i18n';
import { useAlertActions } from './use-alert-actions';
import { WalkTimePicker } from './walk-time-picker';

const DEFAULT_WALK_MIN = 5;

/** Asks what a bell still needs, in order: walking time, notifications, exact alarms. */
export function NewAlertSheet(): ReactElement | null {
  const t = useAlertStrings();
  const { notifications } = useServices();
  const { setAlert } = useAlertActions();
  const mascotId = useMe().data?.mascotId ?? 'pigeon';
  const request = useAlertRequestParams();
  const [walkMin, setWalkMin] = useState(request?.walkMin ?? DEFAULT_WALK_MIN);
  const [isWalkKnown, setIsWalkKnown] = useState(request?.walkMin !== null);
  const question = useQuery({
    queryKey: ['alert-permission-question'],
    queryFn: () => findPermissionQuestion(notifications),
    gcTime: 0,
  });

  async function advance(): Promise<void> {
    if (await findPermissionQuestion(notifications)) {
      await question.refetch();
      setIsWalkKnown(true);
    } else if (request !== null) {
      navigateBack();
      void setAlert({ ...request, walkMin });
    }
  }

  async function requestGrant(name: PermissionQuestion): Promise<void> {
    await (name === 'exact'
      ? notifications.openExactAlarmSettings()
      : notifications.requestPermission());
  }

  const answer = useMutation({
    async mutationFn({ name, isAccepted }: { name: PermissionQuestion; isAccepted: boolean }) {
      await markQuestionAnswered(name);
      if (isAccepted) {
        await requestGrant(name);
      }
    },
    onSettled: advance,
  });
  const confirmation = useMutation({ mutationFn: advance });

  if (request === null) {
    return <Redirect href="/alerts" />;
  }
  if (question.isPending) {
    return null;
  }
  const name = question.data;
  if (!isWalkKnown || !name) {
    return (
      <Sheet title={t('walk.title')} subtitle={t('walk.message')} closeLabel={t('close')}>
        <WalkTimePicker walkMin={walkMin} onChange={setWalkMin} />
        <Button
          label={t('walk.action')}
          icon="bell-outline"
          size="large"
          isLoading={!confirmation.isIdle}
          onPress={() => confirmation.mutate()}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={t(`${name}.title`)} closeLabel={t('close')}>
      <View style={styles.explanation}>
        <Mascot id={mascotId} />
        <Text variant="bodyLarge" color="textSecondary" align="center">
          {t(`${name}.message`)}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button
          label={t(name === 'exact' ? 'openSettings' : 'permission.action')}
          size="large"
          isDisabled={answer.isPending}
          onPress={() => answer.mutate({ name, isAccepted: true })}
        />
        <Button
          label={t('later')}
          variant="ghost"
          isDisabled={answer.isPending}
          onPress={() => answer.mutate({ name, isAccepted: false })}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  explanation: { alignItems: 'center', gap: spacing.md },
  actions: { gap: spacing.xs },
});
