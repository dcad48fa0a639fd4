export const mushaf = {
  chooseSurah: 'Choose a surah',
  search: 'Search by name or number',
  noSurah: 'No surah matches. Try its number, or fewer letters.',
  surahLine: '{verses} · Juz {juz}',
  changeSurah: 'Another surah',
  ayah: 'Ayah {ayah}',
  edition: 'By the 604-page Madinah mushaf (Hafs)',
  direction: 'Direction',
  forward: 'Towards An-Nas',
  backward: 'Towards Al-Baqarah',
};
