import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { useUiState } from '../hooks/appContext';
import { useSnackbarOffset } from '../hooks/useLayout';
import { MIN_TOUCH_TARGET, RADII, SHADOWS, SPACING, TAB_BAR_INSET } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const SNACKBAR_HEIGHT = 48;
const SNACKBAR_DURATION_MS = 5000;

export function Snackbar(): ReactElement {
  const styles = useStyles();
  const bottom = useSnackbarOffset();
  const snackbar = useUiState((state) => state.snackbar);
  const hideSnackbar = useUiState((state) => state.hideSnackbar);

  useEffect(() => {
    if (!snackbar) return;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timer = setTimeout(hideSnackbar, SNACKBAR_DURATION_MS);
    return () => clearTimeout(timer);
  }, [snackbar, hideSnackbar]);

  return (
    <View role="status" style={[styles.container, { bottom }]}>
      {snackbar && (
        <View style={styles.snackbar}>
          <Text color="inverseText" style={styles.message}>
            {snackbar.message}
          </Text>
          <View style={styles.actions}>
            {snackbar.actions.map(({ label, onPress }) => (
              <Touchable
                key={label}
                label={label}
                style={styles.action}
                onPress={() => {
                  hideSnackbar();
                  onPress();
                }}
              >
                <Text variant="labelLarge" color="inversePrimary">
                  {label}
                </Text>
              </Touchable>
            ))}
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: 'absolute', left: TAB_BAR_INSET, right: TAB_BAR_INSET },
  snackbar: {
    minHeight: SNACKBAR_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: SHADOWS.floating,
  },
  message: { flexGrow: 1, flexBasis: 130, paddingVertical: SPACING.md },
  actions: { flexDirection: 'row' },
  action: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: 10 },
}));
