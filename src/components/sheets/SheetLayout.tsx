import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-actions-sheet';

import { useSheets } from '../../hooks/appContext';
import { useScrollToFocusedInput } from '../../hooks/useScrollToFocusedInput';
import { SPACING } from '../../theme/tokens';
import { IconButton } from '../Button';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

interface SheetLayoutProps {
  title: string;
  subtitle?: string;
  hasCloseButton?: boolean;
  /** Stays visible below the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function SheetLayout({
  title,
  subtitle,
  hasCloseButton = true,
  footer,
  children,
}: SheetLayoutProps): ReactElement {
  const { dismissSheet } = useSheets();
  const { scrollRef, contentRef } = useScrollToFocusedInput();
  return (
    <>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        style={styles.scroller}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <Row>
            <Column isFlexible>
              <Text role="heading" variant="headlineSmall">
                {title}
              </Text>
              {subtitle !== undefined && <Text color="mutedText">{subtitle}</Text>}
            </Column>
            {hasCloseButton && <IconButton icon="close" label="Close" onPress={dismissSheet} />}
          </Row>
          {children}
        </View>
      </ScrollView>
      {footer && (
        <Row gap="sm" isWrapping style={styles.footer}>
          {footer}
        </Row>
      )}
    </>
  );
}

/** For the buttons in a sheet's footer, which share its width. */
export const footerStyles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '40%' } });

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, outlineStyle: 'solid', outlineWidth: 0 },
  content: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
  footer: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
