import { appendFileSync } from 'node:fs';
import fc from 'fast-check';
import { waitUntil } from '../../support/waitUntil';
import { listNumbers, startFixture } from './terminalFixture';

/** A persistent tab, and a function that makes it print lines while its link is cut. */
async function startPrinter() {
  const fixture = await startFixture({ keepShellRunning: true });
  const logPath = fixture.server.writeFile('log', '');
  const tab = fixture.openTab({
    command: { script: 'tail -n +1 -s 0.05 -f log' },
  });
  await tab.waitForState('connected');

  async function printWhileOffline(lines: string[]): Promise<number> {
    const lastLine = lines.at(-1)!;
    await fixture.cutLink();
    appendFileSync(logPath, `${lines.join('\n')}\n`);
    await waitUntil(async () =>
      (
        await fixture.server.runCommand(
          'tmux -S .paguro/shells/* capture-pane -p',
        )
      ).includes(lastLine),
    );
    const initialByteCount = fixture.proxy.getByteCounts().download;
    await fixture.restoreLink();
    await tab.waitForLine(lastLine);
    return fixture.proxy.getByteCounts().download - initialByteCount;
  }

  return { tab, printWhileOffline };
}

test('a reconnection downloads only the history that is new', async () => {
  const { tab, printWhileOffline } = await startPrinter();
  const lines = listNumbers(1, 5020).map(number => number.padStart(70, '0'));
  const firstByteCount = await printWhileOffline(lines.slice(0, 5000));

  const secondByteCount = await printWhileOffline(lines.slice(5000));

  expect(secondByteCount).toBeLessThan(firstByteCount / 10);
  expect(tab.readLines()).toEqual(lines);
});

test('no line is lost when tmux trims its history between reconnections', async () => {
  const { tab, printWhileOffline } = await startPrinter();
  await printWhileOffline(listNumbers(1, 11_900));

  await printWhileOffline(listNumbers(11_901, 13_100));

  expect(tab.readLines().slice(-10_000)).toEqual(listNumbers(3101, 13_100));
});

test('wrapped, blank, wide and colored lines survive reconnections at changing sizes', async () => {
  const { tab, printWhileOffline } = await startPrinter();
  const word = fc.constantFrom(
    'a',
    'some words',
    '日本',
    'ñ',
    '\x1b[31mred',
    '\x1b[mplain',
    '%end',
    'x'.repeat(37),
  );
  const line = fc.array(word, { maxLength: 12 }).map(words => words.join(''));
  const rounds = fc.sample(
    fc.record({
      lines: fc.array(line, { maxLength: 120, size: 'max' }),
      columns: fc.constantFrom(44, 44, 44, 91),
      rows: fc.constantFrom(12, 24, 40),
    }),
    { seed: 7, numRuns: 15 },
  );
  const expectedLines: string[] = [];

  for (const [index, { lines, ...size }] of rounds.entries()) {
    const printedLines = [...lines, `end of round ${index}`];
    expectedLines.push(
      ...printedLines.map(text => text.replace(/\x1b\[\d*m/g, '')),
    );
    tab.setSize(size);

    await printWhileOffline(printedLines);

    // A wide character that does not fit leaves a blank cell at the end of its row.
    const removeSpaces = (text: string) => text.replaceAll(' ', '');
    expect(tab.readLines().map(removeSpaces)).toEqual(
      expectedLines.map(removeSpaces),
    );
  }
});
