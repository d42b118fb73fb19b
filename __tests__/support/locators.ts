import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;

export function getButton(scope: Scope, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getTextbox(scope: Scope, name: string): Locator {
  return scope.getByRole('textbox', { name, exact: true });
}

export function getRadio(scope: Scope, name: string): Locator {
  return scope.getByRole('radio', { name, exact: true });
}

export function getHostCard(page: Page, hostName: string): Locator {
  return page.getByRole('group', { name: hostName, exact: true });
}
