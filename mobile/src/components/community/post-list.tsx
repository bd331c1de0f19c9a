import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ComponentProps, useRef } from 'react';

import { QueryList } from '@/components/ui/query-list';
import type { PostSummary } from '@/lib/api/generated/types.gen';

import { PostRow, PostRowSkeleton } from './post-row';

type PostListProps = Pick<
  ComponentProps<typeof QueryList<PostSummary>>,
  'query' | 'emptyState' | 'hasFloatingButton'
>;

export function PostList(props: PostListProps) {
  const listRef = useRef<FlashListRef<PostSummary>>(null);
  useScrollToTop(listRef);
  return (
    <QueryList {...props} ref={listRef} renderItem={renderPostRow} skeleton={<PostRowSkeleton />} />
  );
}

function renderPostRow({ item }: { item: PostSummary }) {
  return <PostRow post={item} />;
}
