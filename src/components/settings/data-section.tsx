import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { deleteAccount, fetchAccountExport } from '@/api/account';
import { useMyMascotId } from '@/api/me';
import { useCommonStrings } from '@/components/common/common.i18n';
import { MutationDialog } from '@/components/common/mutation-dialog';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useServices } from '@/services/services-context';
import { Banner } from '@/ui/banner';
import { Mascot } from '@/ui/drawings/mascot';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section-header';
import { colors, spacing } from '@/ui/tokens';

import { useSettingsStrings } from './settings.i18n';

const EXPORT_FILE_NAME = 'pepin-export.json';

export function DataSection({ onDeleted }: { onDeleted?: () => void }): ReactElement {
  const t = useSettingsStrings();
  const tCommon = useCommonStrings();
  const getErrorMessage = useErrorMessage();
  const { fileSharing } = useServices();
  const mascotId = useMyMascotId();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({ mutationFn: deleteAccount });
  const dataExport = useMutation({
    mutationFn: async () => {
      const json = JSON.stringify(await fetchAccountExport(), null, 2);
      await fileSharing.shareJson(EXPORT_FILE_NAME, json);
    },
  });

  return (
    <Section title={t('data')}>
      <ListGroup>
        <ListRow
          icon="tray-arrow-down"
          title={t('export')}
          subtitle={t(dataExport.isPending ? 'exporting' : 'exportHint')}
          trailing={
            dataExport.isPending && <ActivityIndicator aria-hidden color={colors.textMuted} />
          }
          hasChevron={false}
          isDisabled={dataExport.isPending}
          onPress={() => dataExport.mutate()}
        />
        <ListRow
          icon="trash-can-outline"
          title={t('delete')}
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      {dataExport.isError && (
        <Banner
          tone="danger"
          title={t('exportFailed')}
          message={getErrorMessage(dataExport.error)}
          action={{ label: tCommon('retry'), onPress: () => dataExport.mutate() }}
        />
      )}
      <MutationDialog
        isVisible={isConfirming}
        illustration={<Mascot id={mascotId} mood="sad" size={88} />}
        title={t('deleteTitle')}
        message={t('deleteMessage')}
        confirmLabel={t('confirmDelete')}
        successMessage={t('deleted')}
        mutation={deletion}
        onClose={() => setIsConfirming(false)}
        onSuccess={onDeleted}
      >
        <View style={styles.consequences}>
          <Banner tone="warning" icon="eraser" message={t('deleteErased')} />
          <Banner tone="info" icon="incognito" message={t('deleteKept')} />
        </View>
      </MutationDialog>
    </Section>
  );
}

const styles = StyleSheet.create({
  consequences: { gap: spacing.sm },
});
