import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CampaignList } from '@/components/donations/campaign-list';
import { PointsLinkCard } from '@/components/points/points-link-card';
import { StackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/constants/spacing';

export function CampaignsScreen() {
  const { t } = useTranslation('donations');
  return (
    <Screen isGrouped header={<StackHeader title={t('title')} />}>
      <CampaignList
        destination="Campaign"
        header={
          <View style={styles.header}>
            <PointsLinkCard />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.md } });
