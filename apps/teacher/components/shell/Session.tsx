import { QueryClientProvider } from '@tanstack/react-query';
import type { Directory } from '@tasmee/contract';
import { SplashScreen, usePathname } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { AccountContext, DirectoryContext, PhoneContext, type FacilityDirectory } from '@/contexts/SessionContext';
import { followStore, queryClient } from '@/hooks/data/queryClient';
import { useWatched } from '@/hooks/data/useWatched';
import { keepSending } from '@/services/chat/threads';
import { askToKeepStorage } from '@/services/device/storage';
import { waitingCode } from '@/services/invite';
import type { Phone } from '@/services/session/phone';
import { starting } from '@/services/session/start';
import { keepInSync } from '@/services/sync/triggers';
import { watched } from '@/services/watched';
import { BannerContext } from '../kit/ScreenFrame';
import { SyncBanner } from '../sync/SyncBanner';
import { Appearance } from './Appearance';
import { Breakdown } from './Breakdown';

const NO_DIRECTORY = watched<Directory | null>(null);

const hasFacility = (directory: Directory | null): directory is FacilityDirectory => !!directory?.facility;

function SignedInState({ phone, children }: { phone: Phone; children: ReactNode }) {
  const account = useWatched(phone.account);
  const directory = useWatched(account?.store.directory ?? NO_DIRECTORY);

  useEffect(() => {
    if (!account) return;
    void askToKeepStorage();
    const stops = [followStore(account.store), keepInSync(account), keepSending(account)];
    return () => stops.forEach((stop) => stop());
  }, [account]);

  const isMember = hasFacility(directory);
  useEffect(() => {
    if (isMember) void waitingCode.set(null);
  }, [isMember]);

  return (
    <AccountContext value={account}>
      <DirectoryContext value={isMember ? directory : null}>
        <BannerContext value={account && <SyncBanner />}>
          <Appearance gender={directory?.teacher.gender}>{children}</Appearance>
        </BannerContext>
      </DirectoryContext>
    </AccountContext>
  );
}

/** A reset link opens in a tab of its own, while the app's tab holds the database. */
function Unstarted({ error, children }: { error: unknown; children: ReactNode }) {
  return usePathname() === '/reset-password' ? <Appearance>{children}</Appearance> : <Breakdown error={error} />;
}

void SplashScreen.preventAutoHideAsync();

/** Opens the phone's database, and provides whoever is signed in there. */
export function Session({ children }: { children: ReactNode }) {
  const [started, setStarted] = useState<Awaited<typeof starting>>();
  useEffect(() => {
    void starting.then(setStarted).then(SplashScreen.hideAsync);
  }, []);

  if (!started) return null;
  return (
    <QueryClientProvider client={queryClient}>
      {started.phone ? (
        <PhoneContext value={started.phone}>
          <SignedInState phone={started.phone}>{children}</SignedInState>
        </PhoneContext>
      ) : (
        <Unstarted error={started.error}>{children}</Unstarted>
      )}
    </QueryClientProvider>
  );
}
