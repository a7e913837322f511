import { t } from '@lingui/core/macro';
import { Component, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from './EmptyState';
import { ScrollContent } from './ScrollContent';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Theme } from '../theme/themes';
import { reportError } from '../utils/errors';

/** Replaces a subtree that failed to render with a screen that can mount it again. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    reportError('renderScreen', error);
  }

  override render() {
    if (this.state.hasError) {
      return <ErrorScreen onRestart={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

function ErrorScreen({ onRestart }: { onRestart: () => void }) {
  const styles = useThemedStyles(createStyles);
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollContent>
        <EmptyState
          icon="alert-circle-outline"
          accent="red"
          title={t`Something went wrong`}
          description={t`Sparebyte stopped what it was doing. It deletes nothing without asking you.`}
          action={{ label: t`Back to Home`, onPress: onRestart }}
        />
      </ScrollContent>
    </SafeAreaView>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
  });
