import { type RefObject, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, TextInput, type View } from 'react-native';

/** Leaves room for an error message below the input. */
const BOTTOM_MARGIN = 32;

interface FocusedInputScroll {
  /** The `onLayout` of the scroll view, whose height changes with the keyboard. */
  handleViewportLayout: (event: LayoutChangeEvent) => void;
  scrollToFocusedInput: () => void;
}

/** Keeps the focused input visible. `content` is the only child of `scrollView`. */
export function useFocusedInputScroll(
  scrollView: RefObject<Pick<ScrollView, 'scrollTo'> | null>,
  content: RefObject<View | null>,
): FocusedInputScroll {
  const viewportHeight = useRef(0);

  function scrollToFocusedInput(): void {
    if (!content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        scrollView.current?.scrollTo({
          y: Math.max(0, top + height + BOTTOM_MARGIN - viewportHeight.current),
        });
      },
    );
  }

  function handleViewportLayout({ nativeEvent }: LayoutChangeEvent): void {
    viewportHeight.current = nativeEvent.layout.height;
    scrollToFocusedInput();
  }

  return { handleViewportLayout, scrollToFocusedInput };
}
