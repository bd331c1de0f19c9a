import { useTranslation } from 'react-i18next';

import { SectionCard } from '@/components/ui/section-card';

export function ActivityMenu() {
  const { t } = useTranslation('account');
  return <SectionCard title={t('menu.activity')}>{null}</SectionCard>;
}
