import type { Refusal } from '@ayah-grove/core/contract';
import { REFUSALS, type RefusalCode } from '@ayah-grove/core/endpoints';
import { GROUP_LIMITS } from '@ayah-grove/core/input';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

// For whoever reads a reply by hand. The app words each code itself.
const MESSAGES: Record<RefusalCode, string> = {
  invalid_request: 'The request is malformed',
  wrong_code: 'That is not the code that was sent',
  expired_code: 'That code no longer works. Ask for a new one',
  self_nudge: 'You cannot nudge yourself',
  invalid_receipt: 'The receipt shows no current purchase',
  unauthorised: 'Sign in first',
  owner_only: 'Only the owner of the group can do that',
  not_found: 'Not found',
  invite_not_found: 'Code not found',
  group_full: `A group holds at most ${GROUP_LIMITS.members} members`,
  too_many_groups: `You can be in at most ${GROUP_LIMITS.perUser} groups`,
  already_nudged: 'You have already nudged this member today',
  receipt_taken: 'That purchase belongs to another account',
  too_large: 'The request is too large',
  too_many_tries: 'Too many tries. Wait, then try again',
  server_fault: 'The server failed. Try again',
  mail_unavailable: 'The code could not be mailed. Try again',
};

/** Thrown to refuse a call. Inside a transaction it also undoes the writes so far. */
export class Refused extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string = MESSAGES[code],
  ) {
    super(message);
  }
}

function refusalFor(error: FastifyError): Refused {
  if (error instanceof Refused) return error;
  const [issue] = error.validation ?? [];
  if (issue) {
    const place = `${error.validationContext}${issue.instancePath}`.replace(/\/$/, '');
    return new Refused('invalid_request', `${issue.message} (${place})`);
  }
  const { statusCode = REFUSALS.server_fault } = error;
  if (statusCode === REFUSALS.too_large) return new Refused('too_large');
  if (statusCode === REFUSALS.too_many_tries) return new Refused('too_many_tries');
  // A fault's own message can hold SQL and its parameters, so it never leaves the server.
  return statusCode >= REFUSALS.server_fault
    ? new Refused('server_fault')
    : new Refused('invalid_request', error.message);
}

export function answerFailure(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message } = refusalFor(error);
  if (code === 'server_fault') request.log.error({ err: error }, 'request failed');
  void reply.code(REFUSALS[code]).send({ code, message } satisfies Refusal);
}
