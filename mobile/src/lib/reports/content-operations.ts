import type { OperationName } from '@/lib/query/query-client';

/** The operations whose responses change when content is hidden, restored or blocked. */
export const CONTENT_OPERATIONS: OperationName[] = [
  'listPosts',
  'getPost',
  'listComments',
  'listProductReviews',
  'getProduct',
  'listProducts',
  'listSavedProducts',
  'listRecommendations',
];
