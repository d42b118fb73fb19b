import { getErrorMessage } from '../../src/utils/errors';
import type {
  PracticeContext,
  PracticeService,
  Stoppable,
} from './PracticeService';

/** Starts `services` in order and reports each one's lines. One that fails stops no other. */
export function startPracticeServices(
  services: PracticeService[],
  report: (name: string, lines: string[]) => void,
) {
  const resources: Stoppable[] = [];
  const startups: Promise<void>[] = [];
  const controller = new AbortController();
  const context: PracticeContext = {
    previewConfig: { profile: 'practice', reloadsOnBuild: true },
    sshAdditions: services.map(service => service.sshAdditions ?? {}),
    signal: controller.signal,
    continueInBackground: () => undefined,
    stopOnExit(resource) {
      resources.push(resource);
      return resource;
    },
  };

  async function startService(service: PracticeService): Promise<void> {
    const lines = await service
      .start(context)
      .catch(error => [`not started: ${getErrorMessage(error)}`]);
    if (!context.signal.aborted) {
      report(service.name, lines);
    }
  }

  async function startAll() {
    for (const service of services) {
      if (context.signal.aborted) {
        break;
      }
      await new Promise<void>(resolve => {
        context.continueInBackground = resolve;
        startups.push(startService(service).then(resolve));
      });
    }
    return context.previewConfig;
  }

  const previewConfig = startAll();
  return {
    /** Resolves once every service has started or failed. */
    previewConfig,
    async stop(): Promise<void> {
      controller.abort();
      // A service that is still starting has yet to register its resources.
      await Promise.all(startups);
      await Promise.allSettled(
        resources.map(async resource => resource.stop()),
      );
    },
  };
}
