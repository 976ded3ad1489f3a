import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../hooks/appContext';
import { SPACING } from '../theme/tokens';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** The title of a tab, with the Settings button. It scrolls with the content. */
export function TabHeader({ title, subtitle }: { title: string; subtitle: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row style={styles.tabHeader}>
      <Column isFlexible>
        <Text role="heading" variant="headlineLarge">
          {title}
        </Text>
        <Text color="mutedText">{subtitle}</Text>
      </Column>
      <IconButton
        icon="settings"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
}

/** The fixed bar of a pushed screen: Back, an optional title and an optional button. */
export function StackHeader({
  title,
  action,
}: {
  title?: string;
  action?: ReactNode;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row style={styles.stackHeader}>
      <IconButton
        icon="arrowLeft"
        label="Back"
        onPress={() => navigation.isFocused() && navigation.goBack()}
      />
      <Column isFlexible>
        {title !== undefined && (
          <Text role="heading" variant="headlineSmall" numberOfLines={2}>
            {title}
          </Text>
        )}
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  tabHeader: { paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  stackHeader: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
});
