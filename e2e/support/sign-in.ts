import { expect, type Page } from '@playwright/test';

import { createApiClient } from './api-client';

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
}

export async function enterCodeFromText(page: Page, emailText = ''): Promise<void> {
  const [code] = /\b\d{6}\b/.exec(emailText) ?? [];
  if (!code) throw new Error(`emailText=${JSON.stringify(emailText)} has no six-digit code`);
  await page.getByLabel('Six-digit code').fill(code);
}

/** Enters the last code that the dev API sent to `email`. */
export async function enterEmailedCode(page: Page, email: string): Promise<void> {
  const query = new URLSearchParams({ recipient: email });
  const emails = await createApiClient().get<{ text: string }[]>(`/dev/mail?${query}`);
  await enterCodeFromText(page, emails.at(-1)?.text);
}

export async function signInWithCode(page: Page, email: string): Promise<void> {
  await requestCode(page, email);
  await enterEmailedCode(page, email);
}

export async function skipWelcomeSteps(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Skip for now' }).click();
  await expect(page.getByText('Who do you shop for?')).toBeVisible();
  await page.getByRole('button', { name: 'Skip for now' }).click();
}
