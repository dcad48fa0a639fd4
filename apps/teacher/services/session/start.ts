import type { Locale } from '@tasmee/rules';
import { serverAddress } from '../api/address';
import { createSend } from '../api/http';
import { setDefaultSend } from '../api/request';
import { loadFonts } from '../device/fonts';
import { sealer } from '../device/sealing';
import { listenForInstallOffer } from '../device/storage';
import { currentLocale, phoneLocale, setLanguage } from '../i18n';
import { readDayCounts } from '../records/students';
import { openPhoneDatabase } from '../store/open';
import { onSignalChange } from '../sync/triggers';
import { Phone } from './phone';

async function startPhone(): Promise<Phone> {
  const connection = { serverUrl: serverAddress(), locale: currentLocale };
  // A reset link needs the server alone, so it works even where the database will not open.
  setDefaultSend(createSend(connection));
  listenForInstallOffer();
  const opening = openPhoneDatabase();
  // A failure to open the database is worded in the phone's language, so that must be ready first.
  await Promise.allSettled([opening, setLanguage(phoneLocale()), loadFonts()]);
  const phone = await Phone.open(await opening, connection, { now: () => Date.now() }, sealer);
  onSignalChange(() => void phone.endSignIns());
  const account = phone.account.get();
  setDefaultSend((config) => (phone.account.get() ?? phone).send(config));
  await Promise.all([
    setLanguage(phone.values.get<Locale>('language') ?? phoneLocale()),
    // Read now, Home's counts are in its first frame.
    account && readDayCounts(account.store, phone.clock.today()),
  ]);
  return phone;
}

/** All that the first screen needs, none of it from the server. It never rejects, as nothing listens yet. */
export const starting: Promise<{ phone?: Phone; error?: unknown }> = startPhone().then(
  (phone) => ({ phone }),
  (error: unknown) => ({ error }),
);
