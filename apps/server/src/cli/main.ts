#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { version } from '../../../../package.json';
import { CommandError, explain } from './errors';
import { operate, withDatabase } from './operations';
import { restoreServer } from './restore';
import { readSettings, type Settings } from './settings';

const HELP = `Tasmee ${version}: the server and web app for Quran memorization circles

Usage: tasmee <command>

  serve                   Run the API and the web app
  demo                    The same, in memory, with a sample circle
  backup <file>           Write all data to one new file; the server may be running
  restore <file>          Fill an empty database from a backup and the journal; stop the server first
  restore --move <file>   The same, when nothing has changed since: it needs no journal
  reset-password <email>  Print a link with which a teacher sets a new password

Settings, from the environment (none is required):

  PORT                4000
  HOST                127.0.0.1; 0.0.0.0 lets other devices connect
  DATA_DIR            ./data, for the embedded database, its daily backups and the journal
  DATABASE_URL        Use this PostgreSQL instead
  PUBLIC_URL          The address that people open, for links
  SMTP_URL            The mail server for password resets
  TRUST_PROXY         The number of reverse proxies in front, or their addresses
  NEW_FACILITIES      open; or closed, so that teachers can only join one
  SIGN_UPS_PER_HOUR   200, from one address
  STORED_MB_PER_HOUR  30, by one account
  LOG_LEVEL           info; or debug, warn, error, silent`;

interface Command {
  argument?: string;
  flag?: string;
  /** Gives what to print at the end. */
  run(settings: Settings, argument: string, flagged: boolean): Promise<string | void>;
}

const commands: Record<string, Command> = {
  serve: { run: async (settings) => (await import('./serve')).serve(settings) },
  demo: { run: async (settings) => (await import('./serve')).serveDemo(settings) },
  backup: {
    argument: '<file>',
    run(settings, file) {
      if (existsSync(file)) throw new CommandError(`${file} already exists. Name a new file.`);
      return operate(settings, { name: 'backup', path: resolve(file) });
    },
  },
  restore: {
    argument: '<file>',
    flag: '--move',
    run({ location, backupFolder: journalFolder }, file, move) {
      if (!existsSync(file)) throw new CommandError(`There is no file ${file}.`);
      return withDatabase(location, (database) => restoreServer(database, file, { journalFolder, move }));
    },
  },
  'reset-password': {
    argument: '<email>',
    run: (settings, email) => operate(settings, { name: 'reset-password', email }),
  },
};

async function main(args: string[]): Promise<string | void> {
  const [name = 'help', ...given] = args;
  if (name === 'help' || args.includes('--help') || args.includes('-h')) return HELP;
  if (name === '--version') return version;
  const command = Object.hasOwn(commands, name) ? commands[name] : undefined;
  if (!command) throw new CommandError(`There is no command "${name}". See tasmee --help.`);
  const rest = given.filter((each) => each !== command.flag);
  if (rest.length !== (command.argument ? 1 : 0) || rest[0]?.startsWith('-')) {
    throw new CommandError(
      `Usage: tasmee ${name} ${command.argument ?? ''}\nSettings come from the environment: see tasmee --help.`,
    );
  }
  return command.run(readSettings(process.env), rest[0] ?? '', rest.length < given.length);
}

// Everything written (database, sockets, backups) is private to this user.
process.umask(0o077);
// A write past a limit on file size then fails like any other. Unheard, proper-lockfile ends the process on this signal.
process.on('SIGXFSZ', () => undefined);
try {
  const output = await main(process.argv.slice(2));
  if (output) console.log(output);
} catch (error) {
  console.error(explain(error));
  process.exitCode = 1;
}
