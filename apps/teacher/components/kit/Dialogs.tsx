import type { ReactNode } from 'react';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SCRIM, SIDE } from '@/constants/metrics';
import { useWatched } from '@/hooks/data/useWatched';
import { themed } from '@/hooks/useLook';
import { useText } from '@/hooks/useText';
import { watched } from '@/services/watched';
import { Button, type ButtonKind } from './Button';
import { useNewSubject } from './doubleTap';
import { Column, Directed } from './Layout';
import { Text } from './Text';

interface Question {
  title: string;
  text?: string;
  answers: { label: string; kind?: ButtonKind }[];
}

const asked = watched<(Question & { answerWith: (index: number | null) => void }) | null>(null);

/** Resolves to the index of the answer chosen, or null for Cancel. */
export function ask(question: Question): Promise<number | null> {
  asked.get()?.answerWith(null);
  // In a browser this would lose the focus that the dialog gives back.
  if (Platform.OS !== 'web') Keyboard.dismiss();
  return new Promise((resolve) =>
    asked.set({
      ...question,
      answerWith(index) {
        asked.set(null);
        resolve(index);
      },
    }),
  );
}

export const confirm = async (
  title: string,
  text: string | undefined,
  label: string,
  kind?: ButtonKind,
): Promise<boolean> => (await ask({ title, text, answers: [{ label, kind }] })) === 0;

function Layer({ title, onClose, children }: { title: string; onClose: () => void; children: ReactNode }) {
  useNewSubject(title);
  // iOS leaves a sheet stuck on the screen if it closes while a modal over it is still going, as after "Discard".
  return Platform.OS === 'ios' ? (
    <View aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  ) : (
    <Modal aria-label={title} transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

export function Dialogs() {
  const styles = useStyles();
  const { t } = useText();
  const question = useWatched(asked);
  if (!question) return null;

  const { title, text, answers, answerWith } = question;
  return (
    <Layer title={title} onClose={() => answerWith(null)}>
      <Directed style={styles.scrim}>
        <ScrollView contentContainerStyle={styles.centre}>
          <Column gap={10} style={styles.dialog}>
            <Text role="heading" aria-level={2} variant="section" centred>
              {title}
            </Text>
            {!!text && (
              <Text colour="quiet" centred style={styles.text}>
                {text}
              </Text>
            )}
            {answers.map(({ label, kind }, index) => (
              <Button key={label} label={label} kind={kind} onPress={() => answerWith(index)} />
            ))}
            <Button kind="soft" label={t('common.cancel')} onPress={() => answerWith(null)} />
          </Column>
        </ScrollView>
      </Directed>
    </Layer>
  );
}

const useStyles = themed((palette) => ({
  scrim: { backgroundColor: SCRIM },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SIDE },
  dialog: { width: '100%', maxWidth: 360, padding: 20, borderRadius: RADIUS.dialog, backgroundColor: palette.card },
  text: { marginBottom: 6 },
}));
