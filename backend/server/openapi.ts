import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { version } from '../../package.json';
import { mountRoute } from '../http/mount';
import type { Dependencies } from '../http/route';
import { ROUTE_TABLE } from './route-table';

/** Read off a server that never listens, so that the real one starts without these libraries. */
export async function describeApi(dependencies: Dependencies): Promise<object> {
  const server = Fastify().setValidatorCompiler(validatorCompiler);
  await server.setSerializerCompiler(serializerCompiler).register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Optical Shop API', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  for (const route of ROUTE_TABLE) mountRoute(server, dependencies, route);
  await server.ready();
  return server.swagger();
}
