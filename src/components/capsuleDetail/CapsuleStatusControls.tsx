import type { ReactElement } from 'react';

import { VERDICT_LABELS } from '../../domain/labels';
import { useCapsuleActions } from '../../hooks/useCapsuleActions';
import type { CapsuleSummary } from '../../services/queries/capsules';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { buildChoices, SegmentedControl } from '../Choices';

const VERDICT_CHOICES = buildChoices(['rebuy', 'none', 'skip'], VERDICT_LABELS);

/** The verdict toggle and, for an archived capsule, the way back to Today. */
export function CapsuleStatusControls({ capsule }: { capsule: CapsuleSummary }): ReactElement {
  const { unarchive, changeVerdict } = useCapsuleActions(capsule);
  return (
    <>
      {capsule.status === 'archived' && (
        <Banner
          icon="archive"
          tone="caramel"
          title="Archived"
          message="It is off Today and sends no alerts."
          actions={<Button label="Un-archive" icon="unarchive" isCompact onPress={unarchive} />}
        />
      )}
      <SegmentedControl
        label="Verdict"
        choices={VERDICT_CHOICES}
        value={capsule.verdict}
        onChange={changeVerdict}
        hasCheckMark
      />
    </>
  );
}
