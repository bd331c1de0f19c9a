import Coins from 'lucide-react-native/icons/coins';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MemberGate } from '@/components/auth/member-gate';
import { FeaturedCampaignSection } from '@/components/donations/featured-campaign-section';
import { BalanceCard } from '@/components/points/balance-card';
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
import { Skeleton } from '@/components/ui/skeleton';
import { RADIUS, SPACING } from '@/constants/spacing';
import type { PointEntryDetail } from '@/lib/api/generated/types.gen';
import { openTab } from '@/lib/navigation/navigation-ref';
import { usePointEntries, usePointSummary } from '@/lib/points/point-queries';
import { refetchActiveQueries } from '@/lib/query/query-client';

export function PointsScreen() {
  const { t } = useTranslation('points');
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <MemberGate message={t('guestMessage')}>
        <PointEntryList />
      </MemberGate>
    </Screen>
  );
}

function PointEntryList() {
  const { t } = useTranslation('points');
  return (
    <QueryList
      variant="plain"
      query={usePointEntries()}
      renderItem={renderPointEntry}
      header={<PointsOverview />}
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

function PointsOverview() {
  const { t } = useTranslation('points');
  const summaryQuery = usePointSummary();
  return (
    <Column gap="xl" padding="lg" style={styles.overview}>
      <QueryContent
        isCompact
        query={summaryQuery}
        skeleton={<Skeleton height={152} radius={RADIUS.section} />}
      >
        {(summary) => <BalanceCard summary={summary} />}
      </QueryContent>
      <FeaturedCampaignSection />
      {summaryQuery.data && <EarningRulesSection summary={summaryQuery.data} />}
      <SectionHeader title={t('history.title')} />
    </Column>
  );
}

function renderPointEntry({ item }: { item: PointEntryDetail }) {
  return <PointEntryRow entry={item} />;
}

const styles = StyleSheet.create({ overview: { paddingBottom: SPACING.xs } });
