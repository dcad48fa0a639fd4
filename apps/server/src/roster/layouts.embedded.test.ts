import { describe, expect, test } from 'vitest';
import { namesOf, read, skipsOf, studentsOf } from '../testing/class-lists';

const hind = { name: 'Hind Hasan', gender: 'female' };
const father = { parentName: 'Hasan Ali', parentContact: '0511111111' };
const mother = { parentName: 'Salma Umar', parentContact: '0522222222' };
const phone = { parentContact: '0511111111' };
const at = (surah, ayah = 1) => ({ start: { surah, ayah } });

describe('layouts of school and form systems', () => {
  test.each([
    [
      'a name in four columns',
      'الاسم,اسم الأب,اسم الجد,القبيلة,رقم ولي الأمر\nهند,حسن,علي,الزهراني,0511111111',
      [{ name: 'هند حسن علي الزهراني', ...phone }],
    ],
    [
      'a name in ordinal columns, right to left',
      'الاسم الرابع,الاسم الثالث,الاسم الثاني,اسم الطالب الأول\nسعد,علي,حسن,حسن',
      [{ name: 'حسن حسن علي سعد' }],
    ],
    ["a father's name within the student's", 'الاسم الأول,اسم الأب,العائلة\nهند,حسن,علي', [{ name: 'هند حسن علي' }]],
    [
      "a father's name after it",
      "First name,Last name,Father's name\nHind,Hasan,Hasan Ali",
      [{ name: 'Hind Hasan', parentName: 'Hasan Ali' }],
    ],
    ['a whole name beside its parts', 'Name,Given Name,Family Name\nHind Hasan,Hind,Hasan', [{ name: 'Hind Hasan' }]],
    [
      "a parent's first and last name before the student's",
      'Parent First Name,Parent Last Name,Parent gender,StudentFirstName,student_last_name,Sex,Contact number\nHasan,Ali,Male,Hind,Hasan,F,0511111111',
      [{ ...hind, ...father }],
      ['Parent gender'],
    ],
    [
      'a form that a parent fills in',
      "First name,Last name,Gender,What is your child's name?,Child's gender,Email\nHasan,Ali,Male,Hind Hasan,Girl,a@example.org",
      [hind],
      ['First name', 'Last name', 'Gender', 'Email'],
    ],
    [
      'a gender under any question',
      'Name,Is the child a brother or a sister to anyone?,Applying for\nHind Hasan,No,Girls',
      [hind],
      ['Is the child a brother or a sister to anyone?'],
    ],
    [
      'both parents, each with a phone',
      'Name,Student phone,Father,Father mobile,Mother,Mother mobile\nA,0533333333,Hasan Ali,0511111111,Salma Umar,0522222222\nB,,,0511111111,Salma Umar,0522222222',
      [
        { name: 'A', ...father },
        { name: 'B', ...mother },
      ],
      ['Student phone'],
    ],
    [
      'parents under merged headings',
      'No,Nama Siswa,Data Ibu,,,Data Ayah,\n,,Nama,Usia,No HP,Nama,No HP\n1,A,Salma Umar,40,0522222222,Hasan Ali,0511111111\n2,B,,,,Hasan Ali,0511111111',
      [
        { name: 'A', ...mother },
        { name: 'B', ...father },
      ],
      ['Data Ibu Usia'],
    ],
    [
      'every heading under a group',
      'بيانات ولي الأمر,,بيانات الطالبة,,من,,إلى,\nالاسم,الجوال,الاسم,الجنس,سورة,آية,سورة,آية\nHasan Ali,0511111111,Hind Hasan,أنثى,نوح,5,الجن,9',
      [{ ...hind, ...father, ...at(71, 5) }],
      ['إلى سورة', 'إلى آية'],
    ],
    [
      'a start under a heading that means nothing here',
      'Nama,Capaian tahfizh,\n,Surat,Ayat\nA,An-Naba,6',
      [{ name: 'A', ...at(78, 6) }],
    ],
    ['a tick under L or P', 'Nama,Jenis Kelamin,\n,L,P\nHind Hasan,,✓\nB,1,', [hind, { name: 'B', gender: 'male' }]],
    [
      'Malay headings',
      'Bil.,Nama Penuh Murid,No. KP,Jantina,Nama Ibu Bapa/Penjaga,No. Tel. Bimbit,Juzuk\n1,Hind Hasan,990101,P,Hasan Ali,0511111111,3',
      [{ ...hind, ...father, ...at(2, 253) }],
      ['No. KP'],
    ],
    [
      'exported contacts',
      'First Name,Middle Name,Last Name,Nickname,Home Phone,Phone 1 - Type,Phone 1 - Value,Gender\nHind,,Hasan,,0111111111,Mobile,0511111111 ::: 0522222222,Unspecified',
      [{ name: 'Hind Hasan', ...phone }],
      ['Home Phone', 'Phone 1 - Type'],
    ],
    ['a column with no heading', 'Name,,Age\nA,Nuh,9', [{ name: 'A' }], ['B', 'Age']],
    ['a subheading among the rows', 'No,Name\n1,A\n,Girls\n2,Hind Hasan', [{ name: 'A' }, hind]],
  ])('%s', async (_, list, students, unread = []) => {
    expect(await studentsOf(list)).toEqual(students);
    expect((await read(list)).unread).toEqual(unread);
  });
});

