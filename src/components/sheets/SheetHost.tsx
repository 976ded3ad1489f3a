import { useEffect, useRef, useState, type ComponentType, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useSheets, useStores } from '../../hooks/appContext';
import type { OpenSheet } from '../../hooks/sheetStore';
import type { SheetKind, SheetProps } from '../../hooks/sheetTypes';
import { RADII, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { CapsulePickerSheet } from './CapsulePickerSheet';
import { ColorSheet } from './ColorSheet';
import { CupSheet } from './CupSheet';
import { CurrencySheet } from './CurrencySheet';
import { DateSheet, LogDateSheet } from './DateSheets';
import { DialogSheet, ProgressSheet } from './DialogSheets';
import { MethodSheet } from './MethodSheet';
import { RateSheet } from './RateSheet';
import { RestockSheet } from './RestockSheet';

const SHEETS: { [Kind in SheetKind]: ComponentType<SheetProps<Kind>> } = {
  dialog: DialogSheet,
  progress: ProgressSheet,
  logDate: LogDateSheet,
  date: DateSheet,
  method: MethodSheet,
  cup: CupSheet,
  rate: RateSheet,
  restock: RestockSheet,
  capsulePicker: CapsulePickerSheet,
  color: ColorSheet,
  currency: CurrencySheet,
};

/** Sheets with sliders or wheels, where a touch on them must never count as a swipe to dismiss. */
const SHEETS_WITHOUT_SWIPE: SheetKind[] = ['color', 'cup', 'date'];

/** The time that iOS gets to dismiss the modal before it is presented again. */
const REOPEN_DELAY_MS = 100;

function SheetContent<Kind extends SheetKind>({ sheet }: { sheet: OpenSheet<Kind> }): ReactElement {
  const Content: ComponentType<SheetProps<Kind>> = SHEETS[sheet.kind];
  return <Content params={sheet.params} close={sheet.close} setDirty={sheet.setDirty} />;
}

/** Shows the top of the sheet stack. Lower sheets stay mounted, so that they keep their input. */
export function SheetHost(): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const { dismissSheet } = useSheets();
  const stack = useStore(useStores().sheetStore, (state) => state.stack);
  const actionSheetRef = useRef<ActionSheetRef>(null);
  const [isClosing, setIsClosing] = useState(false);
  const isOpen = stack.length > 0;

  // The last content stays while the modal slides out.
  const [shownStack, setShownStack] = useState(stack);
  if (isOpen && !isClosing && shownStack !== stack) setShownStack(stack);
  const topSheet = shownStack.at(-1);
  const topSheetId = topSheet?.id;

  useEffect(() => {
    if (topSheetId !== undefined) Keyboard.dismiss();
  }, [topSheetId]);

  useEffect(() => {
    const actionSheet = actionSheetRef.current;
    if (isClosing || !actionSheet || isOpen === actionSheet.isOpen()) return;
    if (isOpen) return actionSheet.show();
    // Deferred, so that a sheet that opens in response to the last one reuses the modal.
    const timer = setTimeout(() => {
      setIsClosing(true);
      actionSheet.hide();
    });
    return () => clearTimeout(timer);
  }, [isOpen, isClosing]);

  return (
    <ActionSheet
      ref={actionSheetRef}
      animated={!isMotionReduced}
      gestureEnabled={topSheet !== undefined && !SHEETS_WITHOUT_SWIPE.includes(topSheet.kind)}
      headerAlwaysVisible
      disableElevation
      defaultOverlayOpacity={0.45}
      containerStyle={styles.container}
      indicatorStyle={styles.indicator}
      backdropProps={{ accessible: false, tabIndex: -1 }}
      onRequestClose={() => {
        // The stack decides what closes; the modal follows once the stack is empty.
        void dismissSheet();
        return false;
      }}
      onClose={() => setTimeout(() => setIsClosing(false), REOPEN_DELAY_MS)}
    >
      {shownStack.map((sheet) => (
        <View
          key={sheet.id}
          onAccessibilityEscape={dismissSheet}
          style={[
            styles.sheet,
            sheet.id !== topSheetId && styles.hidden,
            !stack.includes(sheet) && styles.closed,
          ]}
        >
          <SheetContent sheet={sheet} />
        </View>
      ))}
    </ActionSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
    backgroundColor: colors.background,
  },
  indicator: { width: 36, height: 4, marginTop: SPACING.md, backgroundColor: colors.outline },
  sheet: { flexShrink: 1 },
  hidden: { display: 'none' },
  closed: { pointerEvents: 'none' },
}));
