import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorCode } from '@/lib/api/generated/types.gen';

/** A method and a path without its query string, such as "PUT /pets/1". */
type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

interface RecordedRequest {
  route: string;
  query: Record<string, string>;
  headers: Record<string, unknown>;
  body: unknown;
  timeoutMs: number | undefined;
}

type ResponseBody = object | null;
type Reply = { status: number; data: unknown } | 'networkError';

const handlersByRoute = new Map<string, (request: RecordedRequest) => Reply | Promise<Reply>>();
const recordedRequests: RecordedRequest[] = [];

function buildErrorReply(status: number, code: ErrorCode, field?: string): Reply {
  const fieldErrors = field ? [{ field, message: code }] : [];
  return { status, data: { code, message: code, fieldErrors } };
}

/** Answers `route` with 200 and a body, or with the result of a function of the request. */
export function mockApi(
  route: Route,
  response: ((request: RecordedRequest) => unknown) | ResponseBody = null,
): void {
  handlersByRoute.set(route, async (request) => ({
    status: 200,
    data: typeof response === 'function' ? await response(request) : response,
  }));
}

export function mockApiError(route: Route, status: number, code: ErrorCode, field?: string): void {
  handlersByRoute.set(route, () => buildErrorReply(status, code, field));
}

export function mockNetworkError(route: Route): void {
  handlersByRoute.set(route, () => 'networkError');
}

export function getRequests(route: Route): RecordedRequest[] {
  return recordedRequests.filter((request) => request.route === route);
}

export function resetMockApi(): void {
  handlersByRoute.clear();
  recordedRequests.length = 0;
}

/** The axios adapter of every test. A route that is not mocked answers 404. */
export async function mockAdapter(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const url = new URL(config.url ?? '', 'http://127.0.0.1');
  const request: RecordedRequest = {
    route: `${config.method?.toUpperCase()} ${url.pathname}`,
    query: Object.fromEntries(url.searchParams),
    headers: config.headers.toJSON(),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    timeoutMs: config.timeout,
  };
  recordedRequests.push(request);

  const handleRequest = handlersByRoute.get(request.route);
  const reply = handleRequest ? await handleRequest(request) : buildErrorReply(404, 'NOT_FOUND');
  if (reply === 'networkError')
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

  const response = { ...reply, statusText: '', headers: {}, config };
  if (config.validateStatus?.(reply.status)) return response;
  throw new AxiosError(`status=${reply.status}`, AxiosError.ERR_BAD_RESPONSE, config, {}, response);
}
