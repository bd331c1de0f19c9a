import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';

export function DecidedRequestState({ status }: { status: 'approved' | 'rejected' }) {
  const { t } = useTranslation('catalogue-requests', { keyPrefix: 'decision' });
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={CheckCheck}
      title={t('decidedTitle')}
      message={t(`decided.${status}`)}
      action={<Button variant="secondary" label={t('back')} onPress={navigation.goBack} />}
    />
  );
}
