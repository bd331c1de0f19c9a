import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useIsOnline } from '@/hooks/use-is-online';
import { useTheme } from '@/hooks/use-theme';

import { Column } from './layout';
import { Text } from './text';
import { TextLink } from './text-link';

interface NextPageFooterProps {
  hasFailed: boolean;
  onRetry: () => void;
}

/** The end of a list that has a further page. */
export function NextPageFooter({ hasFailed, onRetry }: NextPageFooterProps) {
  const { t } = useTranslation('ui');
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  return (
    <Column align="center" padding="lg">
      {isOnline && !hasFailed ? (
        <ActivityIndicator aria-label={t('nextPage.loading')} color={colors.primary} />
      ) : (
        <Text variant="hint" color="textSecondary" align="center">
          {isOnline ? t('nextPage.failed') : t('nextPage.offline')}
        </Text>
      )}
      {isOnline && hasFailed && <TextLink icon={RotateCw} label={t('retry')} onPress={onRetry} />}
    </Column>
  );
}
