import {
  createFieldRefusal,
  RefusalError,
  type Refusal,
  type RequestRefusal,
} from '@philanthropy/core/api/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

const REQUEST_REFUSAL_STATUSES: Partial<Record<Refusal['error'], number>> = {
  invalid_input: 400,
  unauthorized: 401,
  invalid_code: 401,
  forbidden: 403,
  not_approved: 403,
  feature_off: 403,
  second_factor_required: 403,
  not_found: 404,
  too_large: 413,
  idempotency_mismatch: 422,
  locked: 429,
  rate_limited: 429,
  unavailable: 503,
} satisfies Record<RequestRefusal['error'], number>;

const RULE_REFUSAL_STATUS = 409;

export function sendRefusal(reply: FastifyReply, refusal: Refusal): FastifyReply {
  if ('retry_after_seconds' in refusal) reply.header('retry-after', refusal.retry_after_seconds);
  reply.header('cache-control', 'no-store');
  return reply.code(REQUEST_REFUSAL_STATUSES[refusal.error] ?? RULE_REFUSAL_STATUS).send(refusal);
}

function toRefusal(error: FastifyError): Refusal | undefined {
  if (error instanceof RefusalError) return error.refusal;
  if (error.statusCode === 413) return { error: 'too_large' };
  if (error.code === 'FST_ERR_BAD_URL') return createFieldRefusal('url', 'The URL is malformed.');
  if (error.statusCode && error.statusCode < 500) {
    return createFieldRefusal('body', 'Send a JSON object, as application/json.');
  }
  return undefined;
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = toRefusal(error);
  if (refusal) {
    sendRefusal(reply, refusal);
    return;
  }
  request.log.error({ route: request.routeOptions.url, err: error }, 'Request failed');
  reply.code(500).send({ error: 'internal_error' });
}
