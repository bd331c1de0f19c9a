import { z } from 'zod';

import { requestCode, verifyCode } from '@/lib/api/generated/sdk.gen';
import type { SignInResult } from '@/lib/api/generated/types.gen';
import { i18n } from '@/lib/i18n/i18n';

export const CODE_LENGTH = 6;

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    // Only the shape is checked here, so that no address that the server accepts is refused.
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, i18n.t('auth:email.invalid')),
});

export const codeFormSchema = z.object({
  code: z.string().length(CODE_LENGTH, i18n.t('auth:code.incomplete')),
});

/** Times are epoch milliseconds on the phone's clock. */
export interface SentCode {
  email: string;
  expiresAt: number;
  resendAllowedAt: number;
}

let pendingCode: SentCode | undefined;

/** Inside the resend interval, which the server would refuse, it returns the code already sent. */
export async function sendCode(email: string): Promise<SentCode> {
  if (pendingCode?.email === email && Date.now() < pendingCode.resendAllowedAt) return pendingCode;
  const { data } = await requestCode({ body: { email } });
  pendingCode = {
    email,
    expiresAt: Date.now() + data.expiresInSeconds * 1000,
    resendAllowedAt: Date.now() + data.resendAfterSeconds * 1000,
  };
  return pendingCode;
}

export async function redeemCode(email: string, code: string): Promise<SignInResult> {
  const { data } = await verifyCode({ body: { email, code } });
  pendingCode = undefined;
  return data;
}
