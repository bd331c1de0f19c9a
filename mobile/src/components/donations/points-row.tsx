import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';

/** One labeled amount of the donation sheet. */
export function PointsRow({ label, points }: { label: string; points: number }) {
  const { t } = useTranslation('donations');
  return (
    <Row accessible gap="md">
      <Text color="textSecondary" fill>
        {label}
      </Text>
      <Text weight="semibold">{t('donate.points', { count: points })}</Text>
    </Row>
  );
}
