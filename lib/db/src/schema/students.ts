import type {
  Adjustment,
  Baseline,
  Direction,
  Gender,
  Mark,
  Passage,
  PlanType,
  Profile,
  Recitation,
  Review,
  ReviewPlan,
} from '@tasmee/rules';
import { sql } from 'drizzle-orm';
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
import { signIns } from './accounts';
import { createdAt, moment, version } from './columns';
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
    reviewPlan: jsonb('review_plan').$type<ReviewPlan>().notNull().default({ recentPages: 0, olderPages: 0 }),
    /** From here to `cameWith`: where they stood at enrolment. Later changes are adjustments. */
    startSurah: smallint('start_surah').notNull(),
    startAyah: smallint('start_ayah').notNull(),
    direction: text('direction').$type<Direction>().notNull(),
    juzOrder: jsonb('juz_order').$type<readonly number[]>().notNull().default([]),
    openingUnits: integer('opening_units').notNull().default(0),
    cameWith: jsonb('came_with').$type<Passage[]>().notNull().default([]),
    status: text('status').$type<'active' | 'archived'>().notNull().default('active'),
    archivedAt: moment('archived_at'),
    /** The circle that they last left, and when. After a restore, its teachers may hold the only copy of a record. */
    leftCircleId: uuid('left_circle_id'),
    leftAt: moment('left_at'),
    enrolledOn: date('enrolled_on').notNull(),
    levelStartedAt: date('level_started_at').notNull(),
    stamps: jsonb('stamps').$type<Profile['stamps']>().notNull().default({}),
    /** Two baselines, which only save replaying the history. Their dates stand apart, so a write need not read them. */
    settled: jsonb('settled').$type<Baseline>(),
    settledBefore: date('settled_before'),
    recent: jsonb('recent').$type<Baseline>(),
    /** It stays when `recent` is dropped. */
    recentBefore: date('recent_before'),
    version: version(),
    /** When the student entered this circle, or entered or left the archive: a phone behind it needs the whole recent history. */
    joinedVersion: version('joined_version'),
    createdAt: createdAt(),
  },
  (table) => [
    index('students_by_circle').on(table.facilityId, table.circleId),
    index('students_by_level').on(table.facilityId, table.levelId),
  ],
);

/**
 * All that is recorded of a student on one day. It has no foreign keys, whose checks would double the cost of a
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
    clearedMark: jsonb('cleared_mark').$type<Mark>(),
    recitation: jsonb('recitation').$type<Recitation>(),
    reviews: jsonb('reviews').$type<Review[]>().notNull().default([]),
    /** The recitation's own, for its index: an earlier lesson asks whether any such follows it. */
    proposed: boolean('proposed').notNull().default(false),
    /** The rules' `dayFigures`, which the database can sum without reading the records. */
    figures: integer('figures').array().notNull().default([]),
    version: version(),
  },
  (table) => [
    primaryKey({ columns: [table.facilityId, table.studentId, table.date] }),
    index('student_days_by_circle').on(table.facilityId, table.circleId, table.date),
    index('student_days_proposed')
      .on(table.studentId, table.date)
      .where(sql`proposed`),
  ],
);

export const adjustments = pgTable(
  'adjustments',
  {
    id: uuid('id').notNull(),
    facilityId: facilityId(),
    studentId: uuid('student_id')
      .notNull()
      .references(() => students.id, { onDelete: 'cascade' }),
    date: date('date').notNull(),
    /** Counts the student's adjustments as they were stored, which orders those that have no stamp. */
    place: integer('place').notNull(),
    entry: jsonb('entry').$type<Adjustment>().notNull(),
    version: version(),
  },
  (table) => [primaryKey({ columns: [table.facilityId, table.studentId, table.id] })],
);

const circleId = () =>
  uuid('circle_id')
    .notNull()
    .references(() => circles.id, { onDelete: 'cascade' });

/** No foreign key: an entry outlives its author's account. The stamp is text, as it keeps its offset. */
const stamped = () => ({ editedAt: text('edited_at').notNull(), teacherId: uuid('teacher_id').notNull() });

export const cancellations = pgTable(
  'cancellations',
  {
    facilityId: facilityId(),
    circleId: circleId(),
    date: date('date').notNull(),
    reason: text('reason').notNull(),
    /** The lesson takes place after all. */
    deleted: boolean('deleted').notNull(),
    ...stamped(),
  },
  (table) => [primaryKey({ columns: [table.circleId, table.date] })],
);

export const reviewWeeks = pgTable('review_weeks', {
  facilityId: facilityId(),
  circleId: circleId().primaryKey(),
  on: boolean('is_on').notNull(),
  ...stamped(),
});

/** The id of each erased student, so that phones forget them and none can bring them back. */
export const erasures = pgTable(
  'erasures',
  { facilityId: facilityId(), studentId: uuid('student_id').notNull(), circleId: circleId() },
  (table) => [
    primaryKey({ columns: [table.facilityId, table.studentId] }),
    index('erasures_by_circle').on(table.circleId),
  ],
);

/** The long part of a feed's cursor. Losing one only makes its circles come whole again. */
export const cursors = pgTable(
  'cursors',
  {
    signInId: uuid('sign_in_id')
      .notNull()
      .references(() => signIns.id, { onDelete: 'cascade' }),
    digest: text('digest').notNull(),
    versions: text('versions').notNull(),
    createdAt: createdAt(),
  },
  (table) => [primaryKey({ columns: [table.signInId, table.digest] })],
);
