import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { Field } from '@/components/ui/field';
import { zAllergen } from '@/lib/api/generated/zod.gen';
import type { PetFormState } from '@/lib/pets/pet-form-schema';

export function AllergenField({ control }: Pick<PetFormState, 'control'>) {
  const { t } = useTranslation('pets');
  const name = useWatch({ control, name: 'name' }).trim();
  return (
    <Field
      control={control}
      name="avoidedAllergens"
      label={name ? t('form.avoidsNamed', { name }) : t('form.avoids')}
      note={t('form.optional')}
      hint={t('form.avoidsHint')}
    >
      {({ value: avoidedAllergens, onChange }) => (
        <ChipRow wrap>
          {zAllergen.options.map((allergen) => {
            const isSelected = avoidedAllergens.includes(allergen);
            const otherAllergens = avoidedAllergens.filter((other) => other !== allergen);
            return (
              <Chip
                key={allergen}
                label={t(`allergens.${allergen}`)}
                isSelected={isSelected}
                onPress={() =>
                  onChange(isSelected ? otherAllergens : [...otherAllergens, allergen])
                }
              />
            );
          })}
        </ChipRow>
      )}
    </Field>
  );
}
