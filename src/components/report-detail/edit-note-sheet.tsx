import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { useReportDetail, useUpdateNote } from '@/api/report-detail';
import { DraftSheet } from '@/components/common/draft-sheet';
import { QueryView } from '@/components/common/query-view';
import { isNoteValid, NoteField } from '@/components/new-report/note-field';
import { useErrorMessage } from '@/hooks/use-error-message';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { navigateBack } from '@/ui/navigate-back';

import { useReportDetailStrings } from './report-detail.i18n';

export function EditNoteSheet(): ReactElement {
  const t = useReportDetailStrings();
  const getErrorMessage = useErrorMessage();
  const { reportId } = useLocalSearchParams<{ reportId: string }>();
  const query = useReportDetail(reportId);
  const update = useUpdateNote(reportId);
  const [editedNote, setEditedNote] = useState<string>();
  const savedNote = query.data?.note ?? '';
  const note = editedNote ?? savedNote;

  return (
    <DraftSheet
      title={t('editNote')}
      discardTitle={t('discardTitle')}
      hasUnsavedText={note !== savedNote}
      footer={
        <>
          {update.isError && <Banner tone="danger" message={getErrorMessage(update.error)} />}
          <Button
            label={t('save')}
            isDisabled={query.data === undefined || !isNoteValid(query.data.type, note)}
            isLoading={update.isPending}
            onPress={() => update.mutate(note, { onSuccess: navigateBack })}
          />
        </>
      }
    >
      <QueryView query={query} isCompact>
        {({ type }) => <NoteField type={type} note={note} isSubmitted onChange={setEditedNote} />}
      </QueryView>
    </DraftSheet>
  );
}
