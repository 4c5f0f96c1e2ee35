import { join } from 'node:path';
import { LOOPBACK_HOST } from '../dev/ports';
import { prepareStack, startBackend } from '../dev/server/backend';
import { runScript } from '../dev/server/lifecycle';
import { startServerProcess } from '../dev/server/processes';
import { getStack, ROOT_DIRECTORY, type Stack } from '../dev/server/stack';

function startPreview({ ports, portOffset, workingDirectory }: Stack): Promise<void> {
  return startServerProcess({
    name: 'Preview',
    commandLine: [
      'vite',
      '--config=dev/preview/vite.config.mts',
      `--host=${LOOPBACK_HOST}`,
      `--port=${ports.preview}`,
      '--strictPort',
    ],
    env: { ...process.env, VITE_PORT_OFFSET: String(portOffset) },
    readyPattern: /ready in/,
    echoPattern: /error/i,
    logPath: join(workingDirectory, 'preview.log'),
  });
}

function startMetro({ ports, workingDirectory }: Stack): Promise<void> {
  return startServerProcess({
    name: 'Metro',
    commandLine: ['react-native', 'start', `--host=${LOOPBACK_HOST}`, `--port=${ports.metro}`],
    readyPattern: /Dev server ready/,
    echoPattern: /error/i,
    logPath: join(workingDirectory, 'metro.log'),
  });
}

async function runDevStack(): Promise<never> {
  const stack = getStack();
  await prepareStack(stack);

  console.log('Starting the Firebase emulators, Metro and the preview…');
  const dataDirectory = join(ROOT_DIRECTORY, '.dev-data', `stack-${stack.portOffset}`);
  await Promise.all([startBackend(stack, dataDirectory), startPreview(stack), startMetro(stack)]);

  console.log(`
  Preview  http://${LOOPBACK_HOST}:${stack.ports.preview}
  Metro    http://${LOOPBACK_HOST}:${stack.ports.metro}
  Logs     ${stack.workingDirectory}

Press Ctrl-C to save the data and stop.`);
  return new Promise(() => {});
}

runScript(runDevStack, 0);
