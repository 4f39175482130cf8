import { useRef } from 'react';

import { EmailField } from './EmailField.js';
import { PasswordField } from './PasswordField.js';

/** An e-mail and a password field that a password manager fills together. */
export function CredentialFields({ emailProps, passwordProps }) {
  const passwordRef = useRef(null);
  return (
    <>
      <EmailField
        textContentType="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current.focus()}
        {...emailProps}
      />
      <PasswordField ref={passwordRef} {...passwordProps} />
    </>
  );
}
