import type { ReactElement } from 'react';

import { HistoryList } from '../components/capsuleDetail/HistoryList';
import { RestockRow } from '../components/capsuleDetail/RestockRow';
import { useRestockHistory } from '../hooks/useHistory';
import type { ScreenProps } from '../navigation/types';

export function RestockHistoryScreen({ route }: ScreenProps<'RestockHistory'>): ReactElement {
  return (
    <HistoryList
      title="All restocks"
      history={useRestockHistory(route.params.capsuleId)}
      getKey={(entry) => entry.restock.id}
      renderRow={(entry, capsule) => <RestockRow entry={entry} capsuleName={capsule.name} />}
    />
  );
}
