-- This changes the tables. `upgrades/teaching.ts` then rewrites what they hold, student by student.
ALTER TABLE "students" ADD COLUMN "review_plan" jsonb DEFAULT '{"recentPages":0,"olderPages":0}'::jsonb NOT NULL,
	ADD COLUMN "juz_order" jsonb DEFAULT '[]'::jsonb NOT NULL,
	ADD COLUMN "came_with" jsonb DEFAULT '[]'::jsonb NOT NULL,
	ADD COLUMN "archived_at" timestamp with time zone,
	ADD COLUMN "left_circle_id" uuid,
	ADD COLUMN "left_at" timestamp with time zone,
	ADD COLUMN "stamps" jsonb DEFAULT '{}'::jsonb NOT NULL,
	ADD COLUMN "settled" jsonb,
	ADD COLUMN "settled_before" date,
	ADD COLUMN "recent" jsonb,
	ADD COLUMN "recent_before" date;--> statement-breakpoint
-- Every phone gets every student whole again.
UPDATE "circles" SET "version" = "version" + 1;--> statement-breakpoint
UPDATE "students" s SET "version" = c."version", "joined_version" = c."version",
	"settled_before" = (s."baselines" -> 0 ->> 'before')::date, "recent_before" = (s."baselines" -> 1 ->> 'before')::date
FROM "circles" c WHERE c."id" = s."circle_id";--> statement-breakpoint
ALTER TABLE "students" DROP COLUMN "baselines";--> statement-breakpoint
ALTER TABLE "student_days" ADD COLUMN "cleared_mark" jsonb, ADD COLUMN "reviews" jsonb DEFAULT '[]'::jsonb NOT NULL,
	ADD COLUMN "figures" integer[] DEFAULT '{}' NOT NULL,
	ADD COLUMN "proposed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "student_days_proposed" ON "student_days" USING btree ("student_id","date") WHERE proposed;--> statement-breakpoint
ALTER TABLE "adjustments" ADD COLUMN "place" integer, ADD COLUMN "entry" jsonb;--> statement-breakpoint
UPDATE "adjustments" a SET "place" = n."place", "entry" = jsonb_build_object(
	'id', a."id", 'date', a."date", 'kind', a."kind", 'pages', a."units"::float8 / 300, 'restart', a."restart",
	'reason', a."reason", 'fromLevelName', a."from_level_name", 'toLevelName', a."to_level_name", 'teacherId', a."teacher_id",
	'createdAt', to_char(a."created_at" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))
FROM (SELECT "id", row_number() OVER (PARTITION BY "student_id" ORDER BY "date", "version") - 1 AS "place" FROM "adjustments") n
WHERE n."id" = a."id";--> statement-breakpoint
DROP INDEX "adjustments_by_student";--> statement-breakpoint
ALTER TABLE "adjustments" DROP CONSTRAINT "adjustments_pkey",
	ADD CONSTRAINT "adjustments_facility_id_student_id_id_pk" PRIMARY KEY("facility_id","student_id","id"),
	ALTER COLUMN "id" DROP DEFAULT, ALTER COLUMN "place" SET NOT NULL, ALTER COLUMN "entry" SET NOT NULL,
	DROP COLUMN "kind", DROP COLUMN "units", DROP COLUMN "restart", DROP COLUMN "reason", DROP COLUMN "from_level_name",
	DROP COLUMN "to_level_name", DROP COLUMN "teacher_id", DROP COLUMN "created_at";--> statement-breakpoint
CREATE TABLE "cancellations" (
	"facility_id" uuid NOT NULL,
	"circle_id" uuid NOT NULL,
	"date" date NOT NULL,
	"reason" text NOT NULL,
	"deleted" boolean NOT NULL,
	"edited_at" text NOT NULL,
	"teacher_id" uuid NOT NULL,
	CONSTRAINT "cancellations_circle_id_date_pk" PRIMARY KEY("circle_id","date")
);--> statement-breakpoint
CREATE TABLE "review_weeks" (
	"facility_id" uuid NOT NULL,
	"circle_id" uuid PRIMARY KEY NOT NULL,
	"is_on" boolean NOT NULL,
	"edited_at" text NOT NULL,
	"teacher_id" uuid NOT NULL
);--> statement-breakpoint
CREATE TABLE "erasures" (
	"facility_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"circle_id" uuid NOT NULL,
	CONSTRAINT "erasures_facility_id_student_id_pk" PRIMARY KEY("facility_id","student_id")
);--> statement-breakpoint
CREATE TABLE "cursors" (
	"sign_in_id" uuid NOT NULL,
	"digest" text NOT NULL,
	"versions" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "cursors_sign_in_id_digest_pk" PRIMARY KEY("sign_in_id","digest")
);--> statement-breakpoint
ALTER TABLE "cancellations" ADD CONSTRAINT "cancellations_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cancellations" ADD CONSTRAINT "cancellations_circle_id_circles_id_fk" FOREIGN KEY ("circle_id") REFERENCES "public"."circles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_weeks" ADD CONSTRAINT "review_weeks_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_weeks" ADD CONSTRAINT "review_weeks_circle_id_circles_id_fk" FOREIGN KEY ("circle_id") REFERENCES "public"."circles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "erasures" ADD CONSTRAINT "erasures_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "erasures" ADD CONSTRAINT "erasures_circle_id_circles_id_fk" FOREIGN KEY ("circle_id") REFERENCES "public"."circles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cursors" ADD CONSTRAINT "cursors_sign_in_id_sign_ins_id_fk" FOREIGN KEY ("sign_in_id") REFERENCES "public"."sign_ins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "erasures_by_circle" ON "erasures" USING btree ("circle_id");
