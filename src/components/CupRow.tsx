import type { ReactElement } from 'react';

import { toLocalDate } from '../domain/calendar';
import { METHOD_LABELS } from '../domain/labels';
import { useEnvironment, useSheets } from '../hooks/appContext';
import type { CupEntry } from '../services/queries/capsules';
import { CapsuleThumbnail } from './CapsuleThumbnail';
import { CardList } from './Card';
import { ListRow } from './ListRow';

interface CupRowProps extends CupEntry {
  /** A list of one day's cups names the capsule; a list of one capsule's cups names the date. */
  heading: 'capsule' | 'date';
}

/** A logged cup. Pressing it opens the sheet that edits, rates or deletes it. */
export function CupRow({ cup, capsule, heading }: CupRowProps): ReactElement {
  const { formatter, today } = useEnvironment();
  const { openSheet } = useSheets();
  const title =
    heading === 'capsule'
      ? capsule.name
      : formatter.formatRelativeDate(toLocalDate(cup.drankAt), today);
  const time = formatter.formatTime(cup.drankAt);
  const method = METHOD_LABELS[cup.method];
  const cost = formatter.formatPrice(cup.costMinor);
  return (
    <ListRow
      title={title}
      subtitle={`${time} · ${method}`}
      value={cost}
      label={`Edit cup: ${title}, ${time}, ${method}, ${cost}`}
      leading={heading === 'capsule' && <CapsuleThumbnail capsule={capsule} />}
      onPress={() => void openSheet('cup', { cup, capsule })}
    />
  );
}

export function DayCupList({ cups }: { cups: CupEntry[] }): ReactElement {
  return (
    <CardList>
      {cups.map((entry) => (
        <CupRow key={entry.cup.id} heading="capsule" {...entry} />
      ))}
    </CardList>
  );
}
