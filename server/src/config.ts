import { createListParamSchema, SecureUrlSchema } from '@tonkla/domain/schemas/common';
import { z } from 'zod';

const MAX_LIST_LENGTH = 100;
const SecretSchema = z.string().min(32, 'Must have at least 32 characters');
const ProxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'Expected an IP address or CIDR range',
);

const ConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Must start with postgres://'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: SecureUrlSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'Must contain an e-mail address'),
  SESSION_SECRET: SecretSchema,
  OFFICE_KEY: SecretSchema,
  REDIRECT_URIS: createListParamSchema(z.string().trim().pipe(z.url()), MAX_LIST_LENGTH),
  TRUST_PROXY: createListParamSchema(z.string().trim().pipe(ProxyAddressSchema), MAX_LIST_LENGTH).default([]),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

export type Config = z.infer<typeof ConfigSchema>;

/** Throws an error that names every missing or invalid variable of `environment`. An empty value counts as missing. */
export function parseSettings<Settings>(schema: z.ZodType<Settings>, environment: NodeJS.ProcessEnv): Settings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return `  ${name}: ${name in variables ? issue.message : 'Not set'}`;
  });
  throw new Error(`Invalid settings:\n${problems.join('\n')}`);
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  return parseSettings(ConfigSchema, environment);
}
