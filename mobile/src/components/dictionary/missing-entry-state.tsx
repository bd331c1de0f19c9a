import { useTranslation } from 'react-i18next';

import { NotFoundState } from '@/components/ui/not-found-state';

export function MissingEntryState() {
  const { t } = useTranslation('dictionary');
  return <NotFoundState title={t('entry.missingTitle')} message={t('entry.missingMessage')} />;
}
