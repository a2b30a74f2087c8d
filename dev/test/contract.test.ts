import { ROUTES } from '@ayah-grove/core/contract';
import { ENDPOINTS, REFUSALS } from '@ayah-grove/core/endpoints';
import { describe, expect, test } from 'vitest';
import { accountCases } from './accountCases';
import { groupCases } from './groupCases';
import { leaderboardCases } from './leaderboardCases';
import { BACKEND_NAMES, onStage } from './stage';
import { studyCases } from './studyCases';

const CASES = { ...accountCases, ...studyCases, ...groupCases, ...leaderboardCases };

/** These need a wire, a database or a mail server to fail. The server's own tests cover them. */
const FAULTS = ['too_large', 'server_fault', 'mail_unavailable'];

describe.each(BACKEND_NAMES)('%s', backend => {
  const answered = new Set<string>();
  const refusals = new Set(FAULTS);

  for (const [title, act] of Object.entries(CASES)) {
    test(title, () =>
      onStage(backend, act, (name, outcome, reply) => {
        if (outcome !== 'ok') return void refusals.add(outcome);
        expect(reply).toEqual(ROUTES[name].reply.parse(reply));
        answered.add(name);
      }),
    );
  }

  test('the cases above met every route and every refusal', () => {
    expect(answered).toEqual(new Set(Object.keys(ENDPOINTS)));
    expect(refusals).toEqual(new Set(Object.keys(REFUSALS)));
  });
});
