import { createContext, useContext, useRef, useState } from 'react';
import { spacingScale } from '../../theme/tokens';

export const FieldScrollerContext = createContext(null);

/** The nearest scroll offset that shows `field`, or its top if it can't fit. */
export function getScrollOffsetForField(field, viewport) {
  const topAlignedOffset = field.top - spacingScale.md;
  const bottomAlignedOffset =
    field.top + field.height + spacingScale.md - viewport.height;
  const offset = Math.max(viewport.offset, bottomAlignedOffset);
  return Math.max(0, Math.min(offset, topAlignedOffset));
}

/** The scroll view's side of keeping the focused field visible. */
export function useFieldScroller() {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const [viewport] = useState({ offset: 0, height: 0 });
  const [scroller] = useState({ focusedField: null, scrollToField });

  function scrollToField(field) {
    if (viewport.height === 0) {
      return;
    }
    field?.measureLayout(contentRef.current, (left, top, width, height) => {
      const y = getScrollOffsetForField({ top, height }, viewport);
      if (y !== viewport.offset) {
        scrollViewRef.current?.scrollTo({ y });
      }
    });
  }

  const scrollViewProps = {
    ref: scrollViewRef,
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => {
      viewport.offset = nativeEvent.contentOffset.y;
    },
    // The keyboard shrinks the viewport only after the field has the focus.
    onLayout: ({ nativeEvent }) => {
      viewport.height = nativeEvent.layout.height;
      scrollToField(scroller.focusedField);
    },
  };
  return { scroller, scrollViewProps, contentRef };
}

/** The field's side. `frameProps` go on the view that has to stay visible. */
export function useFieldVisibility() {
  const scroller = useContext(FieldScrollerContext);
  const frameRef = useRef(null);

  function scrollIntoView() {
    scroller.scrollToField(frameRef.current);
  }

  function setHasFocus(hasFocus) {
    if (hasFocus) {
      scroller.focusedField = frameRef.current;
      scrollIntoView();
    } else if (scroller.focusedField === frameRef.current) {
      scroller.focusedField = null;
    }
  }

  // A new line of text or an error message makes the field taller.
  function handleLayout() {
    if (scroller.focusedField === frameRef.current) {
      scrollIntoView();
    }
  }

  return {
    frameProps: { ref: frameRef, onLayout: handleLayout },
    scrollIntoView,
    setHasFocus,
  };
}
