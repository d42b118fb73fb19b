import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { Client } from 'ssh2';

/** Logs in with plain ssh2, so that these tests do not depend on the app's own client. */
export function logIn(server, { answerPrompt, ...config }: any = {}) {
  const client = new Client();
  const hasCredential = answerPrompt || config.password || config.privateKey;
  client.on('keyboard-interactive', (_name, _text, _lang, prompts, finish) =>
    finish(prompts.map(({ prompt }) => answerPrompt(prompt))),
  );
  // Stopping a server resets the connections that a test left open.
  client.on('error', () => undefined);
  client.connect({
    host: server.hostname,
    port: server.port,
    username: server.username,
    privateKey: hasCredential ? undefined : server.privateKey,
    tryKeyboard: Boolean(answerPrompt),
    ...config,
  });
  return once(client, 'ready').then(() => client);
}

export async function runOverSsh(server, command: string, config = {}) {
  const client = await logIn(server, config);
  const output = await text(await promisify(client.exec).call(client, command));
  client.end();
  return output.trim();
}

export async function openShell(server) {
  const client = await logIn(server);
  const channel = await promisify(client.shell).call(client);
  let output = '';
  channel.on('data', chunk => (output += chunk));
  return { getOutput: () => output };
}
