import * as z from 'zod';
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';
import { routes, type Route } from './routes';
import { day, id } from './schemas/fields';
import { reviewKind } from './schemas/records';

const problem = z
  .object({ code: z.string(), message: z.string(), field: z.string().optional() })
  .meta({ id: 'Problem' });

const contentOf = (schema: z.ZodType | 'file') =>
  schema === 'file'
    ? { 'application/octet-stream': { schema: { type: 'string', format: 'binary' } as const } }
    : { 'application/json': { schema } };

export const successStatus = (route: Route): 200 | 201 | 202 | 204 => route.status ?? (route.reply ? 200 : 204);

function operationOf(name: string, route: Route): ZodOpenApiOperationObject {
  const path = z.object({
    ...(route.path.includes(':id') && { id }),
    ...(route.path.includes(':date') && { date: day }),
    ...(route.path.includes(':kind') && { kind: reviewKind }),
  });
  return {
    operationId: name,
    summary: route.summary,
    ...(route.openTo === 'admin' && { description: 'For admins only.' }),
    security: route.openTo === 'anyone' ? [] : [{ accessToken: [] }],
    requestParams: { path, ...(route.query && { query: route.query }) },
    ...(route.body && { requestBody: { required: true, content: contentOf(route.body) } }),
    responses: {
      [successStatus(route)]: { description: 'Done', ...(route.reply && { content: contentOf(route.reply) }) },
      '4XX': { description: 'Refused', content: contentOf(problem) },
    },
  };
}

export function describeApi() {
  const paths: ZodOpenApiPathsObject = {};
  for (const [name, route] of Object.entries<Route>(routes)) {
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method] = operationOf(name, route);
  }
  return createDocument(
    {
      openapi: '3.1.0',
      info: { title: 'Tasmee', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
      paths,
    },
    { outputIdSuffix: 'Reply' },
  );
}
