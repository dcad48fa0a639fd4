import { networkInterfaces } from 'node:os';
import { app, run, TaskError } from './run.js';

function addressOnNetwork() {
  const found = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!found) throw new TaskError("This computer is on no network. Join the phone's Wi-Fi, or set TASMEE_API_URL.");
  return `http://${found.address}:${process.env.PORT || 4000}`;
}

/** Starts Expo's development server, with the app pointed at a running Tasmee server. */
export async function servePhone(args) {
  const url = process.env.TASMEE_API_URL || addressOnNetwork();
  const health = await fetch(`${url.replace(/\/$/, '')}/health`, { signal: AbortSignal.timeout(5000) }).catch(
    () => null,
  );
  if (!health?.ok) {
    throw new TaskError(
      `No Tasmee server answers at ${url}.\n` +
        'Start one that phones can reach with "HOST=0.0.0.0 npm start", or name yours in TASMEE_API_URL.',
    );
  }
  console.log(`The app will use the server at ${url}`);
  // Expo's TypeScript set-up would rewrite tsconfig.json.
  const env = { TASMEE_API_URL: url, EXPO_OFFLINE: '1', EXPO_NO_TYPESCRIPT_SETUP: '1' };
  await run(['expo', 'start', ...args], { cwd: app, env });
}
