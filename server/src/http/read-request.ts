import { createHash } from 'node:crypto';
import { getEndpointKey, hasJsonBody, type Endpoint } from '@philanthropy/core/api/endpoint';
import { createFieldRefusal, RefusalError } from '@philanthropy/core/api/refusal';
import { validateInput } from '@philanthropy/core/api/validate-input';
import type { FastifyRequest } from 'fastify';
import type { Idempotency } from '../services';

const MAX_IDEMPOTENCY_KEY_LENGTH = 255;
// Twice the longest array that an endpoint takes. Joi would build an error for every bad value.
const MAX_BODY_VALUE_COUNT = 2000;

function hasTooManyValues(root: unknown): boolean {
  const values = [root];
  for (const value of values) {
    const children: unknown[] = value && typeof value === 'object' ? Object.values(value) : [];
    if (values.length + children.length > MAX_BODY_VALUE_COUNT) return true;
    values.push(...children);
  }
  return false;
}

function readBody(endpoint: Endpoint, request: FastifyRequest): object {
  const body = (hasJsonBody(endpoint) ? request.body : undefined) ?? {};
  if (typeof body !== 'object' || Array.isArray(body)) {
    throw new RefusalError(createFieldRefusal('body', 'Send a JSON object.'));
  }
  if (hasTooManyValues(body)) {
    const field = Object.entries(body).find(([, value]) => hasTooManyValues(value));
    throw new RefusalError(createFieldRefusal(field?.[0] ?? 'body', 'This has too many items.'));
  }
  // Many clients send an unset field as null. In a PUT or PATCH, null can mean "clear the field".
  return endpoint.method === 'POST' ? omitFields(body, null) : body;
}

function omitFields(fields: object, omittedValue: '' | null): object {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== omittedValue));
}

export function readInput(endpoint: Endpoint, request: FastifyRequest): object {
  const query = request.query as object;
  const result = validateInput(endpoint.input, {
    // An empty filter, as in `?cause=&region=`, is no filter.
    ...(endpoint.method === 'GET' ? omitFields(query, '') : query),
    ...readBody(endpoint, request),
    ...(endpoint.maxUploadBytes ? { file: request.body } : {}),
    ...(request.params as object),
  });
  if (result.fields) throw new RefusalError({ error: 'invalid_input', fields: result.fields });
  return result.value as object;
}

export function readIdempotency(
  endpoint: Endpoint,
  request: FastifyRequest,
  input: object,
): Idempotency | undefined {
  const key = request.headers['idempotency-key'];
  if (!endpoint.isIdempotent || key === undefined) return undefined;
  if (typeof key !== 'string' || key === '' || key.length > MAX_IDEMPOTENCY_KEY_LENGTH) {
    throw new RefusalError(
      createFieldRefusal('Idempotency-Key', `Use 1 to ${MAX_IDEMPOTENCY_KEY_LENGTH} characters.`),
    );
  }
  const sortedEntries = Object.entries(input).sort(([left], [right]) => (left < right ? -1 : 1));
  const inputHash = createHash('sha256').update(JSON.stringify(sortedEntries)).digest('base64url');
  return { endpoint: getEndpointKey(endpoint), key, inputHash };
}
