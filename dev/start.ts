// `npm run dev`: serves the app in a browser and starts the practice services.
import { getErrorMessage } from '../src/utils/errors';
import { PRACTICE_SERVICES } from './practice/practiceServices';
import { startPracticeServices } from './practice/startPracticeServices';
import {
  createBuildDirectory,
  watchPreview,
} from './preview/server/buildPreview';
import { startPreviewServer } from './preview/server/startPreviewServer';
import { readStartOptions } from './startOptions';

const LABEL_WIDTH = 14;

function printSection(label: string, lines: string[]): void {
  const indentedLines = lines.join(`\n${' '.repeat(LABEL_WIDTH)}`);
  console.log(`${`${label} `.padEnd(LABEL_WIDTH)}${indentedLines}\n`);
}

async function startDevelopment(): Promise<void> {
  const { port, isEmpty } = await readStartOptions();
  const services = startPracticeServices(PRACTICE_SERVICES, printSection);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => services.stop().then(() => process.exit()));
  }
  try {
    const buildDirectory = createBuildDirectory();
    const subscribeToBuilds = await watchPreview(buildDirectory);
    const config = await services.previewConfig;
    const server = await startPreviewServer({
      port,
      buildDirectory,
      config: isEmpty
        ? { ...config, profile: 'empty', practiceHost: undefined }
        : config,
    });
    subscribeToBuilds(server.reloadPages);
    printSection('Paguro', [server.url, 'Ctrl-C stops everything.']);
  } catch (error) {
    await services.stop();
    throw error;
  }
}

// A page's callback that throws is a rejection here, and must not end every other session.
process.on('unhandledRejection', error => console.error(error));

startDevelopment().catch(error => {
  console.error(getErrorMessage(error));
  process.exit(1);
});
