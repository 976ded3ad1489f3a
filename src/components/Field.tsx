import type { ReactElement, ReactNode } from 'react';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface FieldProps {
  label: string;
  /** Shown at the end of the label's line, for example "Optional". */
  note?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, note, hint, error, children }: FieldProps): ReactElement {
  useAnnouncement(error);
  const message = error ?? hint;
  return (
    <Column gap="sm">
      <Row gap="sm" isSpread>
        <Text variant="labelLarge">{label}</Text>
        {note !== undefined && (
          <Text variant="bodySmall" color="mutedText">
            {note}
          </Text>
        )}
      </Row>
      {children}
      {message !== undefined && (
        <Text variant="bodySmall" color={error ? 'error' : 'mutedText'}>
          {message}
        </Text>
      )}
    </Column>
  );
}
