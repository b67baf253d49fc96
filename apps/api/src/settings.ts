import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './operatorError';

function wholeNumber(min: number, max: number): z.ZodCoercedNumber {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
}

function address(protocol: RegExp, example: string): z.ZodURL {
  return z.url({ protocol, error: `must be an address such as ${example}` });
}

/** Fastify would read a count of hops, such as 1, as the address 0.0.0.1. */
function namesProxies(entry: string): boolean {
  const [host = '', size = '1'] = entry.trim().split('/');
  const bits = { 4: 32, 6: 128 }[isIP(host)];
  if (!bits) return /^(loopback|linklocal|uniquelocal)$/.test(entry.trim());
  return isIP(size) === 4 || (/^[1-9]\d*$/.test(size) && Number(size) <= bits);
}

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

/** Each setting is an environment variable of the same name. docs/running.md describes them. */
const settingsSchema = z.object({
  PORT: wholeNumber(0, 65_535).default(4400),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: address(/^https?$/, 'https://shop.example')
    .transform((url) => url.replace(/\/+$/, ''))
    .optional(),
  DATA_DIR: z
    .string()
    .default('.data')
    .transform((path) => resolve(path)),
  BACKUP_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(
      /^postgres(ql)?:\/\//,
      'must be an address such as postgres://user:password@host/database',
    )
    .optional(),
  DATABASE_POOL: wholeNumber(2, 200).default(10),
  PROCESSES: wholeNumber(1, 64).default(1),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example').optional(),
  MAIL_FROM: z.email('must be an email address').optional(),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_CONTACT: z.string().optional(),
  EXPO_PROJECT_ID: z.guid('must be the UUID of an Expo project').optional(),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  EXPO_PUSH_URL: address(/^https?$/, 'https://exp.host').default('https://exp.host'),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(',').every(namesProxies),
      'must be addresses or ranges, such as 10.0.0.0/8, or loopback',
    )
    .optional(),
  RATE_LIMIT: wholeNumber(100, 1_000_000_000).default(3000),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
  DEMO_PASSWORD: z.string().optional(),
});

export type Settings = z.output<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** Reports every bad or missing setting at once. An empty variable counts as unset. */
export function readSettings(
  environment: Environment,
  required: (keyof Settings)[] = [],
): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const parsed = settingsSchema.safeParse(given);
  const problems = [
    ...required.filter((name) => !given[name]).map((name) => `${name} is required`),
    ...(parsed.error?.issues ?? []).map((issue) => `${issue.path.join('.')} ${issue.message}`),
  ];
  if (parsed.success && problems.length === 0) return parsed.data;
  throw new OperatorError(['Check these settings:', ...new Set(problems)].join('\n  '));
}

function publicUrlOf(settings: Settings): string {
  return settings.PUBLIC_URL ?? `http://localhost:${settings.PORT}`;
}

export function senderOf(settings: Settings): string {
  return settings.MAIL_FROM ?? `contact@${new URL(publicUrlOf(settings)).hostname}`;
}
