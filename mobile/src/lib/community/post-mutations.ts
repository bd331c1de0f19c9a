import { getPostQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import {
  createPost,
  deletePost,
  likePost,
  unlikePost,
  updatePost,
} from '@/lib/api/generated/sdk.gen';
import type { PostDetail, PostFields } from '@/lib/api/generated/types.gen';
import { playSelectionHaptic, playSuccessHaptic } from '@/lib/feedback/haptics';
import { showToast } from '@/lib/feedback/toast';
import { i18n } from '@/lib/i18n/i18n';
import { uploadPhotos } from '@/lib/media/upload-photos';
import { showPointAward } from '@/lib/points/show-point-award';
import { queryClient } from '@/lib/query/query-client';
import { useWriteMutation } from '@/lib/query/use-write-mutation';

import type { PostFormValues } from './form-schemas';
import { POINT_OPERATIONS, POST_LIST_OPERATIONS } from './operations';

async function buildPostFields(values: PostFormValues): Promise<PostFields> {
  return { ...values, photoUrls: await uploadPhotos(values.photoUrls) };
}

function cachePost(post: PostDetail): void {
  queryClient.setQueryData(getPostQueryKey({ path: { id: post.id } }), post);
}

export function useCreatePost(draftKey: string) {
  return useWriteMutation({
    sendRequest: async (values: PostFormValues, headers) =>
      createPost({ body: await buildPostFields(values), headers }),
    invalidates: [...POST_LIST_OPERATIONS, ...POINT_OPERATIONS],
    draftKey,
    onSuccess: ({ pointAward, ...post }) => {
      cachePost(post);
      playSuccessHaptic();
      showPointAward(i18n.t('community:form.published'), pointAward);
    },
  });
}

export function useUpdatePost(draftKey: string) {
  return useWriteMutation({
    sendRequest: async ({ id, ...values }: PostFormValues & { id: string }) =>
      updatePost({ path: { id }, body: await buildPostFields(values) }),
    invalidates: POST_LIST_OPERATIONS,
    draftKey,
    onSuccess: (post) => {
      cachePost(post);
      showToast(i18n.t('community:form.updated'));
    },
  });
}

export function useDeletePost() {
  return useWriteMutation({
    sendRequest: (id: string) => deletePost({ path: { id } }),
    invalidates: [...POST_LIST_OPERATIONS, ...POINT_OPERATIONS],
    onSuccess: () => showToast(i18n.t('community:form.deleted')),
  });
}

/** The like state to display. It changes at once, and reverts if the request fails. */
export function usePostLike(post: PostDetail) {
  const { mutate, isPending, variables } = useWriteMutation({
    sendRequest: (shouldLike: boolean) =>
      (shouldLike ? likePost : unlikePost)({ path: { id: post.id } }),
    invalidates: [...POST_LIST_OPERATIONS, 'getPost'],
    onMutate: playSelectionHaptic,
    onSuccess: (likeState) => cachePost({ ...post, ...likeState }),
  });
  const isLiked = isPending ? variables === true : post.isLiked;
  return {
    isLiked,
    likeCount: post.likeCount + Number(isLiked) - Number(post.isLiked),
    toggleLike: () => mutate(!isLiked),
  };
}
