import { Redirect } from 'expo-router';
import { use } from 'react';
import { AccountContext, DirectoryContext, useAccount } from '@/contexts/SessionContext';
import { useSyncStatus } from '@/hooks/data/useSync';
import { useWatched } from '@/hooks/data/useWatched';
import { Emblem, FailureNotice, ScreenFrame, Waiting } from '../kit';
import { SignOutButton } from '../settings/SignOut';
import { AskingDate } from '../sync/AskingDate';
import { Screens } from './Screens';

export const SignedOutScreens = () => (use(AccountContext) ? <Redirect href="/" /> : <Screens />);

export const AccountScreens = () => (use(AccountContext) ? <Screens /> : <Redirect href="/sign-in" />);

function AwaitingFacility() {
  const { store, syncer } = useAccount();
  const { failure } = useSyncStatus();
  if (useWatched(store.directory)) return <Redirect href="/join" />;
  return (
    <ScreenFrame kind="first" title="" footer={failure && <SignOutButton />}>
      <Emblem />
      {failure ? <FailureNotice error={failure} onRetry={() => void syncer.sync()} /> : <Waiting />}
    </ScreenFrame>
  );
}

export function MemberScreens() {
  const account = use(AccountContext);
  const directory = use(DirectoryContext);
  if (!account) return <Redirect href="/sign-in" />;
  return directory ? (
    <AskingDate>
      <Screens />
    </AskingDate>
  ) : (
    <AwaitingFacility />
  );
}
