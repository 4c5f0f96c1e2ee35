import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
import { LOOPBACK_HOST, type Ports } from '../ports';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findExecutable(command: string): string | undefined {
  const result = spawnSync('sh', ['-c', 'command -v "$0"', command], { encoding: 'utf8' });
  return result.status === 0 ? result.stdout.trim() : undefined;
}

export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const path = (configuredPath ? [configuredPath] : CHROMIUM_COMMANDS)
    .map(findExecutable)
    .find(Boolean);
  if (!path) {
    throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return path;
}

export function checkEmulatorPrerequisites(): void {
  if (!findExecutable('firebase')) {
    throw new Error('The Firebase CLI is not on PATH. Install it: npm install -g firebase-tools');
  }
  // macOS has a `java` command even without a runtime, so the check has to run it.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java is not on PATH. The Firestore emulator needs it: install JDK 21.');
  }
}

export async function checkPortsAreFree(ports: Ports): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    await once(server, 'listening').catch(() => {
      throw new Error(
        `Port ${port} (${name}) is in use. Free it, or move all ports with TIDEOVER_PORT_OFFSET.`,
      );
    });
    await promisify(server.close).call(server);
  }
}
