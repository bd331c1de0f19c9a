import { useTranslation } from 'react-i18next';

import { MemberGate } from '@/components/auth/member-gate';
import { PostForm } from '@/components/community/post-form';
import { FormSkeleton } from '@/components/ui/form-skeleton';
import { StackHeader } from '@/components/ui/header';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/constants/routes';
import { usePost } from '@/lib/community/post-queries';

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
  return (
    <QueryContent query={usePost(postId)} skeleton={<FormSkeleton />}>
      {(post) => <PostForm post={post} onSaved={onSaved} />}
    </QueryContent>
  );
}
