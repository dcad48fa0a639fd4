import { expect, test } from 'vitest';
import { findSurah, SURAH_COUNT, surahsMatching } from '..';
import names from './surah-names.json';

const ALL = Array.from({ length: SURAH_COUNT }, (_, index) => index + 1);

const SPELLINGS = {
  Indonesian: `Al-Fatihah, Al-Baqoroh, Ali 'Imran, An-Nisa', Al-Maidah, Al-An'am, Al-A'rof, Al-Anfal, At-Taubah, Yunus,
    Hud, Yusuf, Ar-Ra'du, Ibrohim, Al-Hijr, An-Nahl, Al-Isro', Al-Kahfi, Maryam, Thaha, Al-Anbiya', Al-Hajj,
    Al-Mukminun, An-Nur, Al-Furqon, Asy-Syu'ara, An-Naml, Al-Qashash, Al-'Ankabut, Ar-Rum, Luqman, As-Sajadah,
    Al-Ahzab, Saba', Fathir, Yasin, Ash-Shaffat, Shad, Az-Zumar, Gafir, Fushshilat, Asy-Syura, Az-Zukhruf, Ad-Dukhon,
    Al-Jatsiyah, Al-Ahqof, Muhammad, Al-Fath, Al-Hujurot, Qof, Adz-Dzariyat, Ath-Thur, An-Najm, Al-Qomar, Ar-Rohman,
    Al-Waqi'ah, Al-Hadid, Al-Mujadalah, Al-Hasyr, Al-Mumtahanah, Ash-Shaff, Al-Jum'ah, Al-Munafiqun, At-Tagabun,
    Ath-Thalaq, At-Tahrim, Al-Mulk, Al-Qolam, Al-Haqqoh, Al-Ma'arij, Nuh, Al-Jin, Al-Muzammil, Al-Muddatstsir,
    Al-Qiyamah, Al-Insan, Al-Mursalat, An-Naba', An-Nazi'at, 'Abasa, At-Takwir, Al-Infithar, Al-Muthaffifin,
    Al-Insyiqaq, Al-Buruj, Ath-Thariq, Al-A'la, Al-Ghasyiyah, Al-Fajr, Al-Balad, Asy-Syams, Al-Lail, Adh-Dhuha,
    Al-Insyirah, At-Tin, Al-'Alaq, Al-Qadar, Al-Bayyinah, Al-Zalzalah, Al-'Adiyat, Al-Qori'ah, At-Takatsur, Al-'Ashr,
    Al-Humazah, Al-Fil, Quraisy, Al-Ma'un, Al-Kautsar, Al-Kafirun, An-Nashr, Al-Lahab, Al-Ikhlash, Al-Falaq, An-Nas`,
  Malay: `Al-Faatihah, Al-Baqarah, A-li'Imraan, An-Nisaa', Al-Maaidah, Al-An'aam, Al-A'raaf, Al-Anfaal, At-Taubah,
    Yuunus, Huud, Yuusuf, Ar-Ra'd, Ibraahiim, Al-Hijr, An-Nahl, Al-Israa', Al-Kahfi, Maryam, Taa Haa, Al-Anbiyaa',
    Al-Hajj, Al-Mu'minuun, An-Nuur, Al-Furqaan, Asy-Syu'araa', An-Naml, Al-Qasas, Al-'Ankabuut, Ar-Ruum, Luqmaan,
    As-Sajdah, Al-Ahzaab, Saba', Faatir, Yaa Siin, As-Saaffaat, Saad, Az-Zumar, Ghaafir, Fussilat, Asy-Syuura,
    Az-Zukhruf, Ad-Dukhaan, Al-Jaathiyah, Al-Ahqaaf, Muhammad, Al-Fat-h, Al-Hujuraat, Qaaf, Az-Zaariyaat, At-Tuur,
    An-Najm, Al-Qamar, Ar-Rahmaan, Al-Waaqi'ah, Al-Hadiid, Al-Mujaadalah, Al-Hasy-r, Al-Mumtahinah, As-Saff,
    Al-Jumu'ah, Al-Munaafiquun, At-Taghaabun, At-Talaaq, At-Tahriim, Al-Mulk, Al-Qalam, Al-Haaqqah, Al-Ma'aarij, Nuuh,
    Al-Jinn, Al-Muzzammil, Al-Muddassir, Al-Qiaamah, Al-Insaan, Al-Mursalaat, An-Naba', An-Naazi'aat, 'Abasa,
    At-Takwiir, Al-Infitaar, Al-Mutaffifiin, Al-Insyiqaaq, Al-Buruuj, At-Taariq, Al-A'laa, Al-Ghaasyiyah, Al-Fajr,
    Al-Balad, As-Syams, Al-Lail, Adh-Dhuhaa, Asy-Syarh, At-Tiin, Al-'Alaq, Al-Qadr, Al-Bayyinah, Az-Zalzalah,
    Al-'Aadiyaat, Al-Qaari'ah, At-Takaathur, Al-'Asr, Al-Humazah, Al-Fiil, Al-Quraisy, Al-Maa'uun, Al-Kauthar,
    Al-Kaafiruun, An-Nasr, Al-Masad, Al-Ikhlaas, Al-Falaq, An-Naas`,
  'South Asian': `Fateha, Baqra, Aal-e-Imran, Nisa, Maeda, Anaam, Araf, Anfaal, Tauba, Younus, Hood, Yousuf, Raad,
    Ibraheem, Hijar, Nahal, Bani Israel, Kahaf, Mariam, Taha, Anbiya, Haj, Mominoon, Noor, Furqan, Shuara, Namal,
    Qasas, Ankaboot, Room, Luqman, Sajda, Ahzab, Saba, Fatir, Yaseen, Saffat, Suad, Zumar, Momin, Ha Meem Sajda,
    Shoora, Zukhruf, Dukhan, Jasia, Ahqaf, Mohammad, Fatah, Hujurat, Qaf, Zariyat, Toor, Najam, Qamar, Rehman, Waqia,
    Hadeed, Mujadila, Hashar, Mumtahina, Saf, Juma, Munafiqoon, Taghabun, Talaq, Tehreem, Mulk, Qalam, Haqqa, Maarij,
    Nooh, Jin, Muzammil, Mudassir, Qiyama, Dahr, Mursalat, Naba, Naziat, Abas, Takweer, Infitar, Tatfeef, Inshiqaq,
    Burooj, Tariq, Aala, Ghashia, Fajar, Balad, Shams, Lail, Zuha, Alam Nashrah, Teen, Alaq, Qadar, Bayyina, Zilzal,
    Adiyat, Qaria, Takasur, Asar, Humaza, Feel, Quraish, Maoon, Kausar, Kafiroon, Nasar, Lahab, Ikhlas, Falaq, Naas`,
};

