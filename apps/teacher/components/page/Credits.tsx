import { openURL } from 'expo-linking';
import { useText } from '@/hooks/useText';
import { Row, RowGroup } from '../kit';

const SOURCES = [
  ['text', 'https://tanzil.net'],
  ['library', 'https://qul.tarteel.ai'],
  ['lines', 'https://github.com/DigitalKhatt/digitalkhatt-js'],
  ['font', 'https://github.com/aliftype/amiri'],
] as const;

/** The terms of the text ask for its source's name, with a link. */
export function QuranCredits() {
  const { t } = useText();
  return (
    <RowGroup>
      {SOURCES.map(([source, address]) => (
        <Row
          key={source}
          title={t(`page.credit_${source}`)}
          detail={t(`page.terms_${source}`)}
          onPress={() => void openURL(address)}
        />
      ))}
    </RowGroup>
  );
}
