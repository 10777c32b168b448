import { LIMITS } from '@crm/domain';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import type { AnyObjectSchema } from 'yup';
import { version } from '../../../../package.json';
import { route, type Access, type Route } from './route';

type JsonSchema = ReturnType<typeof convertSchema>;

const WHO: Record<Access, string> = {
  public: 'Needs no sign-in.',
  account: 'Needs a sign-in.',
  member: 'For the members of a dealership, within what their role may see and do.',
  manager: 'For managers.',
};

const ERROR: JsonSchema = {
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: { type: 'string' },
    message: { type: 'string' },
    fields: { type: 'object', additionalProperties: { type: 'string' } },
  },
};

/** Mends what the converter gets wrong. */
function mended(schema: JsonSchema): JsonSchema {
  const { type, properties, items, required, enum: choices } = schema;
  const fields = Object.entries(properties ?? {}) as [string, JsonSchema][];
  return {
    ...schema,
    ...(Array.isArray(type) && type.length === 0 && { type: undefined }),
    ...(choices && type?.includes('null') && { enum: [...choices, null] }),
    ...(items && { items: mended(items as JsonSchema) }),
    ...(type?.includes('object') && {
      default: undefined,
      properties: Object.fromEntries(fields.map(([name, field]) => [name, mended(field)])),
      required: required?.filter(
        (name) => (properties?.[name] as JsonSchema).default === undefined,
      ),
    }),
  };
}

function jsonSchemaOf(schema: AnyObjectSchema | undefined): JsonSchema {
  return schema ? mended(convertSchema(schema)) : { type: 'object' };
}

function parametersOf({ method, path, access, query }: Route): object[] {
  const { properties = {}, required = [] } = jsonSchemaOf(query);
  const parameters: object[] = Object.entries(properties).map(([name, schema]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema,
  }));
  if (path.includes(':id')) {
    const schema = { type: 'string', format: 'uuid' };
    parameters.push({ name: 'id', in: 'path', required: true, schema });
  }
  if (method !== 'GET' && access !== 'public') {
    const description = 'A repeat with the same key succeeds and changes nothing';
    const schema = { type: 'string' };
    parameters.push({ name: 'Idempotency-Key', in: 'header', description, schema });
  }
  return parameters;
}

function requestBodyOf({ body, upload }: Route): object | undefined {
  const fields = jsonSchemaOf(body);
  if (!upload) return body && { content: { 'application/json': { schema: fields } } };
  const schema = {
    ...fields,
    properties: { ...fields.properties, file: { type: 'string', format: 'binary' } },
    required: [...(fields.required ?? []), 'file'],
  };
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

function operationOf(described: Route): object {
  const { path, access, summary, status = 200 } = described;
  return {
    summary,
    description: WHO[access],
    tags: [path.split('/')[1]],
    security: access === 'public' ? [] : [{ accessToken: [] }],
    parameters: parametersOf(described),
    requestBody: requestBodyOf(described),
    responses: {
      [status]: { description: 'Done' },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

function documentOf(routes: readonly Route[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const described of routes) {
    const operations = (paths[described.path.replace(':id', '{id}')] ??= {});
    operations[described.method.toLowerCase()] = operationOf(described);
  }
  const description = `A JSON body holds at most ${LIMITS.bodyBytes} bytes.`;
  return {
    openapi: '3.1.0',
    info: { title: 'Wholesale Parts CRM', version, description },
    servers: [{ url: '/api' }],
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      responses: {
        Refusal: {
          description: 'Nothing changed',
          content: { 'application/json': { schema: ERROR } },
        },
      },
    },
  };
}

/** Takes a function, since the table that it describes holds this route too. */
export function openApiRoute(routes: () => readonly Route[]): Route {
  let document: object | undefined;
  return route({
    method: 'GET',
    path: '/openapi.json',
    access: 'public',
    summary: 'This description of the API',
    handle: () => (document ??= documentOf(routes())),
  });
}
