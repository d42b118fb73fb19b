import type { ServerResponse } from 'node:http';
import { PRACTICE_PASTED_CODE } from '../practiceScripts';

function sendPage(response: ServerResponse, body: string): void {
  response.writeHead(200, { 'content-type': 'text/html; charset=utf-8' });
  response.end(`<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width">
<title>Practice sign-in</title>
<body style="font: 17px system-ui; margin: 24px; background: white">
<h1>Practice sign-in</h1>
<p>${body}</p>`);
}

/** The browser's side of the practice sign-ins, by URL path. */
export function createSignInPages(): Record<
  string,
  (response: ServerResponse) => void
> {
  const waitingClients: ServerResponse[] = [];
  let isApproved = false;

  function releaseWaitingClients(): void {
    const clients = waitingClients.filter(client => !client.destroyed);
    if (isApproved && clients.length > 0) {
      isApproved = false;
      waitingClients.splice(0).forEach(client => client.end());
    }
  }

  return {
    '/oauth/authorize': response =>
      sendPage(
        response,
        `Paste this code in the terminal: <code>${PRACTICE_PASTED_CODE}</code>`,
      ),
    '/codex/device': response => {
      sendPage(response, 'You are signed in. Go back to the terminal.');
      isApproved = true;
      releaseWaitingClients();
    },
    '/codex/device/wait': response => {
      waitingClients.push(response);
      releaseWaitingClients();
    },
  };
}
