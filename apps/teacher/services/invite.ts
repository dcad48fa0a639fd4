import { deviceNotes } from './device/notes';

export interface Invite {
  server: string;
  code: string | null;
}

/** Opens the web app, whose page leads on to the phone app. */
export const inviteLink = ({ server, code }: Invite): string => `${server}/app/invite?code=${code ?? ''}`;

export const phoneAppLink = ({ server, code }: Invite): string =>
  `tasmee://invite?${new URLSearchParams({ server, code: code ?? '' })}`;

/** Reads an invite link, the whole message that it came in, or a bare address. Null unless the server is on https. */
export function readInvite(typed: string): Invite | null {
  const text = typed.replace(/\p{Cf}/gu, '').trim();
  const link = /https?:\/\/\S+/i.exec(text)?.[0] ?? `https://${text}`;
  if (!URL.canParse(link)) return null;
  const { origin, protocol, hostname, searchParams } = new URL(link);
  if (!hostname.includes('.') || (protocol !== 'https:' && !__DEV__)) return null;
  return { server: origin, code: searchParams.get('code') || null };
}

/** The code of the invite last opened, which waits while the teacher signs up. */
export const waitingCode = {
  get: (): string => deviceNotes.get('inviteCode') ?? '',
  set: (code: string | null): Promise<void> => deviceNotes.set('inviteCode', code),
};
