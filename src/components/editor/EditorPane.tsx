import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { editorHtml } from '../../../pages/dist/editorHtml';
import { useServices } from '../../hooks/useServices';
import type { EditorTab } from '../../services/editor/tabSchema';
import { useTheme } from '../../theme';
import { LoadingState } from '../ui';
import { OpenFailure } from './OpenFailure';
import type { EditorPageControls } from './useEditorPage';

/** One page serves every tab, so it stays mounted beneath the state of a tab that has no text. */
export function EditorPane({
  tab,
  page,
}: {
  tab: EditorTab;
  page: EditorPageControls;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { PageView } = useServices().platform;
  const isCovered = !tab.documentId || !page.isReady;
  return (
    <View style={styles.fill}>
      {/* Flattening this view when `aria-hidden` changes would detach the WebView. */}
      <View collapsable={false} aria-hidden={isCovered} style={styles.fill}>
        <PageView
          key={page.viewKey}
          html={editorHtml}
          accessibilityLabel={t('editor.title')}
          {...page.viewProps}
        />
      </View>
      {isCovered && (
        <View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}
        >
          {tab.error && !tab.documentId ? (
            <OpenFailure tab={tab} />
          ) : (
            <LoadingState />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
