import type { ReactElement } from 'react';

import { IconButton } from '../components/Button';
import { CapsuleHero } from '../components/capsuleDetail/CapsuleHero';
import { CapsuleStatusControls } from '../components/capsuleDetail/CapsuleStatusControls';
import { RecentCupsSection, RestockSection } from '../components/capsuleDetail/HistorySections';
import { TasteSection } from '../components/capsuleDetail/TasteSection';
import { EmptyState } from '../components/EmptyState';
import { StackHeader } from '../components/Headers';
import { Column } from '../components/Layout';
import { Screen } from '../components/Screen';
import { useCapsuleDetail } from '../hooks/useCapsuleActions';
import type { ScreenProps } from '../navigation/types';

export function CapsuleDetailScreen({
  route,
  navigation,
}: ScreenProps<'CapsuleDetail'>): ReactElement {
  const { capsuleId } = route.params;
  const detail = useCapsuleDetail(capsuleId);
  if (!detail) {
    return (
      <Screen header={<StackHeader />}>
        <EmptyState
          title="This capsule is gone"
          message="It was deleted, or replaced by a backup."
        />
      </Screen>
    );
  }

  const editButton = (
    <IconButton
      icon="pencil"
      label="Edit"
      onPress={() => navigation.navigate('CapsuleEdit', { capsuleId })}
    />
  );
  return (
    <Screen header={<StackHeader action={editButton} />}>
      <Column gap="lg">
        <CapsuleHero capsule={detail.capsule} />
        <CapsuleStatusControls capsule={detail.capsule} />
      </Column>
      <TasteSection {...detail} />
      <RestockSection {...detail} />
      <RecentCupsSection {...detail} />
    </Screen>
  );
}
