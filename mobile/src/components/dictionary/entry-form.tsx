import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useEditConflict } from '@/components/moderator/use-edit-conflict';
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
  const form = useForm({
    resolver: zodResolver(entryFormSchema),
    defaultValues: buildEntryFormValues(latestEntry),
  });
  const { editedRecord: editedEntry, conflictProps } = useEditConflict(
    form,
    latestEntry,
    buildEntryFormValues,
  );
  const saveEntry = useSaveDictionaryEntry(editedEntry);
  const { allowExit } = useDiscardGuard(form.formState.isDirty);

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
      {...conflictProps}
    >
      <EntryFormFields control={form.control} />
    </Form>
  );
}
