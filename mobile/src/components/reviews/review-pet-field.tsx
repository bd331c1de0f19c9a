import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PetAvatar } from '@/components/pets/pet-avatar';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { Field } from '@/components/ui/field';
import type { ProductSummary, ReviewDetail } from '@/lib/api/generated/types.gen';
import { useEligiblePets } from '@/lib/pets/use-eligible-pets';
import type { ReviewFormInput, ReviewFormValues } from '@/lib/reviews/review-form-schema';

interface ReviewPetFieldProps {
  form: UseFormReturn<ReviewFormInput, unknown, ReviewFormValues>;
  product: ProductSummary;
  review: ReviewDetail | null;
}

export function ReviewPetField({ form, product, review }: ReviewPetFieldProps) {
  const { t } = useTranslation('reviews');
  const navigation = useNavigation();
  const { control, setValue } = form;
  const { pets, defaultPet } = useEligiblePets(product);
  const hasFormerPet = review !== null && !pets.some((pet) => pet.id === review.petId);

  // A pet that is added from this form becomes the default pet, and so the field's value.
  const defaultPetId = defaultPet?.id;
  const previousDefaultPetId = useRef(defaultPetId);
  useEffect(() => {
    if (defaultPetId && defaultPetId !== previousDefaultPetId.current) {
      setValue('petId', defaultPetId, { shouldValidate: true });
    }
    previousDefaultPetId.current = defaultPetId;
  }, [defaultPetId, setValue]);

  function openPetForm(): void {
    navigation.navigate('PetForm', product.species === 'both' ? {} : { species: product.species });
  }

  return (
    <Field
      control={control}
      name="petId"
      label={t('form.pet')}
      hint={hasFormerPet ? t('form.formerPet', { breed: review.breedName }) : undefined}
    >
      {({ value, onChange }) => (
        <ChipRow wrap>
          {pets.map((pet) => (
            <Chip
              key={pet.id}
              label={pet.name}
              leading={<PetAvatar pet={pet} size={24} />}
              selectionRole="radio"
              isSelected={pet.id === value}
              onPress={() => onChange(pet.id)}
            />
          ))}
          <Chip icon={Plus} label={t(`form.addPet.${product.species}`)} onPress={openPetForm} />
        </ChipRow>
      )}
    </Field>
  );
}
