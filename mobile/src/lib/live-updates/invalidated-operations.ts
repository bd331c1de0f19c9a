import type { LiveUpdateType } from '@/lib/api/generated/types.gen';
import type { OperationName } from '@/lib/query/query-client';

/** The queries that each live update makes stale. */
export const INVALIDATED_OPERATIONS: Record<LiveUpdateType, readonly OperationName[]> = {
  post: ['getPost'],
  postComments: ['getPost', 'listComments'],
  campaign: ['getCampaign', 'listCampaigns'],
  account: ['getAccount'],
  notifications: ['countUnreadNotifications', 'listNotifications'],
  points: ['getAccount', 'getPointSummary', 'listPointEntries'],
  catalogueRequestQueue: [],
  inquiryQueue: [],
  reportQueue: ['listReportQueue'],
};
