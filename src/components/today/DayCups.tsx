import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { shiftDate } from '../../domain/calendar';
import type { LocalDate } from '../../domain/types';
import { useEnvironment } from '../../hooks/appContext';
import type { TodayData } from '../../services/queries/today';
import { DayCupList } from '../CupRow';
import { Column } from '../Layout';
import { EmptyNote, UnpricedNote } from '../Note';
import { SectionHeader } from '../SectionHeader';
import { Text } from '../Text';

interface DayCupsProps extends Pick<TodayData, 'cups' | 'totals'> {
  date: LocalDate;
}

export function DayCups({ date, cups, totals }: DayCupsProps): ReactElement {
  const { formatter, today } = useEnvironment();
  const relativeDate = formatter.formatRelativeDate(date, today);
  const dayText = date >= shiftDate(today, -1) ? relativeDate.toLowerCase() : `on ${relativeDate}`;
  const countText = cups.length === 0 ? 'No cups' : formatter.formatCount(cups.length, 'cup');
  return (
    <>
      <SectionHeader
        title={`${countText} ${dayText}`}
        trailing={
          <Column style={styles.total}>
            {totals.pricedCupCount > 0 && (
              <Text variant="titleLarge">{formatter.formatMoney(totals.spendMinor)}</Text>
            )}
            <UnpricedNote totals={totals} />
          </Column>
        }
      />
      {cups.length === 0 ? (
        <EmptyNote text="Tap a capsule to log a cup." />
      ) : (
        <DayCupList cups={cups} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ total: { maxWidth: '100%', alignItems: 'flex-end' } });
