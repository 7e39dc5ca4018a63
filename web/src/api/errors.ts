import {isAxiosError} from 'axios';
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
  reset_link_expired: 'This link has expired or was already used.',
  too_many_attempts: 'Too many attempts. Try again later.',
};

/** Returns the API's refusal, or undefined if `error` is anything else. */
export function getRefusal(
  error: unknown,
): Partial<Schemas['ErrorResponse']> | undefined {
  return isAxiosError(error) ? error.response?.data : undefined;
}

/** `messages` adds the texts, by error code, that only one page needs. */
export function getErrorMessage(
  error: unknown,
  messages: Record<string, string> = {},
): string {
  if (isAxiosError(error) && !error.response) {
    return 'Kitcall can’t be reached. Check your connection and try again.';
  }
  const code = getRefusal(error)?.code ?? '';
  return (
    messages[code] ??
    MESSAGES[code] ??
    'Something went wrong. Please try again.'
  );
}
