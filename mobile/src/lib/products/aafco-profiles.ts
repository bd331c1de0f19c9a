import type {
  AafcoProfile,
  NutrientRow,
  NutrientVerdict,
  PetDetail,
} from '@/lib/api/generated/types.gen';
import { i18n } from '@/lib/i18n/i18n';
import { capitalizeFirstLetter } from '@/lib/text/capitalize-first-letter';

import { getPetLifeStage } from './pet-fit';
import { formatNutrientList } from './product-labels';

export type NutrientStatus = NutrientVerdict | 'aboveMaximum';

const OUTSIDE_LIMIT_STATUSES: NutrientStatus[] = ['below', 'aboveMaximum'];
const OTHER_STATUSES: NutrientStatus[] = ['meets', 'noData'];

export function getNutrientStatus(row: NutrientRow): NutrientStatus {
  return row.exceedsMaximum ? 'aboveMaximum' : row.verdict;
}

function isOutsideLimit(row: NutrientRow): boolean {
  return OUTSIDE_LIMIT_STATUSES.includes(getNutrientStatus(row));
}

/** The maximum of a row that exceeds it, otherwise the minimum. */
export function getRelevantLimit(row: NutrientRow): { percent: number; label: string } {
  const limitType = row.exceedsMaximum ? 'maximum' : 'minimum';
  const percent = (row.exceedsMaximum ? row.maximumPercent : null) ?? row.minimumPercent;
  return { percent, label: i18n.t(`products:nutrition.${limitType}`, { percent }) };
}

/** The profile of the pet's species and life stage, else of its species, else the first. */
export function findClosestProfile(
  profiles: AafcoProfile[],
  pet: PetDetail | undefined,
): AafcoProfile | undefined {
  if (!pet) return profiles[0];
  const speciesProfiles = profiles.filter((profile) => profile.species === pet.species);
  const exactProfile = speciesProfiles.find(
    (profile) => profile.lifeStage === getPetLifeStage(pet),
  );
  return exactProfile ?? speciesProfiles[0] ?? profiles[0];
}

/**
 * Names the nutrients outside a limit. Without any, it counts the rows, as in "Meets 3 minimums,
 * no data for 1". It is never a pass mark.
 */
export function summarizeProfile({ nutrientRows }: AafcoProfile): string {
  if (nutrientRows.every((row) => row.verdict === 'noData'))
    return i18n.t('products:summary.unchecked');
  const statuses = nutrientRows.some(isOutsideLimit) ? OUTSIDE_LIMIT_STATUSES : OTHER_STATUSES;
  const phrases = statuses.flatMap((status) => {
    const rows = nutrientRows.filter((row) => getNutrientStatus(row) === status);
    if (rows.length === 0) return [];
    const nutrients = formatNutrientList(rows.map((row) => row.nutrient));
    return i18n.t(`products:summary.${status}`, { count: rows.length, nutrients });
  });
  return capitalizeFirstLetter(phrases.join(', '));
}
