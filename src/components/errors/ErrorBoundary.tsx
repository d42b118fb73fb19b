import Bug from 'lucide-react-native/icons/bug';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CrashReporter } from '../../platform/CrashReporter';
import { useTheme } from '../../theme';
import { redactError } from '../../utils/redactError';
import { EmptyState } from '../ui';

interface Props {
  crashReporter: CrashReporter;
  children: ReactNode;
}

function CrashNotice({ onRemount }: { onRemount(): void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.page, { backgroundColor: colors.page }]}>
      <EmptyState
        icon={Bug}
        tone="danger"
        title={t('lock.crash.title')}
        message={t('lock.crash.message')}
        action={{ label: t('lock.crash.action'), onPress: onRemount }}
      />
    </View>
  );
}

/** Services live above this boundary, so a render error closes no session. */
export class ErrorBoundary extends Component<Props, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: unknown) {
    this.props.crashReporter.log('ErrorBoundary caught a render error');
    this.props.crashReporter.recordError(redactError(error));
  }

  render() {
    if (this.state.hasError) {
      return (
        <CrashNotice onRemount={() => this.setState({ hasError: false })} />
      );
    }
    return this.props.children;
  }
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
