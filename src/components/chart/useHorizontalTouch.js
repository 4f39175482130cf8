import { useRef } from 'react';

/**
 * Returns View props that call `onTouch(x)` with the finger's offset from the view's left edge.
 * A parent ScrollView can still take the gesture, which calls `onCancel`.
 */
export function useHorizontalTouch({ onTouch, onCancel }) {
  const viewLeftRef = useRef(0);
  return {
    onStartShouldSetResponder: () => true,
    // Returning true from this handler would block the native ScrollView on Android.
    onResponderGrant({ nativeEvent }) {
      viewLeftRef.current = nativeEvent.pageX - nativeEvent.locationX;
      onTouch(nativeEvent.locationX);
    },
    // locationX is relative to another view once the finger leaves this one, so moves use pageX.
    onResponderMove: ({ nativeEvent }) => onTouch(nativeEvent.pageX - viewLeftRef.current),
    onResponderTerminationRequest: () => true,
    onResponderTerminate: onCancel,
  };
}
