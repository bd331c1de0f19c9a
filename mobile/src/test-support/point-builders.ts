import type { PointEntryDetail, PointSummary } from '@/lib/api/generated/types.gen';

export function buildPointSummary(overrides: Partial<PointSummary> = {}): PointSummary {
  return {
    balance: 1250,
    earnedToday: 62,
    dailyLimit: 200,
    donatedPoints: 900,
    earningRules: [{ reason: 'trialReview', amount: 100 }],
    ...overrides,
  };
}

export function buildPointEntry(overrides: Partial<PointEntryDetail> = {}): PointEntryDetail {
  return {
    id: '1',
    amount: 50,
    reason: 'review',
    kind: 'award',
    refId: '1',
    subjectTitle: 'Salmon Kibble',
    createdAt: '2025-01-06T09:00:00Z',
    ...overrides,
  };
}
