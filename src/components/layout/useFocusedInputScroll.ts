import { useRef, type RefObject } from 'react';
import { TextInput, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { useIsKeyboardVisible } from '../../hooks/app/useIsKeyboardVisible';

interface FocusedInputScroll {
  ref: RefObject<ScrollView | null>;
  onLayout(event: LayoutChangeEvent): void;
}

/** The space kept below the input for its hint or error, in points. */
const INPUT_MARGIN = 48;

/** The props of a scroll view that keeps the focused input in view when the keyboard shortens it. */
export function useFocusedInputScroll(): FocusedInputScroll {
  const scrollRef = useRef<ScrollView>(null);
  const viewportHeightRef = useRef(0);
  const isKeyboardVisible = useIsKeyboardVisible();

  function scrollToFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hasShrunk = layout.height < viewportHeightRef.current;
    viewportHeightRef.current = layout.height;
    if (!hasShrunk || !isKeyboardVisible) return;
    const scrollView = scrollRef.current?.getNativeScrollRef();
    if (!scrollView) return;
    // The measurement fails for an input outside this scroll view, which needs no scrolling.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      scrollView,
      (_left, top, _width, height) => {
        const offset = top + height + INPUT_MARGIN - layout.height;
        if (offset > 0) scrollRef.current?.scrollTo({ y: Math.min(offset, top) });
      },
    );
  }

  return { ref: scrollRef, onLayout: scrollToFocusedInput };
}
