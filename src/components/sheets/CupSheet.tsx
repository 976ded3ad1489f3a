import type { ReactElement } from 'react';

import { toLocalDate } from '../../domain/calendar';
import { useEnvironment } from '../../hooks/appContext';
import type { SheetProps } from '../../hooks/sheetTypes';
import { useCupForm } from '../../hooks/useCupForm';
import { Button } from '../Button';
import { Field } from '../Field';
import { Row } from '../Layout';
import { MethodChips } from '../MethodChips';
import { InlinePicker } from './InlinePicker';
import { footerStyles, SheetLayout } from './SheetLayout';

export function CupSheet(props: SheetProps<'cup'>): ReactElement {
  const { cup, capsule } = props.params;
  const { formatter } = useEnvironment();
  const form = useCupForm(props);
  return (
    <SheetLayout
      title={capsule.name}
      subtitle={formatter.formatDate(toLocalDate(cup.drankAt), 'longDay')}
      footer={<Button label="Save" style={footerStyles.button} onPress={form.save} />}
    >
      <Row gap="sm" isWrapping>
        <Button label="Rate" icon="star" variant="tonal" isCompact onPress={form.rate} />
        <Button
          label="Delete cup"
          icon="trash"
          variant="destructiveText"
          isCompact
          onPress={form.remove}
        />
      </Row>
      <MethodChips value={form.method} onChange={form.setMethod} />
      <Field label="Time" error={form.timeError}>
        <InlinePicker
          mode="time"
          accessibilityLabel="Time"
          value={new Date(form.drankAt)}
          onChange={form.setTime}
        />
      </Field>
    </SheetLayout>
  );
}
