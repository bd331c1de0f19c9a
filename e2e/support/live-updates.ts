import { expect, type Page } from '@playwright/test';

/** Opens `path` and waits for the socket's first message, so that later changes arrive live. */
export async function openWithLiveUpdates(page: Page, path: string): Promise<void> {
  let messageCount = 0;
  page.on('websocket', (socket) => socket.on('framereceived', () => messageCount++));
  await page.goto(path);
  await expect.poll(() => messageCount).toBeGreaterThan(0);
}
