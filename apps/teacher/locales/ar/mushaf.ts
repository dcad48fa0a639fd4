export const mushaf = {
  chooseSurah: 'اختيار السورة',
  search: 'البحث بالاسم أو الرقم',
  noSurah: 'لا سورة بهذا الاسم. [جرّب|جرّبي] رقمها أو حروفًا أقل.',
  surahLine: '{verses} · الجزء {juz}',
  changeSurah: 'سورة أخرى',
  ayah: 'الآية {ayah}',
  edition: 'وفق مصحف المدينة ذي 604 صفحات (حفص)',
  direction: 'الاتجاه',
  forward: 'نحو الناس',
  backward: 'نحو البقرة',
};
