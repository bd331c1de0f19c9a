import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';

import type { PetDetail } from '@/lib/api/generated/types.gen';
import { i18n } from '@/lib/i18n/i18n';

import { convertFromKilograms, type WeightUnit } from './weight';

export function formatAge(birthDate: string): string {
  const monthCount = differenceInMonths(new Date(), parseISO(birthDate));
  if (monthCount < 1) return i18n.t('pets:age.underOneMonth');
  if (monthCount < 12) return i18n.t('pets:age.months', { count: monthCount });
  return i18n.t('pets:age.years', { count: Math.floor(monthCount / 12) });
}

/** "Shiba Inu · 3 years · 10 kg". A line never breaks between a number and its unit. */
export function formatPetSummary(pet: PetDetail, unit: WeightUnit): string {
  const parts = [pet.breedName, formatAge(pet.birthDate)];
  if (pet.weightKg !== null) parts.push(`${convertFromKilograms(pet.weightKg, unit)} ${unit}`);
  return parts.join(' · ').replace(/(\d) /g, '$1\u00a0');
}

/** "Avoids chicken", or "Avoids chicken +2". Undefined when the pet avoids nothing. */
export function formatAvoidedAllergens({ avoidedAllergens }: PetDetail): string | undefined {
  const [firstAllergen, ...otherAllergens] = avoidedAllergens;
  if (!firstAllergen) return undefined;
  return i18n.t('pets:avoids', {
    allergen: i18n.t(`pets:allergens.${firstAllergen}`).toLowerCase(),
    count: otherAllergens.length,
  });
}
