import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { SheetProps } from '../../hooks/sheetTypes';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { footerStyles, SheetLayout } from './SheetLayout';

export function DialogSheet({ params, close }: SheetProps<'dialog'>): ReactElement {
  const { title, message, comparison, confirmLabel, cancelLabel, isDestructive } = params;
  useAnnouncement(title);
  return (
    <SheetLayout
      title={title}
      hasCloseButton={false}
      footer={
        <>
          {cancelLabel && (
            <Button
              label={cancelLabel}
              variant="neutral"
              style={footerStyles.button}
              onPress={close}
            />
          )}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'filled'}
            style={footerStyles.button}
            onPress={() => close(true)}
          />
        </>
      }
    >
      <Text variant="bodyLarge" color="mutedText">
        {message}
      </Text>
      {comparison && (
        <Row gap="sm" isWrapping style={styles.comparison}>
          {comparison.map(({ label, lines }) => (
            <Card
              key={label}
              accessible
              role="group"
              aria-label={`${label}: ${lines.join(', ')}`}
              style={styles.column}
            >
              <Text variant="overline" color="mutedText">
                {label}
              </Text>
              {lines.map((line) => (
                <Text key={line} variant="titleMedium">
                  {line}
                </Text>
              ))}
            </Card>
          ))}
        </Row>
      )}
    </SheetLayout>
  );
}

export function ProgressSheet({ params: { title } }: SheetProps<'progress'>): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(title);
  return (
    <Column gap="lg" style={styles.progress}>
      <ActivityIndicator aria-label={title} size="large" color={colors.primary} />
      <Text role="heading" variant="headlineSmall" isCentered>
        {title}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  comparison: { alignItems: 'stretch' },
  column: { flexGrow: 1, minWidth: '47%', gap: SPACING.xs },
  progress: { paddingHorizontal: SPACING.screen, paddingVertical: 48 },
});
