import type { ReactElement } from 'react';

import { METHOD_LABELS } from '../../domain/labels';
import type { Method } from '../../domain/types';
import { useAppNavigation, useEnvironment } from '../../hooks/appContext';
import type { DrawerEntry } from '../../hooks/useDrawer';
import { CapsuleThumbnail } from '../CapsuleThumbnail';
import { Row } from '../Layout';
import { ListRow } from '../ListRow';
import { Pill } from '../Pill';
import { describeStars, Stars } from '../Stars';
import { Text } from '../Text';

interface DrawerRowProps extends DrawerEntry {
  /** The method of the filter, if one is selected. */
  method: Method | null;
}

export function DrawerRow({ capsule, rating, method }: DrawerRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { formatter } = useEnvironment();
  const isArchived = capsule.status === 'archived';
  const cost = formatter.formatPrice(capsule.costPerCupMinor);
  const unratedText = method ? `${METHOD_LABELS[method]}: not rated` : 'Not rated yet';
  const ratingText = rating ? METHOD_LABELS[rating.method] : unratedText;
  const labelParts = [
    capsule.name,
    ratingText,
    rating && describeStars(rating.stars),
    cost,
    isArchived && 'archived',
  ];
  return (
    <ListRow
      title={capsule.name}
      value={cost}
      label={labelParts.filter(Boolean).join(', ')}
      leading={<CapsuleThumbnail capsule={capsule} />}
      onPress={() => navigation.navigate('CapsuleDetail', { capsuleId: capsule.id })}
    >
      <Row gap="xs" isWrapping>
        {rating && <Stars stars={rating.stars} />}
        <Text variant="bodySmall" color="mutedText">
          {ratingText}
        </Text>
        {isArchived && <Pill text="Archived" tone="neutral" />}
      </Row>
    </ListRow>
  );
}
