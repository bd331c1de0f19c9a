import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/layout';
import { type SpeciesVerdicts, VERDICT_FIELDS } from '@/lib/dictionary/verdicts';

import { VERDICT_APPEARANCE } from './verdict-appearance';

export function VerdictBadges({ verdicts }: { verdicts: SpeciesVerdicts }) {
  const { t } = useTranslation('dictionary');
  return (
    <Row wrap gap="xs">
      {VERDICT_FIELDS.map((field) => (
        <Badge
          key={field}
          {...VERDICT_APPEARANCE[verdicts[field]]}
          label={t('verdictBadge', {
            species: t(`species.${field}`),
            verdict: t(`verdicts.${verdicts[field]}`),
          })}
        />
      ))}
    </Row>
  );
}
