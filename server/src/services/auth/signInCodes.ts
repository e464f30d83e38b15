import { randomInt } from 'node:crypto';
import { type Language, LIMITS } from '@kikir/common';
import type { ServerContext } from '../../context';
import { ApiError } from '../../errors';
import { hashSecret } from '../hash';
import { composeSignInMail } from './signInMail';

interface CodeRequest {
  email: string;
  language: Language;
  /** Undefined when the client has already disconnected. */
  ipAddress: string | undefined;
}

export interface CodeAttempt {
  email: string;
  code: string;
  attemptId?: string;
  ipAddress: string | undefined;
}

const CODE_LIFETIME_MINUTES = 10;
/** Mail can be slow, so a second code does not invalidate the first. */
const VALID_CODE_COUNT = 2;

function generateCode(): string {
  const length = LIMITS.signInCodeLength;
  return String(randomInt(10 ** length)).padStart(length, '0');
}

/** Mails a new code. It never reads `users`, so it cannot reveal whether an account exists. */
export async function sendSignInCode(
  { database, mailer, rateLimiter }: ServerContext,
  { email, language, ipAddress = '' }: CodeRequest,
): Promise<void> {
  await rateLimiter.consume('codeRequestsPerIp', ipAddress);
  await rateLimiter.consume('codeRequestsPerEmail', email);
  await rateLimiter.consume('dailyCodeRequestsPerEmail', email);

  const code = generateCode();
  const { id } = await database.queryRequiredRow<{ id: number }>(
    `INSERT INTO sign_in_codes (email, code_hash, language, expires_at)
     VALUES ($1, $2, $3, now() + make_interval(mins => $4))
     RETURNING id`,
    [email, hashSecret(code), language, CODE_LIFETIME_MINUTES],
  );
  try {
    await mailer.send({
      to: email,
      ...composeSignInMail(language, code, CODE_LIFETIME_MINUTES),
    });
  } catch (error) {
    // An undelivered code must not displace a delivered one.
    await database.execute('DELETE FROM sign_in_codes WHERE id = $1', [id]);
    throw error;
  }
}

/** Consumes the code and returns the language in which it was requested, or throws `wrong_code`. */
export async function redeemSignInCode(
  { database, rateLimiter }: ServerContext,
  { email, code, attemptId, ipAddress = '' }: CodeAttempt,
): Promise<Language> {
  const limits = [
    ['wrongCodesPerIp', ipAddress],
    ['wrongCodesPerEmail', email],
    ['dailyWrongCodesPerEmail', email],
  ] as const;
  // Counting every attempt first and refunding a correct one bounds concurrent guesses too.
  for (const [name, subject] of limits) {
    await rateLimiter.consume(name, subject);
  }

  const redeemedCode = await database.queryRow<{ language: Language }>(
    `UPDATE sign_in_codes SET is_used = true, attempt_id = $3
     WHERE id IN (SELECT id FROM sign_in_codes WHERE email = $1 ORDER BY id DESC LIMIT $4)
       AND code_hash = $2 AND expires_at > now() AND (NOT is_used OR attempt_id = $3)
     RETURNING language`,
    [email, hashSecret(code), attemptId, VALID_CODE_COUNT],
  );
  if (!redeemedCode) {
    throw new ApiError(
      'wrong_code',
      'token: the code is wrong, expired or already used',
    );
  }

  await Promise.all(
    limits.map(([name, subject]) => rateLimiter.refund(name, subject)),
  );
  return redeemedCode.language;
}
