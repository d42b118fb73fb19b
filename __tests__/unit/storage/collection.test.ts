import { z } from 'zod';
import { createStorageService } from '../../../src/services/storage/createStorageService';
import { createTestPlatform } from '../../support/createTestPlatform';

const DEFINITION = {
  name: 'notes',
  schema: z.object({ id: z.string(), text: z.string() }),
};
const STORAGE_KEY = 'paguro/notes/a';
const UNREADABLE_VALUES = [
  ['truncated JSON', '{"version":1,"da', 'invalid'],
  ['a missing field', '{"version":1,"data":{"id":"a"}}', 'invalid'],
  [
    'a newer version',
    '{"version":2,"data":{"id":"a","text":"x"}}',
    'newerVersion',
  ],
];

let platform;
beforeEach(() => {
  platform = createTestPlatform();
});

async function openNotes(definition = DEFINITION) {
  const storage = await createStorageService(platform.storage);
  return { storage, notes: await storage.openCollection(definition) };
}

test('a saved record is loaded at the next launch', async () => {
  await (await openNotes()).notes.saveRecord({ id: 'a', text: 'one' });
  expect((await openNotes()).notes.listRecords()).toEqual([
    { id: 'a', text: 'one' },
  ]);
});

test('a deleted record is absent at the next launch', async () => {
  const { notes } = await openNotes();
  await Promise.all([
    notes.saveRecord({ id: 'a', text: 'one' }),
    notes.deleteRecord('a'),
  ]);
  expect((await openNotes()).notes.listRecords()).toEqual([]);
});

test('an older version is migrated', async () => {
  await platform.storage.setMany({
    [STORAGE_KEY]: '{"version":1,"data":{"id":"a","body":"one"}}',
  });
  const { notes } = await openNotes({
    ...DEFINITION,
    migrations: [({ id, body }) => ({ id, text: body })],
  });
  expect(notes.getRecord('a')).toEqual({ id: 'a', text: 'one' });
});

test.each(UNREADABLE_VALUES)(
  'a record with %s is reported',
  async (_, value, reason) => {
    await platform.storage.setMany({ [STORAGE_KEY]: value });
    const { storage } = await openNotes();
    expect(storage.store.getState().unreadableRecords).toEqual([
      { storageKey: STORAGE_KEY, reason },
    ]);
  },
);

test.each(UNREADABLE_VALUES)(
  'a record with %s survives writes to its ID',
  async (_, value) => {
    await platform.storage.setMany({ [STORAGE_KEY]: value });
    const { notes } = await openNotes();
    await notes.saveRecord({ id: 'a', text: 'replacement' });
    await notes.deleteRecord('a');
    expect(await platform.storage.getMany([STORAGE_KEY])).toEqual({
      [STORAGE_KEY]: value,
    });
  },
);

test('the replacement of an unreadable record is loaded at the next launch', async () => {
  await platform.storage.setMany({ [STORAGE_KEY]: 'corrupt' });
  await (await openNotes()).notes.saveRecord({ id: 'a', text: 'replacement' });
  expect((await openNotes()).notes.getRecord('a').text).toBe('replacement');
});

test('a failed write rejects and is rolled back', async () => {
  const { notes } = await openNotes();
  await notes.saveRecord({ id: 'a', text: 'one' });
  platform.controls.setWritesFailing('storage', true);
  await expect(
    notes.saveRecord({ id: 'a', text: 'two' }),
  ).rejects.toMatchObject({ code: 'storageWriteFailed' });
  expect(notes.getRecord('a').text).toBe('one');
});
