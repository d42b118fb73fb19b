import type { SecurityPlatform } from '../../src/platform/security';
import { createDeviceLockStandIn } from '../standIns/createDeviceLockStandIn';
import { createKeyValueStorage } from './keyValueStorage';

/** Stands in for the system's biometric prompt. Resolves to `false` on Cancel. */
function showPrompt(reason: string): Promise<boolean> {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = 'Device authentication';
  dialog.style.cssText =
    'font: 15px system-ui; text-align: center; border: 0; border-radius: 16px';
  dialog.innerHTML =
    '<form method="dialog" style="margin-top: 16px"><button>Cancel</button> <button value="success">Authenticate</button></form>';
  dialog.prepend(reason);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue === 'success');
    });
  });
}

function clearFocus(): void {
  if (document.activeElement instanceof HTMLElement) {
    document.activeElement.blur();
  }
}

/** Secrets get a browser database of their own. It is not encrypted. */
export function createPreviewSecurity(profile: string) {
  const items = createKeyValueStorage(`${profile}.secureStorage`);
  const lock = createDeviceLockStandIn({
    deviceState: {
      getItem: key => localStorage.getItem(`${profile}.${key}`),
      setItem: (key, value) => localStorage.setItem(`${profile}.${key}`, value),
      removeItem: key => localStorage.removeItem(`${profile}.${key}`),
    },
    showPrompt,
    clearFocus,
  });
  const platform: SecurityPlatform = {
    ...lock.platform,
    secureStorage: {
      getAllKeys: items.getAllKeys,
      getItem: async key => (await items.getMany([key]))[key] ?? null,
      setItem: (key, value) => items.setMany({ [key]: value }),
      removeItem: key => items.removeMany([key]),
    },
  };
  return { platform, controls: lock.controls };
}
