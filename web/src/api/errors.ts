import {ApiError} from '../../../src/services/ApiError';
import type {Schemas} from '../../../src/services/types';

const MESSAGES: Record<string, string> = {
  admin_required: 'Only an admin can do this.',
  already_member: 'This person is already on the team.',
  already_removed:
    'This person was removed. Restore them from the list of removed members.',
  email_already_used:
    'This e-mail already has a Kitcall account, and an account belongs to one workspace. Ask to be invited under another address.',
  invalid_credentials: 'That e-mail and password don’t match.',
  invalid_input: 'Check this value and try again.',
  invitation_expired: 'This invitation no longer works. Ask for a new one.',
  last_admin: 'A workspace needs an admin. Make someone else an admin first.',
  not_found: 'This no longer exists. Someone else may have changed it.',
  offline: 'Kitcall can’t be reached. Check your connection and try again.',
  reset_link_expired: 'This link has expired or was already used.',
  timeout: 'The server took too long to answer. Please try again.',
  too_many_attempts: 'Too many attempts. Try again later.',
};

/** The failure of work that a request left to the server's worker. */
export class JobError extends Error {
  readonly code: string;
  readonly field: string | undefined;

  constructor({code, message, field}: Schemas['ErrorResponse']) {
    super(message);
    this.name = 'JobError';
    this.code = code;
    this.field = field ?? undefined;
  }
}

/** Returns `error` if a request or its job caused it. */
export function getApiError(error: unknown): ApiError | JobError | undefined {
  return error instanceof ApiError || error instanceof JobError
    ? error
    : undefined;
}

/** `messages` adds the texts, by error code, that only one page needs. */
export function getErrorMessage(
  error: unknown,
  messages: Record<string, string> = {},
): string {
  const code = getApiError(error)?.code ?? '';
  return (
    messages[code] ??
    MESSAGES[code] ??
    'Something went wrong. Please try again.'
  );
}
