import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AvatarPicker } from '@/components/media/avatar-picker';
import { Checkbox } from '@/components/ui/checkbox';
import { DateField } from '@/components/ui/date-field';
import { Field } from '@/components/ui/field';
import { Form } from '@/components/ui/form';
import { TextField } from '@/components/ui/text-field';
import { SPECIES_ILLUSTRATIONS } from '@/constants/species';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { PetDetail, Species } from '@/lib/api/generated/types.gen';
import { showToast } from '@/lib/feedback/toast';
import {
  buildPetFormSchema,
  buildPetFormValues,
  EARLIEST_BIRTH_DATE,
  MAX_PET_NAME_LENGTH,
  type PetFormOutput,
} from '@/lib/pets/pet-form-schema';
import { useSavePet } from '@/lib/pets/pet-mutations';
import { useWeightUnit } from '@/lib/pets/weight';

import { AllergenField } from './allergen-field';
import { BreedFields } from './breed-fields';
import { DeletePetButton } from './delete-pet-button';

interface PetFormProps {
  /** The pet to edit. Without it the form adds a pet. */
  pet?: PetDetail;
  defaultSpecies?: Species;
  heading?: ReactNode;
  secondaryAction?: ReactNode;
  /** Also called after the pet is deleted. */
  onSaved: () => void;
}

export function PetForm({
  pet,
  defaultSpecies = 'dog',
  heading,
  secondaryAction,
  onSaved,
}: PetFormProps) {
  const { t } = useTranslation(['pets', 'common']);
  const weightUnit = useWeightUnit();
  const savePet = useSavePet(pet?.id);
  const form = useForm({
    resolver: zodResolver(buildPetFormSchema(weightUnit)),
    defaultValues: buildPetFormValues(pet, defaultSpecies, weightUnit),
  });
  const { control } = form;
  const [name, species] = useWatch({ control, name: ['name', 'species'] });
  const { allowExit } = useDiscardGuard(form.formState.isDirty);

  function finishEditing(message: string): void {
    allowExit();
    onSaved();
    showToast(message);
  }

  async function submitPet(fields: PetFormOutput): Promise<void> {
    await savePet.mutateAsync(fields);
    finishEditing(t(pet ? 'form.updated' : 'form.added', { name: fields.name }));
  }

  return (
    <Form
      form={form}
      submitLabel={t(pet ? 'common:actions.save' : 'form.add')}
      onSubmit={submitPet}
      secondaryAction={secondaryAction}
    >
      {heading}
      <Field control={control} name="photoUrl">
        {({ value, onChange }) => (
          <AvatarPicker
            name={name}
            illustration={SPECIES_ILLUSTRATIONS[species]}
            photo={value}
            onChange={onChange}
          />
        )}
      </Field>
      <TextField
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        characterLimit={MAX_PET_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <BreedFields form={form} />
      <DateField
        control={control}
        name="birthDate"
        mode="date"
        label={t('form.birthDate')}
        placeholder={t('form.birthDatePlaceholder')}
        hint={t('form.birthDateHint')}
        minimumDate={EARLIEST_BIRTH_DATE}
        maximumDate={new Date()}
      />
      <TextField
        control={control}
        name="weight"
        label={t('form.weight')}
        note={t('form.optional')}
        hint={t('form.weightHint')}
        suffix={weightUnit}
        inputMode="decimal"
        returnKeyType="done"
      />
      <Field control={control} name="neutered">
        {({ value, onChange }) => (
          <Checkbox
            label={t('form.neutered')}
            description={t('form.neuteredHint')}
            value={value}
            onChange={onChange}
          />
        )}
      </Field>
      <AllergenField control={control} />
      {pet && (
        <DeletePetButton
          pet={pet}
          onDeleted={() => finishEditing(t('remove.done', { name: pet.name }))}
        />
      )}
    </Form>
  );
}
