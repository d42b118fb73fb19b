import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, test as base } from '../support/fixtures';

const test = base.extend<{ platform: any }>({
  async platform({ openApp }, provide) {
    const { page } = await openApp();
    await provide(await page.evaluateHandle(() => window.paguroDev.platform));
  },
});

test('device files return every range across chunk boundaries', async ({
  platform,
}) => {
  const ranges = [0, 1, 3, 4, 8, 9, 12].flatMap(offset =>
    [0, 1, 3, 5, 20].map(length => [offset, length]),
  );
  const texts = await platform.evaluate(async ({ deviceFiles }, input) => {
    for (const text of ['abc', '', 'd', 'efghi']) {
      await deviceFiles.appendBytes('/data/f', new TextEncoder().encode(text));
    }
    const reads = input.map(range =>
      deviceFiles.readBytes('/data/f', ...range),
    );
    return (await Promise.all(reads)).map(bytes =>
      String.fromCharCode(...bytes),
    );
  }, ranges);
  expect(texts).toEqual(
    ranges.map(([offset, length]) =>
      'abcdefghi'.slice(offset, offset + length),
    ),
  );
});

test('deleting a directory keeps siblings whose names start the same', async ({
  platform,
}) => {
  const names = await platform.evaluate(async ({ deviceFiles }) => {
    for (const path of ['a/x', 'a/b/y', 'a.txt', 'a0', 'ab/z']) {
      await deviceFiles.writeText(`/data/test/${path}`, '');
    }
    await deviceFiles.deletePath('/data/test/a');
    return deviceFiles.listDirectory('/data/test');
  });
  expect(names).toEqual(['a.txt', 'a0', 'ab']);
});

test('a picked file is exported unchanged', async ({ page, platform }) => {
  const buffer = randomBytes(2_500_000);
  page.on('filechooser', chooser =>
    chooser.setFiles({ name: 'data.bin', mimeType: '', buffer }),
  );
  const download = page.waitForEvent('download');
  await platform.evaluate(async ({ pickers }) => {
    const [file] = await pickers.pickFiles({ allowMultiple: false });
    await pickers.exportFile(file.path, file.name);
  });
  expect(readFileSync(await (await download).path()).equals(buffer)).toBe(true);
});

test('a picked image is scaled to maxDimension', async ({ page, platform }) => {
  const clip = { x: 0, y: 0, width: 300, height: 600 };
  const buffer = await page.screenshot({ clip });
  page.on('filechooser', chooser =>
    chooser.setFiles({ name: 'screen.png', mimeType: 'image/png', buffer }),
  );
  const size = await platform.evaluate(async ({ pickers, deviceFiles }) => {
    const [file] = await pickers.pickImages({ maxCount: 1, maxDimension: 100 });
    const bytes = await deviceFiles.readBytes(file.path, 0, file.size);
    const { width, height } = await createImageBitmap(new Blob([bytes]));
    return [width, height];
  });
  expect(size).toEqual([50, 100]);
});

test("the browser's offline state reaches the network monitor", async ({
  context,
  platform,
}) => {
  await context.setOffline(true);
  await expect
    .poll(() => platform.evaluate(({ network }) => network.isConnected()))
    .toBe(false);
});

test('an unhandled rejection in the page is collected', async ({
  openApp,
  pageErrors,
}) => {
  const { page } = await openApp();
  await page.addScriptTag({ content: 'Promise.reject(new Error("lost"))' });
  await expect.poll(() => pageErrors.pop()?.message).toBe('lost');
});
