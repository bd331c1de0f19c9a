import type { FoodVerdict } from '@/lib/api/generated/types.gen';

export const VERDICT_FIELDS = ['verdictDog', 'verdictCat'] as const;

export type VerdictField = (typeof VERDICT_FIELDS)[number];
export type SpeciesVerdicts = Record<VerdictField, FoodVerdict>;

export const FOOD_VERDICTS = ['dangerous', 'caution', 'safe'] as const satisfies FoodVerdict[];

const SEVERITY: Record<FoodVerdict, number> = { safe: 0, caution: 1, dangerous: 2 };

export function getStrictestVerdict({ verdictDog, verdictCat }: SpeciesVerdicts): FoodVerdict {
  return SEVERITY[verdictDog] >= SEVERITY[verdictCat] ? verdictDog : verdictCat;
}

export function isDangerous(verdicts: SpeciesVerdicts): boolean {
  return getStrictestVerdict(verdicts) === 'dangerous';
}

function sumSeverity({ verdictDog, verdictCat }: SpeciesVerdicts): number {
  return SEVERITY[verdictDog] + SEVERITY[verdictCat];
}

/** Sort comparator that puts the most dangerous entry first. */
export function compareSeverity(left: SpeciesVerdicts, right: SpeciesVerdicts): number {
  return (
    SEVERITY[getStrictestVerdict(right)] - SEVERITY[getStrictestVerdict(left)] ||
    sumSeverity(right) - sumSeverity(left)
  );
}

export function listLessStrictFields(
  previous: SpeciesVerdicts,
  next: SpeciesVerdicts,
): VerdictField[] {
  return VERDICT_FIELDS.filter((field) => SEVERITY[next[field]] < SEVERITY[previous[field]]);
}
