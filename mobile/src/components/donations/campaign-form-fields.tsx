import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhotoField } from '@/components/media/photo-field';
import { DateField } from '@/components/ui/date-field';
import { TextField } from '@/components/ui/text-field';
import {
  CAMPAIGN_CHARACTER_LIMITS,
  type CampaignFormOutput,
  type CampaignFormValues,
} from '@/lib/donations/campaign-form-schema';

interface CampaignFormFieldsProps {
  control: Control<CampaignFormValues, unknown, CampaignFormOutput>;
}

export function CampaignFormFields({ control }: CampaignFormFieldsProps) {
  const { t } = useTranslation('donations');
  return (
    <>
      <PhotoField control={control} name="photoUrls" label={t('form.photo')} maxCount={1} />
      <TextField
        control={control}
        name="title"
        label={t('form.title')}
        characterLimit={CAMPAIGN_CHARACTER_LIMITS.title}
        returnKeyType="next"
      />
      <TextField
        control={control}
        name="shelterName"
        label={t('form.shelterName')}
        characterLimit={CAMPAIGN_CHARACTER_LIMITS.shelterName}
        autoCapitalize="words"
        returnKeyType="next"
      />
      <TextField
        control={control}
        name="shelterDescription"
        label={t('form.shelterDescription')}
        hint={t('form.shelterDescriptionHint')}
        characterLimit={CAMPAIGN_CHARACTER_LIMITS.shelterDescription}
        multiline
      />
      <TextField
        control={control}
        name="goalPoints"
        label={t('form.goalPoints')}
        suffix={t('donate.unit')}
        keyboardType="number-pad"
      />
      <DateField
        control={control}
        name="endsAt"
        mode="datetime"
        label={t('form.endsAt')}
        hint={t('form.endsAtHint')}
        placeholder={t('form.endsAtPlaceholder')}
      />
    </>
  );
}
