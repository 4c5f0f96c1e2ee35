import { join, resolve } from 'node:path';
import { getPorts, type Ports } from '../ports';

export const ROOT_DIRECTORY = resolve(__dirname, '../..');

/** One set of local servers. Stacks with different offsets share no port and no file. */
export interface Stack {
  portOffset: number;
  ports: Ports;
  /** Generated configuration, bundles and logs. */
  workingDirectory: string;
  emulatorLogPath: string;
}

export function getStack(): Stack {
  const offset = process.env.TIDEOVER_PORT_OFFSET ?? 0;
  const portOffset = Number(offset);
  const workingDirectory = join(ROOT_DIRECTORY, 'build', `stack-${portOffset}`);
  return {
    portOffset,
    ports: getPorts(offset),
    workingDirectory,
    emulatorLogPath: join(workingDirectory, 'emulators.log'),
  };
}
