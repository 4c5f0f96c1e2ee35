// Forwards the emulators' ports from the Android device's loopback address to this computer.
// `react-native run-android` forwards Metro's port itself.
import { spawnSync } from 'node:child_process';
import { getPorts } from '../ports';

const { auth, firestore, functions } = getPorts();

for (const port of [auth, firestore, functions]) {
  const { status } = spawnSync('adb', ['reverse', `tcp:${port}`, `tcp:${port}`], {
    stdio: 'inherit',
  });
  if (status !== 0) {
    console.error(`adb reverse failed for port ${port}. Put adb on PATH and connect one device.`);
    process.exit(1);
  }
}
