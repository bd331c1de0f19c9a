import houseImage from '@lobehub/fluent-emoji-3d/assets/1f3e1.webp';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Illustration } from '@/components/ui/illustration';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { PhotoPager } from '@/components/ui/photo-pager';
import { SectionHeader } from '@/components/ui/section-header';
import { Skeleton } from '@/components/ui/skeleton';
import { StatRow } from '@/components/ui/stat-row';
import { Text } from '@/components/ui/text';
import { DONATION_STEP } from '@/constants/donations';
import { createStyles } from '@/hooks/create-styles';
import type { CampaignDetail } from '@/lib/api/generated/types.gen';
import { formatCampaignEnd } from '@/lib/donations/format-campaign-end';
import { formatDateTime } from '@/lib/text/format-date';
import { formatNumber } from '@/lib/text/format-number';

import { CampaignProgress } from './campaign-progress';

const PHOTO_HEIGHT = 280;

export function CampaignOverview({ campaign }: { campaign: CampaignDetail }) {
  const { t } = useTranslation('donations');
  const styles = useStyles();
  const isActive = campaign.status === 'active';
  const remainingPoints = Math.max(campaign.goalPoints - campaign.raisedPoints, 0);
  const remainingStat = {
    label: t('detail.remainingPoints'),
    value: formatNumber(remainingPoints),
  };
  const stats = [
    { label: t('detail.donors'), value: formatNumber(campaign.donorCount) },
    ...(isActive && remainingPoints > 0 ? [remainingStat] : []),
    { label: t('detail.myDonatedPoints'), value: formatNumber(campaign.myDonatedPoints) },
  ];
  return (
    <>
      {campaign.photoUrl ? (
        <PhotoPager urls={[campaign.photoUrl]} height={PHOTO_HEIGHT} />
      ) : (
        <Column align="center" justify="center" style={styles.photoPlaceholder}>
          <Illustration source={houseImage} size={120} isPlain />
        </Column>
      )}
      <Column gap="lg" paddingHorizontal="lg">
        <Column gap="xs">
          <Row gap="xs" wrap>
            <Badge
              icon={Clock}
              tone={isActive ? 'solid' : 'neutral'}
              label={formatCampaignEnd(campaign)}
            />
            {remainingPoints === 0 && (
              <Badge icon={CircleCheck} tone="success" label={t('detail.goalReached')} />
            )}
          </Row>
          <Text role="heading" variant="title">
            {campaign.title}
          </Text>
          <Text color="textSecondary">{campaign.shelterName}</Text>
        </Column>
        <CampaignProgress campaign={campaign} />
        <Card variant="muted">
          <StatRow stats={stats} />
        </Card>
        {!isActive && (
          <Notice
            icon={HeartHandshake}
            title={t('detail.endedTitle')}
            message={t('detail.endedMessage')}
          />
        )}
        <Column gap="sm">
          <SectionHeader title={t('detail.about')} />
          <Text color="textSecondary">{campaign.shelterDescription}</Text>
        </Column>
        {isActive && (
          <Text variant="hint" color="textTertiary">
            {t('detail.terms', { date: formatDateTime(campaign.endsAt), step: DONATION_STEP })}
          </Text>
        )}
      </Column>
    </>
  );
}

export function CampaignOverviewSkeleton() {
  return (
    <>
      <Skeleton height={PHOTO_HEIGHT} radius={0} />
      <Column gap="lg" padding="lg">
        <Skeleton width="75%" height={22} />
        <Skeleton width="45%" />
        <Skeleton height={8} />
        <Skeleton height={76} />
      </Column>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  photoPlaceholder: { height: PHOTO_HEIGHT, backgroundColor: colors.primaryTint },
}));
