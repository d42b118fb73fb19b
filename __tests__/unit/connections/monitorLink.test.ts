import { EventEmitter } from 'node:events';
import { Lifetime } from '../../../src/remote/ssh/Lifetime';
import { monitorLink } from '../../../src/remote/ssh/monitorLink';
import { DEFAULT_SSH_TIMEOUTS } from '../../../src/remote/ssh/timeouts';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The server never answers a keepalive. */
function startMonitor(outerLink?) {
  const socket = new EventEmitter();
  const onTimeout = jest.fn();
  const link = monitorLink({
    client: { unforwardIn() {} },
    socket,
    lifetime: new Lifetime(),
    timeouts: DEFAULT_SSH_TIMEOUTS,
    outerLink,
    onTimeout,
  });
  return { link, socket, onTimeout };
}

function receiveForSeconds(socket, seconds, bytesPerSecond) {
  for (let second = 0; second < seconds; second += 1) {
    socket.emit('data', Buffer.alloc(bytesPerSecond));
    jest.advanceTimersByTime(1_000);
  }
}

test('a keepalive reply that queues behind a slow transfer raises no alarm', () => {
  const { socket, onTimeout } = startMonitor();
  jest.advanceTimersByTime(5_000);

  receiveForSeconds(socket, 120, 1_400);

  expect(onTimeout).not.toHaveBeenCalled();
});

test('a probe that queues behind a slow upload raises no alarm once data has arrived', () => {
  const { link, socket, onTimeout } = startMonitor();
  link.ping(4_000);
  socket.emit('data', Buffer.alloc(36));

  jest.advanceTimersByTime(10_000);

  expect(onTimeout).not.toHaveBeenCalled();
});

test('an hour of suspension does not count as silence', () => {
  const { onTimeout } = startMonitor();
  jest.advanceTimersByTime(5_000);

  jest.setSystemTime(Date.now() + 3_600_000);
  jest.advanceTimersByTime(1_000);

  expect(onTimeout).not.toHaveBeenCalled();
});

test('a transfer that congests the jump host raises no alarm for its target', () => {
  const jumpHost = startMonitor();
  const target = startMonitor(jumpHost.link);

  receiveForSeconds(jumpHost.socket, 120, 1_400);

  expect(target.onTimeout).not.toHaveBeenCalled();
});

test('a silent target behind a responsive jump host is noticed within 15 s', async () => {
  const target = startMonitor({ ping: async () => 1 });

  await jest.advanceTimersByTimeAsync(14_000);

  expect(target.onTimeout).toHaveBeenCalled();
});
