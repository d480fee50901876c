import { refusalSchema } from '@optical-shop/domain/fields';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { FileAnswer, sendFile } from './files';
import { admit, type Caller } from './guard';
import type { Route, Dependencies } from './route';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

const USUAL_STATUS = { GET: 200, PUT: 200, PATCH: 200, POST: 201, DELETE: 204 };

/** Puts a declared route on the server, behind the guard and its schemas. */
export function mountRoute(
  server: FastifyInstance,
  dependencies: Dependencies,
  route: Route,
): void {
  const { method, url, access, params, query, body, answer } = route;
  const status = route.status ?? USUAL_STATUS[method];
  const guard = async (request: FastifyRequest): Promise<void> => {
    request.caller = await admit(dependencies.database.db, request, access);
  };
  server.route({
    ...route.options,
    method,
    url,
    schema: {
      summary: route.summary,
      description: `Access: ${access}`,
      security: access === 'public' ? [] : [{ bearer: [] }],
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      response: { ...(answer && { [status]: answer }), '4xx': refusalSchema },
    },
    // Before the body is read, so that a stranger's upload is turned away unread.
    onRequest: access === 'public' ? [] : [guard],
    async handler(request, reply) {
      void reply.code(status).header('cache-control', 'no-store');
      const outcome = await route.handle(dependencies, request, reply);
      return outcome instanceof FileAnswer
        ? sendFile(reply, outcome)
        : reply.send(outcome ?? undefined);
    },
  });
}
