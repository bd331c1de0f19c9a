import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/chip-group';
import { Field } from '@/components/ui/field';
import { SelectButton } from '@/components/ui/select-button';
import { Sheet } from '@/components/ui/sheet';
import { SPECIES_ILLUSTRATIONS } from '@/constants/species';
import { zSpecies } from '@/lib/api/generated/zod.gen';
import type { PetFormState } from '@/lib/pets/pet-form-schema';

import { BreedSearch } from './breed-search';

/** The species and the breed. A change of species clears the breed. */
export function BreedFields({ form }: { form: PetFormState }) {
  const { t } = useTranslation('pets');
  const { control, setValue } = form;
  const [species, breedName] = useWatch({ control, name: ['species', 'breedName'] });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const speciesOptions = zSpecies.options.map((value) => ({
    value,
    label: t(`species.${value}`),
    illustration: SPECIES_ILLUSTRATIONS[value],
  }));

  return (
    <>
      <Field control={control} name="species" label={t('form.species')}>
        {({ value, onChange }) => (
          <ChipGroup
            wrap
            options={speciesOptions}
            value={value}
            onChange={(newSpecies) => {
              if (newSpecies === value) return;
              onChange(newSpecies);
              setValue('breedId', '');
              setValue('breedName', '');
            }}
          />
        )}
      </Field>
      <Field control={control} name="breedId" label={t('form.breed')}>
        {({ value, onChange, isInvalid }) => (
          <>
            <SelectButton
              label={t('form.breed')}
              valueText={breedName || undefined}
              placeholder={t('form.breedPlaceholder')}
              isInvalid={isInvalid}
              onPress={() => setIsSheetVisible(true)}
            />
            <Sheet
              isTall
              title={t(`breeds.title.${species}`)}
              isVisible={isSheetVisible}
              onClose={() => setIsSheetVisible(false)}
            >
              <BreedSearch
                species={species}
                selectedBreedId={value}
                onSelect={(breed) => {
                  setIsSheetVisible(false);
                  onChange(breed.id);
                  setValue('breedName', breed.name);
                }}
              />
            </Sheet>
          </>
        )}
      </Field>
    </>
  );
}
