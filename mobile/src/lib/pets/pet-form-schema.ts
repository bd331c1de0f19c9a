import { isFuture } from 'date-fns/isFuture';
import { parseISO } from 'date-fns/parseISO';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { PetDetail, Species } from '@/lib/api/generated/types.gen';
import { zAllergen, zSpecies } from '@/lib/api/generated/zod.gen';
import { buildDecimalSchema, buildTextSchema } from '@/lib/forms/field-schemas';
import { i18n } from '@/lib/i18n/i18n';

import { convertFromKilograms, convertToKilograms, type WeightUnit } from './weight';

export const MAX_PET_NAME_LENGTH = 20;
export const EARLIEST_BIRTH_DATE = new Date(1980, 0, 1);

const WEIGHT_SCHEMAS = { kg: buildDecimalSchema(0.1, 150), lb: buildDecimalSchema(0.22, 330) };

export function buildPetFormSchema(unit: WeightUnit) {
  return z
    .object({
      photoUrl: z.string().nullable(),
      name: buildTextSchema(1, MAX_PET_NAME_LENGTH),
      species: zSpecies,
      breedId: z.string().min(1, i18n.t('pets:form.breedRequired')),
      breedName: z.string(),
      birthDate: z
        .string()
        .min(1, i18n.t('pets:form.birthDateRequired'))
        .refine((birthDate) => !isFuture(parseISO(birthDate)), i18n.t('pets:form.birthDateFuture')),
      weight: WEIGHT_SCHEMAS[unit],
      neutered: z.boolean(),
      avoidedAllergens: z.array(zAllergen),
    })
    .transform(({ weight, breedName, ...fields }) => ({
      ...fields,
      weightKg: weight === null ? null : convertToKilograms(weight, unit),
    }));
}

type PetFormInput = z.input<ReturnType<typeof buildPetFormSchema>>;
export type PetFormOutput = z.output<ReturnType<typeof buildPetFormSchema>>;
export type PetFormState = UseFormReturn<PetFormInput, unknown, PetFormOutput>;

export function buildPetFormValues(
  pet: PetDetail | undefined,
  defaultSpecies: Species,
  unit: WeightUnit,
): PetFormInput {
  return {
    photoUrl: pet?.photoUrl ?? null,
    name: pet?.name ?? '',
    species: pet?.species ?? defaultSpecies,
    breedId: pet?.breedId ?? '',
    breedName: pet?.breedName ?? '',
    birthDate: pet?.birthDate ?? '',
    weight: pet?.weightKg ? String(convertFromKilograms(pet.weightKg, unit)) : '',
    neutered: pet?.neutered ?? false,
    avoidedAllergens: pet?.avoidedAllergens ?? [],
  };
}
