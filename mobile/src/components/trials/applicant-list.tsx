import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/layout';
import { QueryList } from '@/components/ui/query-list';
import { SectionHeader } from '@/components/ui/section-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SPACING } from '@/constants/spacing';
import type { ModeratorTrialEvent, TrialApplicant } from '@/lib/api/generated/types.gen';
import { formatNumber } from '@/lib/text/format-number';
import { useTrialApplicants } from '@/lib/trials/trial-queries';

import { ApplicantCard } from './applicant-card';

interface ApplicantListProps {
  event: ModeratorTrialEvent;
  header: ReactNode;
  onRefresh: () => Promise<unknown>;
}

/** The event's applicants. After the draw it starts with the winners. */
export function ApplicantList({ event, header, onRefresh }: ApplicantListProps) {
  const { t } = useTranslation('trials', { keyPrefix: 'applicants' });
  const [filter, setFilter] = useState<'winners' | 'all'>('winners');
  const winnersOnly = event.winnerCount !== null && filter === 'winners';
  const applicantsQuery = useTrialApplicants(event.id, winnersOnly);
  const isAnnounced = event.status === 'announced' || event.status === 'closed';
  const allLabel = t('all', { total: formatNumber(event.applicantCount) });
  const renderApplicant = useCallback(
    ({ item }: { item: TrialApplicant }) => (
      <ApplicantCard applicant={item} isAnnounced={isAnnounced} />
    ),
    [isAnnounced],
  );
  return (
    <QueryList
      variant="cards"
      query={applicantsQuery}
      renderItem={renderApplicant}
      onRefresh={onRefresh}
      header={
        <Column gap="lg" style={styles.header}>
          {header}
          {event.winnerCount === null ? (
            <SectionHeader title={allLabel} />
          ) : (
            <SegmentedControl
              options={[
                {
                  value: 'winners',
                  label: t('winners', { total: formatNumber(event.winnerCount) }),
                },
                { value: 'all', label: allLabel },
              ]}
              value={filter}
              onChange={setFilter}
            />
          )}
        </Column>
      }
      emptyState={
        <EmptyState
          isCompact
          icon={Users}
          title={t(winnersOnly ? 'noWinnersTitle' : 'emptyTitle')}
          message={t(winnersOnly ? 'noWinnersMessage' : 'emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.md } });
