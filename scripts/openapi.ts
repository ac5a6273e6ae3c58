// Writes docs/openapi.json from the protocol's schemas. With --check, fails if it is out of date.
import { ApiError, type Route, routes } from '@kith/protocol';
import * as protocol from '@kith/protocol';
import {
  type JsonSchema,
  toJsonSchema,
  toJsonSchemaDefs,
} from '@valibot/to-json-schema';
import { readFileSync, writeFileSync } from 'node:fs';
import * as v from 'valibot';
import manifest from '../package.json';

const FILE = new URL('../docs/openapi.json', import.meta.url);

/** The protocol's exported object schemas, which become named components. */
const definitions = Object.fromEntries(
  Object.entries(protocol).filter(
    ([name, value]) =>
      (value as { type?: unknown }).type === 'object' && !name.startsWith('By'),
  ),
) as Record<string, v.GenericSchema>;

// Checks and transforms have no JSON Schema form; the server still applies them.
const options = {
  target: 'draft-2020-12',
  typeMode: 'input',
  errorMode: 'ignore',
  overrideRef: ({ referenceId }: { referenceId: string }) =>
    `#/components/schemas/${referenceId}`,
} as const;

function schemaOf(schema: v.GenericSchema, named = definitions): JsonSchema {
  const { $schema, $defs, ...rest } = toJsonSchema(schema, {
    ...options,
    definitions: named,
  });
  return rest;
}

const json = (schema: v.GenericSchema): object => ({
  content: { 'application/json': { schema: schemaOf(schema) } },
});

function parameters(place: string, schema?: v.GenericSchema): object[] {
  if (!schema) return [];
  const { properties = {}, required = [] } = schemaOf(schema, {});
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

const SECURITY = { public: [], download: [{ bearer: [] }, { cookie: [] }] };

const paths: Record<string, Record<string, object>> = {};
for (const [operationId, route] of Object.entries<Route>(routes)) {
  const path = route.path.replace(/:(\w+)/g, '{$1}');
  (paths[path] ??= {})[route.method.toLowerCase()] = {
    operationId,
    summary: route.summary,
    security: route.auth && SECURITY[route.auth],
    parameters: [
      ...parameters('path', route.params),
      ...parameters('query', route.query),
    ],
    requestBody: route.body && json(route.body),
    responses: {
      '2XX': {
        description: 'Done',
        ...(route.response && json(route.response)),
      },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

const document = {
  openapi: '3.1.0',
  info: { title: 'Kith', version: manifest.version },
  security: [{ bearer: [] }],
  paths,
  components: {
    schemas: toJsonSchemaDefs(definitions, options),
    responses: {
      Refusal: {
        description: 'Refused',
        ...json(v.object({ error: ApiError })),
      },
    },
    securitySchemes: {
      bearer: { type: 'http', scheme: 'bearer' },
      cookie: { type: 'apiKey', in: 'cookie', name: 'kith_download' },
    },
  },
};
const text = `${JSON.stringify(document, null, 2)}\n`;

if (!process.argv.includes('--check')) {
  writeFileSync(FILE, text);
} else if (readFileSync(FILE, 'utf8') !== text) {
  console.error('docs/openapi.json is out of date. Run: npm run openapi');
  process.exit(1);
}
