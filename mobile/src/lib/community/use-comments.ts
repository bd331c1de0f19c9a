import { listCommentsQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import {
  createComment,
  deleteComment,
  listComments,
  updateComment,
} from '@/lib/api/generated/sdk.gen';
import type { CommentFields } from '@/lib/api/generated/types.gen';
import { showToast } from '@/lib/feedback/toast';
import { i18n } from '@/lib/i18n/i18n';
import { showPointAward } from '@/lib/points/show-point-award';
import { usePagedQuery } from '@/lib/query/use-paged-query';
import { useWriteMutation } from '@/lib/query/use-write-mutation';

import { POINT_OPERATIONS, POST_LIST_OPERATIONS } from './operations';

const COMMENT_OPERATIONS = [
  'listComments',
  'getPost',
  ...POST_LIST_OPERATIONS,
  ...POINT_OPERATIONS,
] as const;

export function useComments(postId: string) {
  const path = { id: postId };
  return usePagedQuery({
    queryKey: listCommentsQueryKey({ path }),
    fetchPage: (cursor, signal) => listComments({ path, query: { cursor }, signal }),
    staleTime: 0,
  });
}

export function useCreateComment(postId: string, draftKey: string) {
  return useWriteMutation({
    sendRequest: (body: CommentFields, headers) =>
      createComment({ path: { id: postId }, body, headers }),
    invalidates: COMMENT_OPERATIONS,
    draftKey,
    onSuccess: ({ pointAward }) =>
      showPointAward(i18n.t('community:comments.published'), pointAward),
  });
}

export function useUpdateComment(draftKey: string) {
  return useWriteMutation({
    sendRequest: ({ id, ...body }: CommentFields & { id: string }) =>
      updateComment({ path: { id }, body }),
    invalidates: ['listComments'],
    draftKey,
    onSuccess: () => showToast(i18n.t('community:comments.updated')),
  });
}

export function useDeleteComment() {
  return useWriteMutation({
    sendRequest: (id: string) => deleteComment({ path: { id } }),
    invalidates: COMMENT_OPERATIONS,
    onSuccess: () => showToast(i18n.t('community:comments.deleted')),
  });
}
