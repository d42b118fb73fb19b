import path from 'node:path';
import fc from 'fast-check';
import { sortEntries } from '../../../src/services/files/directories';
import { parseEntryName } from '../../../src/services/files/entryOperations';
import {
  expandUserPath,
  isWithinDirectory,
  resolvePath,
} from '../../../src/utils/remotePath';

test("resolvePath agrees with Node's POSIX paths", () => {
  const pathText = fc.string({
    unit: fc.constantFrom('/', '.', '..', 'a', ' ', '\\'),
  });
  fc.assert(
    fc.property(pathText, pathText, (directory, target) => {
      expect(resolvePath(`/${directory}`, target)).toBe(
        path.posix.resolve(`/${directory}`, target),
      );
    }),
    { seed: 5 },
  );
});

test.each([
  ['', '/home/ana'],
  ['~', '/home/ana'],
  ['~/app/', '/home/ana/app'],
  ['app', '/home/ana/app'],
  ['~backup', '/home/ana/~backup'],
  ['/var//www', '/var/www'],
])('expandUserPath turns "%s" into %s', (userPath, expected) => {
  expect(expandUserPath('/home/ana', userPath)).toBe(expected);
});

test('a directory does not contain a sibling with a longer name', () => {
  expect(isWithinDirectory('/srv/app', '/srv/app2/file')).toBe(false);
});

test.each(['.', '..', 'a/b', '../a', 'a\nb'])(
  'the name %j is refused',
  name => {
    expect(() => parseEntryName('/srv', name)).toThrow(
      expect.objectContaining({ code: 'fileNameInvalid' }),
    );
  },
);

test('names sort by number, without regard to case or accents', () => {
  const entries = ['b10', 'Zeta', 'b2', 'Árbol', '.env'].map(name => ({
    name,
    type: 'file',
  }));

  expect(sortEntries(entries).map(entry => entry.name)).toEqual([
    '.env',
    'Árbol',
    'b2',
    'b10',
    'Zeta',
  ]);
});
