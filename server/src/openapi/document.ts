// Builds the OpenAPI document from the schemas that the server and the app really use.
import { MEDIA_TYPES } from '@pet-care/core';
import { z } from 'zod';
import { OPERATIONS, subjectOf, type Operation } from './operations';
import { REPLIES } from './replies';

type JsonSchema = z.core.JSONSchema.BaseSchema;

const PATH_PARAMETER = /:(\w+)/g;

const referenceTo = (name: string): string => `#/components/schemas/${name}`;
const asJson = (schema: object): object => ({ 'application/json': { schema } });

/** A field is first read as people type it and then checked, so its limits are those of the second step. */
function inputSchema(schema: z.core.$ZodType): JsonSchema {
  const { $schema: _dialect, ...json } = z.toJSONSchema(schema, {
    io: 'input',
    unrepresentable: 'any',
    override({ zodSchema, jsonSchema }) {
      if (!(zodSchema instanceof z.ZodPipe) || zodSchema.in instanceof z.ZodTransform) return;
      const { type: _type, ...limits } = inputSchema(zodSchema.out);
      Object.assign(jsonSchema, limits);
    },
  });
  // A format says in a word what its pattern says in hundreds of characters.
  return JSON.parse(JSON.stringify(json), (_key, value) => (value?.format ? { ...value, pattern: undefined } : value));
}

function replySchemas(): Record<string, JsonSchema> {
  const registry = z.registry<{ id: string }>();
  for (const [id, schema] of Object.entries(REPLIES)) registry.add(schema, { id });
  const { schemas } = z.toJSONSchema(registry, { uri: referenceTo });
  return Object.fromEntries(
    Object.entries(schemas).map(([id, { $schema: _dialect, $id: _id, ...json }]) => [id, json]),
  );
}

function parametersOf({ path, query, isRepeatable }: Operation): object[] {
  const { properties = {}, required = [] } = query ? inputSchema(query) : {};
  return [
    ...[...path.matchAll(PATH_PARAMETER)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: { type: 'string' },
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
    ...(isRepeatable ? [{ $ref: '#/components/parameters/IdempotencyKey' }] : []),
  ];
}

function requestBodyOf({ body, madeByServer = [] }: Operation): object | undefined {
  if (!body) return undefined;
  if (body === 'file') {
    const schema = { type: 'object', properties: { file: {} }, required: ['file'] };
    const encoding = { file: { contentType: MEDIA_TYPES.join(', ') } };
    return { required: true, content: { 'multipart/form-data': { schema, encoding } } };
  }
  const schema = inputSchema(body);
  const required = schema.required?.filter((name) => !madeByServer.includes(name)) ?? [];
  return { required: required.length > 0, content: asJson({ ...schema, required }) };
}

function describe(name: string, operation: Operation): object {
  const { path, reply, isPublic } = operation;
  const words = name.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
  const content =
    reply === 'file' ? Object.fromEntries(MEDIA_TYPES.map((type) => [type, {}])) : asJson({ $ref: referenceTo(reply) });
  return {
    operationId: name,
    summary: words[0]!.toUpperCase() + words.slice(1),
    tags: [subjectOf(path)],
    ...(isPublic && { security: [] }),
    parameters: parametersOf(operation),
    requestBody: requestBodyOf(operation),
    responses: { 200: { description: 'Success', content }, default: { $ref: '#/components/responses/Error' } },
  };
}

export function openApiDocument(version: string): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, operation] of Object.entries(OPERATIONS)) {
    const methods = (paths[operation.path.replace(PATH_PARAMETER, '{$1}')] ??= {});
    methods[operation.method.toLowerCase()] = describe(name, operation);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Pet Care Reminder', version, description: 'See docs/api.md for roles, errors and limits.' },
    security: [{ session: [] }],
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer', description: 'The token from /auth/google.' } },
      parameters: {
        IdempotencyKey: {
          name: 'Idempotency-Key',
          in: 'header',
          description: 'A repeat with the same key gets the first reply, and does nothing.',
          schema: { type: 'string', minLength: 1, maxLength: 200 },
        },
      },
      responses: { Error: { description: 'A refusal or a fault', content: asJson({ $ref: referenceTo('Error') }) } },
      schemas: replySchemas(),
    },
  };
}
