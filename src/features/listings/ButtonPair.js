import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button.js';
import { Row } from '../../components/Layout.js';

/** Two Buttons side by side, given their props. They stack when their labels do not fit. */
export function ButtonPair({ secondary, primary }) {
  return (
    <Row align="center" shouldWrap>
      <Button variant="secondary" style={styles.button} {...secondary} />
      <Button style={styles.button} {...primary} />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '40%' } });
