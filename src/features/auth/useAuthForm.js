import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useForm } from '../../hooks/useForm.js';
import { useFailureMessage } from '../../i18n/useFailureMessage.js';
import { getFailureReason } from '../../services/failures.js';

const FIELDS_BY_FAILURE_REASON = {
  'email-in-use': 'email',
  'email-unchanged': 'email',
  'invalid-email': 'email',
  'weak-password': 'password',
  'wrong-password': 'password',
  'wrong-code': 'code',
  'code-expired': 'code',
  'code-locked': 'code',
};

/**
 * A form whose valid values go to `onSubmit`. A failure that concerns one field becomes that
 * field's error, and any other becomes `formError`. Typing clears both.
 * `failureOverrides` replaces the message of a reason.
 */
export function useAuthForm({ schema, initialValues, onSubmit, failureOverrides }) {
  const getFailureMessage = useFailureMessage('auth');
  const form = useForm({ schema, initialValues, namespace: 'auth' });
  const submission = useAsyncAction(onSubmit);
  const reason = submission.error && getFailureReason(submission.error);
  const failureMessage = failureOverrides?.[reason] ?? getFailureMessage(reason);
  const failedField = FIELDS_BY_FAILURE_REASON[reason];

  return {
    values: form.values,
    isPending: submission.isPending,
    formError: failedField in form.values ? null : failureMessage,
    submitValues: submission.run,

    submit() {
      const values = form.validate();
      if (values) {
        submission.run(values);
      }
    },

    clearErrors() {
      form.hideErrors();
      submission.clearError();
    },

    getFieldProps: (name) => ({
      value: form.values[name],
      error: form.getError(name) ?? (name === failedField ? failureMessage : null),
      onChangeText(text) {
        form.setValue(name, text);
        submission.clearError();
      },
    }),
  };
}
