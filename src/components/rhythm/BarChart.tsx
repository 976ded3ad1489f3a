import { Canvas, Rect, RoundedRect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/useTheme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const PLOT_HEIGHT = 136;
const TOP_MARGIN = 8;
const AXIS_WIDTH = 28;
const AXIS_HEIGHT = 24;
const LABEL_WIDTH = 56;
const MAX_BAR_WIDTH = 28;
const MAX_TICK_INTERVALS = 4;

export interface ChartBar {
  value: number;
  /** The accessible name, with the value. */
  label: string;
  axisLabel: string | null;
}

interface BarChartProps {
  bars: ChartBar[];
  width: number;
  /** The text alternative for the whole chart. */
  summary: string;
  selectedIndex: number | null;
  onSelect: (index: number) => void;
}

/** Round values from 0 up to at least `maxValue`, in steps of 1, 2 or 5 times a power of ten. */
function calculateTicks(maxValue: number): number[] {
  const minStep = Math.max(1, maxValue / MAX_TICK_INTERVALS);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  return Array.from(
    { length: Math.max(2, Math.ceil(maxValue / step)) + 1 },
    (_, index) => index * step,
  );
}

export function BarChart({
  bars,
  width,
  summary,
  selectedIndex,
  onSelect,
}: BarChartProps): ReactElement {
  const { colors } = useTheme();
  const ticks = calculateTicks(Math.max(...bars.map((bar) => bar.value)));
  const plotWidth = width - AXIS_WIDTH;
  const slotWidth = plotWidth / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.66);
  const getY = (value: number): number =>
    TOP_MARGIN + PLOT_HEIGHT * (1 - value / Math.max(...ticks));
  const getCenterX = (index: number): number => (index + 0.5) * slotWidth;

  return (
    <View style={styles.chart}>
      <View accessible role="img" aria-label={summary} style={StyleSheet.absoluteFill}>
        <View style={styles.plot}>
          <Canvas style={{ width: plotWidth, height: getY(0) + 1 }}>
            {ticks.map((tick) => (
              <Rect
                key={tick}
                x={0}
                y={getY(tick)}
                width={plotWidth}
                height={1}
                color={colors.divider}
              />
            ))}
            {bars.map(({ value }, index) => (
              <RoundedRect
                key={index}
                x={getCenterX(index) - barWidth / 2}
                y={getY(value)}
                width={barWidth}
                height={getY(0) - getY(value)}
                r={Math.min(8, barWidth / 2.5)}
                color={index === selectedIndex ? colors.primary : colors.chartBar}
              />
            ))}
          </Canvas>
        </View>
        {ticks.map((tick) => (
          <Text
            key={tick}
            variant="axis"
            color="mutedText"
            style={[styles.tickLabel, { top: getY(tick) - 8 }]}
          >
            {tick}
          </Text>
        ))}
        {bars.map(
          ({ axisLabel }, index) =>
            axisLabel !== null && (
              <Text
                key={index}
                variant="axis"
                color="mutedText"
                isCentered
                style={[
                  styles.axisLabel,
                  { left: AXIS_WIDTH + getCenterX(index) - LABEL_WIDTH / 2 },
                ]}
              >
                {axisLabel}
              </Text>
            ),
        )}
      </View>
      <View style={[styles.plot, styles.targets]}>
        {bars.map(({ label }, index) => (
          <Touchable
            key={index}
            label={label}
            onPress={() => onSelect(index)}
            style={styles.target}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: TOP_MARGIN + PLOT_HEIGHT + AXIS_HEIGHT },
  plot: { position: 'absolute', top: 0, right: 0, bottom: 0, left: AXIS_WIDTH },
  tickLabel: { position: 'absolute', left: 0 },
  axisLabel: { position: 'absolute', bottom: 0, width: LABEL_WIDTH },
  targets: { flexDirection: 'row' },
  target: { flex: 1 },
});
