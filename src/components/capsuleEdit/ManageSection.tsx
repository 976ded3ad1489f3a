import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/appContext';
import { useCapsuleActions, useIsArchived } from '../../hooks/useCapsuleActions';
import type { CapsuleSummary } from '../../services/queries/capsules';
import { CardList } from '../Card';
import { IconBadge } from '../IconBadge';
import { ListRow } from '../ListRow';
import { SectionHeader } from '../SectionHeader';

interface ManageSectionProps {
  capsule: CapsuleSummary;
  /** Called before the screen closes because the capsule was deleted. */
  onDeleted: () => void;
}

export function ManageSection({ capsule, onDeleted }: ManageSectionProps): ReactElement {
  const navigation = useAppNavigation();
  const actions = useCapsuleActions(capsule);
  // The form can stay open after archiving, when the user keeps unsaved edits.
  const isArchived = useIsArchived(capsule.id);

  async function archive(): Promise<void> {
    if (await actions.archive()) navigation.popToTop();
  }

  async function remove(): Promise<void> {
    if (!(await actions.remove())) return;
    onDeleted();
    navigation.popToTop();
  }

  return (
    <>
      <SectionHeader title="Done with it?" />
      <CardList>
        {isArchived ? (
          <ListRow
            title="Un-archive"
            label="Un-archive"
            subtitle="Puts it back on Today"
            leading={<IconBadge icon="unarchive" />}
            onPress={actions.unarchive}
          />
        ) : (
          <ListRow
            title="Archive"
            label="Archive"
            subtitle="Takes it off Today and keeps its history"
            leading={<IconBadge icon="archive" />}
            onPress={archive}
          />
        )}
        <ListRow
          title="Delete"
          label="Delete capsule"
          subtitle="Removes it with all its cups and restocks"
          leading={<IconBadge icon="trash" tone="red" />}
          onPress={remove}
        />
      </CardList>
    </>
  );
}
