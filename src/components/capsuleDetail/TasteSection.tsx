import type { ReactElement } from 'react';

import { METHOD_LABELS } from '../../domain/labels';
import { useSheets } from '../../hooks/appContext';
import type { CapsuleDetail } from '../../services/queries/capsuleDetail';
import { Button } from '../Button';
import { CardList } from '../Card';
import { ListRow } from '../ListRow';
import { EmptyNote } from '../Note';
import { SectionHeader } from '../SectionHeader';
import { describeStars, Stars } from '../Stars';
import { Text } from '../Text';

export function TasteSection({
  capsule,
  ratings,
}: Pick<CapsuleDetail, 'capsule' | 'ratings'>): ReactElement {
  const { openSheet } = useSheets();
  return (
    <>
      <SectionHeader
        title="Taste"
        trailing={
          <Button
            label="Rate"
            icon="star"
            variant="tonal"
            isCompact
            onPress={() => openSheet('rate', { capsule })}
          />
        }
      />
      {ratings.length === 0 ? (
        <EmptyNote text="Not rated yet. Rate each way you brew it." />
      ) : (
        <CardList>
          {ratings.map(({ method, stars, note }) => (
            <ListRow
              key={method}
              title={METHOD_LABELS[method]}
              label={[METHOD_LABELS[method], describeStars(stars), note].filter(Boolean).join(', ')}
              trailing={<Stars stars={stars} />}
              onPress={() => openSheet('rate', { capsule, method })}
            >
              {note !== '' && <Text color="mutedText">{note}</Text>}
            </ListRow>
          ))}
        </CardList>
      )}
    </>
  );
}
