import type { ReactElement } from 'react';

import { useEnvironment } from '../../hooks/appContext';
import type { SheetProps } from '../../hooks/sheetTypes';
import { CapsuleThumbnail } from '../CapsuleThumbnail';
import { CardList } from '../Card';
import { Column } from '../Layout';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { SheetLayout } from './SheetLayout';

export function CapsulePickerSheet({ params, close }: SheetProps<'capsulePicker'>): ReactElement {
  const { formatter } = useEnvironment();
  const groups = params.groups.filter((group) => group.capsules.length > 0);
  return (
    <SheetLayout title={params.title} subtitle={params.subtitle}>
      {groups.map(({ title, capsules }) => (
        <Column key={title ?? ''} gap="sm">
          {title !== undefined && (
            <Text variant="overline" color="mutedText">
              {title}
            </Text>
          )}
          <CardList>
            {capsules.map((capsule) => (
              <ListRow
                key={capsule.id}
                title={capsule.name}
                subtitle={`${formatter.formatInteger(capsule.stock)} in stock${capsule.status === 'archived' ? ' · Archived' : ''}`}
                leading={<CapsuleThumbnail capsule={capsule} />}
                onPress={() => close(capsule.id)}
              />
            ))}
          </CardList>
        </Column>
      ))}
    </SheetLayout>
  );
}
