import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { StatRow } from '@/components/ui/stat-row';
import { getPointSummaryOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { PERSIST_PRIVATE } from '@/lib/query/persistence';
import { formatNumber } from '@/lib/text/format-number';

function formatStat(value: number | undefined): string {
  return value === undefined ? '–' : formatNumber(value);
}

export function ProfileStats() {
  const { t } = useTranslation('account');
  const { data: pointSummary } = useQuery({ ...getPointSummaryOptions(), ...PERSIST_PRIVATE });
  return (
    <StatRow
      stats={[
        { label: t('stats.points'), value: formatStat(pointSummary?.balance) },
        { label: t('stats.donated'), value: formatStat(pointSummary?.donatedPoints) },
      ]}
    />
  );
}
