CREATE TABLE "comparisons" (
	"name" text PRIMARY KEY NOT NULL,
	"reached_id" text,
	"finished_at" timestamp (3) with time zone NOT NULL
);--> statement-breakpoint
CREATE TABLE "schedules" (
	"id" text PRIMARY KEY NOT NULL,
	"standing" text NOT NULL,
	"post_id" text,
	"doctor_id" text,
	"read_at" timestamp (3) with time zone
);--> statement-breakpoint
DROP INDEX "offerings_earliest";--> statement-breakpoint
DROP INDEX "offerings_by_specialty";--> statement-breakpoint
DROP INDEX "slots_free";--> statement-breakpoint
ALTER TABLE "offerings" DROP CONSTRAINT "offerings_provider_id_service_type_service_code_pk";--> statement-breakpoint
ALTER TABLE "doctors" ADD COLUMN "languages" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "doctors" ADD COLUMN "qualifications" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "doctors" ADD COLUMN "translations" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "doctors" ADD COLUMN "review_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "doctors" ADD COLUMN "read_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "facilities" ADD COLUMN "translations" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "facilities" ADD COLUMN "read_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "offerings" ADD COLUMN "facility_id" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "offerings" ADD COLUMN "specialty" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "offerings" ADD COLUMN "specialty_code" text;--> statement-breakpoint
ALTER TABLE "slots" ADD COLUMN "schedule_id" text;--> statement-breakpoint
ALTER TABLE "slots" ADD COLUMN "facility_id" text;--> statement-breakpoint
ALTER TABLE "slots" ADD COLUMN "status" text DEFAULT 'free' NOT NULL;--> statement-breakpoint
ALTER TABLE "slots" ADD COLUMN "read_at" timestamp (3) with time zone;--> statement-breakpoint
-- Release 0.1.0 knew one facility for each doctor.
UPDATE slots SET status = CASE WHEN withdrawn THEN 'withdrawn' ELSE 'free' END,
  facility_id = (SELECT facility_id FROM doctors WHERE doctors.id = provider_id AND active);--> statement-breakpoint
DELETE FROM offerings WHERE provider_id NOT IN (SELECT id FROM doctors);--> statement-breakpoint
UPDATE offerings SET (facility_id, specialty, specialty_code) =
  (SELECT facility_id, specialty, specialty_code FROM doctors WHERE doctors.id = provider_id);--> statement-breakpoint
-- Everything is read again, for the posts, schedules and names that were not kept.
DELETE FROM sync_marks WHERE feed IN ('facilities', 'doctors', 'slots');--> statement-breakpoint
-- What was deleted under release 0.1.0 is found by a first comparison, an hour after the upgrade.
INSERT INTO comparisons (name, finished_at)
SELECT name, now() - interval '23 hours' FROM unnest('{doctors.all,slots.all}'::text[]) AS name
WHERE EXISTS (SELECT FROM doctors);--> statement-breakpoint
ALTER TABLE "offerings" ADD CONSTRAINT "offerings_pk" PRIMARY KEY("provider_id","service_type","service_code","facility_id");--> statement-breakpoint
CREATE INDEX "schedules_post_id_index" ON "schedules" USING btree ("post_id");--> statement-breakpoint
CREATE INDEX "schedules_doctor_id_index" ON "schedules" USING btree ("doctor_id");--> statement-breakpoint
CREATE INDEX "doctors_to_review" ON "doctors" USING btree ("review_at") WHERE review_at is not null;--> statement-breakpoint
CREATE INDEX "slots_taken" ON "slots" USING btree ("provider_id","end","start") WHERE taken;--> statement-breakpoint
CREATE INDEX "slots_of_provider" ON "slots" USING btree ("provider_id","end","start");--> statement-breakpoint
CREATE INDEX "slots_of_schedule" ON "slots" USING btree ("schedule_id","end");--> statement-breakpoint
CREATE INDEX "slots_unclear" ON "slots" USING btree ("id") WHERE status = 'unclear';--> statement-breakpoint
CREATE INDEX "offerings_earliest" ON "offerings" USING btree ("service_type","first_free_at","provider_id","service_code","facility_id") WHERE first_free_at is not null;--> statement-breakpoint
CREATE INDEX "offerings_by_specialty" ON "offerings" USING btree ("service_type","specialty_key","first_free_at","provider_id","service_code","facility_id") WHERE first_free_at is not null;--> statement-breakpoint
CREATE INDEX "slots_free" ON "slots" USING btree ("provider_id","service_type","start","id") WHERE not taken and status = 'free' and facility_id is not null;
