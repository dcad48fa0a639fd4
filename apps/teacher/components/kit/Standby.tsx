import type { ReactNode } from 'react';

/** What is likely to be shown next. A phone draws it only then. */
export const Standby = ({ shown, children }: { shown: boolean; children: ReactNode }) => (shown ? children : null);
