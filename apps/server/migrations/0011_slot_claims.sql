ALTER TABLE "invoices" ADD COLUMN "reported_id" text;--> statement-breakpoint
ALTER TABLE "consents" ADD COLUMN "reported_id" text;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "confirmed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "former_slots" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "reported_id" text;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "reported_status" text;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "overruled_at" timestamp (3) with time zone;--> statement-breakpoint
-- Release 0.1.0 chose the ids of its reports. Its bookings are reported again, to claim their Slots.
-- A move that it had not yet reported is not the clinic's change.
UPDATE visits SET confirmed = true, reported_id = id::text,
  reported_status = CASE WHEN report_at IS NULL THEN status END,
  overruled_at = CASE WHEN report_at IS NOT NULL THEN moved_at END,
  report_at = CASE WHEN status = 'booked' THEN coalesce(report_at, created_at) ELSE report_at END;
--> statement-breakpoint
UPDATE invoices SET reported_id = id::text;
--> statement-breakpoint
UPDATE consents SET reported_id = encode(sha256(convert_to(
  person_id || CASE grantee_type WHEN 'doctor' THEN ' Practitioner/' ELSE ' Organization/' END || grantee_id,
  'UTF8')), 'hex');
