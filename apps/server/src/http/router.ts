import { day, id, routes, type Route, type RouteName } from '@tasmee/contract';
import { successStatus } from '@tasmee/contract/openapi';
import { LIMITS, REVIEW_KINDS } from '@tasmee/rules';
import express, { Router, type Request, type Response } from 'express';
import { promisify } from 'node:util';
import * as z from 'zod';
import { bearerToken, identifyCaller, type Caller } from '../accounts/caller';
import type { Services } from '../services';
import type { Download, Handlers } from './handlers';
import { readerOf } from './reader';
import { found, parsed, Refusal } from './refusal';

/** The size of each JSON body, once unpacked. */
const jsonSizes = new WeakMap<object, number>();
const readJson = promisify(
  express.json({ limit: LIMITS.jsonBytes, verify: (request, _response, { length }) => jsonSizes.set(request, length) }),
);
const readFile = promisify(express.raw({ limit: LIMITS.rosterBytes, type: () => true }));

function checkRole(route: Route, caller: Caller | null) {
  if (route.openTo === 'anyone' || route.openTo === 'bearer') return;
  if (!caller) throw new Refusal('unauthorized');
  if (route.openTo !== 'teacher' && !caller.facility) throw new Refusal('no_facility');
  if (route.openTo === 'admin' && !caller.teacher.isAdmin) throw new Refusal('forbidden');
}

async function readBody(route: Route, request: Request, response: Response): Promise<unknown> {
  if (!route.body) return undefined;
  await (route.body === 'file' ? readFile : readJson)(request, response);
  return route.body === 'file' ? (request.body ?? Buffer.alloc(0)) : parsed(route.body, request.body ?? {});
}

const reviewParams = z.object({ kind: z.enum(REVIEW_KINDS) });

const readParams = ({ params }: Request) => ({
  id: params.id && found(id.safeParse(params.id).data),
  date: params.date && parsed(day, params.date),
  kind: params.kind && parsed(reviewParams, params).kind,
});

function send(route: Route, response: Response, reply: unknown) {
  response.status(successStatus(route)).set('Cache-Control', 'no-store');
  if (!route.reply) return response.end();
  if (route.reply !== 'file') return response.json(reply);
  const { name, type, bytes } = reply as Download;
  return response.attachment(name).type(type).send(bytes);
}

/** The route's name stands for the address, whose path and query can hold tokens. */
function logWhenAnswered({ logger }: Services, response: Response) {
  const started = performance.now();
  response.once('finish', () => {
    const { route, teacherId } = response.locals;
    const entry = { route, teacherId, status: response.statusCode, ms: Math.round(performance.now() - started) };
    logger[response.statusCode < 400 ? 'debug' : 'info'](entry, 'request');
  });
}

/** Serves the contract's routes: each is checked for caller, then input, before its handler sees it. */
export function apiRouter(services: Services, handlers: Required<Handlers>): Router {
  const router = Router();
  for (const [name, route] of Object.entries<Route>(routes)) {
    const handler = handlers[name as RouteName] as (call: object) => Promise<unknown>;
    router[route.method](route.path, async (request, response) => {
      logWhenAnswered(services, response);
      response.locals.route = name;
      const caller = route.openTo === 'anyone' ? null : await identifyCaller(services, bearerToken(request));
      const reader = readerOf(request, caller);
      Object.assign(response.locals, { reader, teacherId: caller?.teacher.id });
      checkRole(route, caller);
      const params = readParams(request);
      const query = route.query && parsed(route.query, request.query);
      const writerId = route.body && caller?.teacher.id;
      if (writerId) await services.quota.check(writerId);
      const body = await readBody(route, request, response);
      const notices = services.database.journalNotices();
      const reply = await handler({ ...services, caller, reader, params, query, body, request });
      // What is acknowledged must outlive the database. Most requests change nothing that the journal holds.
      if (services.database.journalNotices() !== notices) await services.journal?.catchUp();
      // A file's own size says little of what it stores, which its reply lists.
      if (writerId) await services.quota.spend(writerId, jsonSizes.get(request) ?? JSON.stringify(reply ?? '').length);
      send(route, response, reply);
    });
  }
  return router;
}
