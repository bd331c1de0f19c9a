import { useTranslation } from 'react-i18next';

import { MemberGate } from '@/components/auth/member-gate';
import { NoPostsState } from '@/components/community/no-posts-state';
import { PostList } from '@/components/community/post-list';
import { StackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useMyPosts } from '@/lib/community/post-queries';

export function MyPostsScreen() {
  const { t } = useTranslation('community');
  return (
    <Screen header={<StackHeader title={t('myPosts.title')} />}>
      <MemberGate>
        <MyPostList />
      </MemberGate>
    </Screen>
  );
}

function MyPostList() {
  const { t } = useTranslation('community');
  return (
    <PostList
      query={useMyPosts()}
      emptyState={
        <NoPostsState title={t('myPosts.emptyTitle')} message={t('myPosts.emptyMessage')} />
      }
    />
  );
}
