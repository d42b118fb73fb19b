// `npm run dev`: serves the app in a browser and starts the practice services.
import { getErrorMessage } from '../src/utils/errors';
import type { PracticeContext, Stoppable } from './practice/PracticeService';
import { PRACTICE_SERVICES } from './practice/practiceServices';
import {
  createBuildDirectory,
  watchPreview,
} from './preview/server/buildPreview';
import { startPreviewServer } from './preview/server/startPreviewServer';
import { readStartOptions } from './startOptions';

const LABEL_WIDTH = 14;

const resources: Stoppable[] = [];
let isExiting = false;

function stopOnExit<Resource extends Stoppable>(resource: Resource): Resource {
  resources.push(resource);
  return resource;
}

function printSection(label: string, lines: string[]): void {
  const indentedLines = lines.join(`\n${' '.repeat(LABEL_WIDTH)}`);
  console.log(`${`${label} `.padEnd(LABEL_WIDTH)}${indentedLines}\n`);
}

async function startPracticeServices() {
  const context: PracticeContext = {
    previewConfig: { profile: 'practice', reloadsOnBuild: true },
    sshAdditions: PRACTICE_SERVICES.map(service => service.sshAdditions ?? {}),
    stopOnExit,
  };
  for (const service of PRACTICE_SERVICES) {
    const lines = await service
      .start(context)
      .catch(error => [`not started: ${getErrorMessage(error)}`]);
    if (isExiting) {
      break;
    }
    printSection(service.name, lines);
  }
  return context.previewConfig;
}

async function startDevelopment(): Promise<void> {
  const { port, isEmpty } = await readStartOptions();
  const buildDirectory = createBuildDirectory();
  const steps = [
    startPracticeServices(),
    watchPreview(buildDirectory).then(stopOnExit),
  ] as const;
  // If one step fails, the other still has to register what it started.
  await Promise.allSettled(steps);
  const [config, watcher] = await Promise.all(steps);
  if (isExiting) {
    return;
  }
  const server = await startPreviewServer({
    port,
    buildDirectory,
    config: isEmpty
      ? { ...config, profile: 'empty', practiceHost: undefined }
      : config,
  });
  stopOnExit(server);
  watcher.subscribeToBuilds(server.reloadPages);
  printSection('Paguro', [server.url, 'Ctrl-C stops everything.']);
}

const startup = startDevelopment();

async function stopAndExit(exitCode: number): Promise<void> {
  if (!isExiting) {
    isExiting = true;
    await Promise.allSettled([startup]);
    await Promise.allSettled(resources.map(async resource => resource.stop()));
    process.exit(exitCode);
  }
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => stopAndExit(0));
}
// A page's callback that throws is a rejection here, and must not end every other session.
process.on('unhandledRejection', error => console.error(error));
startup.catch(error => {
  console.error(getErrorMessage(error));
  return stopAndExit(1);
});
