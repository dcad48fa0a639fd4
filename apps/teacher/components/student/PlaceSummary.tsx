import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import type { Prospect } from '@/services/records/placing';
import { Card, Column, Icon, Inline, Text, type IconName } from '../kit';
import { useMushafText } from '../mushaf/useMushafText';
import { usePlaceText } from './usePlaceText';

interface Props {
  after: Prospect;
  /** With it, each line that changes also says what it was. */
  before?: Prospect;
  children?: ReactNode;
}

/** What a form's placement means, before it is saved. */
export function PlaceSummary({ after, before, children }: Props) {
  const { t, format } = useText();
  const place = usePlaceText();
  const say = useMushafText();
  const { memorised } = after.tally;
  const next = place.portion(after);

  function line(icon: IconName, title: string, brief: (prospect: Prospect) => string, detail?: string | false) {
    const was = before && brief(before) !== brief(after) && t('student.was', { before: brief(before) });
    return (
      <Inline gap={12}>
        <Icon name={icon} colour="quiet" />
        <Column fills gap={0}>
          <Text variant="strong">{title}</Text>
          {!!detail && (
            <Text variant="detail" colour="quiet">
              {detail}
            </Text>
          )}
          {!!was && (
            <Text variant="detail" colour="warn">
              {was}
            </Text>
          )}
        </Column>
      </Inline>
    );
  }

  return (
    <Card kind="tinted">
      <Column gap={10} role="status" aria-label={t('student.standing')}>
        {line(
          'check-circle',
          place.known(after),
          ({ tally }) => say.parts(tally.memorised) || t('common.none'),
          memorised.length > 0 && say.total(memorised),
        )}
        {line(
          'book-open',
          next ? t('student.nextLesson', { portion: next }) : t('recitation.noLesson'),
          (each) => place.portion(each) ?? t('common.none'),
        )}
        {line(
          'layers',
          place.level(after),
          (each) => format.line(place.level(each), place.position(each)),
          place.position(after),
        )}
      </Column>
      {children}
    </Card>
  );
}
