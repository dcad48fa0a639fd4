import type { Level } from '@tasmee/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { TOUCH } from '@/constants/metrics';
import { themed } from '@/hooks/useLook';
import { useText } from '@/hooks/useText';
import { Icon, Inline, RoundButton, Row, RowGroup } from '../kit';

interface Props {
  levels: readonly Level[];
  onEdit: (level: Level) => void;
  onMove: (from: number, to: number) => void;
}

interface Drag {
  index: number;
  distance: number;
}

/** Levels in order. Each moves by its handle, or a step at a time by its arrows. */
export function LevelList({ levels, onEdit, onMove }: Props) {
  const styles = useStyles();
  const { t, format } = useText();
  const [listHeight, setListHeight] = useState(1);
  const [drag, setDrag] = useState<Drag | null>(null);

  const rowHeight = listHeight / levels.length;
  const landing = ({ index, distance }: Drag) =>
    Math.max(0, Math.min(levels.length - 1, index + Math.round(distance / rowHeight)));

  function shiftOf(index: number) {
    if (!drag) return 0;
    if (index === drag.index) return drag.distance;
    if (index > drag.index) return index <= landing(drag) ? -rowHeight : 0;
    return index >= landing(drag) ? rowHeight : 0;
  }

  const dragOf = (index: number) =>
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(2)
      .onUpdate(({ translationY }) => setDrag({ index, distance: translationY }))
      .onEnd(({ translationY }, finished) => {
        const to = landing({ index, distance: translationY });
        if (finished && to !== index) onMove(index, to);
      })
      .onFinalize(() => setDrag(null));

  return (
    <GestureHandlerRootView
      style={styles.root}
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
    >
      <RowGroup>
        {levels.map((level, index) => (
          <Inline
            key={level.id}
            gap={0}
            style={[
              styles.row,
              index === drag?.index && styles.lifted,
              { transform: [{ translateY: shiftOf(index) }] },
            ]}
          >
            <GestureDetector gesture={dragOf(index)}>
              <View testID={`drag ${level.name}`} collapsable={false} style={styles.handle}>
                <Icon name="menu" colour="quiet" />
              </View>
            </GestureDetector>
            <View style={styles.name}>
              <Row
                title={level.name}
                detail={format.line(format.amount('pages', level.sizePages), level.primer && t('admin.primer'))}
                onPress={() => onEdit(level)}
                trailing={<View />}
              />
            </View>
            <RoundButton
              kind="bare"
              icon="arrow-up"
              label={t('admin.moveUp', { name: level.name })}
              disabled={index === 0}
              onPress={() => onMove(index, index - 1)}
            />
            <RoundButton
              kind="bare"
              icon="arrow-down"
              label={t('admin.moveDown', { name: level.name })}
              disabled={index === levels.length - 1}
              onPress={() => onMove(index, index + 1)}
            />
          </Inline>
        ))}
      </RowGroup>
    </GestureHandlerRootView>
  );
}

const useStyles = themed((palette) => ({
  root: { flexGrow: 0 },
  row: { marginHorizontal: -12 },
  lifted: { zIndex: 1, borderRadius: 16, backgroundColor: palette.band },
  handle: { width: TOUCH, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  name: { flex: 1 },
}));
