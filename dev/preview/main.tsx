import './installNativeBase64';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createServices, type Services } from '../../src/createServices';
import { connectGateway } from '../gateway/connectGateway';
import {
  BUILD_EVENTS_PATH,
  CONFIG_PATH,
  PAUSED_FRAGMENT,
  type PreviewConfig,
} from './config';
import {
  createPreviewPlatform,
  forwardBrowserEvents,
} from './createPreviewPlatform';
import type { DevHandle } from './DevHandle';
import { savePracticeHost } from './savePracticeHost';
import { seedHosts } from './seedHosts';

/** The stream reconnects by itself, so a restarted server also reloads the page. */
function reloadOnNewBuild(): void {
  let loadedBuildId: string | undefined;
  new EventSource(BUILD_EVENTS_PATH).onmessage = ({ data: buildId }) => {
    loadedBuildId ??= buildId;
    if (buildId !== loadedBuildId) {
      location.reload();
    }
  };
}

async function startPreview(): Promise<void> {
  const [config, { remote, getStubCounts }] = await Promise.all([
    fetch(CONFIG_PATH).then<PreviewConfig>(response => response.json()),
    connectGateway(),
  ]);
  const { platform, controls } = createPreviewPlatform(config, remote);
  forwardBrowserEvents(controls);

  // These get a platform of their own, so that no later event wakes them beside the app's.
  let seedServices: Promise<Services> | undefined;
  const getSeedServices = () =>
    (seedServices ??= createServices({
      ...createPreviewPlatform(config, remote).platform,
      connectFirebase: undefined,
    }));

  const handle: DevHandle = {
    platform,
    controls,
    getStubCounts,
    getSeedServices,
    seedHosts: async seeds => seedHosts(await getSeedServices(), seeds),
    launch: () =>
      createRoot(document.getElementById('root')!).render(
        <App platform={platform} />,
      ),
  };
  window.paguroDev = handle;

  if (config.reloadsOnBuild) {
    reloadOnNewBuild();
  }
  if (location.hash === PAUSED_FRAGMENT) {
    history.replaceState(null, '', '/');
  } else {
    await savePracticeHost(config, getSeedServices).finally(handle.launch);
  }
}

void startPreview();
