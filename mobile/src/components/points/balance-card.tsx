import coinImage from '@lobehub/fluent-emoji-3d/assets/1fa99.webp';
import { useTranslation } from 'react-i18next';

import { Illustration } from '@/components/ui/illustration';
import { Column, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';
import type { PointSummary } from '@/lib/api/generated/types.gen';
import { formatNumber } from '@/lib/text/format-number';

export function BalanceCard({ summary }: { summary: PointSummary }) {
  const { t } = useTranslation('points');
  const styles = useStyles();
  const { balance, earnedToday, dailyLimit } = summary;
  return (
    <Column gap="md" style={styles.card}>
      <Row gap="md">
        <Column fill accessible>
          <Text variant="label" weight="regular" color="heroAccent">
            {t('balance')}
          </Text>
          <Text
            testID="point-balance"
            variant="display"
            color="textOnDark"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatNumber(balance)}
          </Text>
        </Column>
        <Illustration source={coinImage} size={60} isPlain />
      </Row>
      <ProgressBar
        label={t('dailyProgress')}
        progress={earnedToday / dailyLimit}
        height={6}
        color="heroAccent"
        trackColor="heroTrack"
      />
      <Text variant="hint" color="heroAccent">
        {t('earnedToday', { earnedToday, dailyLimit })}
      </Text>
      {balance < 0 && (
        <Text variant="hint" color="textOnDark">
          {t('negativeBalance')}
        </Text>
      )}
    </Column>
  );
}

export function BalanceCardSkeleton() {
  return <Skeleton height={152} radius={RADIUS.section} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    padding: SPACING.lg + SPACING.xs,
    borderRadius: RADIUS.section,
    backgroundColor: colors.hero,
  },
}));
