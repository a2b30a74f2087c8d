import { z } from 'zod';

const SHORTEST_SECRET = 32;
const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'silent'] as const;

const whole = (rule: string, min: number, max = Number.MAX_SAFE_INTEGER) =>
  z.coerce.number(rule).int(rule).min(min, rule).max(max, rule);
const positive = whole('must be a whole number above 0', 1);

const list = (rule: string, holds: (item: string) => boolean) =>
  z
    .string()
    .transform(text => text.split(/[\s,]+/).filter(Boolean))
    .refine(items => items.every(holds), rule);

const isOrigin = (text: string): boolean => URL.canParse(text) && new URL(text).origin === text;
const proxy = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const schema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgresql://user:password@host/database'),
  SMTP_URL: z
    .string()
    .refine(
      url => /^smtps?:\/\/./.test(url) && URL.canParse(url),
      'must look like smtps://user:password@host',
    ),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must look like Ayah Grove <hello@example.com>'),
  AUTH_SECRET: z.string().min(SHORTEST_SECRET, `must have at least ${SHORTEST_SECRET} characters`),
  HOST: z.string().default('127.0.0.1'),
  PORT: whole('must be a port number', 0, 65_535).default(3000),
  TRUST_PROXY: list(
    'must list IP addresses or CIDR ranges',
    item => proxy.safeParse(item).success,
  ).optional(),
  CORS_ORIGINS: list('must list origins such as https://example.com', isOrigin).optional(),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
  DATABASE_POOL_SIZE: positive.optional(),
  REQUESTS_PER_MINUTE: positive.optional(),
  CODES_PER_NETWORK: positive.optional(),
});

export type Settings = z.infer<typeof schema>;

/** Throws one error that names every missing or bad setting, and repeats none of their values. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(
    Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const parsed = schema.safeParse(given);
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${given[name] === undefined ? 'is not set' : message}`;
  });
  throw new Error(problems.join('; '));
}
