import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/tokens';
import { Row } from './Layout';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  leading?: ReactNode;
  count?: number;
  trailing?: ReactNode;
}

export function SectionHeader({
  title,
  leading,
  count,
  trailing,
}: SectionHeaderProps): ReactElement {
  return (
    <Row gap="sm" isSpread isWrapping style={styles.header}>
      <Row gap="sm" style={styles.title}>
        {leading}
        <Text role="heading" variant="titleLarge">
          {title}
        </Text>
        {count !== undefined && <Text color="mutedText">{count}</Text>}
      </Row>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.xl, marginBottom: SPACING.md },
  title: { maxWidth: '100%' },
});
