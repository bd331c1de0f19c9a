import Coins from 'lucide-react-native/icons/coins';
import { useTranslation } from 'react-i18next';

import { MemberGate } from '@/components/auth/member-gate';
import { FeaturedCampaignSection } from '@/components/donations/featured-campaign-section';
import { BalanceCard, BalanceCardSkeleton } from '@/components/points/balance-card';
import { EarningRulesSection } from '@/components/points/earning-rules-section';
import { PointEntryRow } from '@/components/points/point-entry-row';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { Column } from '@/components/ui/layout';
import { QueryContent } from '@/components/ui/query-content';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { SharedErrorState } from '@/components/ui/shared-error-state';
import { SPACING } from '@/constants/spacing';
import type { PointEntryDetail } from '@/lib/api/generated/types.gen';
import { useCampaigns } from '@/lib/donations/campaign-queries';
import { openTab } from '@/lib/navigation/navigation-ref';
import { usePointEntries, usePointSummary } from '@/lib/points/point-queries';
import { refetchActiveQueries } from '@/lib/query/query-client';
import { findSharedFailures } from '@/lib/query/query-state';

export function PointsScreen() {
  const { t } = useTranslation('points');
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <MemberGate message={t('guestMessage')}>
        <PointsContent />
      </MemberGate>
    </Screen>
  );
}

function PointsContent() {
  const { t } = useTranslation('points');
  const summaryQuery = usePointSummary();
  const campaignsQuery = useCampaigns('active');
  const entriesQuery = usePointEntries();
  const failedQueries = findSharedFailures([summaryQuery, campaignsQuery, entriesQuery]);
  // The list's own error state then stands for every failed section.
  const isErrorInList = failedQueries.includes(entriesQuery);
  const overview = (
    <Column gap="xl" padding="lg" style={{ paddingBottom: SPACING.xs }}>
      {!failedQueries.includes(summaryQuery) && (
        <QueryContent isCompact query={summaryQuery} skeleton={<BalanceCardSkeleton />}>
          {(summary) => <BalanceCard summary={summary} />}
        </QueryContent>
      )}
      {!isErrorInList && <SharedErrorState failedQueries={failedQueries} isCompact />}
      {!failedQueries.includes(campaignsQuery) && <FeaturedCampaignSection />}
      {summaryQuery.data && <EarningRulesSection summary={summaryQuery.data} />}
      {!isErrorInList && <SectionHeader title={t('history.title')} />}
    </Column>
  );

  return (
    <QueryList
      variant="plain"
      query={entriesQuery}
      renderItem={renderPointEntry}
      header={overview}
      onRefresh={refetchActiveQueries}
      emptyState={
        <EmptyState
          isCompact
          icon={Coins}
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
          action={
            <Button
              variant="secondary"
              label={t('history.emptyAction')}
              onPress={() => openTab('Catalogue')}
            />
          }
        />
      }
    />
  );
}

function renderPointEntry({ item }: { item: PointEntryDetail }) {
  return <PointEntryRow entry={item} />;
}
