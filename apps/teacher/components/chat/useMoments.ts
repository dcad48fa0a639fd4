import { addDays, stampDay } from '@tasmee/rules';
import { usePhone } from '@/contexts/SessionContext';
import { useToday } from '@/hooks/data/useToday';
import { useText } from '@/hooks/useText';

type Moment = string | number | Date;

/** When a message was sent, by this phone's clock and in the teacher's language. */
export function useMoments() {
  const { t, format } = useText();
  const { clock } = usePhone();
  const today = useToday();
  const local = (moment: Moment) => clock.stamp(new Date(moment).getTime());
  const time = (moment: Moment) => local(moment).slice(11, 16);

  function day(moment: Moment) {
    const date = stampDay(local(moment));
    if (date === today) return t('calendar.today');
    if (date === addDays(today, -1)) return t('chat.yesterday');
    return date.slice(0, 4) === today.slice(0, 4) ? format.dayAndMonth(date) : format.date(date);
  }

  return { time, day, brief: (moment: Moment) => (stampDay(local(moment)) === today ? time(moment) : day(moment)) };
}
