export const mushaf = {
  chooseSurah: 'اختيار السورة',
  search: 'البحث بالاسم أو الرقم',
  noSurah: 'لا سورة بهذا الاسم. [جرّب|جرّبي] رقمها أو حروفًا أقل.',
  surahLine: '{verses} · الجزء {juz}',
  changeSurah: 'سورة أخرى',
  ayah: 'الآية {ayah}',
  edition: 'مصحف المدينة، حفص، 604 صفحات',
  direction: 'الاتجاه',
  forward: 'نحو الناس',
  backward: 'نحو البقرة',
};
