import { createContext, useRef } from 'react';

const MARGIN = 12;

/** A ref that a TextField points at its own view while it has focus. */
export const FocusedFieldContext = createContext({ current: null });

/**
 * Keeps the focused field and its error in view when the keyboard shrinks a ScrollView or the error
 * appears. Provide `focusedFieldRef` through FocusedFieldContext, and call `trackOffset` on scroll.
 */
export function useFocusedFieldScroll() {
  const scrollRef = useRef(null);
  const focusedFieldRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  function revealFocusedField() {
    focusedFieldRef.current?.measureLayout(
      scrollRef.current.getInnerViewRef(),
      (x, y, width, height) => {
        const minOffset = y + height + MARGIN - viewportRef.current.height;
        if (viewportRef.current.offset < minOffset) scrollRef.current?.scrollTo({ y: minOffset });
      },
    );
  }

  return {
    focusedFieldRef,
    trackOffset(offset) {
      viewportRef.current.offset = offset;
    },
    scrollViewProps: {
      ref: scrollRef,
      onContentSizeChange: revealFocusedField,
      onLayout({ nativeEvent }) {
        viewportRef.current.height = nativeEvent.layout.height;
        revealFocusedField();
      },
    },
  };
}
