import type { WeakPlace, WordMark } from '@tasmee/rules';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { juzOfPage } from '@/services/quran/map';
import { PAGES } from '@/services/quran/text';
import { ScreenFrame } from '../kit';
import { Missing } from '../shell/Missing';
import { Book } from './Book';

interface Props {
  title?: string;
  marks?: readonly WordMark[];
  weak?: readonly WeakPlace[];
  /** Stands below whichever page is open. */
  action?: (page: number) => ReactNode;
}

function Reading({ opening, title, action, ...flags }: Props & { opening: number }) {
  const { t } = useText();
  const [stop, setStop] = useState(opening);
  const page = PAGES[stop]!;
  return (
    <ScreenFrame isList title={title ?? t('page.title')}>
      <Book
        {...flags}
        pages={PAGES}
        stop={stop}
        onStop={setStop}
        detail={t('page.juz', { juz: juzOfPage(page) })}
        bar={action?.(page)}
      />
    </ScreenFrame>
  );
}

/** Opens the page that the route's `number` names, to be read and not marked. */
export function PageScreen(props: Props) {
  const opening = PAGES.indexOf(Number(useLocalSearchParams<{ number: string }>().number));
  return opening < 0 ? <Missing /> : <Reading key={opening} {...props} opening={opening} />;
}
