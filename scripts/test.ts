// Usage: test.ts [suite [argument...]]. Without a suite it runs all of them; the arguments go to
// the suite's test runner.
import { stripVTControlCharacters } from 'node:util';
import { prepareStack, startBackend } from '../dev/server/backend';
import { runScript } from '../dev/server/lifecycle';
import { findChromium } from '../dev/server/prerequisites';
import { runCommand } from '../dev/server/processes';
import { getStack } from '../dev/server/stack';

/** Added to TIDEOVER_PORT_OFFSET, so that the tests can run while `npm run dev` is up. */
const TEST_PORT_OFFSET = 50;
const INTERRUPTED_EXIT_CODE = 130;
/** The closing lines of Jest and of Playwright. */
const SUMMARY_LINE_PATTERN = /^(Test Suites|Tests|Time):|^ +\d+ (passed|failed|flaky|skipped)/;

const SUITES = [
  {
    name: 'local',
    needsBackend: false,
    commandLine: ['jest', '--ignoreProjects=emulator', '--maxWorkers=100%'],
  },
  {
    name: 'emulator',
    needsBackend: true,
    commandLine: ['jest', '--selectProjects=emulator', '--runInBand'],
  },
  { name: 'e2e', needsBackend: true, commandLine: ['playwright', 'test'] },
] as const;

async function runSuite(
  { name, commandLine }: (typeof SUITES)[number],
  runnerArguments: string[],
): Promise<{ isPassed: boolean; summary: string }> {
  const summaryLines: string[] = [];
  const isPassed = await runCommand([...commandLine, ...runnerArguments], {
    onLine(line) {
      if (SUMMARY_LINE_PATTERN.test(stripVTControlCharacters(line))) summaryLines.push(line);
    },
  });
  return {
    isPassed,
    summary: [`${isPassed ? 'PASS' : 'FAIL'} ${name}`, ...summaryLines].join('\n'),
  };
}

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

  const results = [];
  for (const suite of suites) {
    if (suite === firstBackendSuite) {
      console.log('\nStarting the Firebase emulators…');
      await startBackend(stack);
    }
    results.push(await runSuite(suite, runnerArguments));
  }

  console.log(`\n${results.map(result => result.summary).join('\n')}`);
  return results.every(result => result.isPassed) ? 0 : 1;
}

runScript(runSuites, INTERRUPTED_EXIT_CODE);
