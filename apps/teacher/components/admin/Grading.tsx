import { parseNumber, qualityGrade, showsQuality } from '@tasmee/rules';
import { useState } from 'react';
import { useDirectory } from '@/contexts/SessionContext';
import { useUpdateFacility } from '@/hooks/data/useFacility';
import { useForm } from '@/hooks/useForm';
import { useText } from '@/hooks/useText';
import { GradingModeField } from '../facility/fields';
import { Field, FormSheet, Notice, Row, Text } from '../kit';

const penaltiesIn = (typed: Record<'mistakePenalty' | 'hesitationPenalty', string>) => ({
  mistakePenalty: parseNumber(typed.mistakePenalty),
  hesitationPenalty: parseNumber(typed.hesitationPenalty),
});

function GradingSheet({ onClose }: { onClose: () => void }) {
  const { t } = useText();
  const { facility } = useDirectory();
  const initial = {
    gradingMode: facility.gradingMode,
    mistakePenalty: String(facility.mistakePenalty),
    hesitationPenalty: String(facility.hesitationPenalty),
    reviewGradePages: String(facility.reviewGradePages),
  };
  const form = useForm({
    initial,
    toBody(values) {
      const typed = showsQuality(values.gradingMode) ? values : initial;
      return {
        gradingMode: values.gradingMode,
        ...penaltiesIn(typed),
        reviewGradePages: parseNumber(typed.reviewGradePages),
      };
    },
    schema: ({ updateFacilityBody }) => updateFacilityBody,
    update: useUpdateFacility().mutateAsync,
    onDone: onClose,
  });
  const { mistakePenalty: mistake, hesitationPenalty: hesitation } = penaltiesIn(form.values);
  const example = mistake !== null &&
    hesitation !== null &&
    mistake >= 0 &&
    hesitation >= 0 && {
      mistake,
      hesitation,
      grade: qualityGrade({ mistakes: 2, hesitations: 1 }, { mistakePenalty: mistake, hesitationPenalty: hesitation }),
    };
  return (
    <FormSheet title={t('facility.gradingMode')} form={form} onClose={onClose}>
      <GradingModeField {...form.bind('gradingMode')} />
      {showsQuality(form.values.gradingMode) && (
        <>
          <Field kind="decimal" label={t('admin.mistakePenalty')} {...form.bind('mistakePenalty')} />
          <Field kind="decimal" label={t('admin.hesitationPenalty')} {...form.bind('hesitationPenalty')} />
          {example && <Notice text={t('admin.example', example)} />}
          <Field
            kind="decimal"
            label={t('admin.reviewGradePages')}
            hint={t('admin.reviewGradePagesHint')}
            {...form.bind('reviewGradePages')}
          />
          <Text variant="detail" colour="quiet">
            {t('admin.gradingKept')}
          </Text>
        </>
      )}
    </FormSheet>
  );
}

export function GradingRow() {
  const { t } = useText();
  const { gradingMode, mistakePenalty: mistake, hesitationPenalty: hesitation } = useDirectory().facility;
  const [open, setOpen] = useState(false);
  const detail = showsQuality(gradingMode) && t('admin.penalties', { mistake, hesitation });
  return (
    <>
      <Row
        icon="star"
        title={t('facility.gradingMode')}
        detail={detail}
        value={t(`facility.${gradingMode}`)}
        onPress={() => setOpen(true)}
      />
      {open && <GradingSheet onClose={() => setOpen(false)} />}
    </>
  );
}
