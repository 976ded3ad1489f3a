import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { FrameWidthContext } from '../hooks/useLayout';
import { createThemedStyles } from '../theme/useTheme';

const MAX_FRAME_WIDTH = 520;

/** Centers the app on a wide screen, such as an unfolded phone, and tells layouts its width. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(Math.min(MAX_FRAME_WIDTH, useSafeAreaFrame().width));
  return (
    <View style={styles.background}>
      <View style={styles.frame} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <FrameWidthContext value={width}>{children}</FrameWidthContext>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  frame: { flex: 1, width: '100%', maxWidth: MAX_FRAME_WIDTH },
}));
