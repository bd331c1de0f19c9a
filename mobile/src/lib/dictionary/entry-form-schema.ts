import { z } from 'zod';

import type { DictionaryEntryDetail } from '@/lib/api/generated/types.gen';
import { buildTextSchema } from '@/lib/forms/field-schemas';
import { i18n } from '@/lib/i18n/i18n';

import { splitList } from './entry-text';
import { FOOD_VERDICTS } from './verdicts';
import { splitSegments } from './words';

export const MAX_SUMMARY_LENGTH = 30;
export const MAX_REASON_LENGTH = 1000;
export const MAX_NOTE_LENGTH = 500;
const MAX_NAME_LENGTH = 60;
const MAX_ALIAS_COUNT = 50;
const MAX_SOURCE_URL_LENGTH = 500;

const nameSchema = buildTextSchema(1, MAX_NAME_LENGTH).refine(
  (name) => splitSegments(name).length === 1,
  i18n.t('dictionary:form.invalidName'),
);
const verdictSchema = z
  .enum(FOOD_VERDICTS)
  .nullable()
  .pipe(z.enum(FOOD_VERDICTS, i18n.t('dictionary:form.verdictRequired')));

export const entryFormSchema = z.object({
  name: nameSchema,
  aliases: z
    .string()
    .transform(splitList)
    .refine(
      (aliases) => z.array(nameSchema).max(MAX_ALIAS_COUNT).safeParse(aliases).success,
      i18n.t('dictionary:form.invalidAliases', {
        maxCount: MAX_ALIAS_COUNT,
        maxLength: MAX_NAME_LENGTH,
      }),
    ),
  verdictDog: verdictSchema,
  verdictCat: verdictSchema,
  summary: buildTextSchema(1, MAX_SUMMARY_LENGTH),
  reason: buildTextSchema(1, MAX_REASON_LENGTH),
  amountNote: buildTextSchema(1, MAX_NOTE_LENGTH),
  symptoms: buildTextSchema(1, MAX_NOTE_LENGTH),
  sourceUrl: buildTextSchema(0, MAX_SOURCE_URL_LENGTH)
    .regex(/^(https?:\/\/\S+)?$/, i18n.t('dictionary:form.invalidUrl'))
    .transform((url) => url || null),
  illustration: z.string().nullable(),
  featured: z.boolean(),
});

export type EntryFormValues = z.input<typeof entryFormSchema>;
export type EntryFormOutput = z.output<typeof entryFormSchema>;

/** A new entry has no default verdict, so that a moderator has to choose one. */
export function buildEntryFormValues(entry?: DictionaryEntryDetail): EntryFormValues {
  return {
    name: entry?.name ?? '',
    aliases: entry?.aliases.join(', ') ?? '',
    verdictDog: entry?.verdictDog ?? null,
    verdictCat: entry?.verdictCat ?? null,
    summary: entry?.summary ?? '',
    reason: entry?.reason ?? '',
    amountNote: entry?.amountNote ?? '',
    symptoms: entry?.symptoms ?? '',
    sourceUrl: entry?.sourceUrl ?? '',
    illustration: entry?.illustration ?? null,
    featured: entry?.featured ?? false,
  };
}
