import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { Method } from '../../domain/types';
import { useAppNavigation, useSheets } from '../../hooks/appContext';
import { useLogCup } from '../../hooks/useLogCup';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import type { CapsuleAppearance } from '../CapsulePhoto';
import { CapsuleTile } from '../CapsuleTile';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const LONG_PRESS_DELAY_MS = 400;
const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Choose a method' }];

/** Primitive values only, so that logging a cup re-renders no other tile. */
interface LogTileProps extends CapsuleAppearance {
  id: string;
  name: string;
  defaultMethod: Method;
  stock: number;
  isLow: boolean;
  width: number;
}

export const LogTile = memo(function LogTile(props: LogTileProps): ReactElement {
  const { id, name, defaultMethod, stock, isLow, color, photoUri, width } = props;
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { openSheet } = useSheets();
  const logCup = useLogCup();
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  async function logAndPulse(method?: Method): Promise<void> {
    if (!(await logCup(id, name, method))) return;
    // Reanimated skips the animation under Reduce Motion.
    scale.set(withSequence(withTiming(1.07, { duration: 110 }), withTiming(1, { duration: 180 })));
  }

  async function chooseMethod(): Promise<void> {
    const method = await openSheet('method', { capsuleName: name, defaultMethod });
    if (method) await logAndPulse(method);
  }

  // Its activation cancels the press, so the cup is not logged twice.
  const longPress = Gesture.LongPress()
    .minDuration(LONG_PRESS_DELAY_MS)
    .runOnJS(true)
    .withTestId(`long-press-${id}`)
    .onStart(chooseMethod);

  return (
    <Animated.View style={[{ width }, pulseStyle]}>
      <GestureDetector gesture={longPress} touchAction="pan-y">
        <Touchable
          label={`Log ${name}, ${stock} in stock${isLow ? ', running low' : ''}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={chooseMethod}
          onPress={logAndPulse}
          style={styles.target}
        >
          <CapsuleTile
            name={name}
            color={color}
            photoUri={photoUri}
            stock={stock}
            hasWarning={isLow || stock === 0}
          />
        </Touchable>
      </GestureDetector>
      <Touchable
        label={`Open ${name}`}
        onPress={() => navigation.navigate('CapsuleDetail', { capsuleId: id })}
        style={styles.cornerButton}
      >
        <View style={[styles.cornerIcon, photoUri !== null && styles.cornerIconOnPhoto]}>
          <Icon name="ellipsis" color="mutedText" />
        </View>
      </Touchable>
    </Animated.View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  target: { flexGrow: 1 },
  cornerButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'flex-end',
    padding: SPACING.sm,
  },
  cornerIcon: { paddingHorizontal: 3, paddingVertical: 1, borderRadius: RADII.pill },
  cornerIconOnPhoto: { backgroundColor: colors.inset },
}));
