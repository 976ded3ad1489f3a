import type { ReactElement } from 'react';

import { useAppNavigation } from '../hooks/appContext';
import { Button } from './Button';

/** The way on from a screen that is empty because there is no capsule. */
export function AddCapsuleButton(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Button
      label="Add your first capsule"
      icon="plus"
      onPress={() => navigation.navigate('CapsuleEdit')}
    />
  );
}
