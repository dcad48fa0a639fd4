import { useEffect, useId } from 'react';
import { useWatched } from '@/hooks/data/useWatched';
import { watched } from '@/services/watched';
import { Dialogs } from './Dialogs';
import { Toasts } from './Toasts';

const hosts = watched<string[]>([]);

/** Toasts and dialogs. A sheet covers all that is under it, so each has its own host, and the last one mounted shows them. */
export function Overlays() {
  const id = useId();
  useEffect(() => {
    hosts.set([...hosts.get(), id]);
    return () => hosts.set(hosts.get().filter((host) => host !== id));
  }, [id]);
  if (useWatched(hosts).at(-1) !== id) return null;
  return (
    <>
      <Toasts />
      <Dialogs />
    </>
  );
}
