import { isPasswordPrompt } from '../../../src/remote/ssh/Authenticator';
import { classifyConnectError } from '../../../src/remote/tcp';
import { splitLinks } from '../../../src/utils/splitLinks';

test.each([
  ['Password: ', true],
  ['Password for new@code.example.com:', true],
  ["ana@host's password: ", true],
  ['LDAP Password: ', true],
  ['Contraseña: ', true],
  ['Verification code: ', false],
  ["One-time password (OATH) for `ana': ", false],
  ['Contraseña de un solo uso: ', false],
  ['Einmalpasswort: ', false],
  ['Password & verification code: ', false],
  ['Passcode or option (1-3): ', false],
  ['New password: ', false],
  ['Neues Passwort: ', false],
])('prompt %j takes the saved password: %p', (prompt, expected) => {
  expect(isPasswordPrompt({ prompt, echo: false })).toBe(expected);
});

test.each([
  ['getaddrinfo EAI_AGAIN example.com', 'unknownHostname'],
  ['Channel open failure: Name or service not known', 'unknownHostname'],
  ['Channel open failure: Connection refused', 'connectionRefused'],
  ['Channel open failure: Connection timed out', 'connectionTimedOut'],
  ['Channel open failure: No route to host', 'hostUnreachable'],
  ['connect ENETUNREACH 192.0.2.1:22', 'hostUnreachable'],
  ['Operation not permitted', 'connectionFailed'],
])('connect error %j is %s', (message, code) => {
  expect(classifyConnectError(new Error(message), 'example.com:22').code).toBe(
    code,
  );
});

test('only http(s) URLs are links, without trailing punctuation', () => {
  const segments = splitLinks(
    'See (https://example.com/a?b=1), not file:///etc or tel:112.',
  );

  expect(segments.filter(segment => segment.isLink)).toEqual([
    { text: 'https://example.com/a?b=1', isLink: true },
  ]);
});
