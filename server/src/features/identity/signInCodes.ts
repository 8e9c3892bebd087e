import { randomInt } from 'node:crypto';

import type { Language } from '@tonkla/domain/language';
import { normalizeDigits } from '@tonkla/domain/numberInput';
import { addMinutes } from 'date-fns/addMinutes';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/apiError';
import { createHourlyLimit } from '../../http/hourlyLimit';
import { identityMessages, signInMail } from '../../locales/identity';
import { computeKeyedHash } from '../../secrets';

const CODE_LENGTH = 8;
const CODE_LIFETIME_MINUTES = 10;
const MAX_CODES_PER_HOUR = 5;
const MAX_FAILED_ATTEMPTS_PER_HOUR = 10;

interface SignInCodes {
  sendCode(email: string, language: Language): Promise<void>;
  /** Consumes the code, or throws if it is incorrect, used or expired. */
  verifyCode(email: string, typedCode: string): Promise<void>;
}

export function createSignInCodes(context: ServerContext): SignInCodes {
  const { db, clock, config, mailer, logger } = context;
  const codeLimit = createHourlyLimit(context, 'sign-in-code', MAX_CODES_PER_HOUR);
  const attemptLimit = createHourlyLimit(context, 'sign-in-attempt', MAX_FAILED_ATTEMPTS_PER_HOUR);

  function hashCode(email: string, code: string): string {
    return computeKeyedHash(config.SESSION_SECRET, 'sign-in-code', `${email}:${code}`);
  }

  return {
    async sendCode(email, language) {
      await codeLimit.consume(email);
      const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
      await db
        .insertInto('signInCodes')
        .values({ codeHash: hashCode(email, code), expiresAt: addMinutes(clock.now(), CODE_LIFETIME_MINUTES) })
        .execute();

      try {
        await mailer.send({ to: email, ...signInMail[language](code, CODE_LIFETIME_MINUTES) });
      } catch (error) {
        logger.error({ err: error }, 'Sending a sign-in code failed');
        await codeLimit.refund(email);
        throw new ApiError(503, 'mail_unavailable', identityMessages.mailUnavailable);
      }
    },

    async verifyCode(email, typedCode) {
      // Counting before the check keeps simultaneous guesses within the limit.
      await attemptLimit.consume(email);
      const code = normalizeDigits(typedCode).replace(/[\s-]/g, '');
      const { numDeletedRows } = await db
        .deleteFrom('signInCodes')
        .where('codeHash', '=', hashCode(email, code))
        .where('expiresAt', '>', clock.now())
        .executeTakeFirst();
      if (numDeletedRows === 0n) throw new ApiError(422, 'incorrect_code', identityMessages.incorrectCode);
      await attemptLimit.refund(email);
    },
  };
}
