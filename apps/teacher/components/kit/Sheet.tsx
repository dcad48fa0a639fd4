import { Modal } from 'react-native';
import { useText } from '@/hooks/useText';
import { RoundButton } from './Button';
import { Directed } from './Layout';
import { Overlays } from './Overlays';
import { Frame, type FrameProps } from './ScreenFrame';

/** A page over the current one, for a picker or a short form. It is open for as long as it is rendered. */
export function Sheet({ onClose, ...frame }: FrameProps & { title: string; onClose: () => void }) {
  const { t } = useText();
  return (
    <Modal
      aria-label={frame.title}
      animationType={process.env.EXPO_OS === 'web' ? 'none' : 'slide'}
      statusBarTranslucent
      navigationBarTranslucent
      transparent
      onRequestClose={onClose}
    >
      <Directed>
        <Frame {...frame} leading={<RoundButton kind="bare" icon="x" label={t('common.close')} onPress={onClose} />} />
        <Overlays />
      </Directed>
    </Modal>
  );
}
