// npm run docs: writes docs/api-reference.md from the route table. With --check it only compares.
import { readFileSync, writeFileSync } from 'node:fs';
import { z } from 'zod';
import type { Route } from '../backend/http/route';
import { ROUTE_TABLE } from '../backend/server/route-table';

type Shape = z.core.JSONSchema.JSONSchema;

const FILE = new URL('../docs/api-reference.md', import.meta.url);
const WHO = {
  public: 'Anyone',
  account: 'Anyone signed in',
  member: 'Owner and staff',
  owner: 'Owner',
};
const WIDTH = 90;

/** A shape in TypeScript's notation, on one line while it fits. */
function written(shape: Shape | boolean | undefined, indent = ''): string {
  if (typeof shape !== 'object') return 'unknown';
  const choices =
    shape.anyOf ??
    (Array.isArray(shape.type) ? shape.type.map((type) => ({ ...shape, type })) : undefined);
  if (choices) return choices.map((choice) => written(choice as Shape, indent)).join(' | ');
  if (shape.enum ?? shape.const)
    return (shape.enum ?? [shape.const]).map((value) => `'${value}'`).join(' | ');
  if (shape.type === 'array') return `${written(shape.items as Shape, indent)}[]`;
  if (shape.type !== 'object')
    return shape.format === 'date' ? 'day' : String(shape.type ?? 'unknown');
  if (!shape.properties) return `{ [key]: ${written(shape.additionalProperties, indent)} }`;

  const fields = Object.entries(shape.properties).map(
    ([name, field]) =>
      `${name}${shape.required?.includes(name) ? '' : '?'}: ${written(field, `${indent}  `)}`,
  );
  const line = `{ ${fields.join('; ')} }`;
  return line.length <= WIDTH - indent.length
    ? line
    : `{\n${fields.map((field) => `${indent}  ${field}\n`).join('')}${indent}}`;
}

/** Where each long answer was first written out, so that later routes can point there. */
const firstAnswered = new Map<z.ZodType, string>();

function section(route: Route): string {
  const name = `${route.method} ${route.url}`;
  const shapeOf = (schema: z.ZodType, io: 'input' | 'output'): string =>
    written(z.toJSONSchema(schema, { io, unrepresentable: 'any' }));
  const parts = [
    route.query && `query: ${shapeOf(route.query, 'input')}`,
    route.body && `body: ${shapeOf(route.body, 'input')}`,
  ];
  if (route.answer) {
    const [answer, earlier] = [shapeOf(route.answer, 'output'), firstAnswered.get(route.answer)];
    parts.push(`answer: ${earlier && answer.includes('\n') ? `as ${earlier}` : answer}`);
    if (!earlier) firstAnswered.set(route.answer, name);
  }
  const shapes = parts.filter(Boolean).join('\n');
  return `## ${name}\n\n${route.summary}. ${WHO[route.access]}.\n${shapes && `\n\`\`\`text\n${shapes}\n\`\`\`\n`}`;
}

const reference = [
  '# API reference\n\nGenerated from the schemas by `npm run docs`. [The API](api.md) has the conventions, and `GET /openapi.json` each field’s limits.\n',
  ...ROUTE_TABLE.map(section),
].join('\n');

if (!process.argv.includes('--check')) writeFileSync(FILE, reference);
else if (readFileSync(FILE, 'utf8') !== reference)
  throw new Error('docs/api-reference.md is outdated: run npm run docs');
