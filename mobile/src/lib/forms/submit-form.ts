import { type FieldPath, type FieldValues, get, type UseFormReturn } from 'react-hook-form';

import { getErrorCode, getErrorFieldNames, getErrorMessage } from '@/lib/api/errors';
import { waitForPendingPick } from '@/lib/media/pending-pick';

// A second tap can arrive before the render that `isSubmitting` causes.
const submittingControls = new WeakSet<object>();

/** Validates and submits, unless a submission is pending. A rejection becomes a form error. */
export async function submitForm<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onSubmit: (values: Output) => Promise<unknown>,
): Promise<void> {
  if (submittingControls.has(form.control)) return;
  submittingControls.add(form.control);
  try {
    await waitForPendingPick();
    await form.handleSubmit((values) => onSubmit(values))();
  } catch (error) {
    // A 401 opens Sign-in, after which its message would be wrong.
    if (getErrorCode(error) !== 'UNAUTHENTICATED') showSubmitError(form, error);
  }
  submittingControls.delete(form.control);
}

function showSubmitError<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): void {
  const fieldName = getErrorFieldNames(error).find(
    (name): name is FieldPath<Values> => typeof get(form.getValues(), name) === 'string',
  );
  form.setError(fieldName ?? 'root', { message: getErrorMessage(error) }, { shouldFocus: true });
}
