import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { useFailureMessage } from '../i18n/useFailureMessage.js';

import { useToast } from './ToastProvider.js';

/** `useAsyncAction` that reports a failure in a toast, for an action with no place for an error. */
export function useToastAction(action, namespace) {
  const showToast = useToast();
  const getFailureMessage = useFailureMessage(namespace);
  return useAsyncAction(action, {
    onError: (error) => showToast({ message: getFailureMessage(error), isError: true }),
  });
}
