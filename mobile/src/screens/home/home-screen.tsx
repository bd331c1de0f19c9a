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
import { getDependencies } from '@/lib/dependencies';
import { refetchActiveQueries } from '@/lib/query/query-client';

/** Each section runs its own query, so sections load in parallel and fail separately. */
export function HomeScreen() {
  const { AdSlot } = getDependencies();
  return (
    <Screen header={<TabHeader title={<Logo />} actions={<NotificationBell />} />}>
      <ScrollContent gap="xl" padding="none" onRefresh={refetchActiveQueries}>
        <Column>
          <Column padding="lg">
            <SearchButton />
          </Column>
          <ShortcutRow />
        </Column>
        <WeeklyTrialsSection />
        <RecommendationsSection />
        <Column paddingHorizontal="lg">
          <AdSlot />
        </Column>
        <RecentPostsSection />
      </ScrollContent>
    </Screen>
  );
}
