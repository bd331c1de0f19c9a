import { AxiosError, HttpStatusCode, isAxiosError } from 'axios';

import { showErrorToast } from '@/lib/feedback/toast';
import { i18n } from '@/lib/i18n/i18n';

import type { ErrorCode, ErrorResponse } from './generated/types.gen';
import { zErrorResponse } from './generated/zod.gen';

const GATEWAY_STATUSES = [
  HttpStatusCode.BadGateway,
  HttpStatusCode.ServiceUnavailable,
  HttpStatusCode.GatewayTimeout,
];

/** Returns the API's error body, or undefined for any other failure, such as a proxy's page. */
function getErrorResponse(error: unknown): ErrorResponse | undefined {
  return isAxiosError(error) ? zErrorResponse.safeParse(error.response?.data).data : undefined;
}

export function getErrorCode(error: unknown): ErrorCode | undefined {
  return getErrorResponse(error)?.code;
}

export function getErrorFieldNames(error: unknown): string[] {
  return getErrorResponse(error)?.fieldErrors.map(({ field }) => field) ?? [];
}

/** True for a network failure, a timeout, or a status from 502 to 504. */
export function isUnreachableError(error: unknown): boolean {
  if (!isAxiosError(error) || error.code === AxiosError.ERR_CANCELED) return false;
  return !error.response || GATEWAY_STATUSES.includes(error.response.status);
}

/** Maps any failure to user text. The API's own `message` is technical and is never shown. */
export function getErrorMessage(error: unknown): string {
  const code = getErrorCode(error);
  if (code) return i18n.t(`errors:codes.${code}`);
  if (isAxiosError(error) && error.code === AxiosError.ETIMEDOUT) return i18n.t('errors:timeout');
  return i18n.t(isUnreachableError(error) ? 'errors:unreachable' : 'errors:unexpected');
}

export function showRequestError(error: unknown): void {
  // A 401 opens Sign-in, which explains it.
  if (getErrorCode(error) !== 'UNAUTHENTICATED') showErrorToast(getErrorMessage(error));
}
