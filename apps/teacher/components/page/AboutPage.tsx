import { MARK_KINDS } from '@tasmee/rules';
import { StyleSheet } from 'react-native';
import { useText } from '@/hooks/useText';
import { Box, Column, Inline, Section, Sheet, Text } from '../kit';
import { QuranCredits } from './Credits';
import { MarkFrame } from './MarkFrame';

export function AboutPage({ marking, onClose }: { marking: boolean; onClose: () => void }) {
  const { t } = useText();
  return (
    <Sheet title={t('page.about')} onClose={onClose}>
      {marking && <Text>{t('page.howToMark')}</Text>}
      <Column gap={14}>
        {[...MARK_KINDS, 'weak' as const].map((flag) => (
          <Inline key={flag} gap={12}>
            <Box style={styles.sample}>
              <MarkFrame flag={flag} />
            </Box>
            <Text fills>{t(`page.flag_${flag}`)}</Text>
          </Inline>
        ))}
      </Column>
      {marking && <Text>{t('page.howToEnd')}</Text>}
      <Section title={t('page.sources')}>
        <QuranCredits />
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({ sample: { width: 48, height: 32 } });
