import type {
  AafcoProfile,
  NutrientRow,
  NutrientVerdict,
  PetDetail,
} from '@/lib/api/generated/types.gen';
import { i18n } from '@/lib/i18n/i18n';
import { capitalizeFirstLetter } from '@/lib/text/capitalize-first-letter';

import { getPetLifeStage } from './pet-fit';

export type NutrientStatus = NutrientVerdict | 'aboveMaximum';

const SUMMARY_ORDER: NutrientStatus[] = ['meets', 'below', 'aboveMaximum', 'noData'];

export function getNutrientStatus(row: NutrientRow): NutrientStatus {
  return row.exceedsMaximum ? 'aboveMaximum' : row.verdict;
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

/** Counts the rows by status, as in "Meets 3 minimums, no data for 1". It is never a pass mark. */
export function summarizeProfile(profile: AafcoProfile): string {
  const statuses = profile.nutrientRows.map(getNutrientStatus);
  if (statuses.every((status) => status === 'noData')) return i18n.t('products:summary.unchecked');
  const summary = SUMMARY_ORDER.flatMap((status) => {
    const count = statuses.filter((rowStatus) => rowStatus === status).length;
    return count > 0 ? i18n.t(`products:summary.${status}`, { count }) : [];
  }).join(', ');
  return capitalizeFirstLetter(summary);
}
