import { useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

// Leaves room for the field's border and error message.
const BOTTOM_MARGIN = 40;

/**
 * Returns ScrollView props that scroll the focused input into view after the keyboard has
 * shrunk the ScrollView. iOS does not do that for a multiline input.
 */
export function useScrollToFocusedInput(externalRef) {
  const ownRef = useRef(null);
  const scrollRef = externalRef ?? ownRef;
  const offsetRef = useRef(0);

  function scrollToFocusedInput() {
    const input = Keyboard.isVisible() && TextInput.State.currentlyFocusedInput();
    if (!input) {
      return;
    }
    scrollRef.current.getNativeScrollRef().measureInWindow((_x, viewTop, _width, viewHeight) => {
      input.measureInWindow((_inputX, inputTop, _inputWidth, inputHeight) => {
        const overlap = inputTop + inputHeight + BOTTOM_MARGIN - (viewTop + viewHeight);
        if (overlap > 0) {
          scrollRef.current?.scrollTo({ y: offsetRef.current + overlap });
        }
      });
    });
  }

  const onKeyboardShown = useEffectEvent(scrollToFocusedInput);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => onKeyboardShown());
    return () => subscription.remove();
  }, []);

  return {
    ref: scrollRef,
    onLayout: scrollToFocusedInput,
    onScroll: (event) => {
      offsetRef.current = event.nativeEvent.contentOffset.y;
    },
    scrollEventThrottle: 100,
  };
}
