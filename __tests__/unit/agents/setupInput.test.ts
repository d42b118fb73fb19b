import fc from 'fast-check';
import { parseApiKey } from '../../../src/agents/setup/createApiKeyStore';
import { extractSignInPrompt } from '../../../src/agents/setup/extractSignInPrompt';

describe('extractSignInPrompt', () => {
  const url =
    'https://provider.example/oauth/authorize?code=true&state='.padEnd(
      500,
      'aB3_-%2F',
    );

  test('finds a coloured URL and code', () => {
    const output =
      '1. Open this link\r\n   \x1b[94mhttps://provider.example/codex/device\x1b[0m\r\n\r\n' +
      '2. Enter this one-time code \x1b[90m(expires in 15 minutes)\x1b[0m\r\n   \x1b[94mAB12-CD345\x1b[0m\r\n';

    expect(extractSignInPrompt(output)).toEqual({
      url: 'https://provider.example/codex/device',
      code: 'AB12-CD345',
    });
  });

  test('never gives part of a URL that is still arriving', () => {
    const output = `Visit: \x1b[1m${url}\x1b[0m\r\nPaste code here > `;

    const urls = [...output].map(
      (_, length) => extractSignInPrompt(output.slice(0, length)).url,
    );

    expect(new Set(urls)).toEqual(new Set([null, url]));
  });

  test('joins a URL that the CLI has wrapped at any width', () => {
    fc.assert(
      fc.property(fc.integer({ min: 20, max: 200 }), columnCount => {
        const rows = url.match(new RegExp(`.{1,${columnCount}}`, 'g'));
        expect(
          extractSignInPrompt(`Visit:\r\n${rows.join('\r\n')}\r\n\r\nPaste > `)
            .url,
        ).toBe(url);
      }),
      { seed: 1 },
    );
  });

  test('does not join a word on the next row to a short URL', () => {
    expect(
      extractSignInPrompt('https://provider.example/device\r\nWaiting…\r\n')
        .url,
    ).toBe('https://provider.example/device');
  });

  test("takes a hyperlink's target over its label", () => {
    expect(
      extractSignInPrompt(
        `\x1b]8;id=1;${url}\x1b\\${url.slice(0, 60)}\x1b]8;;\x1b\\\r\n`,
      ).url,
    ).toBe(url);
  });

  test('ignores links to documentation', () => {
    expect(
      extractSignInPrompt(
        `Visit ${url}\r\nHelp: https://provider.example/docs\r\n`,
      ).url,
    ).toBe(url);
  });
});

describe('parseApiKey', () => {
  const key = 'sk-test-AbC_123-xyz';

  test.each([
    ` ${key}\r\n`,
    `"${key}"`,
    `“${key}”`,
    `\u200b${key}\u00a0`,
    `export ANTHROPIC_API_KEY='${key}'`,
    `Bearer ${key}`,
    'sk-test-AbC_\n  123-xyz',
  ])('accepts %j', text => {
    expect(parseApiKey(text)).toBe(key);
  });

  test.each([
    '',
    'my key is here',
    'sk-test-...wxyz',
    'sk-test-••••wxyz',
    'sk-test-$(id)',
  ])('refuses %j', text => {
    expect(() => parseApiKey(text)).toThrow(
      expect.objectContaining({ code: 'apiKeyInvalid' }),
    );
  });
});
