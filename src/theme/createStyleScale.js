import { StyleSheet } from 'react-native';

/** Returns a style for each key of `tokens`, so that a component builds none while rendering. */
export function createStyleScale(tokens, createStyle) {
  const entries = Object.entries(tokens).map(([name, value]) => [name, createStyle(value)]);
  return StyleSheet.create(Object.fromEntries(entries));
}
