import type { ServerResponse } from 'node:http';
import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';
import { contentSecurityPolicy } from 'helmet';

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;

const policy = contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    // SQLite is WebAssembly in a worker.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    workerSrc: ["'self'", 'blob:'],
    // react-native-web writes its styles at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:', 'blob:'],
    // A picked file is read through its blob address.
    connectSrc: ["'self'", 'data:', 'blob:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  },
});

function setHeaders(response: ServerResponse, path: string) {
  response.setHeader('Cache-Control', NAMED_BY_CONTENT.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
  // Lets the service worker also answer for /app without its slash.
  if (path.includes('service-worker.js')) response.setHeader('Service-Worker-Allowed', '/app');
}

/** Serves the app's web build under /app. Mount it at the root. */
export function webApp(dir: string): Router {
  const router = Router();
  router.get('/', (_request, response) => response.redirect('/app/'));
  router.use(
    '/app',
    policy,
    expressStaticGzip(dir, {
      enableBrotli: true,
      orderPreference: ['br'],
      index: false,
      serveStatic: { setHeaders, index: false, redirect: false },
    }),
  );
  // A missing file must fail as one: answered with the page, it would be cached as a script.
  router.use(['/app/_expo', '/app/assets'], (_request, _response, next) => next('router'));
  router.get('/app{/*screen}', (_request, response) => {
    response.set('Cache-Control', 'no-cache').sendFile('index.html', { root: dir });
  });
  return router;
}
