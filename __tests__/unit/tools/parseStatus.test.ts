import fc from 'fast-check';
import { parseStatus } from '../../../src/services/git/parseStatus';

test('a quoted path is read back exactly', () => {
  const quotePath = (path: string) =>
    Buffer.from(path)
      .toString('latin1')
      .replace(/["\\]/g, '\\$&')
      .replace(
        /[^ -~]/g,
        byte => `\\${byte.charCodeAt(0).toString(8).padStart(3, '0')}`,
      );
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'an07 "\\\t\nñ👻') }),
      path => {
        expect(parseStatus(`? "${quotePath(path)}"\n`).changes).toMatchObject([
          { path },
        ]);
      },
    ),
    { seed: 1 },
  );
});

test('a line that the output limit cut short is dropped', () => {
  expect(parseStatus('? whole.txt\n? par').changes).toMatchObject([
    { path: 'whole.txt' },
  ]);
});

test('a deleted upstream has no divergence', () => {
  expect(
    parseStatus('# branch.head main\n# branch.upstream origin/main\n'),
  ).toMatchObject({
    upstream: 'origin/main',
    divergence: null,
  });
});
