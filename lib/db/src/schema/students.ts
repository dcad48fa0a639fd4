import type {
  Adjustment,
  AdjustmentKind,
  Baseline,
  Direction,
  Gender,
  Mark,
  PlanType,
  Recitation,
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
import { createdAt, version } from './columns';
import { circles, facilityId, levels } from './facility';

export const students = pgTable(
  'students',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    facilityId: facilityId(),
    circleId: uuid('circle_id')
      .notNull()
      .references(() => circles.id),
    name: text('name').notNull(),
    gender: text('gender').$type<Gender>().notNull(),
    parentName: text('parent_name').notNull().default(''),
    parentContact: text('parent_contact').notNull().default(''),
    levelId: uuid('level_id')
      .notNull()
      .references(() => levels.id),
    planType: text('plan_type').$type<PlanType>().notNull(),
    dailyAmount: doublePrecision('daily_amount').notNull(),
    reviewOnly: boolean('review_only').notNull().default(false),
    startSurah: smallint('start_surah').notNull(),
    startAyah: smallint('start_ayah').notNull(),
    direction: text('direction').$type<Direction>().notNull(),
    openingUnits: integer('opening_units').notNull().default(0),
    status: text('status').$type<'active' | 'archived'>().notNull().default('active'),
    enrolledOn: date('enrolled_on').notNull(),
    levelStartedAt: date('level_started_at').notNull(),
    /** Oldest first. They only save replaying the history, and can be rebuilt from it. */
    baselines: jsonb('baselines').$type<Baseline[]>().notNull().default([]),
    version: version(),
    /** When the student entered this circle or left the archive: a phone behind it needs the whole recent history. */
    joinedVersion: version('joined_version'),
    createdAt: createdAt(),
  },
  (table) => [
    index('students_by_circle').on(table.facilityId, table.circleId),
    index('students_by_level').on(table.facilityId, table.levelId),
  ],
);

/**
 * A student's attendance and recitation for one day. It has no foreign keys, whose checks would double the cost of a
 * sync: writers hold the circle's lock, and erasing a student deletes the days under that lock.
 */
export const studentDays = pgTable(
  'student_days',
  {
    facilityId: uuid('facility_id').notNull(),
    studentId: uuid('student_id').notNull(),
    date: date('date').notNull(),
    /** The circle in which the day was recorded, whatever the student's circle is now. */
    circleId: uuid('circle_id').notNull(),
    mark: jsonb('mark').$type<Mark>(),
    recitation: jsonb('recitation').$type<Recitation>(),
    version: version(),
  },
  (table) => [
    primaryKey({ columns: [table.facilityId, table.studentId, table.date] }),
    index('student_days_by_circle').on(table.facilityId, table.circleId, table.date),
  ],
);

export const adjustments = pgTable(
  'adjustments',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    facilityId: facilityId(),
    studentId: uuid('student_id')
      .notNull()
      .references(() => students.id, { onDelete: 'cascade' }),
    date: date('date').notNull(),
    kind: text('kind').$type<AdjustmentKind>().notNull(),
    units: integer('units').notNull().default(0),
    restart: jsonb('restart').$type<Adjustment['restart']>(),
    reason: text('reason').notNull().default(''),
    fromLevelName: text('from_level_name'),
    toLevelName: text('to_level_name'),
    /** No foreign key: the entry outlives its author's account. */
    teacherId: uuid('teacher_id').notNull(),
    version: version(),
    createdAt: createdAt(),
  },
  (table) => [index('adjustments_by_student').on(table.facilityId, table.studentId, table.date)],
);
