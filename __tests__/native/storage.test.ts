import { createFakePhone } from '../support/phone/createFakePhone';

const SQLITE_VARIABLE_LIMIT = 999;
const KEYS = Array.from({ length: 2500 }, (_, index) => `key-${index}`);
const ENTRIES = Object.fromEntries(KEYS.map(key => [key, 'value']));

async function createFilledStorage(method: 'getMany' | 'removeMany') {
  const phone = createFakePhone('android');
  const { storage } = phone.createServices();
  await storage.setMany(ENTRIES);
  const { mock } = jest.spyOn(phone.database, method);
  return {
    storage,
    getMaxBatchSize: () => Math.max(...mock.calls.map(([keys]) => keys.length)),
  };
}

test('reads more keys than one SQLite statement accepts', async () => {
  const { storage, getMaxBatchSize } = await createFilledStorage('getMany');

  expect(await storage.getMany(KEYS)).toEqual(ENTRIES);
  expect(getMaxBatchSize()).toBeLessThanOrEqual(SQLITE_VARIABLE_LIMIT);
});

test('removes more keys than one SQLite statement accepts', async () => {
  const { storage, getMaxBatchSize } = await createFilledStorage('removeMany');

  await storage.removeMany(KEYS);

  expect(await storage.getAllKeys()).toEqual([]);
  expect(getMaxBatchSize()).toBeLessThanOrEqual(SQLITE_VARIABLE_LIMIT);
});
