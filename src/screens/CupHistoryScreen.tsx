import type { ReactElement } from 'react';

import { HistoryList } from '../components/capsuleDetail/HistoryList';
import { CupRow } from '../components/CupRow';
import { useCupHistory } from '../hooks/useHistory';
import type { ScreenProps } from '../navigation/types';

export function CupHistoryScreen({ route }: ScreenProps<'CupHistory'>): ReactElement {
  return (
    <HistoryList
      title="All cups"
      history={useCupHistory(route.params.capsuleId)}
      getKey={(cup) => cup.id}
      renderRow={(cup, capsule) => <CupRow cup={cup} capsule={capsule} heading="date" />}
    />
  );
}
