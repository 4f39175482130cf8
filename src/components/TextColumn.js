import { StyleSheet } from 'react-native';

import { useIsTextLarge } from '../hooks/useIsTextLarge.js';

import { Column } from './Layout.js';

/** Fills the free space of a Row with `shouldWrap`. With large text it takes a line of its own. */
export function useTextColumnStyle() {
  return useIsTextLarge() ? styles.ownLine : styles.flexible;
}

export function TextColumn({ style, ...props }) {
  return <Column style={[useTextColumnStyle(), style]} {...props} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  // The rest of the line still holds a chevron.
  ownLine: { flexGrow: 1, flexBasis: '84%' },
});
