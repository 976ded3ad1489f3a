import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { predictRunOut } from '../../domain/forecast';
import { CAPSULE_TYPE_LABELS, METHOD_LABELS } from '../../domain/labels';
import { useEnvironment } from '../../hooks/appContext';
import { useIsStacked } from '../../hooks/useLayout';
import type { CapsuleSummary } from '../../services/queries/capsules';
import { getTint } from '../../theme/colors';
import { RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { CapsuleDrawing } from '../CapsuleDrawing';
import { CapsulePhoto } from '../CapsulePhoto';
import { HeroCard } from '../Card';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Statistic, StatisticRow } from '../Statistic';
import { Text } from '../Text';

/** Longer names use the smaller headline. */
const MAX_LARGE_NAME_LENGTH = 18;

function RunOutStatistic({
  capsule: { stock, forecast },
}: {
  capsule: CapsuleSummary;
}): ReactElement {
  const { formatter, today } = useEnvironment();
  if (stock === 0) return <Statistic label="Runs out" value="Out of stock" isPhrase isWarning />;
  if (forecast.daysLeft === null)
    return <Statistic label="Runs out" value="Not enough data" isPhrase />;
  const date = predictRunOut(forecast.daysLeft, today);
  if (date === null) return <Statistic label="Runs out" value="More than a year" isPhrase />;
  const value = date === today ? 'Today' : formatter.formatShortDate(date, today);
  return <Statistic label="Runs out" value={value} isWarning={forecast.isLow} />;
}

function ForecastNote({ capsule: { forecast } }: { capsule: CapsuleSummary }): ReactElement | null {
  const { formatter, today } = useEnvironment();
  const earlyDate =
    forecast.earlyDaysLeft === null ? null : predictRunOut(forecast.earlyDaysLeft, today);
  if (earlyDate === null && !forecast.isLow) return null;
  const earlyText =
    earlyDate && (earlyDate === today ? 'today' : formatter.formatShortDate(earlyDate, today));
  return (
    <Row gap="sm">
      <Icon name={forecast.isLow ? 'alert' : 'trendUp'} size={16} />
      <Text variant="labelLarge">
        {earlyText ? `As soon as ${earlyText} at your pace so far` : 'Running low at your pace'}
      </Text>
    </Row>
  );
}

export function CapsuleHero({ capsule }: { capsule: CapsuleSummary }): ReactElement {
  const { colors } = useTheme();
  const { formatter } = useEnvironment();
  const isStacked = useIsStacked();
  const { name, maker, color, photoUri, costPerCupMinor } = capsule;
  return (
    <HeroCard color={getTint(color, colors)}>
      <Row gap="lg" style={isStacked && styles.stacked}>
        <CapsulePhoto
          color={color}
          photoUri={photoUri}
          radius={RADII.tile}
          style={styles.photo}
          fallback={<CapsuleDrawing color={color} size={84} />}
        />
        <Column isFlexible={!isStacked} style={styles.titles}>
          <Text variant="overline" color="mutedText">
            {`${CAPSULE_TYPE_LABELS[capsule.type]} · ${METHOD_LABELS[capsule.defaultMethod]}`}
          </Text>
          <Text
            role="heading"
            variant={name.length > MAX_LARGE_NAME_LENGTH ? 'headlineSmall' : 'headlineLarge'}
          >
            {name}
          </Text>
          {maker ? <Text color="mutedText">{maker}</Text> : null}
        </Column>
      </Row>
      <StatisticRow>
        <Statistic label="In stock" value={formatter.formatInteger(capsule.stock)} />
        <RunOutStatistic capsule={capsule} />
        <Statistic
          label="Per cup"
          value={formatter.formatPrice(costPerCupMinor)}
          isPhrase={costPerCupMinor === null}
        />
      </StatisticRow>
      {capsule.status === 'active' && <ForecastNote capsule={capsule} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  photo: { width: 104, height: 104 },
  titles: { maxWidth: '100%' },
});
