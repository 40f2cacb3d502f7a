import { getPathParameterNames, hasJsonBody, PATH_PARAMETER, type Endpoint } from './endpoint';

export interface ApiRequest {
  method: Endpoint['method'];
  /** Below `/api`, with the query string. */
  path: string;
  body?: string | Uint8Array<ArrayBuffer>;
}

/** Splits `input` into the path, the query and the body of a call to `endpoint`. */
export function buildRequest<Input>(endpoint: Endpoint<Input>, input: Input): ApiRequest {
  const values = input as Record<string, string | number | boolean | undefined>;
  const parameterNames = getPathParameterNames(endpoint);
  const { method } = endpoint;
  const path = endpoint.path.replace(PATH_PARAMETER, (_, name: string) =>
    encodeURIComponent(String(values[name])),
  );
  const entries = Object.entries(values).filter(
    ([name, value]) => value !== undefined && !parameterNames.includes(name),
  );

  if (hasJsonBody(endpoint)) {
    return { method, path, body: JSON.stringify(Object.fromEntries(entries)) };
  }
  const file = endpoint.maxUploadBytes
    ? (input as { file: Uint8Array<ArrayBuffer> }).file
    : undefined;
  const query = entries
    .filter(([name]) => !(file && name === 'file'))
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return { method, path: query ? `${path}?${query}` : path, body: file };
}
