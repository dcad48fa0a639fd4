import type { Circle } from '@tasmee/contract';
import { cancelledDays, holidayOn, meetsOn, scheduleOf, type Day } from '@tasmee/rules';
import type { Href } from 'expo-router';
import { RADIUS } from '@/constants/metrics';
import { useDirectory } from '@/contexts/SessionContext';
import { useCircleState, useCircleStudents } from '@/hooks/data/useStudents';
import { useDrawnAhead } from '@/hooks/useScreens';
import { useText } from '@/hooks/useText';
import { isAttendanceTaken, nextToRecite } from '@/services/records/lesson';
import { circleGender } from '@/services/records/people';
import type { DayCounts } from '@/services/records/students';
import { MeetingButton } from '../circle/MeetingButton';
import { Button, Card, Chip, Column, Icon, Inline, Press, Rail, Section, Text } from '../kit';

/** The circle that the teacher most likely came for, with its next step as the button. */
export function LeadCircle({ circle, counts, today }: { circle: Circle; counts?: DayCounts; today: Day }) {
  const { t, format } = useText();
  const { facility, branches, teacher } = useDirectory();
  // Read here, so that the circle's own screens open without a wait.
  const students = useCircleStudents(circle.id);
  const about = circleGender(circle, facility, students);
  const cancelled = cancelledDays(useCircleState(circle.id));
  const meets = meetsOn(scheduleOf(circle, facility, cancelled), today);
  const holiday = holidayOn(facility.holidays, today);
  const { marked = 0, heard = 0, attending = 0, students: size = circle.studentCount } = counts ?? {};
  const next = students && nextToRecite(students, today);
  const page: Href = `/circle/${circle.id}`;

  function nextStep(): [string, Href] {
    if (size === 0 || !meets) return [t('home.openCircle'), page];
    if (students ? !isAttendanceTaken(students, today) : marked < size)
      return [t('circle.takeAttendance'), `/circle/${circle.id}/attendance`];
    if (!next) return [t('home.openCircle'), page];
    return [t(heard > 0 ? 'home.continueRecitation' : 'home.startRecitation'), `/student/${next.id}/recite`];
  }
  const [step, href] = nextStep();
  const openCircle = useDrawnAhead(page);
  const takeStep = useDrawnAhead(href === page ? undefined : href);

  return (
    <Section title={t(meets ? 'home.todaysCircle' : 'home.yourCircle')}>
      <Card kind="lead">
        <Column gap={10}>
          <Inline wraps gap={6}>
            <Chip label={t('units.students', { count: size, about })} />
            {branches.map(({ id, name }) => id === circle.branchId && <Chip key={id} icon="map-pin" label={name} />)}
            {circle.access === 'cover' && (
              <Chip label={t(circle.assistantIds.includes(teacher.id) ? 'home.assisting' : 'home.covering')} />
            )}
            {!meets && (
              <Chip
                label={
                  holiday
                    ? t('home.holiday', { name: holiday.name })
                    : t(cancelled.includes(today) ? 'home.cancelled' : 'home.notToday')
                }
              />
            )}
          </Inline>
          <Inline>
            <Text variant="lead" fills>
              {circle.name}
            </Text>
            <Icon name="chevron-right" size={22} />
          </Inline>
          <Text colour="leadQuiet">
            {format.line(
              t('home.attendanceCount', { marked, students: size }),
              attending > 0 && t('home.heardCount', { heard, attending }),
            )}
          </Text>
          <Rail value={size && (100 * marked) / size} />
        </Column>
        <Press
          covers
          role="button"
          label={t('home.open', { name: circle.name })}
          onPress={openCircle}
          style={{ borderRadius: RADIUS.lead }}
        />
        <Button label={step} onPress={href === page ? openCircle : takeStep} />
        <MeetingButton circle={circle} />
      </Card>
    </Section>
  );
}
