export const calendar = {
  weekdays: 'Sunday,Monday,Tuesday,Wednesday,Thursday,Friday,Saturday',
  shortWeekdays: 'Sun,Mon,Tue,Wed,Thu,Fri,Sat',
  months: 'January,February,March,April,May,June,July,August,September,October,November,December',
  hijriMonths:
    "Muharram,Safar,Rabi al-Awwal,Rabi al-Akhir,Jumada al-Ula,Jumada al-Akhirah,Rajab,Sha'ban,Ramadan,Shawwal,Dhu al-Qa'dah,Dhu al-Hijjah",
  hijriDate: '{day} {month} {year} AH',
  today: 'Today',
  day: 'Day',
  previousDay: 'Previous day',
  nextDay: 'Next day',
  from: 'First day',
  to: 'Last day',
  span: '{from} – {to}',
  everyDay: 'Every day',
};
