import { addDays, gregorianMonthOf, hijriMonthDays, toHijri, type Day, type Period } from '@tasmee/rules';
import { useDirectory } from '@/contexts/SessionContext';
import { useToday } from '@/hooks/data/useToday';
import { useText } from '@/hooks/useText';
import { Card, Column, Inline, RoundButton, Text } from '../kit';

export type Calendar = 'gregorian' | 'hijri';

export function monthHolding(day: Day, calendar: Calendar, hijriOffset: number): Period {
  if (calendar === 'gregorian') return gregorianMonthOf(day);
  const { year, month } = toHijri(day, hijriOffset);
  return hijriMonthDays(year, month, hijriOffset);
}

/** Shows the month that holds `day`, and moves `day` into the month before or after. */
export function MonthStepper({
  calendar,
  day,
  onChange,
}: {
  calendar: Calendar;
  day: Day;
  onChange: (day: Day) => void;
}) {
  const { t, format } = useText();
  const { hijriOffset } = useDirectory().facility;
  const today = useToday();
  const { from, to } = monthHolding(day, calendar, hijriOffset);
  const hijri = toHijri(day, hijriOffset);
  const name =
    calendar === 'hijri'
      ? `${format.hijriMonth(hijri.month)} ${hijri.year}`
      : `${format.month(Number(day.slice(5, 7)))} ${day.slice(0, 4)}`;
  return (
    <Card>
      <Inline>
        <RoundButton
          icon="chevron-left"
          label={t('roster.previousMonth')}
          onPress={() => onChange(addDays(from, -1))}
        />
        <Column fills gap={2} aria-live="polite">
          <Text variant="section" centred>
            {name}
          </Text>
          <Text variant="detail" colour="quiet" centred>
            {t('calendar.span', { from: format.dayAndMonth(from), to: format.date(to) })}
          </Text>
        </Column>
        <RoundButton
          icon="chevron-right"
          label={t('roster.nextMonth')}
          disabled={to >= today}
          onPress={() => onChange(addDays(to, 1))}
        />
      </Inline>
    </Card>
  );
}
