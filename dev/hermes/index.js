/* global print */
// Runs on the Hermes command line. scripts/checkPhoneBuilds.ts expects the last line of output.
import './setUpRuntime';
import { strictEqual } from 'assert';
import { Buffer } from 'buffer';
import { once } from 'events';
import { parseList } from 'basic-ftp';
import { decode as decodeLegacyText } from 'iconv-lite/web';
import { format as formatMysqlQuery } from 'mysql2';
import { escapeIdentifier as escapePostgresIdentifier } from 'pg';
import { Server, utils } from 'ssh2';
import { createRemote } from '../../src/remote/createRemote';
import { decodeUtf8, encodeUtf8 } from '../../src/utils/utf8';

const SSH_OPTIONS = {
  hostname: '127.0.0.1',
  port: 22,
  username: 'crab',
  authMethod: 'password',
};
const PASSWORD = 'contraseña';
/** Longer than one SSH packet. */
const ECHO_TEXT = 'año 🦀 '.repeat(5000);

function startEchoServer() {
  const hostKeys = [utils.generateKeyPairSync('ed25519').private];
  const server = new Server({ hostKeys }, connection => {
    connection.on('authentication', login =>
      login.password === PASSWORD ? login.accept() : login.reject(['password']),
    );
    connection.on('session', acceptSession => {
      acceptSession().on('exec', acceptExec => {
        const channel = acceptExec();
        channel.pipe(channel);
      });
    });
  });
  server.listen(SSH_OPTIONS.port, SSH_OPTIONS.hostname);
  return once(server, 'listening');
}

async function checkSshRoundTrip() {
  await startEchoServer();
  const client = await createRemote().createSshClient(SSH_OPTIONS, {
    verifyHostKey: async () => true,
    getPassword: async () => PASSWORD,
  });
  await client.connect();

  const chunks = [];
  let onClose;
  const closed = new Promise(resolve => (onClose = resolve));
  const channel = await client.openExec('cat', {
    onStdout: chunk => chunks.push(chunk),
    onStderr() {},
    onClose,
  });
  await channel.write(encodeUtf8(ECHO_TEXT));
  await channel.closeStdin();
  await closed;
  strictEqual(decodeUtf8(Buffer.concat(chunks)), ECHO_TEXT);
}

function checkLibrariesLoad() {
  strictEqual(escapePostgresIdentifier('a"b'), '"a""b"');
  strictEqual(formatMysqlQuery('SELECT ?', [1]), 'SELECT 1');
  strictEqual(parseList('type=file;size=3; año.txt')[0].name, 'año.txt');
  strictEqual(decodeLegacyText(Uint8Array.of(97, 241, 111), 'latin1'), 'año');
}

function checkGlobals() {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  strictEqual(decoder.decode(Uint8Array.of(0xc3), { stream: true }), '');
  strictEqual(decoder.decode(Uint8Array.of(0xb1)), 'ñ');
  strictEqual(new URL('ssh://crab@example.com:2222').hostname, 'example.com');
  strictEqual(typeof Intl.PluralRules, 'function');
}

async function runChecks() {
  checkGlobals();
  checkLibrariesLoad();
  await checkSshRoundTrip();
  print('All checks passed');
}

runChecks().catch(error => print(error.stack, JSON.stringify(error.params)));
