type Cleanup = () => Promise<unknown>;

const cleanups: Cleanup[] = [];
let isExiting = false;

/** Cleanups run in reverse order of registration, however the script ends. */
export function registerCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

async function exitScript(exitCode: number): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
    await cleanup().catch(console.error);
  }
  process.exit(exitCode);
}

/** Prints the error's message and exits with code 1. An error caused by exiting is ignored. */
export function failScript(error: Error): void {
  if (!isExiting) console.error(error.message);
  void exitScript(1);
}

/** Runs `main` until it resolves to an exit code, rejects, or a signal ends it with `signalExitCode`. */
export function runScript(main: () => Promise<number>, signalExitCode: number): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      if (!isExiting) console.log('\nStopping…');
      void exitScript(signalExitCode);
    });
  }
  process.on('uncaughtException', failScript);
  main().then(exitScript, failScript);
}