test.each(Object.entries(SPELLINGS))('all 114 in %s spelling are read, and come first in a search', (_, list) => {
  const spelt = list.split(',').map((name) => name.trim());
  expect(spelt.filter((name, index) => findSurah(name) !== index + 1)).toEqual([]);
  expect(spelt.map((name) => surahsMatching(name)[0])).toEqual(ALL);
});

test('no name or number of one surah is taken for another', () => {
  const misread = names.flatMap(({ ar, en, also = [] }, index) =>
    [ar, en, ...also, String(index + 1)].filter((name) => findSurah(name) !== index + 1),
  );
  expect(misread).toEqual([]);
});

test.each([
  ["Al-Mu'min", 40],
  ['المؤمن', 40],
  ['سورة المومنون', 23],
  ['Ad-Dahr', 76],
  ["Bani Isra'il", 17],
  ['تبارك', 67],
  ['عمّ', 78],
  ['براءة', 9],
  ['QS. Annaba', 78],
  ['Sourate Ach-Chams', 91],
  ['Al-Qāriʿah', 101],
])('%s is surah %i', (name, surah) => expect([findSurah(name), surahsMatching(name)[0]]).toEqual([surah, surah]));

test('part of a name is searched for, and never read as a surah', () => {
  expect(surahsMatching('mumin')).toEqual([40, 23]);
  expect(surahsMatching('kaut')).toEqual([108]);
  expect(['Al-Baq', 'المؤ', '', 'Hasan'].map(findSurah)).toEqual([null, null, null, null]);
});
