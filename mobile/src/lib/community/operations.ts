import { INVALIDATED_OPERATIONS } from '@/lib/live-updates/invalidated-operations';

export const POST_LIST_OPERATIONS = ['listPosts', 'listMyPosts'] as const;

/** Invalidated after a write as well, so that points are current without the socket. */
export const POINT_OPERATIONS = INVALIDATED_OPERATIONS.points;
