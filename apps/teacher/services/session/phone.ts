import type { SignedIn, Tokens } from '@tasmee/contract';
import type { Locale } from '@tasmee/rules';
import { api } from '../api';
import type { SignInBody, SignUpBody } from '../api/client.generated';
import { createSend, type Connection } from '../api/http';
import type { Send } from '../api/request';
import type { Sealer } from '../device/Sealer';
import { clearStore, openStore, type Store } from '../store';
import type { LocalDatabase } from '../store/database';
import { KeyValues } from '../store/key-values';
import { Clock, type DeviceClock } from '../sync/clock';
import { watched } from '../watched';
import { openAccount, realTokens, type Account } from './account';
import { tellFarewells, withFarewell } from './farewells';

interface KeptSession extends Tokens {
  serverUrl: string;
  teacherId: string;
}

/** A sign-out that is under way. If the app is closed meanwhile, the next start finishes it. */
interface Clearing {
  teacherId: string;
  keepsUnsent: boolean;
}

/** Who is signed in on this phone, and what belongs to the phone itself. */
export class Phone {
  readonly account = watched<Account | null>(null);
  /** For the calls that need no sign-in. */
  readonly send: Send;
  /** The last sign-in's work on the database, which must end before the same teacher's store is opened again. */
  private leaving: Promise<unknown> = Promise.resolve();

  private constructor(
    private readonly database: LocalDatabase,
    private readonly connection: Connection,
    private readonly sealer: Sealer,
    readonly values: KeyValues,
    readonly clock: Clock,
  ) {
    this.send = createSend(connection);
  }

  static async open(
    database: LocalDatabase,
    connection: Connection,
    deviceClock: DeviceClock,
    sealer: Sealer,
  ): Promise<Phone> {
    const values = await KeyValues.load(database, '');
    const phone = new Phone(database, connection, sealer, values, new Clock(values, deviceClock));
    const session = await phone.keptSession();
    if (session?.serverUrl === connection.serverUrl) phone.account.set(await phone.accountOf(session));
    phone.leaving = Promise.allSettled([phone.finishClearing()]);
    void phone.endSignIns();
    return phone;
  }

  async signIn(body: SignInBody): Promise<void> {
    await this.enter(await api.signIn(body, this.send));
  }

  async signUp(body: SignUpBody): Promise<void> {
    await this.enter(await api.signUp({ ...body, locale: this.connection.locale() }, this.send));
  }

  /** Clears all but what the server does not hold, which waits for this same teacher unless the account was deleted. */
  async signOut({ accountDeleted = false } = {}): Promise<void> {
    const account = this.account.get();
    const session = await this.keptSession();
    if (!account || !session) return;
    const clearing: Clearing = { teacherId: session.teacherId, keepsUnsent: !accountDeleted };
    await this.leave(account, { clearing, ...withFarewell(this.values, session) });
    void this.endSignIns(session);
    // A pull still under way would fill the store again.
    this.leaving = this.leaving.then(() => this.finishClearing(account.store));
    await this.leaving;
  }

  /** Tells the server of the sign-outs that it has missed. */
  endSignIns(justEnded?: Tokens): Promise<void> {
    return tellFarewells(this.values, this.connection.serverUrl, this.send, justEnded);
  }

  /** The server words praise in the teacher's language, so it hears of a change at the next sync. */
  async keepLanguage(locale: Locale): Promise<void> {
    await this.values.set('language', locale);
    const account = this.account.get();
    await account?.store.values.set('localeToTell', locale);
    void account?.syncer.sync();
  }

  private async enter(reply: SignedIn) {
    const { accessToken, refreshToken, teacher } = realTokens(reply);
    await this.leave(this.account.get());
    await Promise.allSettled([this.leaving]);
    await this.finishClearing();
    await this.endSignIns();
    const session = { accessToken, refreshToken, teacherId: teacher.id, serverUrl: this.connection.serverUrl };
    const account = await this.accountOf(session);
    await this.values.set('session', await this.sealed(session));
    this.account.set(account);
  }

  private async sealed(session: KeptSession): Promise<KeptSession> {
    const { accessToken, refreshToken } = session;
    return {
      ...session,
      accessToken: await this.sealer.seal(accessToken),
      refreshToken: await this.sealer.seal(refreshToken),
    };
  }

  /** Null also where the database was copied from another phone, whose key sealed the tokens. */
  private async keptSession(): Promise<KeptSession | null> {
    const kept = this.values.get<KeptSession>('session');
    if (!kept) return null;
    const [accessToken, refreshToken] = await Promise.all(
      [kept.accessToken, kept.refreshToken].map((token) => this.sealer.unseal(token)),
    );
    return accessToken && refreshToken ? { ...kept, accessToken, refreshToken } : null;
  }

  private async finishClearing(opened?: Store) {
    const clearing = this.values.get<Clearing>('clearing');
    if (!clearing) return;
    const store = opened ?? (await openStore(this.database, clearing.teacherId, this.clock.now()));
    await clearStore(store, clearing.keepsUnsent);
    await this.values.set('clearing', undefined);
  }

  private async leave(account: Account | null, alsoKept: Record<string, unknown> = {}) {
    if (!account || this.account.get() !== account) return;
    await this.values.setAll({ ...alsoKept, session: undefined });
    this.leaving = account.syncer.stop();
    this.account.set(null);
  }

  private async accountOf(session: KeptSession): Promise<Account> {
    const store = await openStore(this.database, session.teacherId, this.clock.now());
    const account = openAccount(session, store, this.clock, this.connection, {
      keep: (tokens) =>
        this.database.write(async (tx) => {
          const stillIn = this.account.get() === account && this.values.get('session') !== undefined;
          if (stillIn) await this.values.setIn(tx, 'session', await this.sealed({ ...session, ...tokens }));
        }),
      // The store stays: a restore from backup also ends sign-ins, and then this phone may hold the only copy.
      expire: () => this.leave(account),
    });
    return account;
  }
}
