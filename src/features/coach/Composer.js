import { MAX_COACH_MESSAGE_LENGTH } from '@baulkline/domain';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AccentFill } from '../../components/AccentFill.js';
import { Field } from '../../components/Field.js';
import { Icon } from '../../components/Icon.js';
import { Touchable } from '../../components/Touchable.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { colors, MIN_TOUCH_SIZE } from '../../theme/tokens.js';

import { useQuestionDraft } from './useQuestionDraft.js';

const COUNTER_START_LENGTH = 900;

/** The question field. `onSend` receives `{ text, onAccepted }` (see useAskCoach). */
export function Composer({ threadId, placeholder, isBusy, onSend }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { draft, setDraft, clearSentDraft } = useQuestionDraft(threadId);
  const text = draft.trim();
  const excessCount = text.length - MAX_COACH_MESSAGE_LENGTH;

  const sendButton = (
    <Touchable
      label={t('coach.send')}
      isDisabled={text === '' || excessCount > 0 || !isOnline || isBusy}
      style={styles.button}
      onPress={() => onSend({ text, onAccepted: clearSentDraft })}
    >
      <AccentFill style={styles.buttonFill}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.textOnAccent} />
        ) : (
          <Icon icon={ArrowUp} color="textOnAccent" />
        )}
      </AccentFill>
    </Touchable>
  );
  return (
    <Field
      label={t('coach.ask')}
      isLabelHidden
      placeholder={placeholder}
      multiline
      value={draft}
      onChangeText={setDraft}
      hint={text.length >= COUNTER_START_LENGTH && `${text.length} / ${MAX_COACH_MESSAGE_LENGTH}`}
      error={excessCount > 0 ? t('coach.tooLong', { count: excessCount }) : null}
      inputStyle={styles.input}
      trailing={sendButton}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 50, maxHeight: 124, paddingTop: 14, paddingBottom: 14, lineHeight: 22 },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignSelf: 'flex-end',
    marginBottom: 3,
    padding: 3,
  },
  buttonFill: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
});
