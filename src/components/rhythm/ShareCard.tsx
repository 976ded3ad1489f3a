import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ShareSlice } from '../../domain/shares';
import { useEnvironment } from '../../hooks/appContext';
import { getChartColor } from '../../theme/colors';
import { RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { Donut } from './Donut';

export function ShareCard({
  slices,
  cupCount,
}: {
  slices: ShareSlice[];
  cupCount: number;
}): ReactElement {
  const { colors } = useTheme();
  const { formatter, fontScale } = useEnvironment();
  const entries = slices.map((slice) => ({
    ...slice,
    value: slice.cupCount,
    color: slice.color === null ? colors.chartOther : getChartColor(slice.color, colors),
  }));
  const summary = `Share by capsule: ${slices.map(({ name, percent }) => `${name} ${percent}%`).join(', ')}`;
  return (
    <Card>
      <Column accessible role="group" aria-label={`Top capsule: ${slices[0]?.name}`}>
        <Text variant="overline" color="mutedText">
          Top capsule
        </Text>
        <Text variant="titleLarge">{slices[0]?.name}</Text>
      </Column>
      <Row gap="screen" isWrapping accessible role="img" aria-label={summary} style={styles.chart}>
        <View>
          <Donut slices={entries} />
          <View style={styles.center}>
            <Text variant={cupCount < 1000 ? 'headlineSmall' : 'labelLarge'}>
              {formatter.formatInteger(cupCount)}
            </Text>
          </View>
        </View>
        <Column gap="sm" style={[styles.legend, { flexBasis: 150 * fontScale }]}>
          {entries.map(({ name, color, percent }, index) => (
            <Row key={index} gap="sm">
              <View style={[styles.dot, { backgroundColor: color }]} />
              <Text numberOfLines={2} style={styles.name}>
                {name}
              </Text>
              <Text variant="labelLarge" style={styles.percent}>{`${percent}%`}</Text>
            </Row>
          ))}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { justifyContent: 'center' },
  center: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  legend: { flexGrow: 1, flexShrink: 1 },
  dot: { width: 10, height: 10, borderRadius: RADII.pill },
  name: { flex: 1 },
  percent: { flexShrink: 0 },
});
