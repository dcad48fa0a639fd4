import type { Colleague } from '@tasmee/contract';
import { addDays, genderOfAll, type Day } from '@tasmee/rules';
import { useDirectory } from '@/contexts/SessionContext';
import { useToday } from '@/hooks/data/useToday';
import type { Form } from '@/hooks/useForm';
import { useLabels } from '@/hooks/useLabels';
import { useText } from '@/hooks/useText';
import { Column, DateField, RoundButton, Row, RowGroup, Select } from '../kit';

export interface StaffValues {
  teacherId: string | null;
  cover: { teacherId: string; until: Day } | null;
  assistantIds: string[];
}

interface Props {
  form: Pick<Form<StaffValues>, 'values' | 'errors' | 'set'>;
  /** Those who may teach the circle as the form now describes it. */
  eligible: Colleague[];
  isNew: boolean;
}

/** A circle's teacher, assistants and cover, for an admin or the branch's supervisor. */
export function StaffFields({ form: { values, errors, set }, eligible, isNew }: Props) {
  const { t, format } = useText();
  const { staff } = useDirectory();
  const labels = useLabels();
  const today = useToday();
  const { teacherId, cover, assistantIds } = values;
  const about = genderOfAll(eligible);
  const labelOf = (id: string) => labels.teacher(id) ?? '';
  const people = eligible.map(({ id }) => ({ value: id, label: labelOf(id) }));
  const others = people.filter(({ value }) => value !== teacherId);
  const helpers = others.filter(({ value }) => !assistantIds.includes(value));
  const without = (id: string) => assistantIds.filter((each) => each !== id);

  if (staff.length === 1 && teacherId) return null;
  return (
    <>
      <Select
        label={t('circle.teacher', { about })}
        error={errors.teacherId}
        options={people}
        value={teacherId}
        onChange={(id) =>
          set({ teacherId: id, assistantIds: without(id), cover: cover?.teacherId === id ? null : cover })
        }
      />
      <Column gap={8}>
        {helpers.length > 0 && (
          <Select
            label={t('admin.addAssistant', { about })}
            hint={t('admin.assistantHint', { about })}
            error={errors.assistantIds}
            options={helpers}
            value={null}
            onChange={(id) => set({ assistantIds: [...assistantIds, id] })}
          />
        )}
        {assistantIds.length > 0 && (
          <RowGroup>
            {staff
              .filter(({ id }) => assistantIds.includes(id))
              .map(({ id, name, gender, email }) => (
                <Row
                  key={id}
                  title={name}
                  detail={format.line(t('admin.assistant', { about: gender }), email)}
                  trailing={
                    <RoundButton
                      kind="bare"
                      icon="x"
                      label={t('admin.remove', { name: labelOf(id) })}
                      onPress={() => set({ assistantIds: without(id) })}
                    />
                  }
                />
              ))}
          </RowGroup>
        )}
      </Column>
      {!isNew && (
        <Select<string | null>
          label={t('circle.cover', { about })}
          hint={t('circle.coverHint')}
          error={errors.cover}
          options={[{ value: null, label: t('common.none') }, ...others]}
          value={cover?.teacherId ?? null}
          onChange={(id) => set({ cover: id ? { teacherId: id, until: cover?.until ?? addDays(today, 7) } : null })}
        />
      )}
      {cover && (
        <DateField
          label={t('circle.coverUntil')}
          min={today}
          value={cover.until}
          onChange={(until) => set({ cover: { ...cover, until } })}
        />
      )}
    </>
  );
}
