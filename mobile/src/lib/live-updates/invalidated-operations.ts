import type { LiveUpdateType } from '@/lib/api/generated/types.gen';
import type { OperationName } from '@/lib/query/query-client';
import { TRIAL_OPERATIONS } from '@/lib/trials/trial-cache';

/** The queries that each live update makes stale. */
export const INVALIDATED_OPERATIONS: Record<LiveUpdateType, readonly OperationName[]> = {
  post: ['getPost'],
  postComments: ['getPost', 'listComments'],
  campaign: ['getCampaign', 'listCampaigns'],
  account: ['getAccount', 'getOwnSuspension'],
  // A notification also means that its subject has changed.
  notifications: [
    'countUnreadNotifications',
    'listNotifications',
    'listMyPosts',
    'listOwnReviews',
    'getOwnReviewStatus',
    'listProductReviews',
    'listOwnCatalogueRequests',
    'listOwnInquiries',
    'getProduct',
    ...TRIAL_OPERATIONS,
    'getPost',
    'listComments',
  ],
  points: ['getAccount', 'getPointSummary', 'listPointEntries'],
  catalogueRequestQueue: ['getQueueCounts', 'getCatalogueRequest', 'listCatalogueRequestQueue'],
  inquiryQueue: ['getQueueCounts', 'getInquiry', 'listInquiryQueue'],
  reportQueue: ['getQueueCounts', 'listReportQueue'],
};
