import type { ReactElement } from 'react';

import { useErrorStrings } from '@/api/errors.i18n';
import { isTextTooLong, MAX_TEXT_LENGTH } from '@/lib/rider-text';
import type { ReportType } from '@/ui/report-types';
import { SheetTextField } from '@/ui/sheet';

import { useNewReportStrings } from './new-report.i18n';

function isNoteMissing(type: ReportType | null, note: string): boolean {
  return type === 'lost_item' && note.trim() === '';
}

export function isNoteValid(type: ReportType, note: string): boolean {
  return !isNoteMissing(type, note) && !isTextTooLong(note);
}

interface NoteFieldProps {
  type: ReportType | null;
  note: string;
  /** A missing note is an error only once the rider has tried to send. */
  isSubmitted: boolean;
  autoFocus?: boolean;
  onChange: (note: string) => void;
}

export function NoteField({
  type,
  note,
  isSubmitted,
  autoFocus,
  onChange,
}: NoteFieldProps): ReactElement {
  const t = useNewReportStrings();
  const tError = useErrorStrings();
  const isRequired = type === 'lost_item';

  function getError(): string | undefined {
    if (isTextTooLong(note)) {
      return t('textTooLong', { max: MAX_TEXT_LENGTH });
    }
    return isSubmitted && isNoteMissing(type, note) ? tError('NOTE_REQUIRED') : undefined;
  }

  return (
    <SheetTextField
      label={isRequired ? t('requiredNote') : t('optionalNote')}
      placeholder={isRequired ? t('lostItemPlaceholder') : t('notePlaceholder')}
      multiline
      autoFocus={autoFocus}
      maxCharacterCount={MAX_TEXT_LENGTH}
      error={getError()}
      value={note}
      onChangeText={onChange}
    />
  );
}
