import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { failScript, registerCleanup } from './lifecycle';

const STARTUP_TIMEOUT_MS = 300_000;
const SHUTDOWN_TIMEOUT_MS = 60_000;

type CommandLine = readonly [command: string, ...args: string[]];
type ProcessOptions = Pick<SpawnOptions, 'cwd' | 'env'>;

interface ServerOptions extends ProcessOptions {
  name: string;
  commandLine: CommandLine;
  /** Matches the output line that reports readiness. */
  readyPattern: RegExp;
  logPath: string;
  /** Matches the output lines that are also printed after the server is ready. */
  echoPattern?: RegExp;
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.exitCode !== null || child.signalCode !== null || !child.kill('SIGINT')) return;
  const timer = setTimeout(() => child.kill('SIGKILL'), SHUTDOWN_TIMEOUT_MS);
  await once(child, 'exit');
  clearTimeout(timer);
}

function spawnWithCleanup(
  [command, ...args]: CommandLine,
  options: ProcessOptions,
  onLine: (line: string) => void,
): ChildProcess {
  // In its own process group it does not receive Ctrl-C, so the cleanups decide the order of stops.
  const child = spawn(command, args, { ...options, detached: true, stdio: 'pipe' });
  registerCleanup(() => stopProcess(child));
  child.on('error', failScript);
  createInterface(child.stdout).on('line', onLine);
  createInterface(child.stderr).on('line', onLine);
  return child;
}

/** Resolves when the server is ready. If it exits on its own, the script fails. */
export function startServerProcess(options: ServerOptions): Promise<void> {
  const { name, commandLine, readyPattern, logPath, echoPattern, ...processOptions } = options;
  const log = createWriteStream(logPath);
  return new Promise((resolve, reject) => {
    let isReady = false;
    const timer = setTimeout(
      () => reject(new Error(`${name} did not start in ${STARTUP_TIMEOUT_MS} ms: see ${logPath}`)),
      STARTUP_TIMEOUT_MS,
    );
    const child = spawnWithCleanup(commandLine, processOptions, line => {
      log.write(`${line}\n`);
      if (isReady && echoPattern?.test(line)) console.log(`[${name}] ${line}`);
      if (!readyPattern.test(line)) return;
      isReady = true;
      clearTimeout(timer);
      resolve();
    });
    child.on('exit', code =>
      failScript(new Error(`${name} exited with code ${code}: see ${logPath}`)),
    );
  });
}

/** Prints each output line, passes it to `onLine`, and resolves to whether the command succeeded. */
export async function runCommand(
  commandLine: CommandLine,
  { onLine, ...options }: ProcessOptions & { onLine?: (line: string) => void },
): Promise<boolean> {
  const child = spawnWithCleanup(commandLine, options, line => {
    console.log(line);
    onLine?.(line);
  });
  const [exitCode] = await once(child, 'close');
  return exitCode === 0;
}
