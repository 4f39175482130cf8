import { validateFields } from '@baulkline/domain';
import { useState } from 'react';

import { useIssueMessage } from '../i18n/useIssueMessage.js';

/**
 * Validates `values` with a domain schema. Errors appear after the first `validate()`, which
 * returns the schema's output or null, and then follow the typing.
 */
export function useValidation({ schema, values, namespace }) {
  const getIssueMessage = useIssueMessage(namespace);
  const [shouldShowErrors, setShouldShowErrors] = useState(false);
  const { output, issues } = validateFields(schema, values);
  return {
    hasErrors: shouldShowErrors && output === null,
    getError: (path) => (shouldShowErrors && issues[path] ? getIssueMessage(issues[path]) : null),
    hideErrors: () => setShouldShowErrors(false),
    validate() {
      setShouldShowErrors(output === null);
      return output;
    },
  };
}

/** `useValidation` with its own state. `getFieldProps(name)` binds a Field or a Stepper. */
export function useForm({ schema, initialValues, namespace }) {
  const [firstValues] = useState(initialValues);
  const [values, setValues] = useState(firstValues);
  const validation = useValidation({ schema, values, namespace });
  const setValue = (name, value) => setValues((current) => ({ ...current, [name]: value }));
  return {
    ...validation,
    values,
    setValue,
    setValues,
    isDirty: Object.keys(values).some((name) => values[name] !== firstValues[name]),
    getFieldProps: (name) => ({
      value: values[name],
      onChangeText: (text) => setValue(name, text),
      error: validation.getError(name),
    }),
  };
}
