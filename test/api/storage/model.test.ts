import fc from 'fast-check';
import { createStore, type Repository, type Store } from '../../../src/api/storage';
import { createFakeRepository } from '../../fakes/repository';
import { createCalculationDraft, listTitles, restartStore } from './support';

const KEY = 'calculations';

const faultArbitrary = fc.record({
  delayTicks: fc.nat(20),
  shouldFail: fc.constantFrom(false, false, false, true),
});
const commandArbitrary = fc.record({
  type: fc.oneof(
    { weight: 20, arbitrary: fc.constantFrom('save', 'save', 'rename', 'delete', 'undo') },
    { weight: 1, arbitrary: fc.constant('clear') },
  ),
  targetIndex: fc.nat(),
});
/** One run of the app. The commands of a batch are issued without awaiting each other. */
const launchArbitrary = fc.record({
  corruption: fc.constantFrom(null, null, null, null, 'syntax', 'record', 'version'),
  batches: fc.array(fc.array(commandArbitrary, { maxLength: 5 })),
});

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Runs commands on a real store, and applies those that it acknowledges to a plain list. */
class Simulation {
  disk = createFakeRepository();
  store: Store = createStore(this.disk);
  /** Text that must remain in some stored value until a `clear` is acknowledged. */
  unreadableTexts: string[] = [];
  hasReadCollection = false;
  private rows: { id: string; title: string; isDeleted: boolean }[] = [];
  private deletions: { id: string; undo: () => Promise<{ status: string }> }[] = [];
  private sequenceNumber = 0;
  private accessCount = 0;
  private faults: ValueOf<typeof faultArbitrary>[];

  constructor(faults: ValueOf<typeof faultArbitrary>[]) {
    this.faults = faults;
  }

  listExpectedTitles() {
    return this.rows.filter(row => !row.isDeleted).map(row => row.title);
  }

  corruptValue(corruption: 'syntax' | 'record' | 'version') {
    const text = this.disk.values.get(KEY);
    if (!text?.startsWith('{"version":1,')) return;
    const marker = `unreadable-${this.sequenceNumber++}.`;
    const { records } = JSON.parse(text);
    const corruptText = {
      syntax: marker + text,
      record: JSON.stringify({ version: 1, records: [{ id: marker }, ...records] }),
      version: JSON.stringify({ version: 2, marker, records }),
    }[corruption];
    this.disk.values.set(KEY, corruptText);
    this.unreadableTexts.push(corruption === 'record' ? marker : corruptText);
    if (corruption !== 'record') this.rows = [];
  }

  async launchStore() {
    const repository: Repository = {
      getItem: async key => {
        await this.injectFault();
        if (key === KEY) this.hasReadCollection = true;
        return this.disk.getItem(key);
      },
      setItem: (key, value) => this.injectFault().then(() => this.disk.setItem(key, value)),
      clear: () => this.injectFault().then(this.disk.clear),
    };
    this.hasReadCollection = false;
    this.deletions = [];
    this.store = createStore(repository);
    await this.store.load();
  }

  async runBatch(commands: ValueOf<typeof commandArbitrary>[]) {
    const writes = commands.map(command => this.startCommand(command));
    for (const write of writes) {
      if (write && (await write.result).status === 'saved') write.updateModel();
    }
  }

  /** Returns undefined when the command has no target. */
  private startCommand({ type, targetIndex }: ValueOf<typeof commandArbitrary>) {
    const { store } = this;
    const title = `title-${this.sequenceNumber++}`;
    const { calculations } = store.getState();
    const target = calculations[targetIndex % calculations.length];
    const deletion = this.deletions[targetIndex % this.deletions.length];
    switch (type) {
      case 'save': {
        const result = store.addCalculation(createCalculationDraft(title));
        const [{ id }] = store.getState().calculations;
        return { result, updateModel: () => this.rows.unshift({ id, title, isDeleted: false }) };
      }
      case 'rename':
        return (
          target && {
            result: store.updateCalculation(target.id, { title }),
            updateModel: () => this.updateRow(target.id, { title }),
          }
        );
      case 'delete':
        return (
          target && {
            result: this.deleteCalculation(target.id),
            updateModel: () => this.updateRow(target.id, { isDeleted: true }),
          }
        );
      case 'undo':
        return (
          deletion && {
            result: deletion.undo(),
            updateModel: () => this.updateRow(deletion.id, { isDeleted: false }),
          }
        );
      case 'clear':
        return { result: store.clearAll(), updateModel: () => this.clearModel() };
    }
  }

  private async deleteCalculation(id: string) {
    const result = await this.store.deleteRecord(KEY, id);
    if (result.status === 'saved') this.deletions.push({ id, undo: result.undo });
    return result;
  }

  private updateRow(id: string, fields: { title?: string; isDeleted?: boolean }) {
    this.rows = this.rows.map(row => (row.id === id ? { ...row, ...fields } : row));
  }

  private clearModel() {
    this.rows = [];
    this.unreadableTexts = [];
  }

  private async injectFault() {
    const { delayTicks, shouldFail } = this.faults[this.accessCount++ % this.faults.length];
    for (let tick = 0; tick < delayTicks; tick++) await Promise.resolve();
    if (shouldFail) throw new Error('injected repository failure');
  }
}

test('the store matches its model under random failures, delays, corruption and restarts', async () => {
  const property = fc.asyncProperty(
    fc.array(faultArbitrary, { minLength: 1, maxLength: 40, size: 'max' }),
    fc.array(launchArbitrary, { minLength: 1, maxLength: 4 }),
    async (faults, launches) => {
      const simulation = new Simulation(faults);
      for (const { corruption, batches } of launches) {
        if (corruption) simulation.corruptValue(corruption);
        await simulation.launchStore();
        for (const commands of batches) {
          await simulation.runBatch(commands);

          const expectedTitles = simulation.listExpectedTitles();
          const { disk, store, hasReadCollection, unreadableTexts } = simulation;
          expect(listTitles(await restartStore(disk))).toEqual(expectedTitles);
          expect(listTitles(store)).toEqual(hasReadCollection ? expectedTitles : []);
          const storedText = [...disk.values.values()].join('\n');
          expect(unreadableTexts.filter(text => !storedText.includes(text))).toEqual([]);
        }
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 300 });
});
