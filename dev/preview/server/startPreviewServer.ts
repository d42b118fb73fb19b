import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createServer, type ServerResponse } from 'node:http';
import path from 'node:path';
import { createRemote } from '../../../src/remote/createRemote';
import { createEmitter } from '../../../src/utils/emitter';
import { attachGateway } from '../../gateway/attachGateway';
import { hasLoopbackHost } from '../../gateway/requestGuards';
import { listenOnLoopback } from '../../servers/support/ports';
import { BUILD_EVENTS_PATH, CONFIG_PATH, type PreviewConfig } from '../config';

const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.css': 'text/css',
  '.svg': 'image/svg+xml',
};

interface PreviewServerOptions {
  port: number;
  buildDirectory: string;
  config: PreviewConfig;
}

async function sendFile(response: ServerResponse, filePath: string) {
  const content = await readFile(filePath).catch(() => undefined);
  const contentType =
    CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
  response.writeHead(content ? 200 : 404, { 'Content-Type': contentType });
  response.end(content);
}

/** Serves a build of the preview, its configuration and the gateway, on loopback. */
export async function startPreviewServer(options: PreviewServerOptions) {
  const builds = createEmitter();
  let buildId = randomUUID();

  function streamBuildIds(response: ServerResponse): void {
    const sendBuildId = () => response.write(`data: ${buildId}\n\n`);
    response.writeHead(200, { 'Content-Type': 'text/event-stream' });
    response.on('close', builds.subscribe(sendBuildId));
    sendBuildId();
  }

  const server = createServer((request, response) => {
    // Resolving from the root removes any ".." segment.
    const urlPath = path.posix.resolve('/', request.url!.split('?')[0]!);
    if (!hasLoopbackHost(request)) {
      response.writeHead(403).end('The Host header must name loopback.');
    } else if (urlPath === CONFIG_PATH) {
      response.writeHead(200, { 'Content-Type': 'application/json' });
      response.end(JSON.stringify(options.config));
    } else if (urlPath === BUILD_EVENTS_PATH) {
      streamBuildIds(response);
    } else {
      const fileName = urlPath === '/' ? 'index.html' : urlPath;
      void sendFile(response, path.join(options.buildDirectory, fileName));
    }
  });
  const gateway = attachGateway(server, createRemote);
  await listenOnLoopback(server, options.port);

  return {
    url: `http://localhost:${options.port}/`,
    reloadPages(): void {
      buildId = randomUUID();
      builds.emit();
    },
    async stop(): Promise<void> {
      const closing = new Promise(resolve => server.close(resolve));
      gateway.disconnectPages();
      server.closeAllConnections();
      await closing;
    },
  };
}
