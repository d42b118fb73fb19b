import { en } from '../../../src/i18n/en';
import { es } from '../../../src/i18n/es';

/** Replaces each text of a translation tree with its sorted placeholders. */
function extractPlaceholders(node) {
  if (typeof node === 'string') {
    return [...new Set(node.match(/{{.*?}}/g))].sort();
  }
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [
      key,
      extractPlaceholders(child),
    ]),
  );
}

test('English and Spanish have the same keys and placeholders', () => {
  expect(extractPlaceholders(es)).toEqual(extractPlaceholders(en));
});
