import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useTranslation } from 'react-i18next';

import { PostRowSkeleton } from '@/components/community/post-row';
import { PostThread } from '@/components/community/post-thread';
import { ContentMenu } from '@/components/reports/content-menu';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { SkeletonRow } from '@/components/ui/skeleton';
import type { ScreenProps } from '@/constants/routes';
import { getErrorCode } from '@/lib/api/errors';
import { useDeletePost } from '@/lib/community/post-mutations';
import { usePost } from '@/lib/community/post-queries';
import { useLiveUpdates } from '@/lib/live-updates/subscriptions';

export function PostScreen({ route, navigation }: ScreenProps<'Post'>) {
  const { t } = useTranslation('community');
  const { postId } = route.params;
  const postQuery = usePost(postId);
  const deletePost = useDeletePost();
  useLiveUpdates('post', postId);
  useLiveUpdates('postComments', postId);

  // Unlike other errors, this one replaces loaded content: the post was deleted or hidden.
  if (getErrorCode(postQuery.error) === 'NOT_FOUND') {
    return (
      <Screen header={<StackHeader title={t('post.title')} />}>
        <EmptyState
          tone="neutral"
          icon={MessageCircleOff}
          title={t('post.unavailableTitle')}
          message={t('post.unavailableMessage')}
          action={
            <Button variant="secondary" label={t('post.goBack')} onPress={navigation.goBack} />
          }
        />
      </Screen>
    );
  }

  const menu = postQuery.data && (
    <ContentMenu
      targetType="post"
      targetId={postId}
      author={postQuery.data.author}
      isHidden={postQuery.data.status === 'hidden'}
      onEdit={() => navigation.navigate('PostForm', { postId })}
      onDelete={() => deletePost.mutate(postId, { onSuccess: () => navigation.goBack() })}
    />
  );
  const skeleton = (
    <>
      <SkeletonRow />
      <PostRowSkeleton />
    </>
  );

  return (
    <Screen avoidsKeyboard header={<StackHeader title={t('post.title')} actions={menu} />}>
      <QueryContent query={postQuery} skeleton={skeleton}>
        {(post) => <PostThread key={post.id} post={post} onRefresh={postQuery.refetch} />}
      </QueryContent>
    </Screen>
  );
}
