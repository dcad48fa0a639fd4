export const sync = {
  unsynced_zero: '{count} سجل لم يُرسل',
  unsynced_one: 'سجل واحد لم يُرسل',
  unsynced_two: 'سجلان لم يُرسلا',
  unsynced_few: '{count} سجلات لم تُرسل',
  unsynced_many: '{count} سجلًا لم يُرسل',
  unsynced_other: '{count} سجل لم يُرسل',
  demo: 'نسخة تجريبية',
};
