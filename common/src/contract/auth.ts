import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { foldCase, removeInvisibleCharacters } from '../rules/text';
import { userSchema } from './account';
import {
  createNonBlankTextSchema,
  languageSchema,
  timezoneSchema,
} from './fields';
import { noContentSchema, noInputSchema, type RouteTable } from './route';

/** RFC 5321, section 4.5.3.1.3. */
const MAX_EMAIL_LENGTH = 254;
const MAX_ATTEMPT_ID_LENGTH = 100;

export const emailSchema = z
  .string()
  .overwrite(removeInvisibleCharacters)
  .trim()
  .max(MAX_EMAIL_LENGTH)
  .overwrite(foldCase)
  .pipe(z.email('must be an e-mail address'));

export const signInCodeSchema = z
  .string()
  .overwrite(removeInvisibleCharacters)
  .overwrite(code => code.replace(/\s/g, ''))
  .regex(
    new RegExp(`^\\d{${LIMITS.signInCodeLength}}$`),
    `must be ${LIMITS.signInCodeLength} digits`,
  );

export const authRoutes = {
  requestSignInCode: {
    method: 'post',
    path: '/auth/code',
    access: 'public',
    input: z.object({
      email: emailSchema,
      language: languageSchema.default('en'),
    }),
    output: noContentSchema,
  },
  signIn: {
    method: 'post',
    path: '/auth/signin',
    access: 'public',
    input: z.object({
      provider: z.literal('email'),
      email: emailSchema,
      token: signInCodeSchema,
      timezone: timezoneSchema,
      /** A retry with the same value succeeds although the first request consumed the code. */
      attemptId: createNonBlankTextSchema(MAX_ATTEMPT_ID_LENGTH).optional(),
    }),
    output: z.strictObject({ token: z.string(), user: userSchema }),
  },
  signOut: {
    method: 'post',
    path: '/auth/signout',
    access: 'session',
    input: noInputSchema,
    output: noContentSchema,
  },
} as const satisfies RouteTable;
