import fc from 'fast-check';
import { formatHostAddress } from '../../../src/services/hosts/formatHostAddress';
import { parseHostAddress } from '../../../src/services/hosts/parseHostAddress';

const ADDRESS = { username: 'deploy', hostname: 'example.com', port: '2222' };

test.each([
  'deploy@example.com:2222',
  '  deploy@Example.COM:2222\n',
  'deploy @ example.com : 2222',
  '\u202adeploy@example.com:2222\u200b',
  '\u00a0deploy@example.com:2222/',
])('parses the address %j', text => {
  expect(parseHostAddress(text)).toEqual(ADDRESS);
});

test.each([
  'ssh -p 2222 deploy@example.com',
  'ssh deploy@example.com -p2222',
  'Ssh  -p 2222  -l deploy example.com',
  '$ ssh -vA -i "~/my keys/id" -p 2222 deploy@example.com',
  'ssh -tp 2222 deploy@example.com ls -l /tmp',
  'ssh -o Port=2222 -o "User deploy" example.com',
  'ssh \u2013p 2222 deploy@example.com',
  'ssh://deploy@example.com:2222',
  'SSH://deploy@EXAMPLE.com:2222/',
  'ssh ssh://deploy@example.com:2222',
])('parses the SSH command or URL %j', text => {
  expect(parseHostAddress(text)).toEqual({ ...ADDRESS, protocol: 'ssh' });
});

test.each([
  ['2001:DB8::1', { hostname: '2001:db8::1' }],
  ['[2001:db8::1]', { hostname: '2001:db8::1' }],
  ['root@[::1]:2222', { username: 'root', hostname: '::1', port: '2222' }],
  ['fe80::1%eth0', { hostname: 'fe80::1%eth0' }],
  ['ssh ::1', { hostname: '::1', protocol: 'ssh' }],
  ['ssh://[::1]:22', { hostname: '::1', port: '22', protocol: 'ssh' }],
])('parses the IPv6 address %j', (text, expected) => {
  expect(parseHostAddress(text)).toEqual(expected);
});

test('keeps the case of the username', () => {
  expect(parseHostAddress('Administrator@example.com').username).toBe(
    'Administrator',
  );
});

test('keeps an "@" inside the username', () => {
  expect(parseHostAddress('ana@corp.example@example.com').username).toBe(
    'ana@corp.example',
  );
});

test('reads the directory of an scp-style address', () => {
  expect(parseHostAddress('deploy@example.com:/var/www').defaultPath).toBe(
    '/var/www',
  );
});

test('reads the upper-case port option of sftp', () => {
  expect(parseHostAddress('sftp -P 2222 deploy@example.com')).toEqual({
    ...ADDRESS,
    protocol: 'sftp',
  });
});

test('decodes every part of a URL', () => {
  expect(
    parseHostAddress('ftp://ana%40shop:p%2Fw#1@example.com/my%20site'),
  ).toEqual({
    protocol: 'ftp',
    username: 'ana@shop',
    password: 'p/w#1',
    hostname: 'example.com',
    defaultPath: '/my site',
  });
});

test('reports a jump host option', () => {
  expect(
    parseHostAddress('ssh -J ops@bastion deploy@example.com'),
  ).toMatchObject({ hostname: 'example.com', hasJumpHost: true });
});

test.each([
  '',
  'deploy@',
  'my server',
  'https://example.com',
  'example..com',
  '-oProxyCommand=x',
  '192.0.2',
  '192.0.2.300',
  'example.com:ssh',
  'ssh -p 22',
])('rejects %j', text => {
  expect(parseHostAddress(text)).toBeNull();
});

test('parses every address that a host card shows', () => {
  const hostArbitrary = fc.record({
    username: fc.stringMatching(/^[A-Za-z_][\w.-]{0,15}$/),
    hostname: fc.oneof(
      fc.domain(),
      fc.ipV4(),
      fc.ipV6().filter(address => !address.includes('.')),
    ),
    port: fc.integer({ min: 1, max: 65535 }),
  });
  fc.assert(
    fc.property(hostArbitrary, host => {
      expect(parseHostAddress(formatHostAddress(host))).toEqual({
        ...host,
        port: String(host.port),
      });
    }),
    { seed: 1, numRuns: 500 },
  );
});
