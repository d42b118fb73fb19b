import { expect, type Page } from '@playwright/test';
import { getButton, getHostCard, getTextbox } from './locators';

export const getSheet = (page: Page) => page.getByRole('dialog').last();

export function openFiles(page: Page, hostName = 'Practice'): Promise<void> {
  return getButton(getHostCard(page, hostName), 'Files').tap();
}

/** Taps the button `menuName`, then `optionName` in the sheet that opens. */
export async function chooseFromMenu(
  page: Page,
  menuName: string,
  optionName: string,
): Promise<void> {
  await getButton(page, menuName).tap();
  await getButton(getSheet(page), optionName).tap();
}

export async function pickUpload(
  page: Page,
  file: string | { name: string; buffer: Buffer },
): Promise<void> {
  const chooserOpening = page.waitForEvent('filechooser');
  await chooseFromMenu(page, 'Add', 'Upload');
  await (
    await chooserOpening
  ).setFiles(
    typeof file === 'string'
      ? file
      : { ...file, mimeType: 'application/octet-stream' },
  );
}

export function getEditorScreen(page: Page) {
  const frame = page.getByTitle('Editor', { exact: true }).contentFrame();
  const content = frame.getByRole('textbox');
  const unsavedDot = page
    .getByRole('tab', { selected: true })
    .getByLabel('Unsaved changes');
  return {
    frame,
    content,
    unsavedDot,
    activeLine: frame.locator('.cm-activeLine'),
    async typeAtStart(text: string): Promise<void> {
      await content.tap({ position: { x: 8, y: 12 } });
      await content.press('ControlOrMeta+Home');
      await page.keyboard.type(text);
    },
    async save(): Promise<void> {
      await expect(unsavedDot).toBeVisible();
      await getButton(page, 'Save').tap();
      await expect(unsavedDot).toBeHidden();
    },
    async goToLine(line: number): Promise<void> {
      await chooseFromMenu(page, 'More', 'Go to line');
      await getTextbox(page, 'Line number').fill(String(line));
      await getButton(page, 'Go').tap();
    },
  };
}

/** Taps a file in Files and waits for its text. */
export async function openEditor(page: Page, fileName: string) {
  await getButton(page, fileName).tap();
  const editor = getEditorScreen(page);
  await expect(editor.activeLine).toBeVisible();
  return editor;
}
