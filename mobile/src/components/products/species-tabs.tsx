import { useTranslation } from 'react-i18next';

import { UnderlineTabs } from '@/components/ui/underline-tabs';
import type { Species } from '@/lib/api/generated/types.gen';

interface SpeciesTabsProps {
  value: Species | undefined;
  onChange: (species: Species | undefined) => void;
}

/** The species filter of a product list. `undefined` is the All tab. */
export function SpeciesTabs({ value, onChange }: SpeciesTabsProps) {
  const { t } = useTranslation('products');
  const options = [
    { value: undefined, label: t('catalogue.allSpecies') },
    { value: 'dog', label: t('species.dog') },
    { value: 'cat', label: t('species.cat') },
  ] as const;
  return <UnderlineTabs options={options} value={value} onChange={onChange} />;
}
