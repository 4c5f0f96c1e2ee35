import { mkdir, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { context as createBuildContext } from 'esbuild';
import deployedConfig from '../../firebase.json';
import { DEMO_PROJECT_ID } from '../firebase/project';
import { LOOPBACK_HOST, type Ports } from '../ports';
import { createEmulatorEnvironment } from './emulatorEnvironment';
import { registerCleanup } from './lifecycle';
import { runCommand, startServerProcess } from './processes';
import { ROOT_DIRECTORY, type Stack } from './stack';

function buildEmulatorConfig(ports: Ports): object {
  const host = LOOPBACK_HOST;
  return {
    firestore: { rules: deployedConfig.firestore.rules },
    functions: { source: 'functions', runtime: deployedConfig.functions.runtime },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { host, port: ports.hub },
      logging: { host, port: ports.logging },
      eventarc: { host, port: ports.eventarc },
      tasks: { host, port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/** Bundles dev/functions into `outputDirectory` now and after each change to its sources. */
async function watchFunctions(outputDirectory: string): Promise<void> {
  const buildContext = await createBuildContext({
    entryPoints: [join(ROOT_DIRECTORY, 'dev/functions/index.ts')],
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    // The emulator loads its own instance of these two.
    external: ['firebase-admin', 'firebase-functions'],
  });
  registerCleanup(() => buildContext.dispose());
  await buildContext.rebuild();
  await buildContext.watch();
  const manifest = { dependencies: { 'firebase-admin': '*', 'firebase-functions': '*' } };
  await writeFile(join(outputDirectory, 'package.json'), JSON.stringify(manifest));
}

/**
 * The CLI reads ports only from firebase.json, so each stack generates a project directory.
 * Data is loaded from `dataDirectory` and saved there on exit.
 */
export async function startEmulators(stack: Stack, dataDirectory?: string): Promise<void> {
  const { ports, workingDirectory } = stack;
  const rulesPath = deployedConfig.firestore.rules;
  await symlink(join(ROOT_DIRECTORY, rulesPath), join(workingDirectory, rulesPath));
  await writeFile(
    join(workingDirectory, 'firebase.json'),
    JSON.stringify(buildEmulatorConfig(ports)),
  );
  await watchFunctions(join(workingDirectory, 'functions'));
  if (dataDirectory) await mkdir(dataDirectory, { recursive: true });

  const cliOptions = { cwd: workingDirectory, env: await createEmulatorEnvironment(ports) };
  const projectOption = `--project=${DEMO_PROJECT_ID}`;
  await startServerProcess({
    ...cliOptions,
    name: 'Firebase emulators',
    commandLine: [
      'firebase',
      'emulators:start',
      '--only=auth,firestore,functions',
      projectOption,
      ...(dataDirectory ? [`--import=${dataDirectory}`] : []),
    ],
    readyPattern: /All emulators ready/,
    logPath: stack.emulatorLogPath,
  });

  // --export-on-exit would replace the saved data with a partial import after an early Ctrl-C.
  if (dataDirectory) {
    registerCleanup(() =>
      runCommand(
        ['firebase', 'emulators:export', dataDirectory, '--force', projectOption],
        cliOptions,
      ),
    );
  }
}
