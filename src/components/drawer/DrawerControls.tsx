import type { ReactElement } from 'react';

import { formatCount } from '../../domain/labels';
import type { Method } from '../../domain/types';
import { useAppNavigation } from '../../hooks/appContext';
import type { Drawer } from '../../hooks/useDrawer';
import { Banner } from '../Banner';
import { IconButton } from '../Button';
import { ChipScroller, type Choice } from '../Choices';
import { EmptyState } from '../EmptyState';
import { Icon } from '../Icon';
import { Input } from '../Input';
import { Column } from '../Layout';
import { METHOD_CHOICES } from '../MethodChips';

const FILTER_CHOICES: Choice<Method | null>[] = [
  { value: null, label: 'All methods' },
  ...METHOD_CHOICES,
];

export const EMPTY_DRAWER_TITLE = 'Rate a capsule to fill your drawer.';

/** What stands above the Drawer's sections: the shopping list, search and the method filter. */
export function DrawerControls({ drawer }: { drawer: Drawer }): ReactElement {
  const navigation = useAppNavigation();
  const { toBuyCount, query, setQuery } = drawer;
  return (
    <Column gap="md">
      <Banner
        icon="basket"
        tone="caramel"
        title="Shopping list"
        message={
          toBuyCount === 0
            ? 'Nothing to buy this month'
            : `${formatCount(toBuyCount, 'capsule')} to buy this month`
        }
        onPress={() => navigation.navigate('ShoppingList')}
      />
      {drawer.isSearchable && (
        <Input
          label="Search by name or maker"
          placeholder="Search by name or maker"
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          returnKeyType="search"
          leading={<Icon name="search" size={18} color="mutedText" />}
          trailing={
            query !== '' && (
              <IconButton
                icon="close"
                label="Clear search"
                variant="plain"
                onPress={() => setQuery('')}
              />
            )
          }
        />
      )}
      {drawer.hasRatingOrVerdict ? (
        <ChipScroller
          label="Method"
          choices={FILTER_CHOICES}
          value={drawer.method}
          onChange={drawer.setMethod}
        />
      ) : (
        <EmptyState
          isCompact
          title={EMPTY_DRAWER_TITLE}
          message="Open one below to give it stars and mark it Rebuy or Skip."
        />
      )}
    </Column>
  );
}
