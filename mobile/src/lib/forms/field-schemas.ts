import { z } from 'zod';

import { i18n } from '@/lib/i18n/i18n';
import { countCharacters } from '@/lib/text/count-characters';
import { formatNumber } from '@/lib/text/format-number';

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Text whose length is checked as the server checks it. The output is trimmed. */
export function buildTextSchema(minLength: number, maxLength: number): z.ZodString {
  const tooShortMessage =
    minLength === 1
      ? i18n.t('validation.required')
      : i18n.t('validation.tooShort', { minimum: formatNumber(minLength) });
  const tooLongMessage = i18n.t('validation.tooLong', { maximum: formatNumber(maxLength) });
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) >= minLength, tooShortMessage)
    .refine((text) => countCharacters(text) <= maxLength, tooLongMessage);
}

/** Accepts a decimal point or comma. Returns null for blank text and NaN for invalid text. */
function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN;
}

/** An optional number typed as text. The output is null for a blank field. */
export function buildDecimalSchema(
  minimum: number,
  maximum: number,
): z.ZodType<number | null, string> {
  const range = { minimum: formatNumber(minimum), maximum: formatNumber(maximum) };
  return z
    .string()
    .transform(parseDecimal)
    .refine(
      (value) => value === null || (value >= minimum && value <= maximum),
      i18n.t('validation.outOfRange', range),
    );
}

/** A required whole number typed as text. */
export function buildIntegerSchema(minimum: number, maximum: number): z.ZodType<number, string> {
  const range = { minimum: formatNumber(minimum), maximum: formatNumber(maximum) };
  const message = i18n.t('validation.outOfRange', range);
  return z
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .refine((value) => value >= minimum && value <= maximum, message);
}
