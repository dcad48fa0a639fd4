import type { Directory, Facility } from '@tasmee/contract';
import { createContext, use, type Context } from 'react';
import type { Account } from '@/services/session/account';
import type { Phone } from '@/services/session/phone';

export type FacilityDirectory = Directory & { facility: Facility };

// Each route group's layout provides one more of these, and shows its screens only while it can.
export const PhoneContext = createContext<Phone | null>(null);
export const AccountContext = createContext<Account | null>(null);
export const DirectoryContext = createContext<FacilityDirectory | null>(null);

function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (!value) throw new Error('This screen is outside the route group that it needs');
  return value;
}

export const usePhone = (): Phone => useProvided(PhoneContext);

/** The current sign-in. For screens under `(member)` and `(account)`. */
export const useAccount = (): Account => useProvided(AccountContext);

/** The teacher, facility, staff, branches, levels and circles, as last pulled. For screens under `(member)`. */
export const useDirectory = (): FacilityDirectory => useProvided(DirectoryContext);
