import { add } from 'date-fns/add';
import { format } from 'date-fns/format';
import { isFuture } from 'date-fns/isFuture';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { z } from 'zod';

import type { ModeratorTrialEvent, ProductSummary } from '@/lib/api/generated/types.gen';
import { buildIntegerSchema, buildTextSchema } from '@/lib/forms/field-schemas';
import { i18n } from '@/lib/i18n/i18n';
import { countCharacters } from '@/lib/text/count-characters';

export const MAX_TITLE_LENGTH = 80;
const MAX_SLOTS = 1000;
const MAX_REVIEW_DUE_DAYS = 90;
const MAX_CONDITION_COUNT = 8;
const MAX_CONDITION_LENGTH = 120;
const DEFAULT_SLOTS = 10;
const DEFAULT_REVIEW_DUE_DAYS = 14;
// From the start of Monday: the end of Sunday, and noon on the next Monday.
const DEFAULT_DEADLINE_OFFSET = { days: 7, minutes: -1 };
const DEFAULT_ANNOUNCEMENT_OFFSET = { days: 7, hours: 12 };

function buildConditionsSchema() {
  return z
    .string()
    .transform((text) =>
      text
        .split('\n')
        .map((line) => line.trim())
        .filter(Boolean),
    )
    .refine(
      (lines) =>
        lines.length <= MAX_CONDITION_COUNT &&
        lines.every((line) => countCharacters(line) <= MAX_CONDITION_LENGTH),
      i18n.t('trials:editor.conditionsInvalid', {
        lineCount: MAX_CONDITION_COUNT,
        characterCount: MAX_CONDITION_LENGTH,
      }),
    );
}

export function buildTrialEventFormSchema() {
  return z
    .object({
      product: z
        .custom<ProductSummary | null>()
        .pipe(z.custom<ProductSummary>(Boolean, i18n.t('trials:editor.productRequired'))),
      title: buildTextSchema(1, MAX_TITLE_LENGTH),
      slots: buildIntegerSchema(1, MAX_SLOTS),
      reviewDueDays: buildIntegerSchema(1, MAX_REVIEW_DUE_DAYS),
      weekStart: z.string(),
      applyUntil: z
        .string()
        .refine((isoText) => isFuture(parseISO(isoText)), i18n.t('trials:editor.applyUntilPassed')),
      announceAt: z.string(),
      conditions: buildConditionsSchema(),
    })
    .refine(({ weekStart, applyUntil }) => parseISO(applyUntil) > parseISO(weekStart), {
      path: ['applyUntil'],
      message: i18n.t('trials:editor.applyUntilBeforeOpening'),
    })
    .refine(({ applyUntil, announceAt }) => parseISO(announceAt) > parseISO(applyUntil), {
      path: ['announceAt'],
      message: i18n.t('trials:editor.announceAtTooEarly'),
    })
    .transform(({ product, ...fields }) => ({ ...fields, productId: product.id }));
}

export type TrialEventValues = z.input<ReturnType<typeof buildTrialEventFormSchema>>;
export type TrialEventOutput = z.output<ReturnType<typeof buildTrialEventFormSchema>>;

/** The ISO date of the Monday that is `weekOffset` weeks after this week's. */
export function getWeekStart(weekOffset: number): string {
  return format(add(startOfISOWeek(new Date()), { weeks: weekOffset }), 'yyyy-MM-dd');
}

export function buildTrialEventFormValues(
  event: ModeratorTrialEvent | undefined,
): TrialEventValues {
  const weekStart = event?.weekStart ?? getWeekStart(1);
  const monday = parseISO(weekStart);
  return {
    product: event?.product ?? null,
    title: event?.title ?? '',
    slots: String(event?.slots ?? DEFAULT_SLOTS),
    reviewDueDays: String(event?.reviewDueDays ?? DEFAULT_REVIEW_DUE_DAYS),
    weekStart,
    applyUntil: event?.applyUntil ?? add(monday, DEFAULT_DEADLINE_OFFSET).toISOString(),
    announceAt: event?.announceAt ?? add(monday, DEFAULT_ANNOUNCEMENT_OFFSET).toISOString(),
    conditions: event?.conditions.join('\n') ?? '',
  };
}
