import { useMutation } from '@tanstack/react-query';
import type { Circle, RosterResult } from '@tasmee/contract';
import { LIMITS, type Gender } from '@tasmee/rules';
import { useListPreview } from '@/hooks/data/useRoster';
import { useText } from '@/hooks/useText';
import { pickFile } from '@/services/device/files';
import { copiedText } from '@/services/device/share';
import { Refused } from '@/services/failures';
import { Button, FailureNotice, Field, LeaveGuard, ScreenFrame, Section, Text, useLeaving } from '../kit';

interface Props {
  circle: Circle;
  about: Gender;
  names: string;
  onNames: (names: string) => void;
  onRead: (list: RosterResult) => void;
}

export function ListSource({ circle, about, names, onNames, onRead }: Props) {
  const { t, problem } = useText();
  const leaving = useLeaving();
  const preview = useListPreview(circle.id);
  const refused = (message: string) => new Refused({ code: 'invalid', message }, 400);

  const sources = {
    typed: () => Promise.resolve(names),
    async clipboard() {
      const copied = await copiedText();
      if (!copied.trim()) throw refused(t('roster.nothingCopied'));
      const all = names.trim() ? `${names.trimEnd()}\n${copied}` : copied;
      onNames(all);
      return all;
    },
    async file() {
      const file = await pickFile();
      if (file && file.size > LIMITS.rosterBytes) throw refused(problem('roster_file_size'));
      return file && file.read();
    },
  };
  const reading = useMutation({
    async mutationFn(source: keyof typeof sources) {
      const list = await sources[source]();
      if (list !== null) onRead(await preview.mutateAsync(list));
    },
  });
  const readsFrom = (source: keyof typeof sources) => ({
    busy: reading.isPending && reading.variables === source,
    onPress: () => reading.mutate(source),
  });

  const footer = (
    <>
      <FailureNotice error={reading.error} />
      <Button label={t('roster.preview')} {...readsFrom('typed')} />
    </>
  );
  return (
    <ScreenFrame title={t('roster.addMany', { about })} subtitle={circle.name} footer={footer}>
      <LeaveGuard dirty={names.trim() !== ''} leaving={leaving} />
      <Field
        kind="list"
        label={t('roster.names')}
        hint={t('roster.namesHint', { about })}
        value={names}
        onChange={onNames}
      />
      <Button kind="soft" icon="clipboard" label={t('roster.paste')} {...readsFrom('clipboard')} />
      <Section title={t('roster.fromFile')}>
        <Button kind="soft" icon="file-text" label={t('roster.chooseFile')} {...readsFrom('file')} />
        <Text variant="detail" colour="quiet">
          {t('roster.fileHint')}
        </Text>
      </Section>
    </ScreenFrame>
  );
}
