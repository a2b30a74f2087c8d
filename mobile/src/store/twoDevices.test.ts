import { applyWork, HOUR, NO_PROGRESS } from '@ayah-grove/core/progress';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { freshAddress } from '../../../server/test/client';
import { startTestServer } from '../../../server/test/testServer';
import { Phone } from '../../test/phone';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const anyStep = fc.record({
  device: fc.constantFrom(0, 1),
  network: fc.constantFrom('up', 'down', 'down', 'loses replies'),
  hoursBefore: fc.constantFrom(0, 0, 5, 23),
  activity: fc.constantFrom('lesson', 'lesson', 'lesson', 'revision', 'know', 'forget'),
  surah: fc.constantFrom(103, 112),
  seconds: fc.constantFrom(0, 250, 600),
  answers: fc.string({ unit: fc.constantFrom('+', '+', '-'), maxLength: 14 }),
  crashAfterWrites: fc.oneof(fc.constant(Infinity), fc.nat(12)),
  /** An earlier request, answered or not, reaches the server again after this step. */
  repeat: fc.option(fc.nat(), { freq: 2 }),
});

/** The real server, and a record of all the work it has taken. */
function watchedBackend() {
  const taken = { sessions: [], marks: new Map(), plans: [] };
  async function call(name, request, token) {
    const reply = await server.api.call(name, request, token);
    if (name === 'sync') {
      const { sessions, marks, plans } = request.body;
      taken.sessions.push(
        ...sessions.filter((_, place) => reply.results[place].status === 'accepted'),
      );
      taken.plans.push(...plans);
      for (const mark of marks) taken.marks.set(mark.id, mark);
    }
    return reply;
  }
  return { api: { call }, codeFor: server.mail.codeFor, taken };
}

async function act(phone: Phone, { activity, surah, seconds, answers }) {
  if (activity === 'know' || activity === 'forget') {
    phone.learner.markKnown([{ type: 'surah', number: surah }], activity === 'know');
    return [];
  }
  if (!(activity === 'lesson' ? phone.beginLesson(surah) : phone.study.beginWeakRevision()))
    return [];
  const earlier = phone.study.current.run.outcomes.length;
  const start = phone.time.now + phone.skew + seconds * 1000;
  await phone.sit(() => {
    phone.read(seconds);
    phone.answer(answers);
  });
  const given = phone.study.current.run.outcomes.slice(earlier);
  return phone.dead
    ? []
    : given.map((outcome, place) => ({ ...outcome, answeredAt: start + 5000 * (place + 1) }));
}

test('two devices and the server end equal to one clean replay, whatever goes wrong', async () => {
  const property = fc.asyncProperty(
    fc.array(anyStep, { minLength: 6, maxLength: 14 }),
    async steps => {
      const backend = watchedBackend();
      const email = freshAddress();
      const newPhone = async () => (await new Phone(backend, server.clock).launch()).signIn(email);
      const phones = [await newPhone(), await newPhone()];
      phones[1].skew = -2 * HOUR;
      phones[1].zone = 'Asia/Tokyo';
      const savedAnswers = [];
      try {
        for (const step of steps) {
          const phone = phones[step.device];
          server.clock.now += step.hoursBefore * HOUR + 1000;
          Object.assign(phone, { network: step.network, writesLeft: step.crashAfterWrites });
          savedAnswers.push(...(await act(phone, step)));
          await phone.sync();
          if (phone.dead) await phone.launch();
          const requests = phones.flatMap(({ calls }) =>
            calls.filter(call => call.name === 'sync'),
          );
          const stale = step.repeat !== null && requests[step.repeat % requests.length];
          if (stale) await backend.api.call('sync', stale.request, stale.token);
        }
        for (const phone of [...phones, ...phones]) {
          Object.assign(phone, { network: 'up', writesLeft: Infinity });
          await (await phone.launch()).sync();
        }
        phones.push(await newPhone());

        const { sessions, marks, plans } = backend.taken;
        const clean = applyWork(NO_PROGRESS, { sessions, marks: [...marks.values()], plans });
        expect(new Set(sessions.map(session => session.id)).size).toBe(sessions.length);
        expect(sessions.flatMap(session => session.answers)).toEqual(
          expect.arrayContaining(savedAnswers.map(answer => expect.objectContaining(answer))),
        );
        for (const { learner } of phones) {
          expect(learner).toMatchObject({ unsent: 0, rejected: [] });
          expect(learner.progress).toEqual(clean);
        }
      } finally {
        for (const phone of phones) phone.kill();
      }
    },
  );
  await fc.assert(property, { endOnFailure: true, seed: 7, numRuns: 20 });
});
