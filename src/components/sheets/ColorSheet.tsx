import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import ColorPicker, {
  BrightnessSlider,
  HueSlider,
  SaturationSlider,
} from 'reanimated-color-picker';
import * as v from 'valibot';

import { parseHexColor } from '../../domain/colors';
import { hexColorSchema } from '../../domain/inputSchemas';
import type { SheetProps } from '../../hooks/sheetTypes';
import { useSheetDiscardGuard } from '../../hooks/useDiscardGuard';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '../../theme/tokens';
import { Button } from '../Button';
import { CapsuleDrawing } from '../CapsuleDrawing';
import { Field } from '../Field';
import { TextField } from '../TextField';
import { footerStyles, SheetLayout } from './SheetLayout';

const colorFormSchema = v.object({ hex: hexColorSchema });

export function ColorSheet({ params, close, setDirty }: SheetProps<'color'>): ReactElement {
  const { control, handleSubmit, setValue, formState } = useForm({
    defaultValues: { hex: params.color },
    resolver: valibotResolver(colorFormSchema),
  });
  useSheetDiscardGuard(formState.isDirty, setDirty);
  const color = parseHexColor(useWatch({ control, name: 'hex' })) ?? params.color;
  return (
    <SheetLayout
      title="Custom color"
      footer={
        <Button
          label="Use this color"
          style={footerStyles.button}
          onPress={handleSubmit(({ hex }) => close(hex))}
        />
      }
    >
      <ColorPicker
        value={color}
        sliderThickness={MIN_TOUCH_TARGET}
        thumbSize={32}
        boundedThumb
        adaptSpectrum
        style={styles.picker}
        onCompleteJS={({ hex }) =>
          setValue('hex', hex.slice(0, 7).toUpperCase(), {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      >
        {/* Horizontal sliders, because a vertical drag would move the sheet. */}
        <Field label="Hue">
          <HueSlider style={styles.slider} adaptSpectrum={false} />
        </Field>
        <Field label="Saturation">
          <SaturationSlider style={styles.slider} />
        </Field>
        <Field label="Brightness">
          <BrightnessSlider style={styles.slider} />
        </Field>
      </ColorPicker>
      <TextField
        control={control}
        name="hex"
        label="Hex color"
        autoCapitalize="characters"
        autoCorrect={false}
        trailing={<CapsuleDrawing color={color} size={36} />}
      />
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.md },

  slider: { borderRadius: RADII.pill },
});
