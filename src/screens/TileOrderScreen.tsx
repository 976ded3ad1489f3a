import type { ReactElement } from 'react';

import { IconButton } from '../components/Button';
import { CapsuleThumbnail } from '../components/CapsuleThumbnail';
import { CardSegment } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { StackHeader } from '../components/Headers';
import { Row } from '../components/Layout';
import { ListRow } from '../components/ListRow';
import { ListScreen } from '../components/Screen';
import { useIsStacked } from '../hooks/useLayout';
import { useTileOrder } from '../hooks/useTileOrder';

export function TileOrderScreen(): ReactElement {
  const { capsules, moveTile } = useTileOrder();
  const isStacked = useIsStacked();
  return (
    <ListScreen
      header={<StackHeader title="Tile order" />}
      data={capsules}
      keyExtractor={(capsule) => capsule.id}
      ListEmptyComponent={
        <EmptyState
          title="No tiles yet"
          message="Add capsules on Today, then come back to arrange them."
        />
      }
      renderItem={({ item: capsule, index }) => (
        <CardSegment index={index} count={capsules.length}>
          <ListRow
            title={capsule.name}
            subtitle={`Tile ${index + 1}`}
            leading={!isStacked && <CapsuleThumbnail capsule={capsule} />}
            trailing={
              <Row gap="xs">
                <IconButton
                  icon="arrowUp"
                  label={`Move ${capsule.name} up`}
                  isDisabled={index === 0}
                  onPress={() => moveTile(capsule, index - 1)}
                />
                <IconButton
                  icon="arrowDown"
                  label={`Move ${capsule.name} down`}
                  isDisabled={index === capsules.length - 1}
                  onPress={() => moveTile(capsule, index + 1)}
                />
              </Row>
            }
          />
        </CardSegment>
      )}
    />
  );
}
