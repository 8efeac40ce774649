import { WRONG_CREDENTIALS } from '../../domain/accounts/credentials';
import { Problem } from '../../domain/problem';

const UNREACHABLE = 'Could not reach the server. Check your connection and try again';

const MESSAGES: Record<string, string> = {
  'auth/invalid-credential': WRONG_CREDENTIALS,
  'auth/invalid-email': WRONG_CREDENTIALS,
  'auth/user-disabled': WRONG_CREDENTIALS,
  'auth/user-not-found': WRONG_CREDENTIALS,
  'auth/wrong-password': WRONG_CREDENTIALS,
  'auth/too-many-requests': 'Too many attempts. Try again later',
  'auth/network-request-failed': UNREACHABLE,
  'functions/deadline-exceeded': UNREACHABLE,
  'functions/internal': UNREACHABLE,
  'functions/unavailable': UNREACHABLE,
  'functions/unknown': UNREACHABLE,
  'permission-denied': 'You are not allowed to do this',
  unavailable: UNREACHABLE,
};

interface CodedError {
  code?: unknown;
  message?: string;
  details?: { field?: string };
}

export function isDenied(error: unknown): boolean {
  return (error as CodedError | null)?.code === 'permission-denied';
}

/** Any failure in words for the user. Our own functions already answer in such words. */
export function asProblem(error: unknown): Problem {
  if (error instanceof Problem) return error;
  const { code, message, details } = (error ?? {}) as CodedError;
  const known = MESSAGES[String(code)];
  if (known) return new Problem(known);
  // The SDK appends the HTTP status to a function's message.
  if (String(code).startsWith('functions/') && message)
    return new Problem(message.replace(/ \[\d+\]$/, ''), details?.field);
  return new Problem('Something went wrong. Try again');
}
