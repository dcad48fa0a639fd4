import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { freePort } from '@tasmee/db/testing';

interface Launch {
  /** The built command. Without it or TASMEE_TEST_COMMAND, it runs from source. */
  command?: string;
  args?: string[];
  env?: Record<string, string>;
}

const fromSource = ['--import', 'tsx', fileURLToPath(new URL('../cli/main.ts', import.meta.url))];
// A developer's own settings must never point a test at real data or real mail.
const unset = { DATABASE_URL: '', PUBLIC_URL: '', SMTP_URL: '', TRUST_PROXY: '', HOST: '', PORT: '' };
// Tests and benchmarks do an hour's work in seconds.
const unlimited = { SIGN_UPS_PER_HOUR: '1000000', STORED_MB_PER_HOUR: '1000000', NEW_FACILITIES: 'open' };

function spawnCommand({ command = process.env.TASMEE_TEST_COMMAND, args = ['serve'], env }: Launch) {
  // On PostgreSQL too, a server keeps its journal in DATA_DIR.
  const scratch = mkdtempSync(join(tmpdir(), 'tasmee-process-'));
  const child = spawn(process.execPath, [...(command ? [command] : fromSource), ...args], {
    env: { ...process.env, ...unset, ...unlimited, DATA_DIR: scratch, ...env },
  });
  child.once('close', () => rmSync(scratch, { recursive: true, force: true }));
  const printed = { output: '' };
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (printed.output += text));
  return { child, printed };
}

/** Runs `tasmee` to its end. */
export async function runCommand(launch: Launch): Promise<{ code: number; output: string }> {
  const { child, printed } = spawnCommand(launch);
  const [code] = await once(child, 'close');
  return { code, output: printed.output };
}

export interface ServerProcess {
  url: string;
  /** Of the process now running. */
  pid(): number;
  /** What it has printed since it last started. */
  output(): string;
  /** Starts it again on the same port and data. Does nothing while it runs. */
  start(): Promise<void>;
  /** Gives the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
  /** Runs another `tasmee` command with this server's settings. */
  run(...args: string[]): ReturnType<typeof runCommand>;
}

/** Starts `tasmee serve` as a process of its own, on a free loopback port. */
export async function launchServer(launch: Launch): Promise<ServerProcess> {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const env = { ...launch.env, PORT: String(port) };
  let running: ChildProcess | undefined;
  let latest = { output: '' };

  const server: ServerProcess = {
    url,
    pid: () => running!.pid!,
    output: () => latest.output,
    async start() {
      if (running) return;
      const { child, printed } = spawnCommand({ ...launch, env });
      [running, latest] = [child, printed];
      await new Promise<void>((resolve, reject) => {
        const watch = () =>
          printed.output.includes('Tasmee is running') && (child.stdout.off('data', watch), resolve());
        child.stdout.on('data', watch);
        child.once('close', () => {
          running = undefined;
          reject(new Error(`The server ended before it was ready:\n${printed.output}`));
        });
      });
    },
    async stop(signal = 'SIGTERM') {
      if (!running) return null;
      running.kill(signal);
      return (await once(running, 'close'))[0];
    },
    run: (...args) => runCommand({ ...launch, args, env }),
  };
  await server.start();
  return server;
}
