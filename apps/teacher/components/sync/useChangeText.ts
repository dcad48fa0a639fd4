import type { Change, Details, Passage, RecitationChange, ReviewChange } from '@tasmee/rules';
import { useAccount } from '@/contexts/SessionContext';
import { useWatched } from '@/hooks/data/useWatched';
import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import { isolate } from '@/services/i18n/bidi';
import type { PartRecord } from '@/services/records/lesson';
import type { NamedStudent } from '@/services/store/unsent';

type Line = string | false | null | undefined;

/** What any change says, a line for each thing. It needs nothing of the student, who may be out of reach. */
export function useChangeText(): (change: Change, student: NamedStudent | null) => string[] {
  const { t, format, locale } = useText();
  const words = useRecordText();
  const directory = useWatched(useAccount().store.directory);

  const nameIn = (list: { id: string; name: string }[] = [], id?: string) => list.find((each) => each.id === id)?.name;
  const told = (key: Parameters<typeof t>[0], value: Line) => value && t(key, { value });
  const ranges = (list: readonly Passage[] = []) => format.list(list.map(words.range));
  const signed = (pages = 0) =>
    pages !== 0 &&
    t(pages > 0 ? 'sync.pagesAdded' : 'sync.pagesTakenOff', { value: words.reviewPages(Math.abs(pages)) });

  function hearing(change: RecitationChange | ReviewChange, student: NamedStudent): Line[] {
    const part = words.partName(change.type === 'review' ? change.kind : 'lesson');
    if (change.deleted) return [`${part}: ${t('sync.removed')}`];
    // The outbox holds every record whole.
    const { title, detail } = words.result(change as unknown as PartRecord, undefined, student);
    const { mistakes, hesitations } = change;
    return [
      `${part}: ${format.line(title, detail)}`,
      mistakes + hesitations > 0 && t('sync.slips', { mistakes, hesitations }),
      change.type === 'recitation' && change.note && isolate(change.note, locale),
    ];
  }

  function details(fields: Partial<Details>, { gender: about }: NamedStudent): Line[] {
    const { status, gender, planType, dailyAmount, reviewOnly, reviewPlan } = fields;
    const orNone = (text: string | undefined) => (text === '' ? t('common.none') : text);
    return [
      status && t(status === 'archived' ? 'sync.archived' : 'sync.restored', { about }),
      told('sync.nameIs', fields.name),
      gender && t(`common.${gender}`),
      told('sync.circleIs', nameIn(directory?.circles, fields.circleId)),
      told('sync.parentIs', orNone(fields.parentName)),
      told('sync.contactIs', orNone(fields.parentContact)),
      told('sync.planIs', planType && !!dailyAmount && format.amount(planType, dailyAmount)),
      reviewOnly !== undefined && t(reviewOnly ? 'circle.reviewOnly' : 'sync.reviewOnlyOff'),
      reviewPlan &&
        t('sync.reviewPlanIs', {
          recent: words.reviewPages(reviewPlan.recentPages),
          older: words.reviewPages(reviewPlan.olderPages),
        }),
    ];
  }

  function linesOf(change: Change, student: NamedStudent): Line[] {
    switch (change.type) {
      case 'mark':
        return [change.deleted ? t('sync.markCleared') : t(`attendance.${change.status!}`, { about: student.gender })];
      case 'recitation':
      case 'review':
        return hearing(change, student);
      case 'enrol': {
        const { planType, dailyAmount, parentName, parentContact } = change;
        const parent = { ...(parentName && { parentName }), ...(parentContact && { parentContact }) };
        return [
          told('sync.levelIs', nameIn(directory?.levels, change.levelId)),
          told('sync.startsAt', change.start && words.ayah(change.start)),
          told('sync.memorisedAdded', ranges(change.memorised)),
          ...details({ planType, dailyAmount, ...parent }, student),
        ];
      }
      case 'edit':
        return details(change, student);
      case 'move':
        return [
          told('sync.levelIs', nameIn(directory?.levels, change.level?.toId)),
          !change.level && signed(change.pages),
          told('sync.startsAt', change.restart && words.ayah(change.restart.from)),
          told('sync.memorisedAdded', ranges(change.add)),
          told('sync.memorisedRemoved', ranges(change.remove)),
        ];
      case 'correction':
        return [signed(change.pages), isolate(change.reason, locale)];
      case 'promotion': {
        const value = nameIn(directory?.levels, change.fromLevelId);
        return [value && t('sync.promotedFrom', { value, about: student.gender })];
      }
      case 'weak_page':
        return [change.review ? words.range(change.review) : t('sync.weakPageTakenBack')];
      case 'reinstate':
        return [t('sync.wholeStudent', { about: student.gender })];
      case 'cancellation':
        return change.deleted
          ? [t('sync.lessonHeld')]
          : [t('sync.lessonCancelled'), isolate(change.reason ?? '', locale)];
      case 'review_week':
        return [t(change.on ? 'circle.reviewOnly' : 'sync.reviewOnlyOff')];
    }
  }

  return (change, student) => linesOf(change, student!).filter((line): line is string => !!line);
}
