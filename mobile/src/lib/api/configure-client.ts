import { type AxiosError, HttpStatusCode, type InternalAxiosRequestConfig } from 'axios';

import { useSessionStore } from '@/lib/auth/session-store';
import { reauthenticateUser } from '@/lib/auth/sign-in-prompt';
import { recheckConnectivity } from '@/lib/network/connectivity';

import { isUnreachableError } from './errors';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

function getAuthorizationHeader(): string | undefined {
  const { token } = useSessionStore.getState();
  return token ? `Bearer ${token}` : undefined;
}

function addAuthorizationHeader(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  config.headers.Authorization ??= getAuthorizationHeader();
  return config;
}

function requiresSignIn({ response, config }: AxiosError): boolean {
  if (response?.status !== HttpStatusCode.Unauthorized || !config) return false;
  const sentHeader = config.headers.Authorization;
  // A late reply to an earlier session, or a refetch that raced a sign-out, opens nothing.
  if (sentHeader !== getAuthorizationHeader()) return false;
  return sentHeader !== undefined || config.method !== 'get';
}

function handleRequestError(error: AxiosError): never {
  if (isUnreachableError(error)) recheckConnectivity();
  if (requiresSignIn(error)) void reauthenticateUser();
  throw error;
}

client.instance.interceptors.request.use(addAuthorizationHeader);
client.instance.interceptors.response.use(undefined, handleRequestError);

export function configureApiClient(apiUrl: string): void {
  client.setConfig({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
}
