import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipField } from '@/components/ui/chip-field';
import { Field } from '@/components/ui/field';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextField } from '@/components/ui/text-field';
import {
  type EntryFormOutput,
  type EntryFormValues,
  MAX_NOTE_LENGTH,
  MAX_REASON_LENGTH,
  MAX_SUMMARY_LENGTH,
} from '@/lib/dictionary/entry-form-schema';
import { FOOD_VERDICTS, VERDICT_FIELDS } from '@/lib/dictionary/verdicts';

import { IllustrationPicker } from './illustration-picker';
import { VERDICT_APPEARANCE } from './verdict-appearance';

const SHORT_TEXT_AREA = { multiline: true, style: { minHeight: 92 } };

export function EntryFormFields({
  control,
}: {
  control: Control<EntryFormValues, unknown, EntryFormOutput>;
}) {
  const { t } = useTranslation('dictionary');
  const verdictOptions = FOOD_VERDICTS.map((verdict) => ({
    value: verdict,
    label: t(`verdicts.${verdict}`),
    icon: VERDICT_APPEARANCE[verdict].icon,
  }));
  return (
    <>
      <TextField control={control} name="name" label={t('form.name')} returnKeyType="next" />
      <TextField
        {...SHORT_TEXT_AREA}
        control={control}
        name="aliases"
        label={t('form.aliases')}
        hint={t('form.aliasesHint')}
        autoCapitalize="none"
      />
      {VERDICT_FIELDS.map((field) => (
        <View key={field} role="radiogroup" aria-label={t(`form.${field}`)}>
          <ChipField
            control={control}
            name={field}
            label={t(`form.${field}`)}
            options={verdictOptions}
          />
        </View>
      ))}
      <TextField
        control={control}
        name="summary"
        label={t('form.summary')}
        hint={t('form.summaryHint')}
        characterLimit={MAX_SUMMARY_LENGTH}
        returnKeyType="next"
      />
      <TextField
        multiline
        control={control}
        name="reason"
        label={t('entry.reason')}
        characterLimit={MAX_REASON_LENGTH}
      />
      <TextField
        {...SHORT_TEXT_AREA}
        control={control}
        name="amountNote"
        label={t('entry.amount')}
        characterLimit={MAX_NOTE_LENGTH}
      />
      <TextField
        {...SHORT_TEXT_AREA}
        control={control}
        name="symptoms"
        label={t('entry.symptoms')}
        hint={t('form.symptomsHint')}
        characterLimit={MAX_NOTE_LENGTH}
      />
      <TextField
        control={control}
        name="sourceUrl"
        label={t('form.sourceUrl')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Field control={control} name="illustration">
        {({ value, onChange }) => <IllustrationPicker value={value} onChange={onChange} />}
      </Field>
      <Field control={control} name="featured">
        {({ value, onChange }) => (
          <SwitchRow label={t('form.featured')} value={value} onChange={onChange} />
        )}
      </Field>
    </>
  );
}
