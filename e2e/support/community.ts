import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { CreatedPost, PostFields, ReportTargetType } from '@/lib/api/generated/types.gen';

import { createMember, type Member } from './members';

/** By default a Daily post with a unique title. */
export function createPost(author: Member, fields: Partial<PostFields> = {}): Promise<CreatedPost> {
  return author.post('/posts', {
    board: 'daily',
    title: `Morning walk ${randomUUID().slice(0, 8)}`,
    body: 'We saw a heron by the pond.',
    ...fields,
  });
}

export async function reportAsNewMembers(
  targetType: ReportTargetType,
  targetId: string,
  reportCount: number,
): Promise<void> {
  for (let index = 0; index < reportCount; index += 1) {
    const reporter = await createMember();
    await reporter.post('/reports', { targetType, targetId, reason: 'advertising' });
  }
}

export async function sendComment(page: Page, text: string): Promise<void> {
  const input = page.getByRole('textbox', { name: 'Comment' });
  await input.fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(input).toHaveValue('');
}
