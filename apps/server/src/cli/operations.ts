// What an operator can ask of a database that may be in use. The embedded one has a single owner, so while a server
// runs, the command asks that server through a socket that only the same user can open.
import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { isDatabaseFolder, openDatabase, type Database, type DatabaseLocation } from '@tasmee/db';
import { backUp } from '@tasmee/db/backup';
import { connectTo, listenAt } from '@tasmee/db/local-socket';
import { createResetLink } from '../accounts/reset';
import { CommandError, explain } from './errors';
import type { Settings } from './settings';

type Operation = { name: 'backup'; path: string } | { name: 'reset-password'; email: string };
type Answer = { output: string } | { error: string };

const socketIn = (dir: string) => join(dir, 'control.sock');

async function perform(database: Database, operation: Operation, publicUrl: string): Promise<string> {
  if (operation.name === 'backup') {
    await backUp(database, operation.path);
    return `Backed up to ${operation.path}`;
  }
  const link = await createResetLink(database, operation.email, publicUrl);
  if (!link) throw new CommandError(`No account has the email ${operation.email}.`);
  return `Send this link to that teacher alone. It works once, within 30 minutes:\n${link}`;
}

export async function withDatabase<T>(
  location: DatabaseLocation,
  work: (database: Database) => Promise<T>,
): Promise<T> {
  const database = await openDatabase(location);
  return work(database).finally(() => database.close());
}

/** Takes operations until the returned function is called. */
export async function acceptOperations(
  database: Database,
  dir: string,
  publicUrl: string,
): Promise<() => Promise<unknown>> {
  const server = createServer(async (incoming, response) => {
    const answer: Answer = await json(incoming)
      .then(async (operation) => ({ output: await perform(database, operation as Operation, publicUrl) }))
      .catch((error) => ({ error: explain(error) }));
    response.end(JSON.stringify(answer));
  });
  await listenAt(server, socketIn(dir));
  return () => once(server.close(), 'close');
}

/** Gives the line to print. */
export async function operate({ location, server }: Settings, operation: Operation): Promise<string> {
  if ('dir' in location && !isDatabaseFolder(location.dir)) {
    throw new CommandError(`There is no database in ${location.dir}. Set DATA_DIR or DATABASE_URL as for the server.`);
  }
  const socket = 'dir' in location && (await connectTo(socketIn(location.dir)));
  const publicUrl = server.publicUrl ?? `http://localhost:${server.port}`;
  if (!socket) return withDatabase(location, (database) => perform(database, operation, publicUrl));

  const asking = request({ method: 'POST', createConnection: () => socket }).end(JSON.stringify(operation));
  const answer = (await json((await once(asking, 'response'))[0])) as Answer;
  if ('error' in answer) throw new CommandError(answer.error);
  return answer.output;
}
