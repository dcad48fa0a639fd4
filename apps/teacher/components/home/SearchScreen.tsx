import type { Student } from '@tasmee/contract';
import { LIMITS } from '@tasmee/rules';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStudentSearch } from '@/hooks/data/useCircles';
import { useCircleStudents } from '@/hooks/data/useStudents';
import { useLabels } from '@/hooks/useLabels';
import { useSteady } from '@/hooks/useSteady';
import { useText } from '@/hooks/useText';
import { percent } from '@/services/i18n/format';
import { Column, FailureNotice, Input, List, ScreenFrame, Row, Sheet, NothingToShow, Waiting } from '../kit';

const TYPING_PAUSE_MS = 200;

/** A head's phone does not hold every circle, so the student opens once theirs has arrived. */
function Opening({ student: { id, name, circleId }, onClose }: { student: Student; onClose: () => void }) {
  const students = useCircleStudents(circleId);
  const arrived = students?.some((each) => each.id === id);
  useEffect(() => {
    if (!arrived) return;
    onClose();
    router.push(`/student/${id}`);
  }, [arrived, id, onClose]);
  return (
    arrived === false && (
      <Sheet title={name} onClose={onClose}>
        <Waiting />
      </Sheet>
    )
  );
}

export function SearchScreen() {
  const { t, format } = useText();
  const labels = useLabels();
  const [typed, setTyped] = useState('');
  const [search, setSearch] = useState('');
  const [opening, setOpening] = useState<Student | null>(null);
  const close = useSteady(() => setOpening(null));
  const { data, error, isFetching, refetch } = useStudentSearch(search);

  useEffect(() => {
    const timer = setTimeout(() => setSearch([...typed.trim()].slice(0, LIMITS.nameLength).join('')), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const nothing =
    isFetching && search ? (
      <Waiting />
    ) : (
      <NothingToShow icon="search" text={t(search ? 'home.nobodyFound' : 'home.searchHint')} />
    );
  return (
    <ScreenFrame isList title={t('home.findStudent')}>
      <List
        data={error ? [] : (data ?? [])}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <Column>
            <Input
              autoFocus
              kind="search"
              label={t('common.name')}
              placeholder={t('common.name')}
              value={typed}
              onChange={setTyped}
            />
            <FailureNotice error={error} onRetry={() => void refetch()} />
          </Column>
        }
        ListEmptyComponent={error ? null : nothing}
        renderItem={({ item }) => (
          <Row
            title={item.name}
            detail={format.line(labels.circle(item.circleId), item.levelName)}
            value={percent(item.progressPct)}
            onPress={() => setOpening(item)}
          />
        )}
      />
      {opening && <Opening student={opening} onClose={close} />}
    </ScreenFrame>
  );
}
