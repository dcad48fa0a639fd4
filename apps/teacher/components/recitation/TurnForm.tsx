import { dayIn, isAway, type Day, type Slips } from '@tasmee/rules';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useDirectory } from '@/contexts/SessionContext';
import { useToday } from '@/hooks/data/useToday';
import { useDraft } from '@/hooks/useDraft';
import { useSteady } from '@/hooks/useSteady';
import { useText } from '@/hooks/useText';
import { PARTS, partsOn, type Part } from '@/services/records/lesson';
import type { StudentFile } from '@/services/records/students';
import { turnDraftKey, type Entry, type Extent, type TurnDraft } from '@/services/turn/drafts';
import { sizeOf } from '@/services/turn/extents';
import { entryFor, figuresOf } from '@/services/turn/figures';
import { isPrimer, taskOf } from '@/services/turn/task';
import { Box, Button, Card, Column, Inline, Notice, ScreenFrame, RoundButton, Standby, Text } from '../kit';
import { EndSheet, type End } from './EndSheet';
import { OnThePage } from './OnThePage';
import { PartTab } from './PartTab';
import { PortionFields } from './PortionFields';
import { RangeKeys } from './RangeKeys';
import { SlipCounters } from './SlipCounters';
import { TurnExtras } from './TurnExtras';
import { AwayNotice, PartNotice } from './TurnNotices';
import { usePagePreference } from './usePagePreference';
import { useTurnSaving, type Place } from './useTurnSaving';

/** On a shorter screen the range's keys go below the counters, which must show without scrolling. */
const ROOMY_HEIGHT = 780;

interface Props {
  student: StudentFile;
  students: readonly StudentFile[];
  date: Day;
  part: Part;
  onPlace: (place: Place) => void;
  onHold: (student: StudentFile | null) => void;
}

