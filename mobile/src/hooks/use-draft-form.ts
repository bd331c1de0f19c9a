import { zodResolver } from '@hookform/resolvers/zod';
import { hashKey } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import type { ZodType } from 'zod';

import { deleteDraft, getDraft, saveDraft, useDraftStore } from '@/lib/drafts/draft-store';

interface DraftFormOptions<Input extends FieldValues, Output> {
  draftKey: string;
  schema: ZodType<Output, Input>;
  /** JSON values. They are read once, so a refetch cannot overwrite typing. */
  defaultValues: NoInfer<Input & DefaultValues<Input>>;
  /** Read once, and stored with the draft. */
  originalFields?: object;
}

/** A form that saves each change on the phone, and starts from the saved draft if one exists. */
export function useDraftForm<Input extends FieldValues, Output>({
  draftKey,
  schema,
  defaultValues,
  originalFields,
}: DraftFormOptions<Input, Output>) {
  const [initialValues] = useState(defaultValues);
  const [initialFields] = useState(originalFields);
  const [restoredValues, setRestoredValues] = useState(() => getDraft(draftKey)?.values);
  const hasDraft = useDraftStore(() => getDraft(draftKey) !== undefined);
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: { ...initialValues, ...restoredValues },
  });
  const { subscribe, reset } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          if (hashKey([values]) === hashKey([initialValues])) deleteDraft(draftKey);
          else saveDraft(draftKey, values, initialFields);
        },
      }),
    [subscribe, draftKey, initialValues, initialFields],
  );

  function discardDraft(): void {
    reset(initialValues);
    setRestoredValues(undefined);
    deleteDraft(draftKey);
  }

  return { form, hasDraft, isRestored: restoredValues !== undefined, discardDraft };
}
