import type { OperationName } from '@/lib/query/query-client';

/** The operations that show the state of an event or an application. */
export const TRIAL_OPERATIONS: readonly OperationName[] = [
  'getModeratorTrialEvent',
  'getTrialEvent',
  'getTrialMemberStatus',
  'listModeratorTrialEvents',
  'listTrialApplicants',
  'listTrialApplications',
  'listTrialEvents',
];
