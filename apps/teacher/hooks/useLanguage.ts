import type { Locale } from '@tasmee/rules';
import { usePhone } from '@/contexts/SessionContext';
import { setLanguage } from '@/services/i18n';

export function useChangeLanguage(): (locale: Locale) => Promise<void> {
  const phone = usePhone();
  return (locale) => phone.keepLanguage(locale).then(() => setLanguage(locale));
}
