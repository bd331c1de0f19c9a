import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { DeviceInfo } from '@/lib/api/generated/types.gen';

export function DeviceSummary({ deviceInfo }: { deviceInfo: DeviceInfo }) {
  const { t } = useTranslation('inquiries');
  return (
    <Row gap="sm">
      <Icon icon={Smartphone} size={15} color="textSecondary" />
      <Text variant="hint" color="textSecondary" fill>
        {t('device.summary', deviceInfo)}
      </Text>
    </Row>
  );
}
