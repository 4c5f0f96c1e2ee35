// Usage: npm run test:simulation -- <seed count> [first seed]
import { z } from 'zod';
import { simulateAccount } from './simulateAccount';

const REPORT_INTERVAL = 500;
const positiveInteger = z.coerce.number().int().min(1);

async function runSeeds(seedCount: number, firstSeed: number) {
  for (let count = 1; count <= seedCount; count += 1) {
    await simulateAccount(firstSeed + count - 1);
    if (count % REPORT_INTERVAL === 0 || count === seedCount) console.log(`${count} seeds passed`);
  }
}

const [seedCount, firstSeed] = [process.argv[2] ?? 200, process.argv[3] ?? 1].map(
  argument => positiveInteger.safeParse(argument).data,
);
if (seedCount && firstSeed) {
  void runSeeds(seedCount, firstSeed);
} else {
  console.error('Expected positive integers: npm run test:simulation -- <seed count> [first seed]');
  process.exitCode = 1;
}
