import type { WeakPlace } from '@tasmee/rules';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { useQuran } from '@/hooks/data/useQuran';
import { Box, Text } from '../kit';
import { ROW_EMS, useRightToLeft } from './script';
import { Word } from './Word';

const SIZE = 21;
const GAP = 7;

/** A weak place's words, each with the word before and after it, by which a teacher knows the spot. */
export function WeakWords({ place }: { place: WeakPlace }) {
  const { data: text } = useQuran();
  const rightToLeft = useRightToLeft();
  const shown = (text?.wordsOf(place) ?? []).filter(({ word }) =>
    place.words.some((marked) => Math.abs(marked - word!) <= 1),
  );
  return (
    <Box style={[rightToLeft, styles.line]}>
      {shown.map((piece, index) => (
        <Fragment key={piece.word}>
          {index > 0 && shown[index - 1]!.word !== piece.word! - 1 && (
            <Text colour="quiet" style={styles.leap}>
              …
            </Text>
          )}
          <Box style={styles.word}>
            <Word
              cell={{ ...piece, width: piece.ems * SIZE + GAP, shift: 0 }}
              fontSize={SIZE}
              flag={place.words.includes(piece.word!) ? 'weak' : undefined}
            />
          </Box>
        </Fragment>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  line: { flexWrap: 'wrap', minHeight: ROW_EMS * SIZE + 8, paddingTop: 8 },
  word: { flexDirection: 'row', height: ROW_EMS * SIZE },
  leap: { alignSelf: 'center', marginHorizontal: GAP },
});
