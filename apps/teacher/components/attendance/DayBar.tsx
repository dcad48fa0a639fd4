import { addDays, LIMITS, type Day } from '@tasmee/rules';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDirectory } from '@/contexts/SessionContext';
import { useToday } from '@/hooks/data/useToday';
import { useText } from '@/hooks/useText';
import { Column, DateField, Inline, Press, RoundButton, Text } from '../kit';

/** Picks among the days that can still be recorded. `ahead` adds those that can be excused in advance. */
export function DayBar({ value, onChange, ahead }: { value: Day; onChange: (day: Day) => void; ahead?: boolean }) {
  const { t, format } = useText();
  const { hijriOffset } = useDirectory().facility;
  const today = useToday();
  const [picking, setPicking] = useState(false);
  const [min, max] = [addDays(today, -LIMITS.recordDays), ahead ? addDays(today, LIMITS.recordDays) : today];
  return (
    <Column>
      <Inline>
        <RoundButton
          icon="chevron-left"
          label={t('calendar.previousDay')}
          disabled={value <= min}
          onPress={() => onChange(addDays(value, -1))}
        />
        <Press
          role="button"
          label={null}
          aria-expanded={picking}
          onPress={() => setPicking(!picking)}
          style={styles.day}
        >
          <Text variant="control" centred>
            {format.line(value === today && t('calendar.today'), format.dayName(value))}
          </Text>
          <Text variant="detail" colour="quiet" centred>
            {format.hijri(value, hijriOffset)}
          </Text>
        </Press>
        <RoundButton
          icon="chevron-right"
          label={t('calendar.nextDay')}
          disabled={value >= max}
          onPress={() => onChange(addDays(value, 1))}
        />
      </Inline>
      {picking && <DateField label={t('calendar.day')} value={value} min={min} max={max} onChange={onChange} />}
    </Column>
  );
}

const styles = StyleSheet.create({ day: { flex: 1 } });
