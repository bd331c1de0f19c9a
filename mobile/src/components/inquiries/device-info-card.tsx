import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { DEVICE_INFO } from '@/lib/device/device-info';

const FIELD_NAMES = ['model', 'os', 'appVersion'] as const;

export function DeviceInfoCard() {
  const { t } = useTranslation('inquiries', { keyPrefix: 'device' });
  return (
    <Card variant="muted" gap="sm">
      <Text variant="label">{t('title')}</Text>
      {FIELD_NAMES.map((fieldName) => (
        <Row key={fieldName} gap="lg" align="flex-start">
          <Text variant="label" weight="regular" color="textSecondary">
            {t(fieldName)}
          </Text>
          <Text variant="label" weight="regular" align="right" fill>
            {DEVICE_INFO[fieldName]}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
