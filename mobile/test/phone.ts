import { randomUUID } from 'node:crypto';
import { lessonAt, nextQuestion } from '@ayah-grove/core/lesson';
import { localDate, SECOND } from '@ayah-grove/core/progress';
import { getVerse } from '@ayah-grove/core/quran';
import { localBilling } from '../../dev/standIns/billing';
import { memoryStorage } from '../../dev/standIns/storage';
import { storedTokens } from '../../dev/standIns/tokens';
import { ApiError } from '../src/api/api';
import { createInboxPush } from '../src/services/inboxPush';
import { createStores } from '../src/store/stores';

const stopped = () => Promise.reject(new Error('The app is no longer running'));

export const sizeOf = (disk: Map<string, string>) =>
  [...disk].reduce((sum, [key, value]) => sum + Buffer.byteLength(key + value), 0);

/** The app's stores on a phone whose disk, network, clock and battery a test controls. */
export class Phone {
  disk = new Map<string, string>();
  keychain = new Map<string, string>();
  zone = 'UTC';
  /** How far the phone's clock is ahead of the true time. */
  skew = 0;
  network: 'up' | 'down' | 'loses replies' = 'up';
  capacity = Infinity;
  unreadable = false;
  /** The app dies, in the middle of whatever it is doing, when this many more writes are done. */
  writesLeft = Infinity;
  calls = [];
  notified = [];
  stores;
  private life = { over: false };
  private stop;

  constructor(
    readonly backend,
    readonly time: { now: number },
  ) {}

  get learner() {
    return this.stores.learner.getState();
  }
  get study() {
    return this.stores.study.getState();
  }
  get account() {
    return this.stores.account.getState();
  }
  get ledger() {
    return this.stores.ledger.getState();
  }
  get dead() {
    return this.life.over;
  }

  /** Starts the app. One that was running is killed, with no chance to save. */
  async launch() {
    this.kill();
    const life = (this.life = { over: false });
    this.writesLeft = Infinity;
    const disk = memoryStorage(this.disk);
    const reading = read => async key => {
      if (this.unreadable) throw new Error('Disk I/O error');
      return read(key);
    };
    const writing = write => async (key, value?) => {
      if ((life.over ||= this.writesLeft-- <= 0)) return stopped();
      if (
        value &&
        this.capacity < Infinity &&
        sizeOf(new Map(this.disk).set(key, value)) > this.capacity
      ) {
        throw new Error('Database or disk is full');
      }
      await write(key, value);
    };
    const granted = async () => 'granted' as const;
    this.stores = createStores({
      api: {
        call: (name, request, token) => (life.over ? stopped() : this.send(name, request, token)),
      },
      tokens: storedTokens(memoryStorage(this.keychain)),
      storage: {
        getItem: reading(disk.getItem),
        getAllKeys: reading(disk.getAllKeys),
        setItem: writing(disk.setItem),
        multiRemove: writing(disk.multiRemove),
      },
      clock: {
        now: () => this.time.now + this.skew,
        monotonic: () => this.time.now,
        timeZone: () => this.zone,
        dateAt: at => localDate(at, this.zone),
      },
      billing: localBilling(undefined, () => this.time.now),
      push: createInboxPush({
        permission: granted,
        askPermission: granted,
        show: async message => void this.notified.push(message),
      }),
      share: { open: async () => undefined },
      network: { onReconnect: () => () => undefined },
      newId: randomUUID,
    });
    this.stop = this.stores.start();
    await this.stores.load();
    return this;
  }

  kill() {
    this.life.over = true;
    this.stop?.();
  }

  private async send(name, request, token) {
    this.calls.push({ name, request, token });
    const { network } = this;
    const reply = network !== 'down' && (await this.backend.api.call(name, request, token));
    if (network !== 'up') throw new ApiError('offline', 'No reply');
    return reply;
  }

  async signIn(email: string) {
    await this.account.requestCode(email);
    await this.account.signIn(email, await this.backend.codeFor(email));
    if (!this.learner.onboarded) this.learner.editProfile({ displayName: email.slice(0, 5) });
    await this.sync();
    return this;
  }

  async sync() {
    await this.stores.sync.getState().run();
    await this.ledger.save();
  }

  beginLesson(surah: number, ayah = 1) {
    return this.study.beginLesson(lessonAt({ surah, ayah }), { type: 'surah', number: surah });
  }

  /** Lets time pass, with a touch every minute. */
  read(seconds: number) {
    for (let left = seconds; left > 0; left -= 60) {
      this.time.now += Math.min(left, 60) * SECOND;
      this.study.touch();
    }
  }

  /** Answers the next questions, five seconds each: `+` rightly and `-` wrongly. */
  answer(pattern: string) {
    for (const sign of pattern) {
      const { run } = this.study.current;
      const question = nextQuestion(run);
      if (!question) return;
      const { surah, ayah, type } = question;
      const mistake = { wordIndex: 0, expected: getVerse(surah, ayah).words[0], given: 'قَالَ' };
      const outcome = {
        surah,
        ayah,
        type,
        correct: sign === '+',
        mistakes: sign === '+' ? [] : [mistake],
      };
      this.read(5);
      this.study.answer(outcome, run.outcomes.length);
    }
  }

  /** Does something on the study screens, and leaves them. */
  async sit(activity: () => void) {
    const leave = this.study.attend();
    activity();
    leave();
    await this.ledger.save();
  }

  /** Plays a lesson to its end: first the pattern, then right answers. */
  async playLesson(surah: number, pattern = '') {
    this.beginLesson(surah);
    await this.sit(() => this.answer(pattern.padEnd(60, '+')));
  }
}
