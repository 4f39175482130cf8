import { useRef, useState } from 'react';

/**
 * Returns `[touchX, responderProps]`: the last touch's offset from the left of the view that
 * takes the props, or null. A parent ScrollView can still take the gesture, which clears it.
 */
export function useTouchX() {
  const [touchX, setTouchX] = useState(null);
  const viewLeftRef = useRef(0);
  const responderProps = {
    onStartShouldSetResponder: () => true,
    // Returning true from this handler would block the native ScrollView on Android.
    onResponderGrant({ nativeEvent }) {
      viewLeftRef.current = nativeEvent.pageX - nativeEvent.locationX;
      setTouchX(nativeEvent.locationX);
    },
    // locationX is relative to another view once the finger leaves this one, so moves use pageX.
    onResponderMove: ({ nativeEvent }) => setTouchX(nativeEvent.pageX - viewLeftRef.current),
    onResponderTerminationRequest: () => true,
    onResponderTerminate: () => setTouchX(null),
  };
  return [touchX, responderProps];
}
