import { useState } from 'react';
import { useAccount } from '@/contexts/SessionContext';

const KEY = 'followsOnPage';

/**
 * Whether the part that `subject` names shows on the page. The teacher's last choice holds for the parts that follow,
 * but one that is `saved` opens on its summary.
 */
export function usePagePreference(subject: string, saved: boolean, onFailure: (error: unknown) => void) {
  const { values } = useAccount().store;
  const [choice, setChoice] = useState(() => ({ onPage: values.get<boolean>(KEY) ?? false, subject: '' }));
  function choose(onPage: boolean) {
    setChoice({ onPage, subject });
    values.setAtOnce(KEY, onPage).catch(onFailure);
  }
  return [choice.onPage && (!saved || choice.subject === subject), choose] as const;
}
