import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useTranslation } from 'react-i18next';

import { PostRowSkeleton } from '@/components/community/post-row';
import { PostThread } from '@/components/community/post-thread';
import { ContentMenu } from '@/components/reports/content-menu';
import { StackHeader } from '@/components/ui/header';
import { NotFoundState } from '@/components/ui/not-found-state';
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

  const isUnavailable = getErrorCode(postQuery.error) === 'NOT_FOUND';
  const menu = postQuery.data && !isUnavailable && (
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
  const notFoundState = (
    <NotFoundState
      icon={MessageCircleOff}
      title={t('post.unavailableTitle')}
      message={t('post.unavailableMessage')}
    />
  );

  return (
    <Screen avoidsKeyboard header={<StackHeader title={t('post.title')} actions={menu} />}>
      <QueryContent query={postQuery} skeleton={skeleton} notFoundState={notFoundState}>
        {(post) => <PostThread key={post.id} post={post} onRefresh={postQuery.refetch} />}
      </QueryContent>
    </Screen>
  );
}
