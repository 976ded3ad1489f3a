import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsStacked } from '../hooks/useLayout';
import { Column, Row } from './Layout';

/** Two fields side by side, or one above the other with very large text. */
export function FieldPair({
  children: [first, second],
}: {
  children: [ReactElement, ReactElement];
}): ReactElement {
  if (useIsStacked()) {
    return (
      <Column gap="lg">
        {first}
        {second}
      </Column>
    );
  }
  return (
    <Row style={styles.row}>
      <Column isFlexible>{first}</Column>
      <Column isFlexible>{second}</Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
