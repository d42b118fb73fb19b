import { expect, type Page } from '@playwright/test';
import { createI18n } from '../../src/i18n/createI18n';
import type { Language } from '../../src/i18n/languages';
import type { DatabaseOptions } from '../../src/platform/remote/database';
import { RUN_TIMEOUT, type AgentName } from './chatScreen';
import { getSheet } from './fileScreens';
import { getButton, getRadio, getTextbox } from './locators';

export type LocalizedScreen = ReturnType<typeof getLocalizedScreen>;

/** Finds controls by i18n key, for tests that run in each language. */
export function getLocalizedScreen(page: Page, language: Language) {
  const { t } = createI18n(language);
  const findButton = (key, values?) => getButton(page, t(key, values));
  const findField = key => getTextbox(page, t(key));
  const tapButton = (key, values?) => findButton(key, values).tap();
  const tapOption = key => getButton(getSheet(page), t(key)).tap();
  const fillField = (key, text) => findField(key).fill(String(text));
  const waitForText = (text: string | RegExp) =>
    expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible(
      RUN_TIMEOUT,
    );

  return {
    t,
    findButton,
    findField,
    tapButton,
    tapOption,
    fillField,
    waitForText,
    editorContent: page
      .getByTitle(t('editor.title'), { exact: true })
      .contentFrame()
      .getByRole('textbox'),
    selectTab: key => page.getByRole('tab', { name: t(key) }).tap(),
    async goBack(screenCount = 1): Promise<void> {
      for (let index = 0; index < screenCount; index++) {
        await tapButton('common.back');
      }
    },
    /** Opens a tool of the first host. */
    async openTool(tool: string): Promise<void> {
      await findButton('common.more').first().tap();
      await tapOption(`hosts.tools.${tool}`);
    },
    async chooseAgent(name: AgentName): Promise<void> {
      await tapButton('chat.chooseAgent');
      await getRadio(page, name).tap();
      await expect(findButton('chat.chooseAgent')).toContainText(name);
    },
    async sendInstruction(text: string): Promise<void> {
      await fillField('chat.composer.message', text);
      await tapButton('chat.composer.send');
      await expect(findField('chat.composer.message')).toHaveValue('');
    },
    async fillDatabaseForm(options: DatabaseOptions): Promise<void> {
      const { engine, ...fields } = options;
      await getRadio(page, t(`databases.engines.${engine}`)).tap();
      for (const [name, value] of Object.entries(fields)) {
        await fillField(`databases.${name}`, value);
      }
    },
  };
}
