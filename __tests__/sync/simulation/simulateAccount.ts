import assert from 'node:assert/strict';
import { createRandom } from '../../../dev/createRandom';
import { createMemoryServer } from '../../../dev/fakes/memoryServer';
import { assertConvergence } from './assertConvergence';
import { flushMicrotasks, SimulatedDevice } from './SimulatedDevice';
import { createUserActions, TODAY } from './userActions';
import { WriteHistory } from './WriteHistory';

const UID = 'user-1';
const DEVICE_COUNT = 3;
const STEP_COUNT = 200;
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

type Event = [weight: number, run: (device: SimulatedDevice) => unknown];

async function simulateSteps(seed: number, savedActionNames: Set<string>) {
  const random = createRandom(seed);
  const history = new WriteHistory();
  const server = createMemoryServer();
  server.createUser(UID);
  const backups = [server.createBackup(UID)];
  let time = Date.parse(`${TODAY}T12:00:00Z`);
  let isFaultPhase = true;

  function performAction(device: SimulatedDevice) {
    const actions = Object.entries(createUserActions(device.store.getLedger(), random));
    const [name, createWrites] = random.pickItem(actions);
    if (device.commit(createWrites)) savedActionNames.add(name);
  }

  function createDevice() {
    return new SimulatedDevice({
      remote: server.createRemoteStore(UID),
      history,
      getTime: () => time,
      onStateChange(device) {
        // The user acts between two slices of a running sync.
        if (isFaultPhase && random.isChosen(0.03)) queueMicrotask(() => performAction(device));
      },
    });
  }

  async function advanceSync(device: SimulatedDevice) {
    if (!device.network.hasRequest) device.startSync();
    for (let hopCount = random.getInteger(1, 40); hopCount > 0; hopCount -= 1) {
      await flushMicrotasks();
      if (!device.network.hasRequest) return;
      device.network.deliver({ reportsConflictAsDenied: random.isChosen(0.5) });
    }
  }

  function restartWithCorruptValue(device: SimulatedDevice) {
    device.storage.failAfterWrites(Infinity);
    const keys = device.storage.getAllKeys().filter(key => /^(index|syncState)/.test(key));
    device.restart(random.pickOptional(keys));
  }

  function refuseSomeWrites() {
    const suffix = random.pickItem(['', '1', '7', 'y']);
    const isRefusing = random.isChosen(0.4);
    server.refuseWrites(({ record }) => isRefusing && record.id.endsWith(suffix));
  }

  /** Writes fail from a random one on. A restart makes that a crash, and free space a full disk. */
  function failStorage(device: SimulatedDevice) {
    device.storage.failAfterWrites(random.getInteger(0, 15));
  }

  async function crashDuringWrite(device: SimulatedDevice) {
    failStorage(device);
    await random.pickItem([performAction, advanceSync])(device);
    await flushMicrotasks();
    device.storage.failAfterWrites(random.pickItem([Infinity, Infinity, 2]));
    device.restart();
    device.storage.failAfterWrites(Infinity);
  }

  const events: Record<string, Event> = {
    performAction: [40, performAction],
    advanceSync: [40, advanceSync],
    startConcurrentSync: [2, device => device.startSync()],
    loseRequestOrReply: [5, device => device.network.lose()],
    deliverLateRequest: [3, device => device.network.deliverLateRequest()],
    changeConnection: [4, device => (device.network.isOffline = random.isChosen(0.25))],
    changeClock: [3, device => (device.clockOffsetMs = random.pickItem([-YEAR_MS, 0, YEAR_MS]))],
    refuseSomeWrites: [2, refuseSomeWrites],
    createBackup: [2, () => backups.push(server.createBackup(UID))],
    restoreBackup: [1, () => server.restoreBackup(UID, random.pickItem(backups))],
    fillDisk: [1, failStorage],
    freeDisk: [4, device => device.storage.failAfterWrites(Infinity)],
    restart: [2, device => device.restart()],
    crashDuringWrite: [5, crashDuringWrite],
    restartWithCorruptValue: [seed % 3 === 0 ? 2 : 0, restartWithCorruptValue],
  };
  const weightedEvents = Object.values(events).flatMap(([weight, run]) =>
    Array<Event[1]>(weight).fill(run),
  );

  const devices = Array.from({ length: DEVICE_COUNT }, createDevice);
  for (let step = 0; step < STEP_COUNT; step += 1) {
    // A clock that stands still produces ties.
    time += random.pickItem([0, 0, 1, 60_000]);
    await random.pickItem(weightedEvents)(random.pickItem(devices));
    await flushMicrotasks();
  }

  isFaultPhase = false;
  server.refuseWrites(() => false);
  for (const device of devices) {
    device.network.isOffline = false;
    device.storage.failAfterWrites(Infinity);
    await device.finishSync();
  }
  // One round uploads every device's records, and a second one downloads them.
  const allDevices = [...devices, createDevice()];
  for (const device of [...devices, ...allDevices]) {
    device.startSync();
    await device.finishSync();
    device.assertNoUnexpectedError();
    assert.equal(device.lastOutcome, 'synced');
  }
  for (const device of allDevices) await device.rebuildCorruptIndex();
  assertConvergence(allDevices, history);
  allDevices.forEach(device => device.restart());
  for (const device of allDevices) await device.rebuildCorruptIndex();
  assertConvergence(allDevices, history);
}

/**
 * Runs three devices through random actions and faults, then reconnects them, adds a new device and
 * asserts that all agree. Resolves to the names of the actions that saved something.
 */
export async function simulateAccount(seed: number) {
  const savedActionNames = new Set<string>();
  const { now } = Date;
  // Frame yields depend on elapsed time, which would make a seed's interleaving vary between runs.
  Date.now = () => 0;
  try {
    await simulateSteps(seed, savedActionNames);
  } catch (error) {
    throw new Error(`Simulation failed with seed=${seed}: ${String(error)}`, { cause: error });
  } finally {
    Date.now = now;
  }
  return savedActionNames;
}
