ALTER TABLE "consents" ADD COLUMN "closed_since" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "consents" ADD COLUMN "end_due_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "consents" ADD COLUMN "end_lease" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "consents" ADD COLUMN "end_failures" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "outside_refusals" ADD COLUMN "closed_since" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "consents_ending" ON "consents" USING btree (coalesce("end_lease", "end_due_at")) WHERE coalesce("consents"."end_lease", "consents"."end_due_at") is not null;--> statement-breakpoint
-- The warning of an end date and its expiry were jobs, with the entry's id in their keys.
UPDATE consents SET end_due_at = jobs.at
FROM (
  SELECT substring(key FROM '[^:"~]+~[a-z]+~[^"]+') AS id, min(run_at) AS at
  FROM graphile_worker.jobs WHERE task_identifier IN ('consent.warnOfEnd', 'consent.expire') GROUP BY 1
) AS jobs
WHERE concat_ws('~', person_id, grantee_type, grantee_id) = jobs.id AND until IS NOT NULL;
--> statement-breakpoint
SELECT count(*) FROM graphile_worker.complete_jobs(array(
  SELECT id FROM graphile_worker.jobs WHERE task_identifier IN ('consent.warnOfEnd', 'consent.expire')));
