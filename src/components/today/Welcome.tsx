import type { ReactElement } from 'react';

import { useRestore } from '../../hooks/useRestore';
import { AddCapsuleButton } from '../AddCapsuleButton';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

export function Welcome(): ReactElement {
  const { restoreFromFile } = useRestore();
  return (
    <EmptyState
      title="One tap a cup"
      message="Add the capsules you have at home to see what each cup costs and when they will run out."
    >
      <AddCapsuleButton />
      <Button label="Restore from backup" variant="text" isCompact onPress={restoreFromFile} />
    </EmptyState>
  );
}
