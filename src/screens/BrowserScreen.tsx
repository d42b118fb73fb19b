import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { ConnectionBanner } from '../components/connections/ConnectionBanner';
import { Banner, IconButton, Screen, useDialogs } from '../components/ui';
import { useServices } from '../hooks/useServices';
import { translateError } from '../i18n/translateError';
import type { BrowserViewHandle } from '../platform/webViews';
import { useTheme } from '../theme';

interface Props {
  url: string;
  tunnelId?: string;
  onBack(): void;
}

function getUrlHost(url: string): string {
  try {
    return new URL(url).host;
  } catch {
    return '';
  }
}

export function BrowserScreen({ url, tunnelId, onBack }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { platform, tunnels } = useServices();
  const { BrowserView, device } = platform;
  const { showError } = useDialogs();
  const viewRef = useRef<BrowserViewHandle>(null);
  const [currentUrl, setCurrentUrl] = useState(url);
  const [isLoading, setIsLoading] = useState(true);
  const [errorDescription, setErrorDescription] = useState<string | null>(null);
  // The WebView sees only a closed socket. The tunnel knows why the server closed it.
  const tunnelStatus = useStore(tunnels.store, () =>
    tunnelId ? tunnels.getStatus(tunnelId) : null,
  );

  function reloadPage() {
    setErrorDescription(null);
    viewRef.current?.reload();
  }

  function renderBanner() {
    const tunnel = tunnelId && tunnels.collection.getRecord(tunnelId);
    const isWaitingForHost =
      tunnelStatus?.state !== 'connected' && tunnelStatus?.state !== 'closed';
    if (tunnel && isWaitingForHost) {
      return <ConnectionBanner hostId={tunnel.hostId} />;
    }
    return (
      errorDescription !== null && (
        <Banner
          tone="danger"
          message={
            tunnelStatus?.error
              ? translateError(t, tunnelStatus.error)
              : t('common.browser.failed', { detail: errorDescription })
          }
          action={{ label: t('common.retry'), onPress: reloadPage }}
        />
      )
    );
  }

  return (
    <Screen
      // The host is the title, so that a long URL cannot hide which site is asking for a password.
      title={getUrlHost(currentUrl) || t('common.browser.page')}
      subtitle={currentUrl}
      onBack={onBack}
      actions={
        <>
          {isLoading && (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.accent}
            />
          )}
          <IconButton
            icon={RotateCw}
            iconSize={20}
            label={t('common.browser.reload')}
            onPress={reloadPage}
          />
          <IconButton
            icon={ExternalLink}
            iconSize={20}
            label={t('common.browser.openExternally')}
            onPress={() =>
              device.openSystemBrowser(currentUrl).catch(showError)
            }
          />
        </>
      }
      banner={renderBanner()}
    >
      <BrowserView
        ref={viewRef}
        url={url}
        accessibilityLabel={t('common.browser.page')}
        onUrlChange={setCurrentUrl}
        onLoadingChange={setIsLoading}
        onError={setErrorDescription}
      />
    </Screen>
  );
}
