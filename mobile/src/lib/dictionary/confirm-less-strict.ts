import type { DictionaryEntryDetail } from '@/lib/api/generated/types.gen';
import { requestConfirmation } from '@/lib/feedback/confirmation';
import { i18n } from '@/lib/i18n/i18n';

import { listLessStrictFields, type SpeciesVerdicts } from './verdicts';

export function confirmLessStrictVerdicts(
  entry: DictionaryEntryDetail,
  nextVerdicts: SpeciesVerdicts,
): Promise<boolean> {
  const t = i18n.getFixedT(null, 'dictionary');
  const changes = listLessStrictFields(entry, nextVerdicts).map((field) =>
    t('form.lessStrictChange', {
      species: t(`species.${field}`),
      previous: t(`verdicts.${entry[field]}`),
      next: t(`verdicts.${nextVerdicts[field]}`),
    }),
  );
  return requestConfirmation({
    title: t('form.lessStrictTitle', { name: entry.name }),
    message: [...changes, t('form.lessStrictWarning')].join('\n'),
    confirmLabel: t('form.lessStrictConfirm'),
    isDestructive: true,
  });
}