describe('a pasted message', () => {
  test.each([
    ['Bilal Hasan - Al-Mulk 5', at(67, 5)],
    ['Bilal Hasan: 2:255', at(2, 255)],
    ['Bilal Hasan (An-Naba 1 - 12)', at(78)],
    ['Bilal Hasan, Yaseen 20, 0511111111', { ...at(36, 20), ...phone }],
    ['Bilal Hasan Al-Mulk 5', at(67, 5)],
    ['Bilal Hasan سورة نوح', at(71)],
    ['Bilal Hasan juz 2', at(2, 142)],
    ['Bilal Hasan – الملك آية ٥ – نصف وجه', { ...at(67, 5), planType: 'pages', dailyAmount: 0.5 }],
    ['*Bilal Hasan* - 0511111111 - boy', { ...phone, gender: 'male' }],
  ])('%s', async (line, fields) =>
    expect(await studentsOf(`1. ${line}\n2. Zayd`)).toEqual([{ name: 'Bilal Hasan', ...fields }, { name: 'Zayd' }]),
  );

  test('a name is not taken for a surah', async () => {
    const names = ['عبد الرحمن 2', 'Ahmad Yusuf', 'Khan, Maryam', 'Sara Al-Nasr', 'أسماء حسن'];
    expect(await studentsOf(names.join('\n'))).toEqual(names.map((name) => ({ name })));
    expect(await skipsOf('Ali - Yusuf\nZayd\nHind')).toEqual([[1, 'row_not_a_name']]);
    expect((await studentsOf('Ali - Yusuf\nZayd - Nuh 3'))[0]).toEqual({ name: 'Ali', ...at(12) });
  });

  test('a remark beside a name is reported as not read', async () =>
    expect(await read('Bilal - Year 5\nZayd (new)')).toMatchObject({
      students: [{ name: 'Bilal' }, { name: 'Zayd' }],
      unread: ['Year 5', 'new'],
    }));

  test('greetings and subheadings are nobody, whether or not the names are numbered', async () => {
    const numbered = 'Dear all\nBoys:\n1. Bilal\n2. Zayd\n🌸 *البنات*\n1. Hind Hasan\nSee you on Sunday';
    expect(await studentsOf(numbered)).toEqual([
      { name: 'Bilal', gender: 'male' },
      { name: 'Zayd', gender: 'male' },
      hind,
    ]);
    expect((await read(numbered, 'male')).students[2].gender).toBe('male');
    expect(await namesOf('السلام عليكم ورحمة الله\nحلقة الفجر\nبلال\nزيد\nجزاكم الله خيرًا')).toEqual(['بلال', 'زيد']);
  });
});
