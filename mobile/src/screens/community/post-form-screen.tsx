import { useTranslation } from 'react-i18next';

import { MemberGate } from '@/components/auth/member-gate';
import { PostForm } from '@/components/community/post-form';
import { StackHeader } from '@/components/ui/header';
import { Column } from '@/components/ui/layout';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import type { ScreenProps } from '@/constants/routes';
import { MIN_HEIGHT } from '@/constants/spacing';
import { usePost } from '@/lib/community/use-posts';

export function PostFormScreen({ route, navigation }: ScreenProps<'PostForm'>) {
  const { t } = useTranslation('community');
  const { postId, board } = route.params ?? {};
  const title = t(postId ? 'form.editTitle' : 'form.newTitle');
  return (
    <Screen header={<StackHeader leading="close" title={title} />}>
      <MemberGate>
        {postId ? (
          <PostEditor postId={postId} onSaved={() => navigation.goBack()} />
        ) : (
          <PostForm
            defaultBoard={board}
            onSaved={(newPostId) => navigation.replace('Post', { postId: newPostId })}
          />
        )}
      </MemberGate>
    </Screen>
  );
}

function PostEditor({ postId, onSaved }: { postId: string; onSaved: () => void }) {
  const skeleton = (
    <Column padding="lg" gap="xl">
      <Skeleton width="60%" height={MIN_HEIGHT.chip} />
      <Skeleton height={MIN_HEIGHT.control} />
      <Skeleton height={180} />
    </Column>
  );
  return (
    <QueryContent query={usePost(postId)} skeleton={skeleton}>
      {(post) => <PostForm post={post} onSaved={onSaved} />}
    </QueryContent>
  );
}
