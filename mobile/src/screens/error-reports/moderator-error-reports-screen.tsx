import BugOff from 'lucide-react-native/icons/bug-off';
import { useTranslation } from 'react-i18next';

import { ModeratorGate } from '@/components/auth/moderator-gate';
import { ErrorGroupCard } from '@/components/error-reports/error-group-card';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { TextCardSkeleton } from '@/components/ui/text-card-skeleton';
import type { ErrorReportGroup } from '@/lib/api/generated/types.gen';
import { useErrorReportGroups } from '@/lib/error-reports/use-error-report-groups';

export function ModeratorErrorReportsScreen() {
  const { t } = useTranslation('error-reports');
  return (
    <Screen isGrouped header={<StackHeader title={t('list.title')} />}>
      <ModeratorGate>
        <ErrorGroupList />
      </ModeratorGate>
    </Screen>
  );
}

function ErrorGroupList() {
  const { t } = useTranslation('error-reports');
  return (
    <QueryList
      variant="cards"
      query={useErrorReportGroups()}
      renderItem={renderErrorGroup}
      skeleton={<TextCardSkeleton />}
      emptyState={
        <EmptyState icon={BugOff} title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
      }
    />
  );
}

function renderErrorGroup({ item }: { item: ErrorReportGroup }) {
  return <ErrorGroupCard group={item} />;
}
