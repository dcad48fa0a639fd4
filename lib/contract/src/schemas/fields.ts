import {
  DIRECTIONS,
  GENDERS,
  isAyah,
  LIMITS,
  LOCALES,
  PLAN_TYPES,
  tidyName,
  toUnits,
  westernDigits,
  withoutDirectionMarks,
  type Ayah,
} from '@tasmee/rules';
import * as z from 'zod';
import type { ProblemKey } from '../problems';

/** An issue's message is the key of a problem, which forms and server put into the reader's language. */
export const says = (key: ProblemKey) => ({ error: key });

/** Counts characters, where `length` would count an emoji twice. */
const fitsIn = (limit: number) => (text: string) =>
  text.length <= limit || (text.length <= 2 * limit && [...text].length <= limit);

/** Free text that PostgreSQL can store. */
export const freeText = (limit: number, tooLong: ProblemKey) =>
  z
    .string()
    .refine(fitsIn(limit), says(tooLong))
    .refine((text) => !text.includes('\0') && !/\p{Cs}/u.test(text), says('control_characters'));

export const note = freeText(LIMITS.noteLength, 'note_length');

export const optionalName = z
  .string(says('name_length'))
  .overwrite(tidyName)
  .refine(fitsIn(LIMITS.nameLength), says('name_length'))
  .refine((text) => !/[\p{Cc}\p{Cs}\p{Zl}\p{Zp}]/u.test(text), says('control_characters'));
export const name = optionalName.min(1, says('name_length'));

export const id = z.guid().toLowerCase();
export const gender = z.enum(GENDERS, says('gender_needed'));
export const locale = z.enum(LOCALES);
export const direction = z.enum(DIRECTIONS);
export const planType = z.enum(PLAN_TYPES);

const isInCalendar = (text: string) => text >= '1970' && text < '3000';
export const day = z.iso.date(says('date_format')).refine(isInCalendar, says('date_format'));
export const stamp = z.iso
  .datetime({ offset: true, ...says('stamp_format') })
  .max(40, says('stamp_format'))
  .refine(isInCalendar, says('stamp_format'));

export const ayah = z
  .object({ surah: z.int(says('no_such_ayah')), ayah: z.int(says('no_such_ayah')) })
  .refine(isAyah, says('no_such_ayah'))
  .meta({ id: 'Ayah' });

/** Between surahs a range may run either way. */
export const endsAfterStart = ({ from, to }: { from?: Ayah | null; to?: Ayah | null }) =>
  !from || !to || from.surah !== to.surah || from.ayah <= to.ayah;
export const rangeOrder = { ...says('range_order'), path: ['to'] };
export const passage = z.object({ from: ayah, to: ayah }).refine(endsAfterStart, rangeOrder).meta({ id: 'Passage' });
export const passages = z.array(passage).max(LIMITS.passages, says('too_many_ranges'));

export const pages = z.number(says('pages_range')).min(0, says('pages_range')).max(LIMITS.pages, says('pages_range'));
export const levelSize = z
  .number(says('level_size'))
  .max(LIMITS.pages, says('level_size'))
  .refine((size) => toUnits(size) > 0, says('level_size'));
export const slips = z.int(says('slips_range')).min(0, says('slips_range')).max(LIMITS.slips, says('slips_range'));
export const penalty = z
  .number(says('penalty_range'))
  .min(0, says('penalty_range'))
  .max(LIMITS.penalty, says('penalty_range'));

export const weekdays = z
  .array(z.int().min(0).max(6))
  .min(1, says('weekday_needed'))
  .overwrite((days) => [...new Set(days)].sort());

export const email = z
  .string(says('email_format'))
  .overwrite((text) => withoutDirectionMarks(text).trim().toLowerCase())
  .max(254, { ...says('email_format'), abort: true })
  .regex(z.regexes.html5Email, says('email_format'));

export const newPassword = z
  .string(says('password_length'))
  .min(LIMITS.passwordLength.min, says('password_length'))
  .max(LIMITS.passwordLength.max, says('password_length'));

export const inviteCode = z
  .string(says('code_needed'))
  .overwrite((text) => westernDigits(withoutDirectionMarks(text)).replace(/\s/g, '').toUpperCase())
  .min(1, says('code_needed'))
  .pipe(freeText(LIMITS.nameLength, 'code_needed'));

/** A create may bring its own id, so that retrying it makes no duplicate. */
export const chosenId = id.optional();

/** The teacher's own day, which dates the change. It defaults to the server's day in UTC. */
export const teachersDay = day.optional();

export const flag = z.stringbool();
