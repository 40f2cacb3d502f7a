import type { Access } from '@philanthropy/core/api/access';
import {
  getPathParameterNames,
  hasJsonBody,
  UPLOAD_CONTENT_TYPE,
  type Endpoint,
} from '@philanthropy/core/api/endpoint';
import { toJsonSchema, type JsonSchema } from './json-schema';

const REFUSAL_SCHEMA: JsonSchema = {
  type: 'object',
  properties: { error: { type: 'string' } },
  required: ['error'],
};
const IDEMPOTENCY_PARAMETER = { name: 'Idempotency-Key', in: 'header', schema: { type: 'string' } };

function describeAccess(access: Access): string {
  if (typeof access === 'string') return `Access: ${access}.`;
  return `Access: at least the fund role ${access.fundRole}${access.allowsStaff ? ', or staff' : ''}.`;
}

function describeContent(schema: JsonSchema, contentType = 'application/json'): object {
  return { content: { [contentType]: { schema } } };
}

function describeOperation(endpoint: Endpoint): object {
  const { properties = {}, required = [] } = toJsonSchema(endpoint.input);
  const pathNames = getPathParameterNames(endpoint);
  const isInBody = (name: string): boolean => hasJsonBody(endpoint) && !pathNames.includes(name);

  const parameters = Object.entries(properties)
    .filter(([name]) => !isInBody(name) && !(endpoint.maxUploadBytes && name === 'file'))
    .map(([name, schema]) => ({
      name,
      in: pathNames.includes(name) ? 'path' : 'query',
      required: required.includes(name),
      schema,
    }));
  const bodyEntries = Object.entries(properties).filter(([name]) => isInBody(name));
  const bodySchema = {
    type: 'object',
    properties: Object.fromEntries(bodyEntries),
    required: required.filter(isInBody),
  };
  const jsonBody = bodyEntries.length > 0 ? describeContent(bodySchema) : undefined;

  return {
    summary: endpoint.summary,
    description: describeAccess(endpoint.access),
    security: endpoint.access === 'anyone' ? [] : [{ bearer: [] }],
    parameters: endpoint.isIdempotent ? [...parameters, IDEMPOTENCY_PARAMETER] : parameters,
    requestBody: endpoint.maxUploadBytes ? describeContent({}, UPLOAD_CONTENT_TYPE) : jsonBody,
    responses: {
      [endpoint.status ?? 200]: {
        description: 'Success',
        ...describeContent(toJsonSchema(endpoint.output), endpoint.output.contentType),
      },
      default: { description: 'A refusal', ...describeContent(REFUSAL_SCHEMA) },
    },
  };
}

export function buildOpenApiDocument(endpoints: readonly Endpoint[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const endpoint of endpoints) {
    paths[endpoint.path] = {
      ...paths[endpoint.path],
      [endpoint.method.toLowerCase()]: describeOperation(endpoint),
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Philanthropy Membership', version: '1' },
    servers: [{ url: '/api' }],
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
    },
    paths,
  };
}
