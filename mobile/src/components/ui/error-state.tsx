import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/use-is-online';
import { getErrorMessage } from '@/lib/api/errors';
import { recheckConnectivity } from '@/lib/network/connectivity';

import { Button } from './button';
import { EmptyState } from './empty-state';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isCompact?: boolean;
}

/** Explains why content could not be loaded, offline included, and offers a retry. */
export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps) {
  const { t } = useTranslation('ui');
  const isOnline = useIsOnline();

  function retryLoading(): void {
    // An offline refetch stays paused until a probe finds the API reachable.
    if (!isOnline) recheckConnectivity();
    onRetry();
  }

  return (
    <EmptyState
      tone="neutral"
      icon={isOnline ? CircleAlert : WifiOff}
      title={isOnline ? t('error.title') : t('offline.title')}
      message={isOnline ? getErrorMessage(error) : t('offline.message')}
      action={
        <Button variant="secondary" icon={RotateCw} label={t('retry')} onPress={retryLoading} />
      }
      isCompact={isCompact}
    />
  );
}
