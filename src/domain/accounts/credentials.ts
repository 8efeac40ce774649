import * as z from 'zod/mini';
import { lineOfText } from '../text/schemas';
import { ROLES } from './roles';

export const WRONG_CREDENTIALS = 'Incorrect user ID or password';

const USER_ID_RULE = 'Use 3 to 32 letters or digits, with single dots, dashes or underscores between them';
const LONGEST_PASSWORD = 200;
const passwordTooLong = z.maxLength(LONGEST_PASSWORD, `Use at most ${LONGEST_PASSWORD} characters`);

const typedUserId = z.string('Enter a user ID').check(
  z.overwrite((typed) => typed.normalize('NFKC').trim().toLowerCase()),
  z.minLength(1, 'Enter a user ID'),
);

export const userIdSchema = typedUserId.check(z.regex(/^(?=.{3,32}$)[a-z0-9]+([._-][a-z0-9]+)*$/, USER_ID_RULE));

/** Any ID may be tried, so that the answer never tells which ones exist. */
export const signInSchema = z.object({
  user_id: typedUserId.check(z.maxLength(200, WRONG_CREDENTIALS)),
  password: z.string('Enter your password').check(z.minLength(1, 'Enter your password'), passwordTooLong),
});

export const newPasswordSchema = z
  .string('Enter a password')
  .check(z.trim(), z.minLength(10, 'Use at least 10 characters'), passwordTooLong);

export const displayNameSchema = lineOfText(80, 'Enter a name');

export const invitationSchema = z.object({
  user_id: userIdSchema,
  display_name: displayNameSchema,
  role: z.enum(ROLES, 'Choose a role'),
});

export function signInAddress(userId: string): string {
  return `${userId}@org.invalid`;
}
