import { onTestFinished } from 'vitest';
import { NOON } from '../../core/test/study';
import { createMemoryBackend } from '../../dev/memoryApi';
import { Phone } from './phone';

export const AMINA = 'amina@example.org';
export const BILAL = 'bilal@example.org';

/** An in-memory backend, the true time, and a phone on which Amina is signed in. */
export async function startWorld(now = NOON) {
  const time = { now };
  const backend = createMemoryBackend({ now: () => time.now });
  async function newPhone(email: string) {
    const phone = await new Phone(backend, time).launch();
    onTestFinished(() => phone.kill());
    return phone.signIn(email);
  }
  return { time, backend, newPhone, phone: await newPhone(AMINA) };
}
