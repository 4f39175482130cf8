import { useNavigation } from '@react-navigation/native';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Plus from 'lucide-react-native/icons/plus';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button.js';
import { Row } from '../../components/Layout.js';

/** The actions for the selected `session`, and the next plan when `isNextPlanOffered`. */
export function PlanDetailFooter({ plan, session, state, actions, isNextPlanOffered }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lengthDays, sessionsPerWeek } = plan;
  const editableState = plan.isEditable ? state : null;
  return (
    <>
      {editableState === 'missed' && (
        <Button
          variant="secondary"
          icon={CalendarSync}
          label={t('plans.detail.move')}
          onPress={() => actions.moveSession(session)}
        />
      )}
      {['pending', 'missed'].includes(editableState) && (
        <Row align="stretch">
          <Button
            variant="secondary"
            label={t('plans.detail.skip')}
            onPress={() => actions.skipSession(session)}
          />
          <Button
            label={t('plans.detail.start')}
            style={styles.mainButton}
            onPress={() => navigation.navigate('SessionLogger', { plannedSessionId: session.id })}
          />
        </Row>
      )}
      {editableState === 'skipped' && (
        <Button
          variant="secondary"
          icon={Undo}
          label={t('plans.detail.undoSkip')}
          onPress={() => actions.restoreSession(session)}
        />
      )}
      {isNextPlanOffered && (
        <Button
          icon={Plus}
          label={t('plans.results.nextPlan')}
          onPress={() => navigation.navigate('PlanGenerator', { lengthDays, sessionsPerWeek })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ mainButton: { flex: 1 } });
