import type { ReactElement } from 'react';

import { Button, IconButton } from '../components/Button';
import { CardList } from '../components/Card';
import { SegmentedControl } from '../components/Choices';
import { EmptyState } from '../components/EmptyState';
import { Field } from '../components/Field';
import { StackHeader } from '../components/Headers';
import { Column } from '../components/Layout';
import { FormScreen } from '../components/Screen';
import { ShoppingFooter } from '../components/shopping/ShoppingFooter';
import { ShoppingRow } from '../components/shopping/ShoppingRow';
import { Suggestions } from '../components/shopping/Suggestions';
import { SHOPPING_HORIZONS } from '../domain/shopping';
import { useShoppingList } from '../hooks/useShoppingList';

const HORIZON_CHOICES = SHOPPING_HORIZONS.map(({ dayCount, label }) => ({
  value: dayCount,
  label,
}));

export function ShoppingListScreen(): ReactElement {
  const list = useShoppingList();
  const hasLines = list.lines.length > 0;
  return (
    <FormScreen
      header={
        <StackHeader
          title="Shopping list"
          action={
            hasLines && <IconButton icon="share" label="Share the list" onPress={list.share} />
          }
        />
      }
      footer={hasLines && <ShoppingFooter {...list} />}
    >
      <Column gap="lg">
        <Field label="Enough coffee for">
          <SegmentedControl
            label="Enough coffee for"
            choices={HORIZON_CHOICES}
            value={list.horizonDays}
            onChange={list.setHorizonDays}
          />
        </Field>
        {hasLines ? (
          <CardList>
            {list.lines.map((line) => (
              <ShoppingRow
                key={line.capsule.id}
                line={line}
                onChange={(packs) => list.setPacks(line.capsule.id, packs)}
              />
            ))}
          </CardList>
        ) : (
          <EmptyState
            title="Nothing to buy"
            message="Capsules show up here before they run out, with the number of packs that fits your pace."
          />
        )}
        {list.canAddCapsule && (
          <Button
            label="Add to the list"
            icon="plus"
            variant="tonal"
            isCompact
            onPress={list.chooseCapsule}
          />
        )}
      </Column>
      <Suggestions {...list} />
    </FormScreen>
  );
}
