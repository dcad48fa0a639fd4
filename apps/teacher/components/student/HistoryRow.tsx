import type { AdjustmentEntry } from '@tasmee/contract';
import { StyleSheet } from 'react-native';
import { useDirectory } from '@/contexts/SessionContext';
import type { HistoryLine } from '@/hooks/data/useHistory';
import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import { isolate } from '@/services/i18n/bidi';
import { staffName } from '@/services/records/people';
import type { StudentFile } from '@/services/records/students';
import { Column, Icon, Inline, Text, type IconName } from '../kit';

const ICONS: Record<AdjustmentEntry['kind'], IconName> = {
  promotion: 'award',
  correction: 'edit-2',
  portion: 'bookmark',
};

export function HistoryRow({ line, student }: { line: HistoryLine; student: StudentFile }) {
  const { t, format, locale } = useText();
  const words = useRecordText();
  const directory = useDirectory();
  const nameOf = (teacherId: string) => staffName(directory, teacherId) ?? t('common.formerTeacher');

  function titleOf({ kind, pages, restart, fromLevelName: from, toLevelName: to }: AdjustmentEntry) {
    if (restart) return t('student.restart', { ayah: words.ayah(restart.from) });
    if (from && to && (kind === 'promotion' || from !== to)) {
      return t(kind === 'promotion' ? 'student.promotion' : 'student.levelChange', { from, to, about: student.gender });
    }
    return t(pages > 0 ? 'student.added' : 'student.takenOff', { amount: format.amount('pages', Math.abs(pages)) });
  }

  function content(): { title: string; details: string[]; icon?: IconName; author: string | false } {
    if ('adjustment' in line) {
      const { adjustment } = line;
      const author = t('student.by', { name: nameOf(adjustment.teacherId) });
      return {
        title: titleOf(adjustment),
        details: [isolate(adjustment.reason, locale)],
        icon: ICONS[adjustment.kind],
        author,
      };
    }
    const { recitation, day, range } = line;
    const { title, detail, reviews } = words.result(recitation, day, student, range);
    const author =
      recitation.teacherId !== directory.teacher.id && t('recitation.heardBy', { name: nameOf(recitation.teacherId) });
    return { title, details: [detail, ...reviews, isolate(recitation.note, locale)], author };
  }

  const { title, details, icon, author } = content();
  return (
    <Column gap={1} style={styles.row}>
      <Text variant="detail" colour="quiet">
        {format.line(format.date(line.date), format.hijri(line.date, directory.facility.hijriOffset), author)}
      </Text>
      <Inline gap={6}>
        {icon && <Icon name={icon} size={16} />}
        <Text variant="strong">{title}</Text>
      </Inline>
      {details.filter(Boolean).map((detail, index) => (
        <Text key={index} variant="detail">
          {detail}
        </Text>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 10 } });
