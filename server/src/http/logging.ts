import type { FastifyServerOptions, LogLevel } from 'fastify';

export interface LogOptions {
  level: LogLevel;
  /** Takes each line of JSON. The default is standard output. */
  stream?: { write(line: string): void };
}

/** E-mail addresses, and whatever is shaped like a sign-in code or a token. */
const PRIVATE = /\S*@\S*|\d{8,}|[\w-]{43,}/g;
const LONGEST_MESSAGE = 500;

/** Drizzle wraps PostgreSQL's error in one that lists the query's parameters. */
export function rootCause(error: Error): Error & { code?: unknown } {
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error.cause;
  return cause instanceof Error ? rootCause(cause) : error;
}

function describeError(error: Error) {
  const { name, code, message, stack = '' } = rootCause(error);
  return {
    type: name,
    code,
    message: String(message).replace(PRIVATE, '[private]').slice(0, LONGEST_MESSAGE),
    stack: (stack.match(/^ +at .*/gm) ?? []).join('\n'),
  };
}

/** A request is logged by its route's pattern, so no id or network address is written down. */
export const loggerOptions = (options: LogOptions): FastifyServerOptions['logger'] => ({
  ...options,
  serializers: {
    req: request => ({ method: request.method, route: request.routeOptions.url }),
    err: describeError,
  },
});
