import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/components/ui/divider';
import { Column } from '@/components/ui/layout';
import { QueryContent } from '@/components/ui/query-content';
import { SectionHeader } from '@/components/ui/section-header';
import type { PostSummary } from '@/lib/api/generated/types.gen';
import { useRecentPosts } from '@/lib/community/post-queries';
import { openTab } from '@/lib/navigation/navigation-ref';

import { NoPostsState } from './no-posts-state';
import { PostRow, PostRowSkeleton } from './post-row';

/** The newest posts, for Home. It adds its own gutter. */
export function RecentPostsSection() {
  const { t } = useTranslation('community');
  return (
    <Column>
      <Column paddingHorizontal="lg">
        <SectionHeader title={t('recentTitle')} onSeeAll={() => openTab('Community')} />
      </Column>
      <QueryContent query={useRecentPosts()} skeleton={<PostRowSkeleton />} isCompact>
        {renderPosts}
      </QueryContent>
    </Column>
  );
}

function renderPosts(posts: PostSummary[]) {
  if (posts.length === 0) return <NoPostsState isCompact />;
  return posts.map((post, index) => (
    <Fragment key={post.id}>
      {index > 0 && (
        <Column paddingHorizontal="lg">
          <Divider />
        </Column>
      )}
      <PostRow post={post} />
    </Fragment>
  ));
}
