import type { ReactElement } from 'react';

import type { ShoppingList } from '../../hooks/useShoppingList';
import { CapsuleThumbnail } from '../CapsuleThumbnail';
import { CardList } from '../Card';
import { IconBadge } from '../IconBadge';
import { ListRow } from '../ListRow';
import { SectionHeader } from '../SectionHeader';

export function Suggestions({ suggestions, setPacks }: ShoppingList): ReactElement | null {
  if (suggestions.length === 0) return null;
  return (
    <>
      <SectionHeader title="Buy again?" />
      <CardList>
        {suggestions.map((capsule) => (
          <ListRow
            key={capsule.id}
            title={capsule.name}
            subtitle="Archived, marked Rebuy"
            label={`Add ${capsule.name} to the list`}
            leading={<CapsuleThumbnail capsule={capsule} />}
            trailing={<IconBadge icon="plus" />}
            onPress={() => setPacks(capsule.id, 1)}
          />
        ))}
      </CardList>
    </>
  );
}
