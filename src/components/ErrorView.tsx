import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SPACING } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorViewProps {
  title: string;
  message: string;
  onRetry: () => void;
}

/** A full-screen error. It needs neither the database nor navigation. */
export function ErrorView({ title, message, onRetry }: ErrorViewProps): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState title={title} message={message}>
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: SPACING.screen },
}));
