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
/** The unchanged list items that stay visible on each side of a change. */
const CONTEXT_ITEM_COUNT = 2;
const ELLIPSIS = '…';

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
      before: name in flatBefore ? elideSharedEnds(beforeTexts, afterTexts) : null,
      after: isReplaced
        ? [i18n.t('moderator:changes.replaced')]
        : elideSharedEnds(afterTexts, beforeTexts),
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

/** Shortens the start and end that `texts` shares with `otherTexts`, as a diff does. */
function elideSharedEnds(texts: string[], otherTexts: string[]): string[] {
  const prefixLength = getSharedPrefixLength(texts, otherTexts);
  const suffixLength = getSharedPrefixLength(
    texts.slice(prefixLength).reverse(),
    otherTexts.slice(prefixLength).reverse(),
  );
  const startIndex = Math.max(prefixLength - CONTEXT_ITEM_COUNT, 0);
  const endIndex = texts.length - suffixLength + CONTEXT_ITEM_COUNT;
  return [
    ...(startIndex > 0 ? [ELLIPSIS] : []),
    ...texts.slice(startIndex, endIndex),
    ...(endIndex < texts.length ? [ELLIPSIS] : []),
  ];
}

function getSharedPrefixLength(first: string[], second: string[]): number {
  const mismatchIndex = first.findIndex((text, index) => text !== second[index]);
  return mismatchIndex === -1 ? first.length : mismatchIndex;
}

function areListsEqual(first: string[], second: string[]): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}
