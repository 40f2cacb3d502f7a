/** Builds requests from a method and a path alone, without the endpoint declarations. */

export type RawInput = Record<string, unknown>;

export interface RawRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  headers: Record<string, string>;
  body?: string | Buffer;
}

function toParameterText(value: unknown): string {
  const text = typeof value === 'object' ? JSON.stringify(value) : String(value);
  // A URL cannot hold an unpaired surrogate, and this round trip replaces it.
  return encodeURIComponent(Buffer.from(text).toString());
}

/** An array becomes a repeated key. */
function buildQuery(input: RawInput): string {
  const pairs = Object.entries(input)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((item) => `${name}=${toParameterText(item)}`));
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

/** `key` is such as `GET /grants/{id}`. A Buffer in `input.file` is sent as the body. */
export function buildRawRequest(key: string, input: RawInput = {}, token?: string): RawRequest {
  const [method, template] = key.split(' ') as [RawRequest['method'], string];
  const path = `/api${template.replace(/\{(\w+)\}/g, (_, name: string) => toParameterText(input[name]))}`;
  const fields = Object.fromEntries(
    Object.entries(input).filter(([name]) => !template.includes(`{${name}}`)),
  );
  const headers: RawRequest['headers'] = token ? { authorization: `Bearer ${token}` } : {};

  if (method === 'GET' || method === 'DELETE') {
    return { method, url: path + buildQuery(fields), headers };
  }
  const { file, ...query } = fields;
  if (Buffer.isBuffer(file)) {
    headers['content-type'] = 'application/octet-stream';
    return { method, url: path + buildQuery(query), headers, body: file };
  }
  headers['content-type'] = 'application/json';
  return { method, url: path, headers, body: JSON.stringify(fields) };
}

export function fetchRawRequest(origin: string, { url, ...init }: RawRequest): Promise<Response> {
  return fetch(origin + url, init);
}
