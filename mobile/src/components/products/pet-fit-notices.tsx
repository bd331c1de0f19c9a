import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import type { AllergenStatus, PetDetail, ProductSummary } from '@/lib/api/generated/types.gen';
import { findAvoidedAllergens, findMismatchedTarget } from '@/lib/products/pet-fit';
import { formatAllergenList } from '@/lib/products/product-labels';
import { truncateText } from '@/lib/text/truncate-text';

import { ALLERGEN_TONES } from './allergen-badge';

const STATUSES_BY_SEVERITY: AllergenStatus[] = ['contains', 'mayContain', 'unknown', 'notListed'];

// A variety pack can have a single raw material of over 1,000 characters.
const MAX_QUOTED_CHARACTER_COUNT = 100;

interface PetFitProps {
  product: ProductSummary;
  pet: PetDetail;
}

/** Species, life stage and allergen notices for one pet. The parent supplies the gap. */
export function PetFitNotices({ product, pet }: PetFitProps) {
  const { t } = useTranslation('products');
  const target = findMismatchedTarget(product, pet);
  return (
    <>
      {target && (
        <Notice
          tone="caution"
          title={t(`mismatch.${target}.title`, { petName: pet.name })}
          message={t(`mismatch.${target}.message`)}
        />
      )}
      {STATUSES_BY_SEVERITY.map((status) => (
        <AllergenNotice key={status} product={product} pet={pet} status={status} />
      ))}
    </>
  );
}

function AllergenNotice({ product, pet, status }: PetFitProps & { status: AllergenStatus }) {
  const { t } = useTranslation('products');
  const results = findAvoidedAllergens(product, pet, status);
  if (results.length === 0) return null;

  const allergens = formatAllergenList(
    results.map((result) => result.allergen),
    status === 'contains' ? 'and' : 'or',
  );
  const lines = results.map(({ rawMaterial, rawMaterialIndex }) =>
    t(`allergenNotices.${status}.message`, {
      position: (rawMaterialIndex ?? 0) + 1,
      ingredient: truncateText(rawMaterial ?? '', MAX_QUOTED_CHARACTER_COUNT),
    }),
  );
  return (
    <Notice
      tone={ALLERGEN_TONES[status]}
      title={t(`allergenNotices.${status}.title`, { allergens, petName: pet.name })}
      message={[...new Set(lines)].join('\n')}
    />
  );
}
