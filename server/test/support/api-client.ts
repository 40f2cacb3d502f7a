import { buildRequest } from '@philanthropy/core/api/build-request';
import { compileSchema } from '@philanthropy/core/api/compile-schema';
import { getEndpointKey, type Endpoint } from '@philanthropy/core/api/endpoint';
import type { FastifyInstance } from 'fastify';

export interface ApiResponse {
  status: number;
  headers: Record<string, unknown>;
  /** Parsed JSON, or the Buffer of a download. */
  body: unknown;
}

type Headers = Record<string, string>;

export interface ApiClient {
  /** Returns the response, whatever its status. A success must match the output schema. */
  request<Input>(
    endpoint: Endpoint<Input>,
    input?: NoInfer<Input>,
    headers?: Headers,
  ): Promise<ApiResponse>;
  /** Returns the output, and throws on a refusal. */
  call<Input, Output>(
    endpoint: Endpoint<Input, Output>,
    input?: NoInfer<Input>,
    headers?: Headers,
  ): Promise<Output>;
}

export function createApiClient(server: FastifyInstance, token?: string): ApiClient {
  async function request(
    endpoint: Endpoint,
    input: unknown = {},
    headers?: Headers,
  ): Promise<ApiResponse> {
    const { method, path, body: payload } = buildRequest(endpoint, input);
    const response = await server.inject({
      method,
      url: `/api${path}`,
      payload,
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });

    const result = { status: response.statusCode, headers: response.headers };
    if (result.status >= 300) return { ...result, body: response.json() };
    if (endpoint.output.contentType) return { ...result, body: response.rawPayload };

    const body: unknown = response.json();
    const { error } = compileSchema(endpoint.output).validate(body, { convert: false });
    if (error)
      throw new Error(`${getEndpointKey(endpoint)} broke its output schema: ${error.message}`);
    return { ...result, body };
  }

  async function call<Input, Output>(
    endpoint: Endpoint<Input, Output>,
    input?: Input,
    headers?: Headers,
  ): Promise<Output> {
    const { status, body } = await request(endpoint, input, headers);
    if (status >= 300)
      throw new Error(`${getEndpointKey(endpoint)} returned ${status} ${JSON.stringify(body)}`);
    return body as Output;
  }

  return { request, call };
}
