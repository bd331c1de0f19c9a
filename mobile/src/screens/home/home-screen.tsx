import { RecentPostsSection } from '@/components/community/recent-posts-section';
import { SearchButton } from '@/components/home/search-button';
import { ShortcutRow } from '@/components/home/shortcut-row';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { RecommendationsSection } from '@/components/recommendations/recommendations-section';
import { WeeklyTrialsSection } from '@/components/trials/weekly-trials-section';
import { TabHeader } from '@/components/ui/header';
import { Column } from '@/components/ui/layout';
import { Logo } from '@/components/ui/logo';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SharedErrorState } from '@/components/ui/shared-error-state';
import { useRecentPosts } from '@/lib/community/post-queries';
import { getDependencies } from '@/lib/dependencies';
import { refetchActiveQueries } from '@/lib/query/query-client';
import { findSharedFailures } from '@/lib/query/query-state';
import { useRecommendations } from '@/lib/recommendations/use-recommendations';
import { useWeeklyTrialEvents } from '@/lib/trials/trial-queries';

export function HomeScreen() {
  const { AdSlot } = getDependencies();
  const trialsQuery = useWeeklyTrialEvents();
  const recommendationsQuery = useRecommendations();
  const postsQuery = useRecentPosts();
  const failedQueries = findSharedFailures([trialsQuery, recommendationsQuery, postsQuery]);
  return (
    <Screen header={<TabHeader title={<Logo />} actions={<NotificationBell />} />}>
      <ScrollContent gap="xl" padding="none" onRefresh={refetchActiveQueries}>
        <Column>
          <Column padding="lg">
            <SearchButton />
          </Column>
          <ShortcutRow />
        </Column>
        <SharedErrorState failedQueries={failedQueries} />
        {!failedQueries.includes(trialsQuery) && <WeeklyTrialsSection />}
        {!failedQueries.includes(recommendationsQuery) && <RecommendationsSection />}
        <Column paddingHorizontal="lg">
          <AdSlot />
        </Column>
        {!failedQueries.includes(postsQuery) && <RecentPostsSection />}
      </ScrollContent>
    </Screen>
  );
}
