// What an operator can ask of a database that may be in use. The embedded one has a single owner, so while a server
// runs, the command asks that server through a socket that only the same user can open.
import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { isDatabaseFolder, openDatabase, type Database, type DatabaseLocation } from '@tasmee/db';
import { backUp } from '@tasmee/db/backup';
import { connectTo, listenAt } from '@tasmee/db/local-socket';
import { CommandError, explain } from './errors';

type Operation = { name: 'backup'; path: string };
type Answer = { output: string } | { error: string };

const socketIn = (dir: string) => join(dir, 'control.sock');

async function perform(database: Database, operation: Operation): Promise<string> {
  await backUp(database, operation.path);
  return `Backed up to ${operation.path}`;
}

export async function withDatabase<T>(
  location: DatabaseLocation,
  work: (database: Database) => Promise<T>,
): Promise<T> {
  const database = await openDatabase(location);
  return work(database).finally(() => database.close());
}

/** Takes operations until the returned function is called. */
export async function acceptOperations(database: Database, dir: string): Promise<() => Promise<unknown>> {
  const server = createServer(async (incoming, response) => {
    const answer: Answer = await json(incoming)
      .then(async (operation) => ({ output: await perform(database, operation as Operation) }))
      .catch((error) => ({ error: explain(error) }));
    response.end(JSON.stringify(answer));
  });
  await listenAt(server, socketIn(dir));
  return () => once(server.close(), 'close');
}

/** Gives the line to print. */
export async function operate(location: DatabaseLocation, operation: Operation): Promise<string> {
  if ('dir' in location && !isDatabaseFolder(location.dir)) {
    throw new CommandError(`There is no database in ${location.dir}. Set DATA_DIR or DATABASE_URL as for the server.`);
  }
  const socket = 'dir' in location && (await connectTo(socketIn(location.dir)));
  if (!socket) return withDatabase(location, (database) => perform(database, operation));

  const asking = request({ method: 'POST', createConnection: () => socket }).end(JSON.stringify(operation));
  const answer = (await json((await once(asking, 'response'))[0])) as Answer;
  if ('error' in answer) throw new CommandError(answer.error);
  return answer.output;
}
