import { createRandom } from '../../dev/createRandom';
import { createTestStore } from '../support/createTestStore';
import { simulateAccount } from './simulation/simulateAccount';
import { createUserActions } from './simulation/userActions';

const SEEDS_PER_TEST = 20;
const FIRST_SEEDS = Array.from({ length: 10 }, (_, index) => index * SEEDS_PER_TEST + 1);
const ACTION_NAMES = Object.keys(
  createUserActions(createTestStore().store.getLedger(), createRandom(1)),
);

test.each(FIRST_SEEDS)(
  'three devices converge after every action and fault, in 20 seeds from %i',
  async firstSeed => {
    const savedActionNames = new Set<string>();

    for (let seed = firstSeed; seed < firstSeed + SEEDS_PER_TEST; seed += 1) {
      (await simulateAccount(seed)).forEach(name => savedActionNames.add(name));
    }

    expect(savedActionNames).toEqual(new Set(ACTION_NAMES));
  },
);
