import type { RefusalCode } from '@ayah-grove/core/endpoints';
import {
  DISPLAY_NAME_LENGTH,
  GOAL_MINUTES,
  GROUP_LIMITS,
  GROUP_NAME_LENGTH,
  INVITE_CODE_LENGTH,
  SIGN_IN_CODE_LENGTH,
  type InputProblem,
} from '@ayah-grove/core/input';
import { i18next } from './setup';

const LIMITS = {
  displayName: DISPLAY_NAME_LENGTH,
  groupName: GROUP_NAME_LENGTH,
  goal: GOAL_MINUTES,
  groups: GROUP_LIMITS,
  inviteCode: INVITE_CODE_LENGTH,
  signInCode: SIGN_IN_CODE_LENGTH,
};

export const inputMessage = (problem: InputProblem): string =>
  i18next.t(`common.input.${problem}`, LIMITS);

/** A refusal that the learner can act on has its own words. Every other failure reads as offline. */
export function failureMessage(code: RefusalCode | 'offline'): string {
  const unexplained = code === 'invalid_request' || code === 'too_large' || code === 'server_fault';
  return i18next.t(`common.failure.${unexplained ? 'offline' : code}`, LIMITS);
}
