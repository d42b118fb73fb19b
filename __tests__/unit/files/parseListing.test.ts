import { parseListing } from '../../../src/remote/ftp/parseListing';

const NOW = Date.UTC(2025, 0, 10);

test.each([
  ['-rw-r--r-- 1 ana www 5 Jan  8 17:05 f', '2025-01-08T17:05Z'],
  ['-rw-r--r-- 1 ana www 5 Dec 30 09:00 f', '2024-12-30T09:00Z'],
  ['-rw-r--r-- 1 ana www 5 Mar 03  2019 f', '2019-03-03T00:00Z'],
  ['01-08-24  05:03PM                    5 f', '2024-01-08T17:03Z'],
  ['01-08-2024  12:03AM                  5 f', '2024-01-08T00:03Z'],
  ['modify=20240108170309;size=5;type=file; f', '2024-01-08T17:03:09Z'],
])('reads %s', (line, date) => {
  expect(parseListing(`${line}\r\n`, NOW)).toMatchObject([
    { name: 'f', type: 'file', size: 5, modifiedAt: Date.parse(date) },
  ]);
});

test.each([
  ['-rwsr-xr-x', 0o4755],
  ['-rw-r-S---', 0o2640],
  ['-rwxrwxrwt', 0o1777],
])('reads the mode %s', (symbols, mode) => {
  expect(parseListing(`${symbols} 2 ana www 5 Jan  8 17:05 f`)).toMatchObject([
    { mode, owner: 'ana', group: 'www', hardLinkCount: 2 },
  ]);
});

test('drops totals, unknown lines and names that leave the directory', () => {
  const lines = [
    'total 8',
    'stray text',
    'drwxr-xr-x 2 a a 5 Jan  8 17:05 ..',
    '-rw-r--r-- 1 a a 5 Jan  8 17:05 ../f',
  ];

  expect(parseListing(lines.join('\n'))).toEqual([]);
});
