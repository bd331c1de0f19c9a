import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PhotoField } from '@/components/media/photo-field';
import { ChipField } from '@/components/ui/chip-field';
import { Form } from '@/components/ui/form';
import { RestoredDraftNotice } from '@/components/ui/restored-draft-notice';
import { TextField } from '@/components/ui/text-field';
import { useDraftForm } from '@/hooks/use-draft-form';
import type { Board, PostDetail } from '@/lib/api/generated/types.gen';
import { zBoard } from '@/lib/api/generated/zod.gen';
import {
  MAX_POST_BODY_LENGTH,
  MAX_POST_PHOTO_COUNT,
  MAX_POST_TITLE_LENGTH,
  postFormSchema,
  type PostFormValues,
} from '@/lib/community/form-schemas';
import { useCreatePost, useUpdatePost } from '@/lib/community/post-mutations';

interface PostFormProps {
  /** The post to edit. Without it the form creates one. */
  post?: PostDetail;
  defaultBoard?: Board;
  onSaved: (postId: string) => void;
}

export function PostForm({ post, defaultBoard = 'daily', onSaved }: PostFormProps) {
  const { t } = useTranslation(['community', 'common', 'ui']);
  const draftKey = `post:${post?.id ?? 'new'}`;
  const { form, hasDraft, isRestored, discardDraft } = useDraftForm({
    draftKey,
    schema: postFormSchema,
    defaultValues: {
      board: post?.board ?? defaultBoard,
      title: post?.title ?? '',
      body: post?.body ?? '',
      photoUrls: post?.photoUrls ?? [],
    },
  });
  const { control } = form;
  const selectedBoard = useWatch({ control, name: 'board' });
  const createPost = useCreatePost(draftKey);
  const updatePost = useUpdatePost(draftKey);

  async function savePost(values: PostFormValues): Promise<void> {
    const savedPost = post
      ? await updatePost.mutateAsync({ ...values, id: post.id })
      : await createPost.mutateAsync(values);
    onSaved(savedPost.id);
  }

  return (
    <Form
      form={form}
      submitLabel={post ? t('common:actions.save') : t('form.publish')}
      onSubmit={savePost}
    >
      {isRestored && <RestoredDraftNotice onDiscard={discardDraft} />}
      <ChipField
        control={control}
        name="board"
        label={t('form.board')}
        options={zBoard.options.map((board) => ({ value: board, label: t(`boards.${board}`) }))}
      />
      <TextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder')}
        characterLimit={MAX_POST_TITLE_LENGTH}
        returnKeyType="next"
      />
      <TextField
        control={control}
        name="body"
        label={t('form.body')}
        placeholder={t(`form.bodyPlaceholders.${selectedBoard}`)}
        note={hasDraft ? t('ui:draft.saved') : undefined}
        characterLimit={MAX_POST_BODY_LENGTH}
        multiline
        style={styles.bodyInput}
      />
      <PhotoField
        control={control}
        name="photoUrls"
        label={t('form.photos')}
        maxCount={MAX_POST_PHOTO_COUNT}
      />
    </Form>
  );
}

const styles = StyleSheet.create({ bodyInput: { minHeight: 180 } });
