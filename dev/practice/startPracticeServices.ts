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
  let isStopping = false;
  const context: PracticeContext = {
    previewConfig: { profile: 'practice', reloadsOnBuild: true },
    sshAdditions: services.map(service => service.sshAdditions ?? {}),
    stopOnExit(resource) {
      resources.push(resource);
      return resource;
    },
  };

  async function startAll() {
    for (const service of services) {
      const lines = await service
        .start(context)
        .catch(error => [`not started: ${getErrorMessage(error)}`]);
      if (isStopping) {
        break;
      }
      report(service.name, lines);
    }
    return context.previewConfig;
  }

  const previewConfig = startAll();
  return {
    /** Resolves once every service has started or failed. */
    previewConfig,
    async stop(): Promise<void> {
      isStopping = true;
      // A service that is still starting has yet to register its resources.
      await previewConfig;
      await Promise.allSettled(
        resources.map(async resource => resource.stop()),
      );
    },
  };
}
