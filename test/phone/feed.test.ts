import { expect, jest, test } from '@jest/globals';
import { Feed } from '../../src/data/live/feed';

jest.useFakeTimers();

function createFailedFeed() {
  const listen = jest.fn(() => jest.fn());
  const unsubscribe = new Feed({ key: 'alerts', listen }).subscribe(jest.fn());
  const [observer] = listen.mock.lastCall;
  observer.error(new Error('failed-precondition'));
  return { listen, unsubscribe };
}

test('a failed listener restarts after 15 s', () => {
  const { listen } = createFailedFeed();
  jest.advanceTimersByTime(15_000);
  expect(listen).toHaveBeenCalledTimes(2);
});

test('a failed listener without subscribers does not restart', async () => {
  const { listen, unsubscribe } = createFailedFeed();
  unsubscribe();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(listen).toHaveBeenCalledTimes(1);
});
