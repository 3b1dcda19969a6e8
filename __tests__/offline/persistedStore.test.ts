import { z } from 'zod/v3';
import { createMemoryStorage } from '../../dev/standIns';
import { createPersistedStore } from '../../src/offline/persistedStore';

function createTestStore(storage = createMemoryStorage()) {
  const store = createPersistedStore({
    storage,
    key: 'size',
    schema: z.object({ width: z.number(), height: z.number() }),
    initialState: { width: 0, height: 0 },
  });
  return { storage, store };
}

test('applies a change before it is stored', () => {
  const { store } = createTestStore();

  void store.updateState({ width: 1 });

  expect(store.getState().width).toBe(1);
});

test('reverts a change that cannot be stored', async () => {
  const { storage, store } = createTestStore();
  storage.setWriteError(new Error('disk is full'));

  await expect(store.updateState({ width: 1 })).rejects.toThrow('disk is full');

  expect(store.getState().width).toBe(0);
});

test('a change made while loading keeps the other stored values', async () => {
  const { storage, store: previousStore } = createTestStore();
  await previousStore.updateState({ width: 1 });
  const { store } = createTestStore(storage);

  await Promise.all([store.loadState(), store.updateState({ height: 2 })]);

  expect(store.getState()).toEqual({ width: 1, height: 2 });
});
