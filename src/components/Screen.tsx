import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, ScrollView, View, type FlatListProps, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSnackbarOffset } from '../hooks/useLayout';
import { SPACING } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { SNACKBAR_HEIGHT } from './Snackbar';

interface ScreenProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

function Frame({ header, children }: Omit<ScreenProps, 'footer'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, { paddingTop: useSafeAreaInsets().top }]}>
      {header}
      {children}
    </View>
  );
}

/** Lets the content scroll clear of the tab bar and the snackbar. */
function useScrollProps(): ScrollViewProps {
  const styles = useStyles();
  const paddingBottom = useSnackbarOffset() + SNACKBAR_HEIGHT + SPACING.md;
  return {
    contentContainerStyle: [styles.content, { paddingBottom }],
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
  };
}

export function Screen({ header, children }: Omit<ScreenProps, 'footer'>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <Frame header={header}>
      <ScrollView ref={scrollRef} {...useScrollProps()}>
        {children}
      </ScrollView>
    </Frame>
  );
}

/** A screen whose rows are virtualized. */
export function ListScreen<Item>({
  header,
  ...listProps
}: FlatListProps<Item> & Pick<ScreenProps, 'header'>): ReactElement {
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);
  return (
    <Frame header={header}>
      <FlatList ref={listRef} initialNumToRender={14} {...useScrollProps()} {...listProps} />
    </Frame>
  );
}

/** A screen with a footer. The keyboard hides neither the footer nor the focused field. */
export function FormScreen({ header, footer, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Frame header={header}>
      <KeyboardAwareScrollView
        // The extra space keeps the error under the focused field visible.
        bottomOffset={footerHeight - bottom + 2 * SPACING.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, styles.formContent]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottom + SPACING.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Frame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: SPACING.screen, paddingTop: SPACING.xs },
  formContent: { paddingBottom: SPACING.xxl },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
