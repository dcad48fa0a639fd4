import { PASSWORD } from '@tasmee/server/testing';
import { circleStateOf } from '../../services/records/judging';
import { saveChanges } from '../../services/records/save';
import { readFiles, readStudent } from '../../services/records/students';
import { Phone } from '../../services/session/phone';
import { openStore } from '../../services/store';
import { openLocalDatabase } from '../../services/store/database';
import { isListed } from '../../services/store/unsent';
import { Disk } from './disk';
import { deliver } from './network';

const THIS_APP = { Phone, openLocalDatabase, readStudent };

/** As in a browser, tokens are stored as they are. */
const unsealed = { seal: async (token) => token, unseal: async (token) => token };

/** The app's real services on a phone whose disk, network and clock a test controls. */
export class Device {
  network = deliver;
  sealer = unsealed;
  /** How far this phone's clock is ahead, in milliseconds. */
  skew = 0;
  /** The first release's code, for a phone that has not been updated. */
  firstApp;
  /** The path of every request so far. */
  readonly calls: string[] = [];
  phone!: Phone;
  database;

  constructor(
    readonly server: { url: string; now: () => number },
    readonly disk = new Disk(),
    readonly utcOffset = 180,
  ) {}

  private get app() {
    return this.firstApp ?? THIS_APP;
  }

  /** Starts the app, ending it first if it runs. */
  async start() {
    this.disk.cutOff();
    const database = (this.database = await this.app.openLocalDatabase(this.disk.connect()));
    const adapter = (request) => {
      if (this.database !== database) return Promise.reject(new Error('The app was closed'));
      this.calls.push(request.url);
      return this.network(request);
    };
    this.phone = await this.app.Phone.open(
      database,
      { serverUrl: this.server.url, locale: () => 'en', adapter },
      { now: () => this.server.now() + this.skew, utcOffset: this.utcOffset },
      this.sealer,
    );
    return this;
  }

  update() {
    this.firstApp = undefined;
    return this.start();
  }

  get account() {
    return this.phone.account.get()!;
  }

  get unsent() {
    return this.account.store.outbox.entries.get().filter(isListed);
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

  /** Saves one change to a student, dated today unless it says otherwise. */
  change(student, type, fields = {}, options?) {
    const change = { type, studentId: student.id, date: this.today, id: crypto.randomUUID(), ...fields };
    if (['enrol', 'edit'].includes(type)) delete change.id;
    return saveChanges(this.account, [change], options);
  }

  changeCircle(circle, type, fields = {}) {
    return saveChanges(this.account, [{ type, circleId: circle.id, date: this.today, ...fields }]);
  }

  async enrol(circle, level, fields = {}, options?) {
    const student = { id: fields.studentId ?? crypto.randomUUID() };
    const plan = { name: 'Newcomer', gender: 'male', planType: 'pages', dailyAmount: 1 };
    await this.change(student, 'enrol', { circleId: circle.id, levelId: level.id, ...plan, ...fields }, options);
    return student;
  }

  mark(student, status, date = this.today) {
    if (this.firstApp) return this.firstApp.saveMarks(this.account, [{ studentId: student.id, date, status }]);
    return this.change(student, 'mark', { date, status });
  }

  recite(student, fields = {}, options?) {
    const lesson = { date: this.today, achievedPages: 1, mistakes: 0, hesitations: 0, ...fields };
    if (this.firstApp) return this.firstApp.saveRecitation(this.account, { studentId: student.id, ...lesson });
    return this.change(student, 'recitation', lesson, options);
  }

  review(student, fields = {}) {
    return this.change(student, 'review', { kind: 'recent', pages: 2, mistakes: 0, hesitations: 0, ...fields });
  }

  file(student) {
    return this.app.readStudent(this.account.store, student.id);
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
    const ids = new Set(store.outbox.entries.get().flatMap(({ student }) => student?.id ?? []));
    for (const { id } of circles) for (const each of await store.replica.idsIn(reading, id)) ids.add(each);
    const files = await readFiles(reading, store, [...ids].sort());
    const contents = {
      directory: store.directory.get(),
      cursor: store.values.get('cursor'),
      unsent: store.outbox.entries.get(),
      circles: Object.fromEntries(circles.map(({ id }) => [id, circleStateOf(store, id)])),
      students: files.map(({ state, standing }) => ({ ...state, standing })),
    };
    return JSON.parse(JSON.stringify(contents));
  });
}

/** The same, read afresh from its disk. */
export const contentsOnDisk = async ({ account: { store, clock } }) =>
  contentsOf(await openStore(store.database, store.teacherId, clock.now()));

/** What a teacher sees of students and circles. */
export async function shownBy({ account }) {
  const { students, circles } = await contentsOf(account.store);
  return { students, circles };
}
