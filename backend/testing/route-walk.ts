import { randomBytes } from 'node:crypto';
import { z } from 'zod';
import { ROUTE_TABLE } from '../server/route-table';
import { ROUTE_EXAMPLES } from './route-examples';

export const ROUTES = ROUTE_TABLE.map((route) => ({
  ...route,
  name: `${route.method} ${route.url}`,
}));

/** A request to the route that the caller's shop would accept: `{ params, query, body }`. */
export async function exampleFor(backend, route, owner, caller = owner) {
  const { as = caller, ...parts } =
    (await ROUTE_EXAMPLES[route.name]?.(owner, backend, caller)) ?? {};
  return { token: as.token, ...parts };
}

const asText = (value) => (typeof value === 'object' ? JSON.stringify(value) : String(value));

/** Each request comes from an address of its own, so that no limit on attempts hides an answer. */
export async function send(backend, route, { token, params, query = {}, body, headers = {} }) {
  const path = route.url.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(asText(params?.[name]).toWellFormed()),
  );
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [value].flat().map((one) => [name, asText(one)]),
  );
  const isFile = Buffer.isBuffer(body);
  const type = { 'content-type': isFile ? 'application/octet-stream' : 'application/json' };
  const reply = await backend.server.inject({
    method: route.method,
    url: `${path}?${new URLSearchParams(pairs)}`,
    payload: isFile ? body : JSON.stringify(body),
    headers: {
      ...(body !== undefined && type),
      ...(token?.() && { authorization: `Bearer ${token()}` }),
      ...headers,
    },
    remoteAddress: `10.${randomBytes(3).join('.')}`,
  });
  return { status: reply.statusCode, text: reply.body };
}

function pathsIn(schema, path) {
  const inner = [
    ...(schema.anyOf ?? schema.allOf ?? []).flatMap((choice) => pathsIn(choice, path)),
    ...Object.entries(schema.properties ?? {}).flatMap(([name, field]) =>
      pathsIn(field, `${path}.${name}`),
    ),
    ...(schema.items ? pathsIn(schema.items, `${path}.0`) : []),
  ];
  return [path, ...inner];
}

/** Every field that the route's schemas name, such as `body.lines.0.qty`. */
export function fieldsOf(route) {
  const paths = ['params', 'query', 'body'].flatMap((part) =>
    route[part]
      ? pathsIn(z.toJSONSchema(route[part], { io: 'input', unrepresentable: 'any' }), part)
      : [],
  );
  return [...new Set(paths)].filter((path) => path !== 'params' && path !== 'query');
}

export const valueAt = (request, path) =>
  path.split('.').reduce((value, key) => value?.[key], request);

export function withValueAt(whole, path, value) {
  const [key, ...rest] = path.split('.');
  const copy = Array.isArray(whole) ? [...whole] : { ...whole };
  copy[key] = rest.length > 0 ? withValueAt(copy[key], rest.join('.'), value) : value;
  return copy;
}
