import { router } from 'expo-router';
import { useStudent } from '@/hooks/data/useStudents';
import { useText } from '@/hooks/useText';
import { awaitsAttendance, type Unsent } from '@/services/store/unsent';
import { STATUS_LOOKS } from '../attendance/statuses';
import { Button, Card, Chip, Column, Hairline, Inline, Notice, RoundButton, Text } from '../kit';
import { useShare } from '../shell/useShare';
import { useSaveText } from './useSaveText';
import { useUnsentActions } from './useUnsentActions';

function Record({ entry }: { entry: Unsent }) {
  const lines = useSaveText().content(entry);
  return entry.kind === 'mark' ? (
    <Inline>
      <Text fills>{entry.student.name}</Text>
      <Chip label={lines.join()} {...STATUS_LOOKS[entry.record.status]} />
    </Inline>
  ) : (
    <Column gap={2}>
      <Text>{entry.student.name}</Text>
      {lines.map((line, index) => (
        <Text key={index} variant="detail" colour="quiet">
          {line}
        </Text>
      ))}
    </Column>
  );
}

function Remedies({ save, first }: { save: Unsent[]; first: Unsent }) {
  const { t } = useText();
  const actions = useUnsentActions();
  const student = useStudent(first.student.id);
  const about = first.student.gender;
  const params = `?date=${first.date}` as const;
  const fix = student && {
    label: t('sync.fix'),
    onPress: () =>
      router.push(
        first.kind === 'mark'
          ? `/circle/${student.circleId}/attendance${params}`
          : `/student/${student.id}/recite${params}`,
      ),
  };
  return (
    <Inline wraps>
      {student && awaitsAttendance(first) && (
        <>
          <Button
            compact
            label={t('attendance.arrivedLate', { about })}
            onPress={() => actions.attend(first, 'late')}
          />
          <Button
            compact
            label={t('attendance.markPresent', { about })}
            onPress={() => actions.attend(first, 'present')}
          />
        </>
      )}
      {fix && <Button compact kind="soft" {...fix} />}
      {first.delivery.state === 'refused' ? (
        <>
          <Button compact kind="soft" label={t('sync.retry')} onPress={() => actions.retry(save)} />
          <Button compact kind="danger" label={t('sync.discard')} onPress={() => void actions.discard(save)} />
        </>
      ) : (
        <Button compact kind="soft" label={t('sync.dismiss')} onPress={() => actions.dismiss(save)} />
      )}
    </Inline>
  );
}

/** One save's records that share a state. Records with the same reason are listed together, above it. */
export function SaveCard({ save }: { save: Unsent[] }) {
  const { t } = useText();
  const words = useSaveText();
  const { share } = useShare();
  const first = save[0]!;
  const { state } = first.delivery;
  const { title, day } = words.heading(first);
  const reasons = save.map(words.reason);
  return (
    <Card>
      <Inline>
        <Column fills gap={0}>
          <Text variant="strong">{title}</Text>
          <Text variant="detail" colour="quiet">
            {day}
          </Text>
        </Column>
        <RoundButton
          kind="bare"
          icon="share-2"
          label={t('common.share')}
          onPress={() => share(words.asMessage(save))}
        />
      </Inline>
      <Hairline />
      {[...new Set(reasons)].map((reason) => (
        <Column key={reason} gap={8}>
          {save.map((entry, index) => reasons[index] === reason && <Record key={entry.student.id} entry={entry} />)}
          {!!reason && <Notice tone={state === 'refused' ? 'bad' : 'calm'} text={reason} />}
        </Column>
      ))}
      {state !== 'pending' && <Remedies save={save} first={first} />}
    </Card>
  );
}
