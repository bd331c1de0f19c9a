import type {
  PetDetail,
  RecommendedProduct,
  Segment,
  Species,
} from '@/lib/api/generated/types.gen';
import { i18n } from '@/lib/i18n/i18n';
import { formatNumber } from '@/lib/text/format-number';

const MIXED_BREED_NAME = 'Mixed';
// Maltese, Great Pyrenees, Sphynx, Finnish Spitz, Coton de Tulear.
const INVARIANT_BREED_PATTERN = /(ese|s|x|z)$| de /;

function pluralizeBreedName(breedName: string): string {
  if (INVARIANT_BREED_PATTERN.test(breedName)) return breedName;
  // Huskies and Bullies, but Brittanys.
  return `${breedName.replace(/(sk|ll)y$/, '$1ie')}s`;
}

/** The pets of a segment, in the plural: "Shiba Inus" or "adult dogs". */
export function formatSegmentName(pet: PetDetail, segment: Segment): string {
  if (segment === 'ageGroup') {
    return i18n.t(`recommendations:ageGroups.${pet.species}.${pet.ageGroup}`);
  }
  return pet.breedName === MIXED_BREED_NAME
    ? i18n.t(`recommendations:mixedBreeds.${pet.species}`)
    : pluralizeBreedName(pet.breedName);
}

/** Unreviewed products sort last, so an unreviewed `firstProduct` means that none is rated. */
export function formatTopProductsTitle(
  species: Species,
  firstProduct?: RecommendedProduct,
): string {
  return firstProduct?.reviewCount === 0
    ? i18n.t(`recommendations:unrated.${species}`)
    : i18n.t(`recommendations:topRated.${species}`);
}

/** "24 Shiba Inus gave it 4.8". A top product of the species has no reason. */
export function formatReason(
  { segmentRating }: RecommendedProduct,
  pet: PetDetail | undefined,
  segment: Segment | null | undefined,
): string | undefined {
  if (!segmentRating || !pet || !segment) return undefined;
  return i18n.t('recommendations:reason', {
    rating: segmentRating.avgRating.toFixed(1),
    total: formatNumber(segmentRating.reviewCount),
    pets: formatSegmentName(pet, segment),
  });
}
