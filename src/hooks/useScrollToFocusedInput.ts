import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type View } from 'react-native';

/** Keeps the focused input's label visible above it. */
const LABEL_CLEARANCE = 48;

interface ScrollRefs {
  scrollRef: RefObject<ScrollView | null>;
  /** For the view that holds all of the scrolling content. */
  contentRef: RefObject<View | null>;
}

/** A sheet shrinks to fit above the keyboard but does not scroll to the input that opened it. */
export function useScrollToFocusedInput(): ScrollRefs {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_x, y) => scrollRef.current?.scrollTo({ y: Math.max(0, y - LABEL_CLEARANCE) }),
        // The input belongs to another sheet of the stack.
        () => undefined,
      );
    });
    return () => subscription.remove();
  }, []);
  return { scrollRef, contentRef };
}
