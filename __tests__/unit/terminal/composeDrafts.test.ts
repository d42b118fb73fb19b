import { createSecretService } from '../../../src/services/secrets/createSecretService';
import { createStorageService } from '../../../src/services/storage/createStorageService';
import { createComposeDrafts } from '../../../src/terminal/createComposeDrafts';
import { createMemorySecurity } from '../../support/memorySecurity';
import { createMemoryStorage } from '../../support/memoryStorage';

async function createFixture() {
  const plainStorage = createMemoryStorage();
  const { secureStorage } = createMemorySecurity().platform;
  const drafts = await createComposeDrafts({
    storage: await createStorageService(plainStorage),
    secrets: createSecretService(secureStorage),
  });
  return { drafts, plainStorage, secureStorage };
}

test('keeps the last of several quick edits for each tab', async () => {
  const { drafts } = await createFixture();
  await Promise.all([
    drafts.saveDraft('web', 1, 'l'),
    drafts.saveDraft('web', 2, 'top'),
    drafts.saveDraft('web', 1, 'ls'),
  ]);
  expect(await drafts.loadDraft('web', 1)).toBe('ls');
  expect(await drafts.loadDraft('web', 2)).toBe('top');
});

test('keeps the text out of plain storage', async () => {
  const { drafts, plainStorage } = await createFixture();
  await drafts.saveDraft('web', 1, 'export TOKEN=abc');
  const entries = await plainStorage.getMany(await plainStorage.getAllKeys());
  expect(JSON.stringify(entries)).not.toContain('TOKEN');
});

test.each([
  ['is emptied', drafts => drafts.saveDraft('web', 1, '')],
  ['loses its host', drafts => drafts.deleteHostData('web')],
])('leaves no secret when a draft %s', async (_event, removeDraft) => {
  const { drafts, secureStorage } = await createFixture();
  await drafts.saveDraft('web', 1, 'ls');
  await removeDraft(drafts);
  expect(await secureStorage.getAllKeys()).toEqual([]);
});
