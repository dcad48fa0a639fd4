import { startTransition, useEffect, useState } from 'react';

/** Long enough for a frame, and shorter than a thumb takes to start scrolling. */
const OPENING_MS = 150;

/** False while a screen first appears, so that what lies below its edge does not hold it up. */
export function useAfterOpening(): boolean {
  const [open, setOpen] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setOpen(true)), OPENING_MS);
    return () => clearTimeout(timer);
  }, []);
  return open;
}
