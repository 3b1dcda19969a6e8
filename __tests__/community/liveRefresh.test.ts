import { QueryObserver } from '@tanstack/react-query';
import { MIN_REFRESH_INTERVAL_MS } from '../../src/community/liveRefresh';
import { TOWNS_QUERY } from '../../src/community/queries';
import { createSignedInCommunity } from '../support/testCommunity';
import { flushPromises } from '../support/flushPromises';

beforeEach(() => jest.useFakeTimers());

async function observeQuery() {
  const community = await createSignedInCommunity();
  const queryFn = jest.fn(async () => 'towns');
  const observer = new QueryObserver(community.queryClient, {
    queryKey: TOWNS_QUERY.queryKey,
    queryFn,
  });
  const unsubscribe = observer.subscribe(() => {});
  await flushPromises();
  queryFn.mockClear();
  return { ...community, observer, queryFn, unsubscribe };
}

test('refetches an observed query on a refresh message', async () => {
  const { emitMessage, queryFn } = await observeQuery();

  await emitMessage({ type: 'refresh', topics: ['towns'] });

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('refetches an observed query when the socket connects', async () => {
  const { getSocket, queryFn } = await observeQuery();

  getSocket().emitOpen();
  await flushPromises();

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('defers the refetch of a query until it is observed again', async () => {
  const { emitMessage, observer, queryFn, unsubscribe } = await observeQuery();
  unsubscribe();

  await emitMessage({ type: 'refresh', topics: ['towns'] });
  expect(queryFn).not.toHaveBeenCalled();

  observer.subscribe(() => {});
  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('merges a burst of messages into one immediate and one delayed refetch', async () => {
  const { emitMessage, queryFn } = await observeQuery();

  for (let index = 0; index < 20; index++) {
    await emitMessage({ type: 'refresh', topics: ['towns'] });
  }
  expect(queryFn).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(4 * MIN_REFRESH_INTERVAL_MS);
  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('does not restart a refetch that is slower than the interval', async () => {
  const { emitMessage, queryFn } = await observeQuery();
  queryFn.mockReturnValue(new Promise(() => {}));

  await emitMessage({ type: 'refresh', topics: ['towns'] });
  await emitMessage({ type: 'refresh', topics: ['towns'] });
  await jest.advanceTimersByTimeAsync(2 * MIN_REFRESH_INTERVAL_MS);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('invalidates a copy at once while the refresh is throttled', async () => {
  const { emitMessage, queryClient } = await observeQuery();
  await emitMessage({ type: 'refresh', topics: ['towns'] });

  await emitMessage({ type: 'refresh', topics: ['towns'] });

  expect(queryClient.getQueryState(TOWNS_QUERY.queryKey).isInvalidated).toBe(
    true,
  );
});

test.each([
  [['map', 'leaderboard'], 0],
  [['topic_of_a_newer_server', 'towns'], 1],
  [undefined, 1],
])(
  'on the topics %j, refetches the towns %d times',
  async (topics, expectedCount) => {
    const { getSocket, queryFn } = await observeQuery();

    getSocket().emitMessage(JSON.stringify({ type: 'refresh', topics }));
    await flushPromises();

    expect(queryFn).toHaveBeenCalledTimes(expectedCount);
  },
);

test('reports an account change on its message and on each connection', async () => {
  const { emitMessage, getSocket, onAccountChange } =
    await createSignedInCommunity();

  getSocket().emitOpen();
  await emitMessage({ type: 'account_changed' });

  expect(onAccountChange).toHaveBeenCalledTimes(2);
});
