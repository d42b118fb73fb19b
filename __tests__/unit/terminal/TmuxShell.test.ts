import { HistoryCache } from '../../../src/terminal/tmux/HistoryCache';
import { TmuxShell } from '../../../src/terminal/tmux/TmuxShell';

let sentText: string;
let receiveText: (text: string) => void;

beforeEach(async () => {
  jest.useFakeTimers();
  sentText = '';
  async function startCommand(_command, listener) {
    receiveText = text => listener.onStdout(Buffer.from(text));
    return { write: async bytes => (sentText += Buffer.from(bytes)) };
  }
  void new TmuxShell({
    lease: { startCommand },
    listener: { onStart: jest.fn(), onOutput: jest.fn() },
    historyCache: new HistoryCache(),
    shellId: 'shell',
    command: { script: 'sh' },
    size: { columns: 80, rows: 24 },
  });
  await jest.advanceTimersByTimeAsync(0);
  receiveText('%session-changed $0 shell\n');
});

afterEach(() => jest.useRealTimers());

test('one command follows a flood, so that tmux sends a withheld %pause', async () => {
  receiveText('%output %0 y\n'.repeat(10_000));
  await jest.advanceTimersByTimeAsync(5000);
  expect(sentText).toBe('has-session\n');
});

test('no command follows ordinary output', async () => {
  receiveText('%output %0 y\n');
  await jest.advanceTimersByTimeAsync(5000);
  expect(sentText).toBe('');
});
