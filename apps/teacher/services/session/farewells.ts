import type { Tokens } from '@tasmee/contract';
import { api } from '../api';
import type { Send } from '../api/request';
import type { KeyValues } from '../store/key-values';

/** A sign-in that has ended on this phone, and that its server has yet to hear of. Its id opens nothing. */
interface Farewell {
  serverUrl: string;
  signInId: string;
}

const waitingIn = (values: KeyValues) => values.get<Farewell[]>('farewells') ?? [];

function signInIdOf({ accessToken }: Tokens): string {
  const claims = accessToken.split('.')[1]!.replaceAll('-', '+').replaceAll('_', '/');
  return (JSON.parse(atob(claims)) as { sid: string }).sid;
}

/** The phone's value that has `tellFarewells` end this sign-in too. */
export const withFarewell = (values: KeyValues, session: Tokens & { serverUrl: string }) => ({
  farewells: [...waitingIn(values), { serverUrl: session.serverUrl, signInId: signInIdOf(session) }],
});

/** Whatever fails is left for the next contact. `tokens` are those of a sign-in that has ended just now. */
export async function tellFarewells(values: KeyValues, serverUrl: string, send: Send, tokens?: Tokens): Promise<void> {
  async function tell({ signInId }: Farewell) {
    // A server of the first release knows a sign-in only by its token.
    await api.signOut(
      tokens && signInIdOf(tokens) === signInId ? { refreshToken: tokens.refreshToken } : { signInId },
      send,
    );
    await values.set(
      'farewells',
      waitingIn(values).filter((each) => each.signInId !== signInId),
    );
  }
  for (const farewell of waitingIn(values))
    if (farewell.serverUrl === serverUrl) await Promise.allSettled([tell(farewell)]);
}
