// Usage: test.ts [suite [argument...]]. Without a suite it runs all of them; the arguments go to
// the suite's test runner.
import { prepareStack, startBackend } from '../dev/server/backend';
import { runScript } from '../dev/server/lifecycle';
import { findChromium } from '../dev/server/prerequisites';
import { runCommand } from '../dev/server/processes';
import { getStack } from '../dev/server/stack';

/** Added to TIDEOVER_PORT_OFFSET, so that the tests can run while `npm run dev` is up. */
const TEST_PORT_OFFSET = 50;
const INTERRUPTED_EXIT_CODE = 130;

const SUITES = [
  { name: 'local', needsBackend: false, commandLine: ['jest', '--ignoreProjects=emulator'] },
  {
    name: 'emulator',
    needsBackend: true,
    commandLine: ['jest', '--selectProjects=emulator', '-i'],
  },
  { name: 'e2e', needsBackend: true, commandLine: ['playwright', 'test'] },
] as const;

async function runSuites(): Promise<number> {
  const [selectedName, ...runnerArguments] = process.argv.slice(2);
  const suites = SUITES.filter(({ name }) => selectedName === undefined || name === selectedName);
  if (suites.length === 0) {
    const names = SUITES.map(({ name }) => name).join(', ');
    throw new Error(`Unknown suite "${selectedName}". The suites are: ${names}.`);
  }

  process.env.TIDEOVER_PORT_OFFSET = String(getStack().portOffset + TEST_PORT_OFFSET);
  const stack = getStack();
  const firstBackendSuite = suites.find(suite => suite.needsBackend);
  if (suites.some(({ name }) => name === 'e2e')) findChromium();
  if (firstBackendSuite) await prepareStack(stack);

  const summaryLines = [];
  let hasFailure = false;
  for (const suite of suites) {
    if (suite === firstBackendSuite) {
      console.log('\nStarting the Firebase emulators…');
      await startBackend(stack);
    }
    const startTime = Date.now();
    const isPassed = await runCommand([...suite.commandLine, ...runnerArguments]);
    const seconds = Math.round((Date.now() - startTime) / 1000);
    summaryLines.push(`${isPassed ? 'PASS' : 'FAIL'} ${suite.name} (${seconds} s)`);
    hasFailure ||= !isPassed;
  }

  console.log(`\n${summaryLines.join('\n')}`);
  return hasFailure ? 1 : 0;
}

runScript(runSuites, INTERRUPTED_EXIT_CODE);
