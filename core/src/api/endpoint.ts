import type { Access } from './access';
import * as schema from './schema';

export type FlagName = 'community' | 'pools' | 'video';

/** Stands for the bytes of a download in an endpoint's output type. */
export interface FileOutput {
  readonly isFile: true;
}

export interface Endpoint<Input = unknown, Output = unknown, Who extends Access = Access> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `/api`. A `{name}` segment is filled from the input field of that name. */
  path: string;
  summary: string;
  access: Who;
  /** A session that has yet to enrol or give its second factor may call. */
  allowsPendingSecondFactor?: boolean;
  /** Path parameters together with the query (GET and DELETE) or the JSON body. */
  input: schema.Schema<Input>;
  output: schema.Schema<Output> & { contentType?: string };
  /** 201 for a create. The default is 200. */
  status?: 201;
  /** Honours the `Idempotency-Key` header, which the app then sends. */
  isIdempotent?: boolean;
  /** Makes the body the raw bytes of the input's `uploadField`. Other fields go in the query. */
  maxUploadBytes?: number;
  /** The server answers `feature_off` while this flag is off. */
  flag?: FlagName;
  /** The app keeps the response on the device for offline reading. */
  isStoredOffline?: boolean;
}

export type InputOf<E extends Endpoint> = schema.Infer<E['input']>;
export type OutputOf<E extends Endpoint> = schema.Infer<E['output']>;

export function defineEndpoint<Input, Output, const Who extends Access>(
  endpoint: Endpoint<Input, Output, Who>,
): Endpoint<Input, Output, Who> {
  return endpoint;
}

export function createFileSchema(contentType: string): Endpoint<unknown, FileOutput>['output'] {
  return { build: schema.string().build, contentType };
}

export const emptySchema = schema.object({});
export const idSchema = schema.object({ id: schema.uuid() });

/** The input field of an endpoint that falls back to the caller's default fund. */
export const fundIdField = { fund_id: schema.optional(schema.uuid()) };

export const UPLOAD_CONTENT_TYPE = 'application/octet-stream';

/** The input field of an endpoint with `maxUploadBytes`. */
export const uploadField: { file: schema.Schema<Uint8Array<ArrayBuffer>> } = {
  file: schema.defineSchema((joi) => joi.any()),
};

export const PATH_PARAMETER = /\{(\w+)\}/g;

export function getPathParameterNames(endpoint: Endpoint): string[] {
  return Array.from(endpoint.path.matchAll(PATH_PARAMETER), (match) => String(match[1]));
}

export function hasJsonBody({ method, maxUploadBytes }: Endpoint): boolean {
  return method !== 'GET' && method !== 'DELETE' && !maxUploadBytes;
}

/** `GET /grants/{id}`. */
export function getEndpointKey({ method, path }: Endpoint): string {
  return `${method} ${path}`;
}
