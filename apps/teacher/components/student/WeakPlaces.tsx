import { dayNumber, pageOf, type WeakPlace } from '@tasmee/rules';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import type { StudentFile } from '@/services/records/students';
import { Column, Icon, Inline, Press, Row, RowGroup, Section, Text } from '../kit';
import { WeakWords } from '../page';

const LATEST_SHOWN = 3;

export const openPage = (studentId: string, page: number) => router.push(`/student/${studentId}/page/${page}`);

export function WeakRow({ studentId, place }: { studentId: string; place: WeakPlace }) {
  const { t, format } = useText();
  const words = useRecordText();
  const page = pageOf(place);
  return (
    <Press role="button" label={null} onPress={() => openPage(studentId, page)} style={styles.row}>
      <Inline>
        <Column fills gap={1}>
          <Text variant="strong">{words.ayah(place)}</Text>
          <Text variant="detail" colour="quiet">
            {format.line(
              t('page.number', { page }),
              t('student.markedOn', { date: format.dayAndMonth(place.lastMarkedOn) }),
            )}
          </Text>
        </Column>
        <Icon name="chevron-right" colour="quiet" />
      </Inline>
      <WeakWords place={place} />
    </Press>
  );
}

/** The latest few. All of them are under the map. */
export function LatestWeakPlaces({ student: { id, tally } }: { student: StudentFile }) {
  const { t } = useText();
  const places = [...tally.weakPlaces].sort((a, b) => dayNumber(b.lastMarkedOn) - dayNumber(a.lastMarkedOn));
  if (places.length === 0) return null;
  return (
    <Section title={t('student.weakPlaces')}>
      <RowGroup>
        {places.slice(0, LATEST_SHOWN).map((place) => (
          <WeakRow key={`${place.surah}:${place.ayah}`} studentId={id} place={place} />
        ))}
        {places.length > LATEST_SHOWN && (
          <Row
            title={t('common.all')}
            value={String(places.length)}
            onPress={() => router.push(`/student/${id}/map`)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 10 } });
