import { useMutation } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMyMascotId } from '@/api/me';
import { useCommonStrings } from '@/components/common/common.i18n';
import { useServices } from '@/services/services-context';
import { Button } from '@/ui/button';
import { Mascot } from '@/ui/drawings/mascot';
import { navigateBack } from '@/ui/navigate-back';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

import {
  findPermissionQuestion,
  markQuestionAnswered,
  PERMISSION_QUESTIONS,
} from './alert-questions';
import type { PermissionQuestion } from './alert-questions';
import { useAlertRequestParams } from './alert-request';
import { useAlertStrings } from './alerts.i18n';
import { useAlertActions } from './use-alert-actions';
import { WalkTimePicker } from './walk-time-picker';

const DEFAULT_WALK_MIN = 5;

/** Asks what a bell still needs, in order: walking time, notifications, exact alarms. */
export function NewAlertSheet(): ReactElement {
  const t = useAlertStrings();
  const tCommon = useCommonStrings();
  const { notifications } = useServices();
  const { setAlert } = useAlertActions();
  const mascotId = useMyMascotId();
  const request = useAlertRequestParams();
  const [walkMin, setWalkMin] = useState(request?.walkMin ?? DEFAULT_WALK_MIN);
  const params = useLocalSearchParams<{ question?: string }>();
  const [question, setQuestion] = useState(
    PERMISSION_QUESTIONS.find((name) => name === params.question),
  );

  async function advance(): Promise<void> {
    const nextQuestion = await findPermissionQuestion(notifications);
    if (nextQuestion !== null) {
      setQuestion(nextQuestion);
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
  if (question === undefined) {
    return (
      <Sheet title={t('walk.title')} subtitle={t('walk.message')} closeLabel={tCommon('close')}>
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
    <Sheet title={t(`${question}.title`)} closeLabel={tCommon('close')}>
      <View style={styles.explanation}>
        <Mascot id={mascotId} />
        <Text variant="bodyLarge" color="textSecondary" align="center">
          {t(`${question}.message`)}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button
          label={t(question === 'exact' ? 'openSettings' : 'permission.action')}
          size="large"
          isDisabled={answer.isPending}
          onPress={() => answer.mutate({ name: question, isAccepted: true })}
        />
        <Button
          label={t('later')}
          variant="ghost"
          isDisabled={answer.isPending}
          onPress={() => answer.mutate({ name: question, isAccepted: false })}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  explanation: { alignItems: 'center', gap: spacing.md },
  actions: { gap: spacing.xs },
});
