const REASONS_BY_CODE = {
  // Firestore Lite reports a failed fetch as "unknown".
  unknown: 'offline',
  unavailable: 'offline',
  'deadline-exceeded': 'timeout',
  'permission-denied': 'refused',
  unauthenticated: 'refused',
  // The Functions SDK reports a failed fetch as "internal". Handler errors carry details.reason.
  'functions/internal': 'offline',
  'functions/deadline-exceeded': 'timeout',
  'auth/network-request-failed': 'offline',
  // Production sends the first code for a wrong password; the emulator sends the other two.
  'auth/invalid-credential': 'wrong-password',
  'auth/wrong-password': 'wrong-password',
  'auth/user-not-found': 'wrong-password',
  'auth/email-already-in-use': 'email-in-use',
  'auth/invalid-email': 'invalid-email',
  'auth/too-many-requests': 'too-many-attempts',
  'auth/requires-recent-login': 'recent-sign-in-required',
  'auth/weak-password': 'weak-password',
  'auth/password-does-not-meet-requirements': 'weak-password',
  'auth/user-token-expired': 'sign-in-required',
  'auth/user-disabled': 'account-disabled',
};

/** Returns an Error in the shape of a callable's failure, with `details.reason`. */
export function createFailure(reason, message, cause) {
  return Object.assign(new Error(message, { cause }), { details: { reason } });
}

/** Maps any error to the reason that `useFailureMessage` translates. */
export function getFailureReason(error) {
  if (error?.name === 'TimeoutError') {
    return 'timeout';
  }
  return error?.details?.reason ?? REASONS_BY_CODE[error?.code] ?? 'unknown';
}

/** Whether the rules refused the request. The reason "refused" also covers an invalid token. */
export function isPermissionDenied(error) {
  return error.code === 'permission-denied';
}
