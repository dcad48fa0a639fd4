import type {
  Audience,
  CircleAccess,
  Direction,
  FacilityType,
  Gender,
  GradingMode,
  Holiday,
  Locale,
} from '@tasmee/rules';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAt, moment, version } from './columns';

export const facilities = pgTable('facilities', {
  id: uuid('id').primaryKey().defaultRandom(),
  name: text('name').notNull(),
  type: text('type').$type<FacilityType>().notNull(),
  inviteCode: text('invite_code').notNull().unique(),
  gradingMode: text('grading_mode').$type<GradingMode>().notNull(),
  mistakeHundredths: smallint('mistake_hundredths').notNull().default(100),
  hesitationHundredths: smallint('hesitation_hundredths').notNull().default(50),
  studyDays: jsonb('study_days').$type<number[]>().notNull().default([0, 1, 2, 3, 4, 5, 6]),
  holidays: jsonb('holidays').$type<Holiday[]>().notNull().default([]),
  hijriOffset: smallint('hijri_offset').notNull().default(0),
  levelsFollow: text('levels_follow').$type<Direction>(),
  juzOrder: jsonb('juz_order').$type<number[]>().notNull().default([]),
  reviewGradePages: doublePrecision('review_grade_pages').notNull().default(5),
  sameGenderTeaching: boolean('same_gender_teaching').notNull().default(false),
  createdAt: createdAt(),
});

export const facilityId = () =>
  uuid('facility_id')
    .notNull()
    .references(() => facilities.id, { onDelete: 'cascade' });

export const teachers = pgTable(
  'teachers',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    facilityId: uuid('facility_id').references(() => facilities.id, { onDelete: 'set null' }),
    email: text('email').notNull().unique(),
    passwordHash: text('password_hash').notNull(),
    name: text('name').notNull(),
    gender: text('gender').$type<Gender>().notNull(),
    locale: text('locale').$type<Locale>().notNull().default('en'),
    isAdmin: boolean('is_admin').notNull().default(false),
    createdAt: createdAt(),
  },
  (table) => [index('teachers_by_facility').on(table.facilityId, table.isAdmin)],
);

export const branches = pgTable(
  'branches',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    facilityId: facilityId(),
    name: text('name').notNull(),
    womenOnly: boolean('women_only').notNull().default(false),
    createdAt: createdAt(),
  },
  (table) => [index('branches_by_facility').on(table.facilityId)],
);

export const levels = pgTable(
  'levels',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    facilityId: facilityId(),
    order: integer('sort_order').notNull(),
    name: text('name').notNull(),
    sizeUnits: integer('size_units').notNull(),
    /** Set on all 30 levels of the preset, or on none. */
    juz: smallint('juz'),
    primer: boolean('primer').notNull().default(false),
    /** A deleted level stays for the archived students who were on it. */
    removed: boolean('removed').notNull().default(false),
  },
  (table) => [index('levels_by_facility').on(table.facilityId, table.order)],
);

export const circles = pgTable(
  'circles',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    facilityId: facilityId(),
    /** A short name for the circle inside a sync cursor. */
    number: integer('number').notNull().generatedByDefaultAsIdentity(),
    branchId: uuid('branch_id').references(() => branches.id, { onDelete: 'set null' }),
    /** Null once its teacher has left, until an admin hands it on. */
    teacherId: uuid('teacher_id').references(() => teachers.id, { onDelete: 'set null' }),
    name: text('name').notNull(),
    remote: boolean('remote').notNull(),
    weekdays: jsonb('weekdays').$type<number[]>().notNull(),
    audience: text('audience').$type<Audience>().notNull().default('mixed'),
    meetingUrl: text('meeting_url'),
    coverTeacherId: uuid('cover_teacher_id').references(() => teachers.id, { onDelete: 'set null' }),
    coverUntil: date('cover_until'),
    /** The end of `coverUntil` where the admin was, as the server has no time zone. */
    coverEndsAt: moment('cover_ends_at'),
    /** Whoever may have written in its students' histories, so that a phone can name them without the whole staff. */
    authorIds: uuid('author_ids').array().notNull().default([]),
    /** A closed circle stays for its archived students. */
    closed: boolean('closed').notNull().default(false),
    /** Every write to its students raises this first, so the row's lock makes versions commit in order. */
    version: version(),
    createdAt: createdAt(),
  },
  (table) => [
    index('circles_by_teacher').on(table.facilityId, table.teacherId),
    index('circles_by_cover').on(table.facilityId, table.coverTeacherId),
  ],
);

const holder = () => ({
  facilityId: facilityId(),
  teacherId: uuid('teacher_id')
    .notNull()
    .references(() => teachers.id, { onDelete: 'cascade' }),
});

const circleId = () =>
  uuid('circle_id')
    .notNull()
    .references(() => circles.id, { onDelete: 'cascade' });

/** A supervisor has an admin's rights over the branch's circles. */
export const supervisors = pgTable(
  'supervisors',
  {
    ...holder(),
    branchId: uuid('branch_id')
      .notNull()
      .references(() => branches.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.branchId, table.teacherId] }),
    index('supervisors_by_teacher').on(table.teacherId),
  ],
);

/** An assistant has a cover's rights, with no end date. */
export const assistants = pgTable('assistants', { ...holder(), circleId: circleId() }, (table) => [
  primaryKey({ columns: [table.circleId, table.teacherId] }),
  index('assistants_by_teacher').on(table.teacherId),
]);

/** Who taught, covered or assisted a circle until when: what they saved offline before then may still arrive. */
export const endedRights = pgTable(
  'ended_rights',
  {
    ...holder(),
    circleId: circleId(),
    access: text('access').$type<CircleAccess>().notNull(),
    endedAt: moment('ended_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.circleId, table.teacherId, table.access] })],
);
