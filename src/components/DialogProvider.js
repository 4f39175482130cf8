import { createContext, useContext, useMemo, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { useTranslation } from '../i18n/useTranslation.js';

import { Button } from './Button.js';
import { ListRow } from './ListRow.js';
import { Sheet } from './Sheet.js';
import { Text } from './Text.js';

const DialogContext = createContext(null);

function Dialog({ request, onAnswer }) {
  const { t } = useTranslation();
  const { title, message, content, actions, confirmLabel, cancelLabel, isDestructive } = request;
  const dismiss = () => onAnswer(actions ? null : false);
  const footer = (
    <>
      {!actions && (
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => onAnswer(true)}
        />
      )}
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={dismiss} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={dismiss}>
      {Boolean(message) && <Text color="textSecondary">{message}</Text>}
      {content}
      {actions && (
        <View>
          {actions.map(({ value, label, ...row }) => (
            <ListRow
              key={value}
              title={label}
              trailing={null}
              onPress={() => onAnswer(value)}
              {...row}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}

export function DialogProvider({ children }) {
  const [request, setRequest] = useState(null);
  const resolveRef = useRef(null);

  const dialog = useMemo(() => {
    function openDialog(options) {
      Keyboard.dismiss();
      resolveRef.current?.(null);
      setRequest(options);
      return new Promise((resolve) => {
        resolveRef.current = resolve;
      });
    }
    function dismiss() {
      resolveRef.current?.(null);
      setRequest(null);
    }
    return { confirm: openDialog, chooseAction: openDialog, dismiss };
  }, []);

  function answerDialog(answer) {
    resolveRef.current(answer);
    // Closing a task later lets a follow-up dialog reuse the open modal, which iOS requires.
    setTimeout(() => setRequest((current) => (current === request ? null : current)), 0);
  }

  return (
    <DialogContext value={dialog}>
      {children}
      {request && <Dialog request={request} onAnswer={answerDialog} />}
    </DialogContext>
  );
}

/**
 * - `confirm({ title, message, content, confirmLabel, cancelLabel, isDestructive })` resolves to
 *   true when confirmed.
 * - `chooseAction({ title, actions: [{ value, label, subtitle, icon, isDestructive }] })` resolves
 *   to the chosen `value`, or null.
 * - `dismiss()` cancels the open dialog.
 */
export function useDialog() {
  return useContext(DialogContext);
}
