import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod';

import { signInAccount } from '@/test-support/session';

import { useDraftForm } from './use-draft-form';

const schema = z.object({ title: z.string() });

function renderDraftForm() {
  return renderHook(() => useDraftForm({ draftKey: 'post', schema, defaultValues: { title: '' } }));
}

beforeEach(async () => {
  await signInAccount();
  const { result, unmount } = renderDraftForm();
  act(() => result.current.form.setValue('title', 'Walk'));
  unmount();
});

it('starts from the saved draft', () => {
  const { result } = renderDraftForm();

  expect(result.current.form.getValues()).toEqual({ title: 'Walk' });
});

it('deletes the draft when the values equal the defaults again', () => {
  const { result } = renderDraftForm();
  act(() => result.current.form.setValue('title', ''));

  expect(result.current.hasDraft).toBe(false);
});

it('resets to the defaults when the draft is discarded', () => {
  const { result } = renderDraftForm();
  act(() => result.current.discardDraft());

  expect(result.current.form.getValues()).toEqual({ title: '' });
  expect(result.current).toMatchObject({ hasDraft: false, isRestored: false });
});
