import type { CommentDetail, PostDetail, UserSummary } from '@/lib/api/generated/types.gen';

import { mockApi } from './mock-api';

/** The member of `buildAccount()`. */
export const OWN_AUTHOR: UserSummary = { id: '1', nickname: 'Sam', photoUrl: null };
export const OTHER_AUTHOR: UserSummary = { id: '2', nickname: 'Alex', photoUrl: null };

const VISIBLE_CONTENT = {
  author: OTHER_AUTHOR,
  status: 'visible',
  hiddenReason: null,
  createdAt: '2025-01-06T09:00:00Z',
  editedAt: null,
} as const;

export function buildPost(overrides: Partial<PostDetail> = {}): PostDetail {
  return {
    ...VISIBLE_CONTENT,
    id: '7',
    board: 'daily',
    title: 'Morning walk',
    body: 'We saw a heron.',
    photoUrls: [],
    likeCount: 4,
    commentCount: 0,
    isLiked: false,
    ...overrides,
  };
}

export function buildComment(overrides: Partial<CommentDetail> = {}): CommentDetail {
  return { ...VISIBLE_CONTENT, id: '30', postId: '7', body: 'Lovely!', ...overrides };
}

export function mockPostThread(post = buildPost(), comments: CommentDetail[] = []): void {
  mockApi(`GET /posts/${post.id}`, post);
  mockApi(`GET /posts/${post.id}/comments`, { items: comments, nextCursor: null });
}
