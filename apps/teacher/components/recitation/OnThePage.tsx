import { LIMITS, type Passage, type WordMark } from '@tasmee/rules';
import { StyleSheet } from 'react-native';
import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import type { Part } from '@/services/records/lesson';
import type { Entry } from '@/services/turn/drafts';
import { startOf, withEnd } from '@/services/turn/extents';
import type { Figures } from '@/services/turn/figures';
import type { Task } from '@/services/turn/task';
import { ask, Button, Column, Inline, Notice, ScreenFrame, RoundButton, Text, toast } from '../kit';
import { RecitingPage } from '../page';
import { useLiveFigures } from './useLiveFigures';
import type { useTurnSaving } from './useTurnSaving';

interface Props {
  task: Task;
  range: Passage;
  pages: number | undefined;
  figures: Figures;
  subject: string;
  /** Why the last save did not happen. */
  stopped: string | undefined;
  ending: ReturnType<typeof useTurnSaving>;
  otherParts: Part[];
  onEnter: (entry: Entry) => void;
  onPart: (part: Part) => void;
  onCounters: () => void;
}

/** The open part on the printed page, with all that ends it in one bar. */
export function OnThePage(props: Props) {
  const { task, range, pages, figures, subject, stopped, ending, otherParts, onEnter, onPart, onCounters } = props;
  const { t, format } = useText();
  const words = useRecordText();
  const [lead] = useLiveFigures(task, figures.grade, pages);
  const { name, gender: about } = task.student;

  function mark(marks: WordMark[]) {
    if (marks.length <= LIMITS.wordMarks) onEnter({ marks });
    else toast(t('page.full', { most: LIMITS.wordMarks }), { failed: true });
  }

  async function offerMore() {
    const actions = [
      { label: t('common.save'), act: () => ending.save('close') },
      { label: t('recitation.unprepared', { about }), act: () => ending.save('next', 'unprepared') },
      { label: t('recitation.skip'), act: ending.skip },
      ...otherParts.map((part) => ({ label: words.partName(part), act: () => onPart(part) })),
    ];
    const answers = actions.map(({ label }, index) => ({ label, kind: index > 0 ? ('outline' as const) : undefined }));
    const slips = (['mistakes', 'hesitations'] as const).map((kind) => t(`units.${kind}`, { count: figures[kind] }));
    const answer = await ask({ title: name, text: format.line(...slips), answers });
    if (answer !== null) actions[answer]!.act();
  }

  const bar = (
    <Column gap={6}>
      {stopped && <Notice tone="bad" text={stopped} />}
      <Inline wraps gap={6}>
        <Column gap={0} style={styles.grade} role="group" aria-label={lead!.name} aria-live="polite">
          <Text variant="control" numberOfLines={1}>
            {format.line(lead!.value, lead!.word)}
          </Text>
          {/* The last student's homework lies over the title for a moment. */}
          <Text variant="detail" colour="quiet" numberOfLines={1}>
            {name}
          </Text>
        </Column>
        <Button compact kind="soft" label={t('recitation.repeat')} onPress={() => ending.save('next', 'repeat')} />
        <Button compact label={t('recitation.saveAndNext')} onPress={() => ending.save('next')} />
      </Inline>
    </Column>
  );
  return (
    <ScreenFrame
      isList
      title={name}
      subtitle={format.line(t(`recitation.short_${task.part}`), words.range(range))}
      subject={subject}
      action={
        <Inline gap={0}>
          <RoundButton
            kind="bare"
            icon="more-horizontal"
            label={t('recitation.moreActions')}
            onPress={() => void offerMore()}
          />
          <RoundButton icon="hash" label={t('recitation.useCounters')} onPress={onCounters} />
        </Inline>
      }
    >
      <RecitingPage
        key={subject}
        portion={range}
        direction={startOf(task, range.from, range.to).direction}
        marks={figures.marks}
        weak={task.turn.weakPlaces}
        onMarks={mark}
        onEnd={(to, marks) => onEnter({ extent: withEnd(task, range.from, to), marks })}
        bar={bar}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ grade: { flexGrow: 1, flexBasis: 70, paddingStart: 4 } });
