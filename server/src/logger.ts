import { pino, type Logger } from 'pino';

import type { Config } from './config';

const EMAIL_PATTERN = /[\w.+'-]+@[\w-]+(\.[\w-]+)+/g;

/** SMTP and PostgreSQL errors can quote an e-mail address. */
export function redactEmailAddresses(text: string): string {
  return text.replace(EMAIL_PATTERN, '[redacted]');
}

/** Omits every other property of `error`, because drivers attach row values and recipients to them. */
function serializeError(error: NodeJS.ErrnoException): { code?: string; stack: string } {
  return { code: error.code, stack: redactEmailAddresses(error.stack ?? String(error)) };
}

export function createLogger(level: Config['LOG_LEVEL']): Logger {
  return pino({ level, serializers: { err: serializeError }, redact: { paths: ['req', 'res'], remove: true } });
}
