import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditConflictNotice } from '@/components/ui/edit-conflict-notice';
import { Form } from '@/components/ui/form';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { DictionaryEntryDetail } from '@/lib/api/generated/types.gen';
import { confirmLessStrictVerdicts } from '@/lib/dictionary/confirm-less-strict';
import {
  buildEntryFormValues,
  type EntryFormOutput,
  entryFormSchema,
} from '@/lib/dictionary/entry-form-schema';
import { useSaveDictionaryEntry } from '@/lib/dictionary/use-save-dictionary-entry';
import { listLessStrictFields } from '@/lib/dictionary/verdicts';
import { showToast } from '@/lib/feedback/toast';

import { EntryFormFields } from './entry-form-fields';

/** `latestEntry` follows each refetch. Without it, the form creates an entry. */
export function EntryForm({ latestEntry }: { latestEntry?: DictionaryEntryDetail }) {
  const { t } = useTranslation(['dictionary', 'common']);
  const navigation = useNavigation();
  // Saving sends the version that filled the form, so that a refetch cannot hide a conflict.
  const [editedEntry, setEditedEntry] = useState(latestEntry);
  const form = useForm({
    resolver: zodResolver(entryFormSchema),
    defaultValues: buildEntryFormValues(editedEntry),
  });
  const saveEntry = useSaveDictionaryEntry(editedEntry);
  const { allowExit } = useDiscardGuard(form.formState.isDirty);
  const hasConflict = latestEntry?.version !== editedEntry?.version && !saveEntry.data;

  function loadLatestEntry(): void {
    setEditedEntry(latestEntry);
    form.reset(buildEntryFormValues(latestEntry));
  }

  async function submitEntry(fields: EntryFormOutput): Promise<void> {
    const isLessStrict =
      editedEntry !== undefined && listLessStrictFields(editedEntry, fields).length > 0;
    if (isLessStrict && !(await confirmLessStrictVerdicts(editedEntry, fields))) return;
    await saveEntry.mutateAsync({ fields, confirmLessStrict: isLessStrict });
    allowExit();
    navigation.goBack();
    showToast(t('form.saved', { name: fields.name }));
  }

  return (
    <Form
      form={form}
      submitLabel={t('common:actions.save')}
      onSubmit={submitEntry}
      isSubmitDisabled={hasConflict}
      secondaryAction={hasConflict && <EditConflictNotice onLoadLatest={loadLatestEntry} />}
    >
      <EntryFormFields control={form.control} />
    </Form>
  );
}
