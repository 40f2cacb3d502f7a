import { buildRequest } from '@philanthropy/core/api/build-request';
import {
  UPLOAD_CONTENT_TYPE,
  type Endpoint,
  type FileOutput,
} from '@philanthropy/core/api/endpoint';
import { RefusalError, type Refusal } from '@philanthropy/core/api/refusal';
import { onlineManager } from '@tanstack/react-query';
import type { SharedFile } from '@/platform/shared-file';

/** The web app is served beside its API. A native build is given the address. */
export const API_URL = process.env.EXPO_PUBLIC_API_URL ?? '/api';

const REQUEST_TIMEOUT_MS = 10_000;
const DOWNLOAD_TIMEOUT_MS = 120_000;
const UPLOAD_TIMEOUT_MS = 600_000;

/** The request got no answer from the API. A write may or may not have been applied. */
export class ConnectionError extends Error {
  constructor(readonly kind: 'offline' | 'timeout' | 'unreachable' | 'server_error') {
    super(`Request failed: ${kind}`);
  }
}

interface Credentials {
  token: string;
  onRefusal: (refusal: Refusal) => void;
}

let credentials: Credentials | undefined;

export function setCredentials(newCredentials: Credentials | undefined): void {
  credentials = newCredentials;
}

interface FetchOptions<Result> {
  timeoutMs: number;
  idempotencyKey?: string;
  readResponse: (response: Response) => Promise<Result>;
}

async function fetchEndpoint<Input, Result>(
  endpoint: Endpoint<Input>,
  input: Input,
  options: FetchOptions<Result>,
): Promise<Result> {
  if (!onlineManager.isOnline()) throw new ConnectionError('offline');

  const { method, path, body } = buildRequest(endpoint, input);
  const sentCredentials = credentials;
  const contentType = endpoint.maxUploadBytes ? UPLOAD_CONTENT_TYPE : 'application/json';
  const headers = {
    ...(body && { 'content-type': contentType }),
    ...(sentCredentials && { authorization: `Bearer ${sentCredentials.token}` }),
    ...(options.idempotencyKey && { 'idempotency-key': options.idempotencyKey }),
  };
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), options.timeoutMs);

  try {
    const response = await fetch(API_URL + path, {
      method,
      headers,
      body,
      signal: controller.signal,
    });
    if (response.ok) return await options.readResponse(response);
    if (response.status >= 500) throw new ConnectionError('server_error');

    const refusal = (await response.json()) as Refusal;
    // A late answer to an earlier session's request must not end the current one.
    if (sentCredentials === credentials) credentials?.onRefusal(refusal);
    throw new RefusalError(refusal);
  } catch (error) {
    if (error instanceof RefusalError || error instanceof ConnectionError) throw error;
    throw new ConnectionError(controller.signal.aborted ? 'timeout' : 'unreachable');
  } finally {
    clearTimeout(timer);
  }
}

/** Rejects with a RefusalError or a ConnectionError. */
export function sendRequest<Input, Output>(
  endpoint: Endpoint<Input, Output>,
  input: Input,
  idempotencyKey?: string,
): Promise<Output> {
  return fetchEndpoint(endpoint, input, {
    timeoutMs: endpoint.maxUploadBytes ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
    idempotencyKey,
    readResponse: (response) => response.json() as Promise<Output>,
  });
}

async function readFile(response: Response): Promise<SharedFile> {
  const encodedName = response.headers.get('content-disposition')?.match(/filename="(.+)"/)?.[1];
  return {
    name: decodeURIComponent(encodedName ?? 'download'),
    contentType: response.headers.get('content-type')?.split(';')[0] ?? 'application/octet-stream',
    bytes: new Uint8Array(await response.arrayBuffer()),
  };
}

export function downloadFile<Input>(
  endpoint: Endpoint<Input, FileOutput>,
  input: Input,
): Promise<SharedFile> {
  return fetchEndpoint(endpoint, input, { timeoutMs: DOWNLOAD_TIMEOUT_MS, readResponse: readFile });
}
