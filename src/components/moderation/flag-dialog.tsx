import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFlagItem } from '@/api/moderation';
import type { FlagReason, ItemReference } from '@/api/moderation';
import { useCommonStrings } from '@/components/common/common.i18n';
import { useErrorMessage } from '@/hooks/use-error-message';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast-store';
import { spacing } from '@/ui/tokens';

import { useModerationStrings } from './moderation.i18n';

const REASONS: FlagReason[] = ['spam', 'abuse', 'false_information', 'personal_data', 'other'];

interface FlagDialogProps {
  item: ItemReference;
  onClose: () => void;
}

export function FlagDialog({ item, onClose }: FlagDialogProps): ReactElement {
  const t = useModerationStrings();
  const tCommon = useCommonStrings();
  const getErrorMessage = useErrorMessage();
  const [selectedReason, setSelectedReason] = useState<FlagReason>();
  const { mutateAsync: flagItem, isPending, error } = useFlagItem(item);

  function finishFlag(): void {
    onClose();
    showToast(t('flagged'), 'success');
  }

  function sendFlag(): void {
    // The third flag unmounts this dialog, which would cancel the callbacks of `mutate`.
    if (selectedReason) {
      flagItem(selectedReason).then(finishFlag, () => undefined);
    }
  }

  return (
    <Dialog isVisible label={t('flagTitle')} placement="bottom" onClose={onClose}>
      <View style={styles.group}>
        <Text role="heading" variant="title">
          {t('flagTitle')}
        </Text>
        <Text color="textMuted">{t('flagMessage')}</Text>
      </View>
      <ListGroup variant="sunken">
        {REASONS.map((reason) => (
          <ListRow
            key={reason}
            title={t(`reason.${reason}`)}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </ListGroup>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <View style={styles.group}>
        <Button
          label={t('sendFlag')}
          isDisabled={selectedReason === undefined}
          isLoading={isPending}
          onPress={sendFlag}
        />
        <Button label={tCommon('cancel')} variant="secondary" onPress={onClose} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
