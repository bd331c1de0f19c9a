import { API_URL } from './environment';

type SendRequest = <Result>(path: string, body?: object) => Promise<Result>;

export type ApiClient = Record<'get' | 'post' | 'put' | 'delete', SendRequest>;

/** Each method resolves to the parsed response body, and rejects on an error status. */
export function createApiClient(token?: string, apiUrl = API_URL): ApiClient {
  function bindMethod(method: string): SendRequest {
    return async (path, body) => {
      const response = await fetch(apiUrl + path, {
        method,
        headers: {
          'Content-Type': 'application/json',
          ...(token && { Authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify(body),
      });
      const text = await response.text();
      if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
      return text ? JSON.parse(text) : undefined;
    };
  }
  return {
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    delete: bindMethod('DELETE'),
  };
}
