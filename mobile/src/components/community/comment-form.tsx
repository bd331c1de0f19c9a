import { Controller, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
import { TextLink } from '@/components/ui/text-link';
import { BORDER_WIDTH, MIN_HEIGHT, RADIUS, SPACING } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useIsOnline } from '@/hooks/use-is-online';
import type { CommentDetail, CommentFields } from '@/lib/api/generated/types.gen';
import { commentFormSchema, MAX_COMMENT_LENGTH } from '@/lib/community/form-schemas';
import { useCreateComment, useUpdateComment } from '@/lib/community/use-comments';
import { submitForm } from '@/lib/forms/submit-form';
import { countCharacters } from '@/lib/text/count-characters';

const COUNTER_THRESHOLD = 400;
const MAX_INPUT_HEIGHT = 120;

interface CommentFormProps {
  postId: string;
  /** The comment to edit, or null to write a new one. It is read once. */
  editedComment: CommentDetail | null;
  onCreated: () => void;
  onEditEnd: () => void;
}

/** The pinned comment input. It owns the typed text, so typing re-renders nothing else. */
export function CommentForm({ postId, editedComment, onCreated, onEditEnd }: CommentFormProps) {
  const { t } = useTranslation(['community', 'common', 'ui']);
  const styles = useStyles();
  const isOnline = useIsOnline();
  // Not `numberOfLines`: Android keeps a limit of one line after that prop is removed.
  const singleLineStyle = { maxHeight: MIN_HEIGHT.control * useWindowDimensions().fontScale };
  const draftKey = `comment:${postId}:${editedComment?.id ?? 'new'}`;
  const { form, discardDraft } = useDraftForm({
    draftKey,
    schema: commentFormSchema,
    defaultValues: { body: editedComment?.body ?? '' },
  });
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const characterCount = countCharacters(useWatch({ control: form.control, name: 'body' }));
  const createComment = useCreateComment(postId, draftKey);
  const updateComment = useUpdateComment(draftKey);
  const errorMessage = errors.body?.message ?? errors.root?.message;
  const counter = `${characterCount}/${MAX_COMMENT_LENGTH}`;

  function endEditing(): void {
    discardDraft();
    onEditEnd();
  }

  async function saveComment(fields: CommentFields): Promise<void> {
    if (editedComment) {
      await updateComment.mutateAsync({ ...fields, id: editedComment.id });
      endEditing();
    } else {
      const sentLength = form.getValues('body').length;
      await createComment.mutateAsync(fields);
      // Text that was appended during the request starts the next comment.
      form.reset({ body: form.getValues('body').slice(sentLength) });
      onCreated();
    }
  }

  return (
    <>
      {editedComment && (
        <Row style={styles.editingRow}>
          <Text variant="hint" color="textSecondary" fill>
            {t('comments.editing')}
          </Text>
          <TextLink variant="hint" label={t('common:actions.cancel')} onPress={endEditing} />
        </Row>
      )}
      {errorMessage ? (
        <Text role="alert" aria-live="polite" variant="hint" color="danger">
          {errorMessage}
        </Text>
      ) : null}
      {!isOnline && (
        <Text variant="hint" color="textSecondary">
          {t('ui:offline.submit')}
        </Text>
      )}
      {characterCount >= COUNTER_THRESHOLD && (
        <Text
          variant="caption"
          color={characterCount > MAX_COMMENT_LENGTH ? 'danger' : 'textTertiary'}
        >
          {counter}
        </Text>
      )}
      <Row gap="sm" align="flex-end">
        <Controller
          control={form.control}
          name="body"
          render={({ field }) => (
            <TextInput
              aria-label={t('comments.label')}
              placeholder={t('comments.placeholder')}
              value={field.value}
              onChangeText={field.onChange}
              autoFocus={editedComment !== null}
              multiline
              style={[styles.input, field.value === '' && singleLineStyle]}
            />
          )}
        />
        <Button
          label={editedComment ? t('common:actions.save') : t('comments.send')}
          isLoading={isSubmitting}
          isDisabled={!isOnline || characterCount === 0}
          onPress={() => submitForm(form, saveComment)}
        />
      </Row>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  // The link's touch target overflows into the bar's padding.
  editingRow: { marginTop: -SPACING.md, marginBottom: -SPACING.sm },
  input: {
    flex: 1,
    minHeight: MIN_HEIGHT.control,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md + SPACING.xxs,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.inputBorder,
  },
}));
