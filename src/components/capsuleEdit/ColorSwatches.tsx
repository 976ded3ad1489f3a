import type { ReactElement } from 'react';
import { View } from 'react-native';

import { isPresetColor, PRESET_COLORS } from '../../domain/colors';
import { useColorField } from '../../hooks/useCapsuleAppearance';
import type { CapsuleControl } from '../../hooks/useCapsuleForm';
import { getContrastColor } from '../../theme/colors';
import { MIN_TOUCH_TARGET, RADII } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Button } from '../Button';
import { Field } from '../Field';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Touchable } from '../Touchable';

export function ColorSwatches({ control }: { control: CapsuleControl }): ReactElement {
  const styles = useStyles();
  const { color, isUnlocked, setColor, chooseCustomColor } = useColorField(control);
  const swatches = isPresetColor(color)
    ? PRESET_COLORS
    : [...PRESET_COLORS, { name: color, hex: color }];
  return (
    <Field label="Color" note={swatches.find((swatch) => swatch.hex === color)?.name}>
      <Row role="radiogroup" aria-label="Color" isWrapping style={styles.swatches}>
        {swatches.map(({ name, hex }) => (
          <Touchable
            key={hex}
            role="radio"
            label={name}
            aria-checked={hex === color}
            onPress={() => setColor(hex)}
            style={[styles.target, hex === color && styles.selected]}
          >
            <View style={[styles.swatch, { backgroundColor: hex }]}>
              {hex === color && <Icon name="check" size={18} hexColor={getContrastColor(hex)} />}
            </View>
          </Touchable>
        ))}
      </Row>
      <Row>
        <Button
          label="Custom color"
          icon={isUnlocked ? 'palette' : 'lock'}
          variant="neutral"
          isCompact
          onPress={chooseCustomColor}
        />
      </Row>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The negative margin fits eight 44 dp targets into one row of a 390 dp screen.
  swatches: { gap: 0, marginHorizontal: -4 },
  target: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADII.pill,
  },
  selected: { borderColor: colors.primary },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
}));