/** One student's turn. The open part leads, and its counters stay under the same thumb for every part. */
export function TurnForm({ student, students, date, part, onPlace, onHold }: Props) {
  const { t, format, failure } = useText();
  const { facility } = useDirectory();
  const today = useToday();
  const isShort = useWindowDimensions().height < ROOMY_HEIGHT;
  const { id: studentId, name, gender: about } = student;
  const subject = `${studentId} ${part}`;

  // Held here, as the keys change place when a keyboard shortens the screen.
  const [picking, setPicking] = useState<End>();
  const [stop, setStop] = useState<Place & { reason: string }>();
  const stopped = stop?.studentId === studentId && stop.part === part ? stop.reason : undefined;
  const onFailure = (error: unknown) => setStop({ studentId, part, reason: failure(error) });
  const kept = useDraft<TurnDraft>(turnDraftKey(studentId, date), onFailure);

  // The task and its size stay the same through a run of taps on a counter, which then redraws no ayahs.
  const task = useMemo(() => taskOf(student, date, part, facility), [student, date, part, facility]);
  const drafted = kept.draft?.[part];
  const entry = useMemo(() => entryFor(task, drafted), [task, drafted]);
  const extent = entry?.extent;
  const size = useMemo(() => sizeOf(task, extent), [task, extent]);
  const figures = figuresOf(task, entry, size);

  function onStop(place: Place, reason: string) {
    onPlace(place);
    setStop({ ...place, reason });
  }
  const ending = useTurnSaving({ task, students, kept, onPlace, onHold, onStop });
  const [prefersPage, choosePage] = usePagePreference(subject, !!task.saved, onFailure);

  const amend = useSteady((changes: TurnDraft | undefined) => {
    setStop(undefined);
    kept.change(changes && { ...kept.draft, ...changes });
  });
  const enter = useSteady((changes: Entry) => amend({ [part]: { ...entry, ...changes } }));
  const resize = useSteady((next: Extent | undefined) => enter({ extent: next }));
  const count = useSteady(([kind, by]: [keyof Slips, 1 | -1]) => enter({ [kind]: figures.unmarked[kind] + by }));
  const openPart = useSteady((other: Part) => onPlace({ studentId, part: other }));
  const openPage = useSteady(() => choosePage(true));
  const discard = useSteady(() => amend(undefined));
  const remove = useSteady(ending.remove);

  const day = dayIn(student.history.days, date);
  const away = isAway(day);
  const locked = !!task.saved && task.saved.enteredOn !== today;
  const isLive = !locked && figures.outcome === 'passed';
  const range = isLive && !away ? size.portion?.range : null;
  const hasEntry = (each: Part) =>
    !!kept.draft?.[each] && !!entryFor(each === part ? task : taskOf(student, date, each, facility), kept.draft[each]);
  const planned = partsOn(student, date);
  const tabs = PARTS.filter((each) => each === part || planned.includes(each) || hasEntry(each));

  const page = prefersPage && range && (
    <OnThePage
      {...{ task, range, figures, subject, stopped, ending }}
      pages={size.portion?.pages}
      otherParts={tabs.filter((each) => each !== part)}
      onEnter={enter}
      onPart={openPart}
      onCounters={() => choosePage(false)}
    />
  );

  const keys = isLive && !isPrimer(task) && <RangeKeys {...{ task, size }} onExtent={resize} onPick={setPicking} />;
  const footer = (
    <>
      {stopped && <Notice tone="bad" text={stopped} />}
      <Inline>
        <Button fills kind="soft" label={t('common.save')} disabled={away} onPress={() => ending.save('close')} />
        <Button fills label={t('recitation.saveAndNext')} disabled={away} onPress={() => ending.save('next')} />
      </Inline>
    </>
  );
  const counters = (
    <ScreenFrame
      title={t('recitation.title')}
      subtitle={format.dayName(date)}
      action={
        <RoundButton
          icon="user"
          label={t('circle.details', { name })}
          onPress={() => router.push(`/student/${studentId}`)}
        />
      }
      footer={footer}
      subject={subject}
    >
      <Column>
        {away && <AwayNotice student={student} date={date} mark={day.mark!} />}
        <Card kind="lead" style={styles.card}>
          <Text role="heading" aria-level={2} variant="section" colour="leadQuiet">
            {name}
          </Text>
          {tabs.length > 1 && (
            <Inline role="tablist" aria-label={t('recitation.parts')} gap={6} style={styles.tabs}>
              {tabs.map((each) => (
                <PartTab
                  key={each}
                  {...{ student, date }}
                  part={each}
                  isOpen={each === part}
                  extent={kept.draft?.[each]?.extent}
                  isEntered={hasEntry(each)}
                  onOpen={openPart}
                />
              ))}
            </Inline>
          )}
          {(task.saved || !isLive) && (
            <PartNotice {...{ task, size, locked }} outcome={figures.outcome} onEnter={enter} onRemove={remove} />
          )}
          <PortionFields
            {...{ task, extent, size }}
            onExtent={isLive ? resize : null}
            onPage={range ? openPage : null}
          />
          {!isShort && keys}
        </Card>
        {isLive && <SlipCounters task={task} figures={figures} pages={size.portion?.pages} onCount={count} />}
        <Inline wraps>
          {isLive && (
            <>
              <Button
                compact
                fills
                kind="soft"
                icon="repeat"
                label={t('recitation.repeat')}
                disabled={away || !size.portion?.pages}
                onPress={() => ending.save('next', 'repeat')}
              />
              <Button
                compact
                fills
                kind="soft"
                label={t('recitation.unprepared', { about })}
                disabled={away}
                onPress={() => ending.save('next', 'unprepared')}
              />
            </>
          )}
          <Button compact fills kind="soft" icon="skip-forward" label={t('recitation.skip')} onPress={ending.skip} />
        </Inline>
        {isShort && keys}
      </Column>
      <TurnExtras
        {...{ student, date }}
        shownParts={tabs.join()}
        note={kept.draft?.note}
        praise={kept.draft?.praise}
        onAmend={amend}
        onPart={openPart}
        onDiscard={PARTS.some(hasEntry) || kept.draft?.note || kept.draft?.praise ? discard : null}
      />
    </ScreenFrame>
  );
  return (
    <Box style={styles.fills}>
      <Standby shown={!page}>{counters}</Standby>
      {page}
      {picking && (
        <EndSheet end={picking} {...{ task, extent, size }} onExtent={resize} onClose={() => setPicking(undefined)} />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  fills: { flex: 1 },
  card: { padding: 16, gap: 8 },
  tabs: { alignItems: 'stretch' },
});
