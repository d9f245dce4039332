import { omitBy } from 'es-toolkit';
import { z } from 'zod';

import { StartupError } from './StartupError.ts';

type Environment = Record<string, string | undefined>;

/** The settings that every entry point needs. */
export interface Configuration {
  databaseUrl: string;
  host: string;
  port: number;
  publicUrl: string;
  trustedProxies?: string[];
  fileStorageDirectory: string;
}

export interface ProductionConfiguration extends Configuration {
  smtpUrl: string;
  mailFrom: string;
  smsWebhookUrl?: string;
  pushWebhookUrl?: string;
}

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' });

// fetch rejects a URL with credentials, which would otherwise fail only at the first delivery.
const webhookUrlSchema = httpUrlSchema.refine(
  (url) => !/^\w+:\/\/[^/?]*@/.test(url),
  'must not contain USER:PASSWORD@ (put a secret in its path or query)',
);

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must be IP addresses or CIDR ranges, separated by commas',
});

const variablesSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be set to postgres://USER:PASSWORD@HOST:PORT/DATABASE',
  }),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number({ error: 'must be 0-65535' }).int().min(0).max(65_535).default(3000),
  PUBLIC_URL: httpUrlSchema.optional(),
  TRUST_PROXY: z
    .string()
    .transform((addresses) => addresses.split(',').map((address) => address.trim()))
    .pipe(z.array(proxyAddressSchema))
    .optional(),
  FILE_STORAGE_DIRECTORY: z.string().default('data/files'),
});

const productionVariablesSchema = variablesSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be set to an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string({ error: 'must be set to the sender address of sign-in mail' }),
  SMS_WEBHOOK_URL: webhookUrlSchema.optional(),
  PUSH_WEBHOOK_URL: webhookUrlSchema.optional(),
});

/** Reports every invalid variable in one line. An empty variable counts as unset. */
function parseVariables<Variables>(
  schema: z.ZodType<Variables>,
  environment: Environment,
): Variables {
  const result = schema.safeParse(omitBy(environment, (value) => value === ''));
  if (result.success) return result.data;
  const messages = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
  throw new StartupError(`Invalid configuration: ${messages.join('; ')}.`);
}

export function parseConfiguration(environment: Environment): Configuration {
  const variables = parseVariables(variablesSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: (variables.PUBLIC_URL ?? `http://localhost:${variables.PORT}`).replace(/\/$/, ''),
    trustedProxies: variables.TRUST_PROXY,
    fileStorageDirectory: variables.FILE_STORAGE_DIRECTORY,
  };
}

export function parseProductionConfiguration(environment: Environment): ProductionConfiguration {
  const variables = parseVariables(productionVariablesSchema, environment);
  return {
    ...parseConfiguration(environment),
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    smsWebhookUrl: variables.SMS_WEBHOOK_URL,
    pushWebhookUrl: variables.PUSH_WEBHOOK_URL,
  };
}
