import { useCircleState, useStudent } from '@/hooks/data/useStudents';
import { useText } from '@/hooks/useText';
import { standingVersion } from '@/services/records/as-changes';
import { isPending, type Unsent } from '@/services/store/unsent';
import { STATUS_LOOKS } from '../attendance/statuses';
import { Card, Chip, Column, Hairline, Inline, Notice, RoundButton, Text } from '../kit';
import { useShare } from '../shell/useShare';
import { Remedies } from './Remedies';
import { useChangeText } from './useChangeText';
import { oneDayOf, useSaveText } from './useSaveText';

function Lines({ heading, lines }: { heading?: string; lines: string[] }) {
  return (
    <Column gap={2}>
      {!!heading && <Text variant="control">{heading}</Text>}
      {lines.map((line, index) => (
        <Text key={index} variant="detail" colour="quiet">
          {line}
        </Text>
      ))}
    </Column>
  );
}

function BothVersions({ entry: { change, student, circleId } }: { entry: Unsent }) {
  const { t } = useText();
  const linesOf = useChangeText();
  const standing = standingVersion(change, useStudent(student?.id ?? '')?.state, useCircleState(circleId));
  return (
    <Column gap={8}>
      <Lines heading={t('sync.yours')} lines={linesOf(change, student)} />
      {standing && <Lines heading={t('sync.standing')} lines={linesOf(standing, student)} />}
    </Column>
  );
}

/** `label` says whose it is, or of which day, where the entry before it does not. */
function Entry({ entry, label }: { entry: Unsent; label: string }) {
  const { change, student, delivery } = entry;
  const lines = useChangeText()(change, student);
  if (change.type === 'mark' && !change.deleted && delivery.state !== 'superseded') {
    return (
      <Inline>
        <Text fills>{label}</Text>
        <Chip label={lines.join()} {...STATUS_LOOKS[change.status!]} />
      </Inline>
    );
  }
  return (
    <Column gap={2}>
      {!!label && <Text>{label}</Text>}
      {delivery.state === 'superseded' ? <BothVersions entry={entry} /> : <Lines lines={lines} />}
    </Column>
  );
}

/** Entries with the same reason are listed together, above it. */
function Entries({ save }: { save: Unsent[] }) {
  const { format } = useText();
  const reasons = save.map(useSaveText().reason);
  const isOneDay = oneDayOf(save) !== null;
  const labelOf = (entry?: Unsent) =>
    format.line(entry?.student?.name, entry && !isOneDay && format.dayName(entry.change.date));
  return [...new Set(reasons)].map((reason) => (
    <Column key={reason} gap={8}>
      {save
        .filter((_, index) => reasons[index] === reason)
        .map((entry, index, group) => (
          <Entry
            key={entry.key}
            entry={entry}
            label={labelOf(entry) === labelOf(group[index - 1]) ? '' : labelOf(entry)}
          />
        ))}
      {!!reason && <Notice tone={save[0]!.delivery.state === 'refused' ? 'bad' : 'calm'} text={reason} />}
    </Column>
  ));
}

/** One save's changes that share a state. */
export function SaveCard({ save }: { save: Unsent[] }) {
  const { t, format } = useText();
  const words = useSaveText();
  const { share } = useShare();
  const first = save[0]!;
  const day = oneDayOf(save);
  return (
    <Card>
      <Inline>
        <Column fills gap={0}>
          <Text variant="strong">{words.title(first)}</Text>
          {day && (
            <Text variant="detail" colour="quiet">
              {format.dayName(day)}
            </Text>
          )}
        </Column>
        <RoundButton
          kind="bare"
          icon="share-2"
          label={t('common.share')}
          onPress={() => share(words.asMessage(save))}
        />
      </Inline>
      <Hairline />
      {first.resent && isPending(first) ? (
        <Lines heading={first.student?.name} lines={[t('sync.resent', { count: save.length })]} />
      ) : (
        <Entries save={save} />
      )}
      {!isPending(first) && <Remedies save={save} />}
    </Card>
  );
}
