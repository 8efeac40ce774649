import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../../src/domain/units/time';

const SHUTDOWN_TIMEOUT_MS = 5 * SECOND;

export interface Running {
  pid: number;
  ended: Promise<unknown>;
  stop: () => Promise<void>;
}

interface Launch extends Pick<SpawnOptions, 'cwd'> {
  env: Record<string, string>;
  logFile: string;
  readyWhen: RegExp;
  onLine?: (line: string) => void;
}

/** Sends `signal` to `pid`, or to its process group if `pid` is negative. Does nothing if the target has exited. */
export function sendSignal(pid: number, signal: NodeJS.Signals): void {
  try {
    process.kill(pid, signal);
  } catch {
    // The target has already exited.
  }
}

/** Starts a server in a process group of its own, so that stopping it also ends whatever it started. */
export async function launch(
  command: string,
  args: string[],
  { cwd, env, logFile, readyWhen, onLine }: Launch,
): Promise<Running> {
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  await once(child, 'spawn');
  const pid = child.pid as number;
  const ended = once(child, 'exit');
  const interruptGroup = (): void => sendSignal(-pid, 'SIGINT');
  process.once('exit', interruptGroup);

  const log = createWriteStream(logFile);
  await new Promise<void>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        log.write(`${line}\n`);
        onLine?.(line);
        if (readyWhen.test(line)) resolve();
      });
    }
    void ended.then(() => reject(new Error(`${command} stopped before it was ready. See ${logFile}`)));
  });

  const stop = async (): Promise<void> => {
    process.off('exit', interruptGroup);
    interruptGroup();
    await Promise.race([ended, sleep(SHUTDOWN_TIMEOUT_MS, null, { ref: false })]);
    sendSignal(-pid, 'SIGKILL');
  };
  return { pid, ended, stop };
}
