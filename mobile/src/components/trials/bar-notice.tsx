import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';

export function BarNotice({ remainingEventCount }: { remainingEventCount: number }) {
  const { t } = useTranslation('trials');
  return (
    <Notice
      tone="caution"
      icon={CirclePause}
      message={t('ineligibility.barred', { count: remainingEventCount })}
    />
  );
}
