import { i18n } from '@/lib/i18n/i18n';

import { FIELD_FORMATTERS } from './field-formatters';

type FieldName = keyof typeof FIELD_FORMATTERS;
type Snapshot = Record<string, unknown>;

export interface FieldChange {
  name: FieldName;
  label: string;
  /** One text per list item, and none for an empty value. Null if the field did not exist. */
  before: string[] | null;
  after: string[];
}

const FIELD_NAMES = Object.keys(FIELD_FORMATTERS) as FieldName[];

function getFieldLabel(name: FieldName): string {
  return i18n.t(`moderator:fields.${name}`);
}

export function formatFieldNames(names: string[]): string {
  return FIELD_NAMES.filter((name) => names.includes(name))
    .map(getFieldLabel)
    .join(', ');
}

/** The fields that differ between two snapshots, as user text. */
export function listFieldChanges(before: Snapshot, after: Snapshot): FieldChange[] {
  const flatBefore = flattenAnalysis(before);
  const flatAfter = flattenAnalysis(after);
  return FIELD_NAMES.flatMap((name) => {
    const beforeValues = listValues(flatBefore[name]);
    const afterValues = listValues(flatAfter[name]);
    if (areListsEqual(beforeValues, afterValues)) return [];
    const beforeTexts = formatValues(name, beforeValues);
    const afterTexts = formatValues(name, afterValues);
    // Different photos have the same text when their count is the same.
    const isReplaced = areListsEqual(beforeTexts, afterTexts);
    return {
      name,
      label: getFieldLabel(name),
      before: name in flatBefore ? beforeTexts : null,
      after: isReplaced ? [i18n.t('moderator:changes.replaced')] : afterTexts,
    };
  });
}

function flattenAnalysis({ analysis, ...fields }: Snapshot): Snapshot {
  return typeof analysis === 'object' ? { ...fields, ...analysis } : fields;
}

function listValues(value: unknown): string[] {
  return [value ?? []].flat().map(String).filter(Boolean);
}

function formatValues(name: FieldName, values: string[]): string[] {
  return values.length === 0 ? [] : FIELD_FORMATTERS[name](values);
}

function areListsEqual(first: string[], second: string[]): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}
