import { useState, type ReactElement } from 'react';

import { getDateRange, shiftDate, toInstant, toLocalDate } from '../../domain/calendar';
import { MAX_BACKDATE_DAYS } from '../../domain/limits';
import type { LocalDate } from '../../domain/types';
import { useEnvironment, useSheets } from '../../hooks/appContext';
import type { SheetProps } from '../../hooks/sheetTypes';
import { Button } from '../Button';
import { CardList } from '../Card';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { InlinePicker } from './InlinePicker';
import { footerStyles, SheetLayout } from './SheetLayout';

/** Picks a date from `minimumDate` up to today. */
export function DateSheet({ params, close }: SheetProps<'date'>): ReactElement {
  const { minimumDate } = params;
  const { formatter, today } = useEnvironment();
  const [date, setDate] = useState(params.date);

  function selectDate(value: Date): void {
    const picked = toLocalDate(value);
    if (picked > today) setDate(today);
    else setDate(minimumDate && picked < minimumDate ? minimumDate : picked);
  }

  return (
    <SheetLayout
      title={params.title}
      subtitle={formatter.formatDate(date, 'longDay')}
      footer={
        <Button label="Use this date" style={footerStyles.button} onPress={() => close(date)} />
      }
    >
      <InlinePicker
        mode="date"
        accessibilityLabel="Date"
        value={new Date(toInstant(date, 12))}
        minimumDate={minimumDate ? new Date(toInstant(minimumDate)) : undefined}
        maximumDate={new Date(getDateRange(today).end - 1)}
        onChange={selectDate}
      />
    </SheetLayout>
  );
}

export function LogDateSheet({ params: { date }, close }: SheetProps<'logDate'>): ReactElement {
  const { formatter, today } = useEnvironment();
  const { openSheet } = useSheets();
  const yesterday = shiftDate(today, -1);

  async function pickEarlierDate(): Promise<void> {
    const minimumDate = shiftDate(today, -MAX_BACKDATE_DAYS);
    const initialDate = date < yesterday ? date : shiftDate(today, -2);
    const pickedDate = await openSheet('date', {
      title: 'Pick a date',
      date: initialDate,
      minimumDate,
    });
    if (pickedDate) close(pickedDate);
  }

  function renderDay(day: LocalDate): ReactElement {
    const title = formatter.formatRelativeDate(day, today);
    return (
      <ListRow
        title={title}
        label={title}
        subtitle={formatter.formatDate(day, 'longDay')}
        role="radio"
        aria-checked={day === date}
        trailing={day === date && <Icon name="check" color="primary" />}
        onPress={() => close(day)}
      />
    );
  }

  return (
    <SheetLayout title="Log cups for" subtitle="Cups on a past day are logged at noon.">
      <CardList>
        {renderDay(today)}
        {renderDay(yesterday)}
        <ListRow
          title="Pick a date"
          label="Pick a date"
          subtitle={
            date < yesterday
              ? formatter.formatDate(date, 'longDay')
              : `Up to ${MAX_BACKDATE_DAYS} days back`
          }
          trailing={<Icon name={date < yesterday ? 'check' : 'chevronRight'} color="primary" />}
          onPress={pickEarlierDate}
        />
      </CardList>
    </SheetLayout>
  );
}
