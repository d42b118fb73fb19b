import {
  HIDDEN_BATCH_INTERVAL_MS,
  INTERRUPT_SKIP_MS,
  PAGE_STALL_TIMEOUT_MS,
  TabOutput,
} from '../../../src/terminal/output/TabOutput';

const FLOOD = Buffer.from('y\r\n'.repeat(500_000));

function attachPage(output: TabOutput) {
  const commands = [];
  let acknowledgedCount = 0;
  const listBatches = () => commands.filter(({ type }) => type === 'output');
  output.setPage({
    postCommand: command => commands.push(command),
    formatDividerLabel: () => '',
  });
  return {
    commands,
    listBatches,
    readText: () =>
      listBatches()
        .map(({ base64 }) => Buffer.from(base64, 'base64'))
        .join(''),
    acknowledgeBatches(): void {
      for (; acknowledgedCount < listBatches().length; acknowledgedCount++) {
        output.handleAcknowledgement();
      }
    },
  };
}

function createOutput({ isVisible }: { isVisible: boolean }) {
  const pauseChanges: boolean[] = [];
  const output = new TabOutput(isPaused => pauseChanges.push(isPaused));
  output.setVisible(isVisible);
  return { output, pauseChanges, page: attachPage(output) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a visible page', () => {
  test('pauses the channel until it has caught up', () => {
    const { output, page, pauseChanges } = createOutput({ isVisible: true });

    output.writeOutput(FLOOD);
    expect(pauseChanges).toEqual([true]);
    page.acknowledgeBatches();

    expect(pauseChanges).toEqual([true, false]);
    expect(page.readText()).toHaveLength(FLOOD.length);
  });

  test('loses nothing that was in flight when the channel paused', () => {
    const { output, page } = createOutput({ isVisible: true });

    [FLOOD, FLOOD, FLOOD].forEach(chunk => output.writeOutput(chunk));
    page.acknowledgeBatches();

    expect(page.readText()).toHaveLength(3 * FLOOD.length);
  });

  test.each([
    [
      'stops acknowledging',
      () => jest.advanceTimersByTime(PAGE_STALL_TIMEOUT_MS),
    ],
    ['is hidden', output => output.setVisible(false)],
    ['is killed', output => output.setPage(null)],
  ])('resumes the channel when it %s', (_name, changePage) => {
    const { output, pauseChanges } = createOutput({ isVisible: true });
    output.writeOutput(FLOOD);

    changePage(output);

    expect(pauseChanges).toEqual([true, false]);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('skips the backlog after Ctrl-C', () => {
    const { output, page } = createOutput({ isVisible: true });
    output.writeOutput(FLOOD);

    output.handleInterrupt();
    output.writeOutput(Buffer.from('prompt'));
    page.acknowledgeBatches();

    expect(page.readText().slice(-9)).toBe('y\r\nprompt');
    expect(page.readText().length).toBeLessThan(FLOOD.length * 0.6);
  });

  test('pauses again if the program ignores Ctrl-C', () => {
    const { output } = createOutput({ isVisible: true });
    output.handleInterrupt();
    jest.advanceTimersByTime(INTERRUPT_SKIP_MS);

    output.writeOutput(FLOOD);

    expect(output.isPaused).toBe(true);
  });
});

describe('a hidden page', () => {
  test('gets one batch of a flood per interval, and never pauses the channel', () => {
    const { output, page, pauseChanges } = createOutput({ isVisible: false });
    output.writeOutput(FLOOD);

    page.acknowledgeBatches();
    jest.advanceTimersByTime(HIDDEN_BATCH_INTERVAL_MS);
    page.acknowledgeBatches();

    expect(page.listBatches()).toHaveLength(2);
    expect(pauseChanges).toEqual([]);
  });

  test('is rebuilt from its snapshot and the output after it', () => {
    const { output, page } = createOutput({ isVisible: true });
    output.writeOutput(FLOOD);
    page.acknowledgeBatches();
    output.setVisible(false);
    expect(page.commands.at(-1)).toEqual({ type: 'requestSnapshot' });
    output.writeOutput(Buffer.from(' and later output'));
    output.handleSnapshot('snapshot');

    const newPage = attachPage(output);

    expect(newPage.readText()).toBe('snapshot and later output');
  });
});
