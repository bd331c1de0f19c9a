import type { FlashListRef } from '@shopify/flash-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar } from '@/components/ui/bottom-bar';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/layout';
import { QueryList } from '@/components/ui/query-list';
import { SectionHeader } from '@/components/ui/section-header';
import { SPACING } from '@/constants/spacing';
import type { CommentDetail, PostDetail } from '@/lib/api/generated/types.gen';
import { useIsSignedIn } from '@/lib/auth/session-store';
import { requestSignIn } from '@/lib/auth/sign-in-prompt';
import { useComments } from '@/lib/community/use-comments';

import { CommentForm } from './comment-form';
import { CommentRow } from './comment-row';
import { PostArticle } from './post-article';

interface PostThreadProps {
  post: PostDetail;
  onRefresh: () => Promise<unknown>;
}

/** A post, its comments and the pinned comment input. */
export function PostThread({ post, onRefresh }: PostThreadProps) {
  const { t } = useTranslation('community');
  const isSignedIn = useIsSignedIn();
  const commentsQuery = useComments(post.id);
  const listRef = useRef<FlashListRef<CommentDetail>>(null);
  const [editedComment, setEditedComment] = useState<CommentDetail | null>(null);
  const postAuthorId = post.author.id;

  const renderCommentRow = useCallback(
    ({ item }: { item: CommentDetail }) => (
      <CommentRow
        comment={item}
        isByPostAuthor={item.author.id === postAuthorId}
        onEdit={setEditedComment}
      />
    ),
    [postAuthorId],
  );

  async function scrollToNewestComment(): Promise<void> {
    // `cancelRefetch: false` joins the refetch that the new comment has started.
    const { hasNextPage, isError } = await commentsQuery.fetchNextPage({ cancelRefetch: false });
    if (hasNextPage && !isError && listRef.current) await scrollToNewestComment();
    else requestAnimationFrame(() => listRef.current?.scrollToEnd());
  }

  return (
    <>
      <QueryList
        ref={listRef}
        variant="plain"
        query={commentsQuery}
        renderItem={renderCommentRow}
        onRefresh={onRefresh}
        header={<ThreadHeader post={post} />}
        emptyState={
          <EmptyState
            icon={MessageCircle}
            title={t('comments.emptyTitle')}
            message={t(post.status === 'visible' ? 'comments.emptyMessage' : 'comments.closed')}
            isCompact
          />
        }
      />
      {post.status === 'visible' && (
        <BottomBar>
          {isSignedIn ? (
            <CommentForm
              key={editedComment?.id}
              postId={post.id}
              editedComment={editedComment}
              onCreated={scrollToNewestComment}
              onEditEnd={() => setEditedComment(null)}
            />
          ) : (
            <Button variant="secondary" label={t('comments.signIn')} onPress={requestSignIn} />
          )}
        </BottomBar>
      )}
    </>
  );
}

function ThreadHeader({ post }: { post: PostDetail }) {
  const { t } = useTranslation('community');
  const count = post.commentCount;
  return (
    <>
      <PostArticle post={post} />
      <Divider variant="band" />
      <Column padding="lg" style={{ paddingBottom: SPACING.xs }}>
        <SectionHeader
          variant="body"
          title={count > 0 ? t('commentCount', { count }) : t('comments.title')}
        />
      </Column>
    </>
  );
}
