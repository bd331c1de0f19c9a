import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { createStyles } from '@/hooks/create-styles';
import { useIsOnline } from '@/hooks/use-is-online';

import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';

export function OfflineBanner() {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <Row
      accessible
      role="alert"
      gap="sm"
      justify="center"
      paddingHorizontal="lg"
      paddingVertical="sm"
      style={styles.banner}
    >
      <Icon icon={WifiOff} size={16} color="textOnDark" />
      <Text variant="hint" weight="semibold" color="textOnDark" style={styles.message}>
        {t('offline.banner')}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  banner: { backgroundColor: colors.backgroundAlert },
  message: { flexShrink: 1 },
}));
