import { type InfiniteData, useQuery } from '@tanstack/react-query';

import {
  getPostOptions,
  listMyPostsQueryKey,
  listPostsOptions,
  listPostsQueryKey,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { listMyPosts, listPosts } from '@/lib/api/generated/sdk.gen';
import type { Board, PostDetail, PostPage, PostSort } from '@/lib/api/generated/types.gen';
import { PERSIST_PRIVATE } from '@/lib/query/persistence';
import { queryClient } from '@/lib/query/query-client';
import { usePagedQuery } from '@/lib/query/use-paged-query';

const RECENT_POST_COUNT = 3;

export function usePosts(filters: { board?: Board; sort?: PostSort; query?: string }) {
  return usePagedQuery({
    queryKey: listPostsQueryKey({ query: filters }),
    fetchPage: (cursor, signal) => listPosts({ query: { ...filters, cursor }, signal }),
  });
}

export function useMyPosts() {
  return usePagedQuery({
    queryKey: listMyPostsQueryKey(),
    fetchPage: (cursor, signal) => listMyPosts({ query: { cursor }, signal }),
  });
}

export function useRecentPosts() {
  return useQuery({
    ...listPostsOptions(),
    ...PERSIST_PRIVATE,
    select: (page) => page.items.slice(0, RECENT_POST_COUNT),
  });
}

/** The post. While it loads, its copy from a loaded list is shown. */
export function usePost(postId: string) {
  return useQuery({
    ...getPostOptions({ path: { id: postId } }),
    // Live updates arrive only while the post is open, so each visit refetches.
    staleTime: 0,
    placeholderData: () => findListedPost(postId),
  });
}

function findListedPost(postId: string): PostDetail | undefined {
  const post = queryClient
    .getQueriesData<PostPage | InfiniteData<PostPage>>({ queryKey: listPostsQueryKey() })
    .flatMap(([, data]) => (data && 'pages' in data ? data.pages : (data ?? [])))
    .flatMap((page) => page.items)
    .find(({ id }) => id === postId);
  return post && { ...post, isLiked: false };
}
