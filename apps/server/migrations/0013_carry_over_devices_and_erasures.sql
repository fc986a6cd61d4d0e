-- In release 0.1.0 every device of a linked account was identified, and so was each sign-in.
UPDATE devices SET identified = true
FROM users WHERE users.id = devices.user_id AND (person_id IS NOT NULL OR doctor_id IS NOT NULL);
--> statement-breakpoint
UPDATE users SET
  proved_at = (SELECT max(signed_in_at) FROM devices WHERE user_id = users.id),
  dependant_ids = array(SELECT person_id FROM associations WHERE guardian_person_id = users.person_id)
WHERE person_id IS NOT NULL OR doctor_id IS NOT NULL;
--> statement-breakpoint
-- It kept an erasure as a job, whose payload names the person also of an account unlinked since.
INSERT INTO erasures (user_id, person_id, requested_at, due_at)
SELECT users.id, coalesce(jobs.payload ->> 'personId', users.person_id),
  deletion_requested_at, deletion_requested_at + interval '336 hours'
FROM users LEFT JOIN graphile_worker._private_jobs AS jobs ON jobs.key = 'erasure.erase:' || users.id
WHERE deletion_requested_at IS NOT NULL;
--> statement-breakpoint
SELECT count(*) FROM graphile_worker.complete_jobs(array(
  SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'erasure.erase'));
