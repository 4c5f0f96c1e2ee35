import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Ports } from '../ports';
import { registerCleanup } from './lifecycle';

/**
 * Returns an environment in which the Firebase CLI has no access to the developer's Google login,
 * contacts no remote host once it has its Firestore emulator, and shares no state with other stacks.
 */
export async function createEmulatorEnvironment(ports: Ports): Promise<NodeJS.ProcessEnv> {
  const privateDirectory = await mkdtemp(join(tmpdir(), 'tideover-'));
  registerCleanup(() => rm(privateDirectory, { recursive: true, force: true }));

  // The CLI has no option to skip its announcements request, but a recent fetch time does.
  const settingsDirectory = join(privateDirectory, 'configstore');
  await mkdir(settingsDirectory);
  await writeFile(
    join(settingsDirectory, 'firebase-tools.json'),
    JSON.stringify({ usage: false, motd: { fetched: Date.now() } }),
  );

  return {
    ...process.env,
    XDG_CONFIG_HOME: privateDirectory,
    // The CLI locates a running hub through one temporary file per project id.
    TMPDIR: privateDirectory,
    NO_UPDATE_NOTIFIER: '1',
    METADATA_SERVER_DETECTION: 'none',
    // The CLI runs `npm show firebase-functions` to look for an update.
    npm_config_offline: 'true',
    // By default it reports its state to an editor extension on port 40001, outside this stack.
    VSCODE_WEBHOOK_PORT: String(ports.hub),
    // By default it discovers the functions through a server on a random port of every interface.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  };
}
