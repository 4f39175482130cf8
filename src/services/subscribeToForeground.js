import { AppState } from 'react-native';

/** Calls `listener` each time that the app returns to the foreground. Returns an unsubscribe. */
export function subscribeToForeground(listener) {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}
