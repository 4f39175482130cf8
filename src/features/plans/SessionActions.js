import { useNavigation } from '@react-navigation/native';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Undo from 'lucide-react-native/icons/undo-2';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button.js';
import { Row } from '../../components/Layout.js';
import { useTranslation } from '../../i18n/useTranslation.js';

/** The buttons for a `session` whose `state` is "pending", "missed" or "skipped". */
export function SessionActions({ session, state, actions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (state === 'skipped') {
    return (
      <Button
        variant="secondary"
        icon={Undo}
        label={t('plans.detail.undoSkip')}
        onPress={() => actions.restoreSession(session)}
      />
    );
  }
  return (
    <>
      {state === 'missed' && (
        <Button
          variant="link"
          icon={CalendarSync}
          label={t('plans.detail.move')}
          onPress={() => actions.moveSession(session)}
        />
      )}
      <Row align="center">
        <Button
          variant="secondary"
          label={t('plans.detail.skip')}
          style={styles.skipButton}
          onPress={() => actions.skipSession(session)}
        />
        <Button
          label={t('plans.detail.start')}
          style={styles.startButton}
          onPress={() => navigation.navigate('SessionLogger', { plannedSessionId: session.id })}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ skipButton: { minWidth: 88 }, startButton: { flex: 1 } });
