import { PASSWORD } from '@tasmee/server/testing';
import { saveMarks, saveRecitation } from '../../services/records/save';
import { readFiles, readStudent } from '../../services/records/students';
import { Phone } from '../../services/session/phone';
import { openLocalDatabase } from '../../services/store/database';
import { Disk } from './disk';
import { deliver } from './network';

/** The app's real services on a phone whose disk, network and clock a test controls. */
export class Device {
  network = deliver;
  /** How far this phone's clock is ahead, in milliseconds. */
  skew = 0;
  /** The path of every request so far. */
  readonly calls: string[] = [];
  phone!: Phone;
  database;

  constructor(
    readonly server: { url: string; now: () => number },
    readonly disk = new Disk(),
    readonly utcOffset = 180,
  ) {}

  /** Starts the app, ending it first if it runs. */
  async start() {
    this.disk.cutOff();
    const database = (this.database = await openLocalDatabase(this.disk.connect()));
    const adapter = (request) => {
      if (this.database !== database) return Promise.reject(new Error('The app was closed'));
      this.calls.push(request.url);
      return this.network(request);
    };
    this.phone = await Phone.open(
      database,
      { serverUrl: this.server.url, locale: () => 'en', adapter },
      { now: () => this.server.now() + this.skew, utcOffset: this.utcOffset },
    );
    return this;
  }

  get account() {
    return this.phone.account.get()!;
  }

  get unsent() {
    return this.account.store.outbox.entries.get();
  }

  get today() {
    return this.phone.clock.today();
  }

  async signIn({ teacher }) {
    await this.phone.signIn({ email: teacher.email, password: PASSWORD });
    await this.sync();
    return this;
  }

  /** Resolves to the run's failure, or null. */
  trySync() {
    return this.account.syncer.sync();
  }

  async sync() {
    const failure = await this.trySync();
    if (failure) throw failure;
  }

  mark(student, status, date = this.today) {
    return saveMarks(this.account, [{ studentId: student.id, date, status }]);
  }

  recite(student, fields = {}) {
    const lesson = { date: this.today, achievedPages: 1, mistakes: 0, hesitations: 0, ...fields };
    return saveRecitation(this.account, { studentId: student.id, ...lesson });
  }

  file(student) {
    return readStudent(this.account.store, student.id);
  }

  async position(student) {
    return (await this.file(student))!.standing.positionPages;
  }

  /** The day as the teacher sees it. */
  async day(student, date = this.today) {
    return (await this.file(student))!.history.days.find((day) => day.date === date);
  }
}

/** All that screens can read from a store. */
export function contentsOf(store) {
  return store.database.read(async (reading) => {
    const circles = store.directory.get()?.circles ?? [];
    const ids = [];
    for (const { id } of circles) ids.push(...(await store.replica.idsIn(reading, id)));
    return {
      directory: store.directory.get(),
      cursor: store.values.get('cursor'),
      unsent: store.outbox.entries.get(),
      students: await readFiles(reading, store, ids.sort()),
    };
  });
}
