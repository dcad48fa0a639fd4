ALTER TABLE "sign_ins" ADD COLUMN "push_token" text;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD COLUMN "locale" text;--> statement-breakpoint
UPDATE "sign_ins" s SET "push_token" = t."push_token", "locale" = t."locale" FROM "teachers" t WHERE t."id" = s."teacher_id";--> statement-breakpoint
ALTER TABLE "teachers" DROP COLUMN "push_token";--> statement-breakpoint
CREATE TABLE "journal_marks" (
	"position" bigint,
	"name" text NOT NULL,
	"key" jsonb NOT NULL
);--> statement-breakpoint
CREATE INDEX "journal_marks_by_position" ON "journal_marks" USING btree ("position");
