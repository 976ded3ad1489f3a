import type { ReactElement } from 'react';

import { useAppNavigation, useEnvironment, useSheets } from '../../hooks/appContext';
import type { CapsuleDetail } from '../../services/queries/capsuleDetail';
import { Button } from '../Button';
import { CardList } from '../Card';
import { CupRow } from '../CupRow';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { EmptyNote } from '../Note';
import { SectionHeader } from '../SectionHeader';
import { RestockRow } from './RestockRow';

function ShowAllRow({ title, onPress }: { title: string; onPress: () => void }): ReactElement {
  return (
    <ListRow
      title={title}
      trailing={<Icon name="chevronRight" color="primary" />}
      onPress={onPress}
    />
  );
}

export function RestockSection({
  capsule,
  restocks,
}: Pick<CapsuleDetail, 'capsule' | 'restocks'>): ReactElement {
  const { id: capsuleId, name: capsuleName } = capsule;
  const navigation = useAppNavigation();
  const { openSheet } = useSheets();
  return (
    <>
      <SectionHeader
        title="Restocks"
        trailing={
          <Button
            label="Add restock"
            icon="plus"
            variant="tonal"
            isCompact
            onPress={() => openSheet('restock', { capsuleId, capsuleName })}
          />
        }
      />
      {restocks.items.length === 0 ? (
        <EmptyNote text="Add a restock with its price to see the cost per cup." />
      ) : (
        <CardList>
          {restocks.items.map((entry) => (
            <RestockRow key={entry.restock.id} entry={entry} capsuleName={capsuleName} />
          ))}
          {restocks.hasMore && (
            <ShowAllRow
              title="All restocks"
              onPress={() => navigation.navigate('RestockHistory', { capsuleId })}
            />
          )}
        </CardList>
      )}
    </>
  );
}

export function RecentCupsSection({
  capsule,
  cups,
}: Pick<CapsuleDetail, 'capsule' | 'cups'>): ReactElement {
  const navigation = useAppNavigation();
  const { formatter } = useEnvironment();
  return (
    <>
      <SectionHeader title="Recent cups" />
      {cups.items.length === 0 ? (
        <EmptyNote text="No cups yet. Tap its tile on Today to log one." />
      ) : (
        <CardList>
          {cups.items.map((cup) => (
            <CupRow key={cup.id} cup={cup} capsule={capsule} heading="date" />
          ))}
          {cups.hasMore && (
            <ShowAllRow
              title={`All ${formatter.formatCount(capsule.cupCount, 'cup')}`}
              onPress={() => navigation.navigate('CupHistory', { capsuleId: capsule.id })}
            />
          )}
        </CardList>
      )}
    </>
  );
}
