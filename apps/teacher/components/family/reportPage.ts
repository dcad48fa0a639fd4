import type { Facility } from '@tasmee/contract';
import {
  ATTENDANCE_STATUSES,
  attendanceOn,
  isAway,
  LANGUAGES,
  lessonQuantity,
  showsQuality,
  showsQuantity,
  totalsOf,
  weekdayOf,
  type Day,
  type StudentDay,
} from '@tasmee/rules';
import type { MonthRecords } from '@/hooks/data/useMonthRecords';
import { recordTextFor } from '@/hooks/useRecordText';
import type { Wording } from '@/hooks/useText';
import { html } from '@/services/family/markup';
import { percent } from '@/services/i18n/format';
import { gradeOf, PARTS, recordOf, type Part } from '@/services/records/lesson';
import type { StudentFile } from '@/services/records/students';
import type { MonthNames } from './monthNames';
import { REPORT_STYLE } from './reportStyle';

/** More days than this are set smaller, where reviews beside the lesson may wrap each row. */
const ROOMY_DAYS = 16;

interface ReportSetting extends MonthNames {
  /** In the report's language, which need not be the app's. */
  wording: Wording;
  facility: Facility;
  circleName: string;
  today: Day;
}

type Figure = [name: string, value: string | number | false | null];

const figures = (list: Figure[]) =>
  html`<dl>
    ${list.map(
      ([name, value]) =>
        value !== false &&
        html`<div>
          <dt>${name}</dt>
          <dd>${value ?? '—'}</dd>
        </div>`,
    )}
  </dl>`;

function monthFigures(
  { student, days }: MonthRecords,
  { wording, facility: { gradingMode } }: ReportSetting,
): Figure[] {
  const { t, format } = wording;
  const words = recordTextFor(wording, gradingMode);
  const { gender: about, course } = student;
  const totals = totalsOf(days);
  const graded = (grade: number | null) => {
    const shown = grade === null ? null : Math.round(grade * 10) / 10;
    return showsQuality(gradingMode) && shown !== null && `${shown} (${words.band(shown)})`;
  };
  const marks = ATTENDANCE_STATUSES.map((status) => {
    const count = days.filter((day) => attendanceOn(day)?.status === status).length;
    return count > 0 && `${t(`attendance.${status}`, { about })} ${count}`;
  });
  const planned = showsQuantity(gradingMode) && totals.plannedPages > 0;
  return [
    [t('attendance.title'), format.line(...marks) || null],
    [words.partName('lesson'), words.inUnit(totals.achievedPages, course)],
    [t('statistics.reviewPlanned'), planned && words.inUnit(totals.plannedPages, course)],
    [t('statistics.averageGrade'), graded(totals.averageGrade)],
    [t('recitation.review'), totals.reviewedPages > 0 && words.reviewPages(totals.reviewedPages)],
    [t('statistics.reviewGrade'), graded(totals.averageReviewGrade)],
  ];
}

function standingFigures(student: StudentFile, { wording, facility, today }: ReportSetting): Figure[] {
  const { t, format } = wording;
  const words = recordTextFor(wording, facility.gradingMode);
  const { standing, level, course, gender: about } = student;
  const stage = standing.showsRound ? t('circle.round', { round: standing.roundsDone + 1 }) : level.name;
  const isMoving = standing.daysLeft > 0 && (standing.showsRound || !course.reviewOnly);
  const outlook = isMoving
    ? t('units.daysLeft', { count: standing.daysLeft })
    : standing.completed && t('circle.completed', { about });
  return [
    [t('family.standingOn', { date: format.date(today) }), format.line(stage, percent(standing.progressPct), outlook)],
    [t('family.memorised'), standing.memorisedPages > 0 && words.reviewPages(standing.memorisedPages)],
    ...words
      .homework(student)
      .map(({ part, portion }): Figure => [t('family.homeworkIn', { part: words.partName(part) }), portion]),
  ];
}

function dayTable({ student, days }: MonthRecords, { wording, dayOf, facility: { gradingMode } }: ReportSetting) {
  const { t, format } = wording;
  if (days.length === 0) return html`<p>${t('family.nothingRecorded')}</p>`;
  const words = recordTextFor(wording, gradingMode);
  // What was heard on a day of absence does not count.
  const heard = (day: StudentDay, part: Part) => (isAway(day) ? null : recordOf(day, part));
  const parts = PARTS.filter((part) => days.some((day) => heard(day, part)));
  const hasGrade = showsQuality(gradingMode);
  const hasShare = (part: Part) => part === 'lesson' && showsQuantity(gradingMode);

  const headings = (part: Part) =>
    html`<th>${words.partName(part)}</th>
      ${hasGrade && html`<th>${t('recitation.grade')}</th>`}${hasShare(part) && html`<th>${t('family.ofPlan')}</th>`}`;

  function cells(day: StudentDay, part: Part) {
    const record = heard(day, part);
    const title =
      record && format.line(words.result(record, day, student).title, record.repeat && t('recitation.repeat'));
    const share = record && hasShare(part) && !record.unprepared ? lessonQuantity(day.recitation!) : null;
    const figure = (value: string | number | null) => html`<td class="figure">${value}</td>`;
    return html`<td>${title}</td>
      ${hasGrade && figure(record && gradeOf(record))}${hasShare(part) && figure(share === null ? null : percent(share))}`;
  }

  const row = (day: StudentDay) =>
    html`<tr>
      <td>${format.shortWeekday(weekdayOf(day.date))} ${dayOf(day.date)}</td>
      <td>${t(`attendance.${attendanceOn(day)!.status}`, { about: student.gender })}</td>
      ${parts.map((part) => cells(day, part))}
    </tr>`;
  return html`<table class="${days.length > ROOMY_DAYS && parts.length > 1 && 'full'}">
    <tr>
      <th>${t('calendar.day')}</th>
      <th>${t('attendance.title')}</th>
      ${parts.map(headings)}
    </tr>
    ${days.map(row)}
  </table>`;
}

function page(records: MonthRecords, setting: ReportSetting) {
  const { wording, facility, circleName, month, span, today } = setting;
  const { student, cancelled } = records;
  // Leave still to come is left out, and so is a cancelled lesson that nobody could miss.
  const days = records.days.filter(
    (day) => attendanceOn(day) && day.date <= today && !(isAway(day) && cancelled.includes(day.date)),
  );
  const shown = { ...records, days };
  return html`<section>
    <header>
      <div>
        <h1><bdi>${student.name}</bdi></h1>
        <p>${wording.format.line(circleName, facility.name)}</p>
      </div>
      <div>
        <h2>${wording.t('family.reportOf', { month })}</h2>
        <p>${span}</p>
      </div>
    </header>
    ${figures(monthFigures(shown, setting))} ${dayTable(shown, setting)} ${figures(standingFigures(student, setting))}
  </section>`;
}

/** A page for each student, to hand to their family. It holds no teacher's note, and no other child. */
export function reportDocument(title: string, months: MonthRecords[], setting: ReportSetting): string {
  const { locale } = setting.wording;
  return html`<!doctype html>
    <html lang="${locale}" dir="${LANGUAGES[locale].direction}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          ${REPORT_STYLE}
        </style>
      </head>
      <body>
        ${months.map((records) => page(records, setting))}
      </body>
    </html>`.source;
}
