ALTER TABLE "facilities" ADD COLUMN "juz_order" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
-- Existing facilities go on grading a review as they did.
ALTER TABLE "facilities" ADD COLUMN "review_grade_pages" double precision DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "facilities" ALTER COLUMN "review_grade_pages" SET DEFAULT 5;--> statement-breakpoint
ALTER TABLE "levels" ADD COLUMN "juz" smallint;--> statement-breakpoint
ALTER TABLE "levels" ADD COLUMN "primer" boolean DEFAULT false NOT NULL;--> statement-breakpoint
-- The first release left no mark on the juz preset, so it is known by its 30 sizes.
WITH preset (direction, sizes) AS (VALUES
	('forward', ARRAY[6300, 6000, 6030, 5970, 6000, 5920, 6080, 6000, 6000, 5952, 6048, 6000, 6000, 6000, 6000, 6000, 6000, 6000, 6000, 6000, 6000, 6000, 6000, 6000, 6147, 5853, 6000, 6000, 6000, 6900]),
	('backward', ARRAY[6900, 6000, 6000, 6000, 5853, 6147, 6000, 6000, 6000, 6000, 6000, 6000, 6000, 6000, 6000, 6000, 6000, 6000, 6000, 6048, 5952, 6000, 6000, 6080, 5920, 6000, 5970, 6030, 6000, 6000])
), recognised AS (
	SELECT f.id, p.direction FROM facilities f JOIN preset p ON p.direction = f.levels_follow
	WHERE p.sizes = ARRAY(SELECT size_units FROM levels WHERE facility_id = f.id AND NOT removed ORDER BY sort_order LIMIT 30)
)
UPDATE levels l SET juz = CASE r.direction WHEN 'forward' THEN l.sort_order ELSE 31 - l.sort_order END
FROM recognised r WHERE l.facility_id = r.id AND NOT l.removed AND l.sort_order <= 30;--> statement-breakpoint
CREATE TABLE "supervisors" (
	"facility_id" uuid NOT NULL,
	"teacher_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	CONSTRAINT "supervisors_branch_id_teacher_id_pk" PRIMARY KEY("branch_id","teacher_id")
);--> statement-breakpoint
ALTER TABLE "supervisors" ADD CONSTRAINT "supervisors_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "supervisors" ADD CONSTRAINT "supervisors_teacher_id_teachers_id_fk" FOREIGN KEY ("teacher_id") REFERENCES "public"."teachers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "supervisors" ADD CONSTRAINT "supervisors_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE TABLE "assistants" (
	"facility_id" uuid NOT NULL,
	"teacher_id" uuid NOT NULL,
	"circle_id" uuid NOT NULL,
	CONSTRAINT "assistants_circle_id_teacher_id_pk" PRIMARY KEY("circle_id","teacher_id")
);--> statement-breakpoint
ALTER TABLE "assistants" ADD CONSTRAINT "assistants_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assistants" ADD CONSTRAINT "assistants_teacher_id_teachers_id_fk" FOREIGN KEY ("teacher_id") REFERENCES "public"."teachers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assistants" ADD CONSTRAINT "assistants_circle_id_circles_id_fk" FOREIGN KEY ("circle_id") REFERENCES "public"."circles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE TABLE "ended_rights" (
	"facility_id" uuid NOT NULL,
	"teacher_id" uuid NOT NULL,
	"circle_id" uuid NOT NULL,
	"access" text NOT NULL,
	"ended_at" timestamp with time zone NOT NULL,
	CONSTRAINT "ended_rights_circle_id_teacher_id_access_pk" PRIMARY KEY("circle_id","teacher_id","access")
);--> statement-breakpoint
ALTER TABLE "ended_rights" ADD CONSTRAINT "ended_rights_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ended_rights" ADD CONSTRAINT "ended_rights_teacher_id_teachers_id_fk" FOREIGN KEY ("teacher_id") REFERENCES "public"."teachers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ended_rights" ADD CONSTRAINT "ended_rights_circle_id_circles_id_fk" FOREIGN KEY ("circle_id") REFERENCES "public"."circles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "supervisors_by_teacher" ON "supervisors" USING btree ("teacher_id");--> statement-breakpoint
CREATE INDEX "assistants_by_teacher" ON "assistants" USING btree ("teacher_id");
