import { useState } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';

import { EditConflictNotice } from '@/components/ui/edit-conflict-notice';

/**
 * `editedRecord` is the version that filled `form`. A refetch of `latestRecord` does not replace
 * it, or saving would overwrite an unseen edit. While the two differ, `conflictProps` are the
 * `Form` props that disable saving and offer the latest version.
 */
export function useEditConflict<
  VersionedRecord extends { version: number | null } | undefined,
  Values extends FieldValues,
  Output,
>(
  form: UseFormReturn<Values, unknown, Output>,
  latestRecord: VersionedRecord,
  buildValues: (record: VersionedRecord) => NoInfer<Values | DefaultValues<Values>>,
) {
  const [editedRecord, setEditedRecord] = useState(latestRecord);
  const { isSubmitting, isSubmitSuccessful } = form.formState;
  // The form's own save also advances the version, and a live update can precede its response.
  const isOwnEdit = isSubmitting || isSubmitSuccessful;
  const hasConflict = latestRecord?.version !== editedRecord?.version && !isOwnEdit;

  function loadLatestRecord(): void {
    setEditedRecord(latestRecord);
    form.reset(buildValues(latestRecord));
  }

  const secondaryAction = <EditConflictNotice onLoadLatest={loadLatestRecord} />;
  const conflictProps = hasConflict ? { isSubmitDisabled: true, secondaryAction } : undefined;
  return { editedRecord, conflictProps };
}
