import { useNavigation } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MemberGate } from '@/components/auth/member-gate';
import { ApplicationCard } from '@/components/trials/application-card';
import { BarNotice } from '@/components/trials/bar-notice';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/constants/spacing';
import type { TrialApplicationItem } from '@/lib/api/generated/types.gen';
import { useTrialApplications, useTrialMemberStatus } from '@/lib/trials/trial-queries';

export function MyTrialsScreen() {
  const { t } = useTranslation('trials');
  return (
    <Screen isGrouped header={<StackHeader title={t('myTrials.title')} />}>
      <MemberGate message={t('myTrials.guest')}>
        <ApplicationList />
      </MemberGate>
    </Screen>
  );
}

function ApplicationList() {
  const { t } = useTranslation('trials');
  const navigation = useNavigation();
  const applicationsQuery = useTrialApplications();
  const statusQuery = useTrialMemberStatus();
  const barredEventCount = statusQuery.data?.remainingBarredEventCount ?? 0;
  return (
    <QueryList
      variant="cards"
      query={applicationsQuery}
      renderItem={renderApplication}
      onRefresh={statusQuery.refetch}
      header={
        barredEventCount > 0 ? (
          <View style={styles.header}>
            <BarNotice remainingEventCount={barredEventCount} />
          </View>
        ) : undefined
      }
      emptyState={
        <EmptyState
          icon={Gift}
          title={t('myTrials.emptyTitle')}
          message={t('myTrials.emptyMessage')}
          action={
            <Button label={t('myTrials.browse')} onPress={() => navigation.navigate('Trials')} />
          }
        />
      }
    />
  );
}

function renderApplication({ item }: { item: TrialApplicationItem }) {
  return <ApplicationCard application={item} />;
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.md } });
