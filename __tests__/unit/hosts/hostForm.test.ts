import {
  applyProtocol,
  createHostFormValues,
  hostFormSchema,
} from '../../../src/services/hosts/hostForm';

const VALID_VALUES = {
  ...createHostFormValues(undefined),
  hostname: 'example.com',
  username: 'deploy',
};

function parseForm(changes) {
  return hostFormSchema.safeParse({ ...VALID_VALUES, ...changes });
}

test.each([
  [{ hostname: ' ' }, 'hostnameRequired'],
  [{ hostname: 'my server' }, 'hostnameInvalid'],
  [{ port: '0' }, 'portInvalid'],
  [{ port: '65536' }, 'portInvalid'],
  [{ port: '2.2' }, 'portInvalid'],
  [{ username: ' ' }, 'hostUsernameRequired'],
  [{ authMethod: 'key' }, 'hostKeyRequired'],
])('rejects %j with %s', (changes, expectedCode) => {
  expect(parseForm(changes).error.issues[0].message).toBe(expectedCode);
});

test('normalizes whitespace and hostname case', () => {
  const { data } = parseForm({
    hostname: ' Example.COM ',
    port: ' 22 ',
    username: 'deploy ',
  });
  expect(data.fields).toMatchObject({
    hostname: 'example.com',
    port: 22,
    username: 'deploy',
  });
});

test('keeps whitespace in the password', () => {
  expect(parseForm({ password: ' secret ' }).data.password).toBe(' secret ');
});

test('uses the hostname when the name is empty', () => {
  expect(parseForm({}).data.fields.name).toBe('example.com');
});

test('changes a default port with the protocol', () => {
  expect(applyProtocol(VALID_VALUES, 'ftp').port).toBe('21');
});

test('keeps a custom port when the protocol changes', () => {
  expect(applyProtocol({ ...VALID_VALUES, port: '2222' }, 'ftp').port).toBe(
    '2222',
  );
});
