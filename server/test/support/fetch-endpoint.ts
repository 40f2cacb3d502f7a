import { buildRequest } from '@philanthropy/core/api/build-request';
import type { Endpoint } from '@philanthropy/core/api/endpoint';

export interface HttpCall {
  caller: { token: string };
  endpoint: Endpoint;
  input: Record<string, unknown>;
  idempotencyKey?: string;
}

export interface HttpResponse {
  status: number;
  body: Record<string, unknown>;
}

/** Calls a server in another process. Rejects if the connection fails. */
export async function fetchEndpoint(serverUrl: string, call: HttpCall): Promise<HttpResponse> {
  const { method, path, body } = buildRequest(call.endpoint, call.input);
  const response = await fetch(`${serverUrl}/api${path}`, {
    method,
    body,
    headers: {
      'content-type': 'application/json',
      authorization: `Bearer ${call.caller.token}`,
      ...(call.idempotencyKey && { 'idempotency-key': call.idempotencyKey }),
    },
  });
  return { status: response.status, body: (await response.json()) as HttpResponse['body'] };
}
