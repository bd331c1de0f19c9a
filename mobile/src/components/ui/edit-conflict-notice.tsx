import { useTranslation } from 'react-i18next';

import { Notice } from './notice';

/** An editor's `secondaryAction` while the server has a newer version than the form. */
export function EditConflictNotice({ onLoadLatest }: { onLoadLatest: () => void }) {
  const { t } = useTranslation('ui');
  return (
    <Notice
      tone="caution"
      title={t('editConflict.title')}
      message={t('editConflict.message')}
      link={{ label: t('editConflict.action'), onPress: onLoadLatest }}
    />
  );
}
