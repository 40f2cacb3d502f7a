import { createHash } from 'node:crypto';
import { getEndpointKey, hasJsonBody, type Endpoint } from '@philanthropy/core/api/endpoint';
import { createFieldRefusal, RefusalError } from '@philanthropy/core/api/refusal';
import { validateInput } from '@philanthropy/core/api/validate-input';
import type { FastifyRequest } from 'fastify';
import type { Idempotency } from '../services';

const MAX_IDEMPOTENCY_KEY_LENGTH = 255;

export function readInput(endpoint: Endpoint, request: FastifyRequest): object {
  const body = (hasJsonBody(endpoint) ? request.body : undefined) ?? {};
  if (typeof body !== 'object' || Array.isArray(body)) {
    throw new RefusalError(createFieldRefusal('body', 'Send a JSON object.'));
  }
  const result = validateInput(endpoint.input, {
    ...(request.query as object),
    ...body,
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
