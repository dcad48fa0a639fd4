import { describeApi } from '@tasmee/contract/openapi';
import compression from 'compression';
import { constants } from 'node:zlib';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { accountHandlers } from './accounts/handlers';
import { changeHandlers } from './changes/handlers';
import { chatHandlers, FAMILY_PATH } from './chat/handlers';
import { circleHandlers } from './circles/handlers';
import { facilityHandlers } from './facility/handlers';
import { answerErrors } from './http/errors';
import type { Handlers } from './http/handlers';
import { Refusal } from './http/refusal';
import { apiRouter } from './http/router';
import { recordHandlers } from './records/handlers';
import { registerHandlers } from './register/handlers';
import { rosterHandlers } from './roster/handlers';
import type { Services } from './services';
import { statisticsHandlers } from './statistics/handlers';
import { studentHandlers } from './students/handlers';
import { webApp } from './web';

const handlers: Required<Handlers> = {
  async health({ database, journal, options }) {
    await database.query('select 1');
    await journal?.check();
    return { status: 'ok', mail: Boolean(options.smtpUrl), demo: options.demo ?? null };
  },
  ...accountHandlers,
  ...facilityHandlers,
  ...circleHandlers,
  ...studentHandlers,
  ...recordHandlers,
  ...changeHandlers,
  ...statisticsHandlers,
  ...chatHandlers,
  ...rosterHandlers,
  ...registerHandlers,
};

export function createApp(services: Services): Express {
  const { trustProxy = false, webDir, familyDir } = services.options;
  const app = express().set('trust proxy', trustProxy).set('etag', false);
  // A server on a centre's own network may have no HTTPS to upgrade to.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  // A first pull is megabytes of very repetitive text.
  app.use('/changes', compression({ level: 1, brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } } }));
  // A parent may open the page on a slow, metered line.
  app.use([FAMILY_PATH, '/me/progress'], compression());
  app.use(apiRouter(services, handlers));

  let description: object | undefined;
  app.get('/openapi.json', (_request, response) => response.json((description ??= describeApi())));
  if (familyDir) app.use(FAMILY_PATH, express.static(familyDir));
  if (webDir) app.use(webApp(webDir));

  app.use(() => {
    throw new Refusal('not_found');
  });
  return app.use(answerErrors(services.logger));
}
