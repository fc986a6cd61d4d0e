-- Release 0.1.0 kept reports, reminders and bank orders as jobs. They become columns of their rows.
-- A job's key names its object, also where a retry wrapped it in JSON.
UPDATE visits SET report_at = jobs.at
FROM (
  SELECT substring(key FROM '[0-9a-f-]{36}')::uuid AS id, min(run_at) AS at
  FROM graphile_worker.jobs WHERE task_identifier = 'visits.report' GROUP BY 1
) AS jobs
WHERE visits.id = jobs.id;
--> statement-breakpoint
UPDATE invoices SET report_at = jobs.at
FROM (
  SELECT substring(key FROM '[0-9a-f-]{36}')::uuid AS id, min(run_at) AS at
  FROM graphile_worker.jobs WHERE task_identifier = 'billing.reportInvoice' GROUP BY 1
) AS jobs
WHERE invoices.id = jobs.id;
--> statement-breakpoint
UPDATE consents SET report_at = jobs.at
FROM (
  SELECT substring(key FROM '[^:"~]+~[a-z]+~[^"]+') AS id, min(run_at) AS at
  FROM graphile_worker.jobs WHERE task_identifier = 'consent.report' GROUP BY 1
) AS jobs
WHERE concat_ws('~', person_id, grantee_type, grantee_id) = jobs.id;
--> statement-breakpoint
-- Nothing falls due before the first reminder, and each run works out the next moment.
UPDATE visits SET due_at = start - interval '24 hours' WHERE status = 'booked';
--> statement-breakpoint
UPDATE bank_orders SET settled = true WHERE next_check_at IS NULL;
--> statement-breakpoint
UPDATE discarded_tokens SET forget_at = coalesce(
  (SELECT min(run_at) FROM graphile_worker.jobs WHERE task_identifier = 'billing.forgetToken'), now());
--> statement-breakpoint
-- The servers of 0.1.0 have stopped, so a locked job is in nobody's hands.
SELECT graphile_worker.force_unlock_workers(array(
  SELECT DISTINCT locked_by FROM graphile_worker.jobs WHERE locked_by IS NOT NULL));
--> statement-breakpoint
-- The jobs in named queues were the schedules, which a server adds anew when it starts.
SELECT count(*) FROM graphile_worker.complete_jobs(array(
  SELECT id FROM graphile_worker.jobs
  WHERE queue_name IS NOT NULL OR task_identifier IN ('visits.report', 'visits.due', 'consent.report',
    'billing.reportInvoice', 'billing.followOrder', 'billing.forgetToken')));
--> statement-breakpoint
DROP INDEX IF EXISTS graphile_worker.jobs_locked;
