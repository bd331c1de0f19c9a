import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';

export function RecommendationsEmptyState({ isCompact }: { isCompact?: boolean }) {
  const { t } = useTranslation('recommendations');
  return (
    <EmptyState
      icon={Sparkles}
      title={t('empty.title')}
      message={t('empty.message')}
      isCompact={isCompact}
    />
  );
}
