ALTER TABLE "member_links" ALTER COLUMN "token_hash" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "member_links" ADD COLUMN "maker_id" uuid;--> statement-breakpoint
-- The first release kept no maker, and only a circle's teacher could be one. Where there is none, the maker has gone.
UPDATE "member_links" l SET "maker_id" = c."teacher_id"
FROM "students" s JOIN "circles" c ON c."id" = s."circle_id" WHERE s."id" = l."student_id";--> statement-breakpoint
UPDATE "member_links" SET "token_hash" = NULL, "push_token" = NULL WHERE "maker_id" IS NULL;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "unread" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "messages_unread" ON "messages" USING btree ("facility_id","conversation_id") WHERE "messages"."unread";
