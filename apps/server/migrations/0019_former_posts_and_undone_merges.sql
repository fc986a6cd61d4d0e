CREATE TABLE "former_posts" (
	"doctor_id" text NOT NULL,
	"facility_id" text NOT NULL,
	"held_until" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "former_posts_doctor_id_facility_id_pk" PRIMARY KEY("doctor_id","facility_id")
);
--> statement-breakpoint
ALTER TABLE "access_log" ADD COLUMN "made_for" text;--> statement-breakpoint
ALTER TABLE "persons" ADD COLUMN "erased_before_merge" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "former_person_ids" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "former_posts" ADD CONSTRAINT "former_posts_doctor_id_doctors_id_fk" FOREIGN KEY ("doctor_id") REFERENCES "public"."doctors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
-- A line of the access log follows a merge, and goes back to its own record when that is undone.
CREATE OR REPLACE FUNCTION refuse_change_but_merge() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF to_jsonb(NEW) - 'person_id' - 'made_for' = to_jsonb(OLD) - 'person_id' - 'made_for'
    AND NEW.made_for = coalesce(OLD.made_for, OLD.person_id)
    AND NEW.person_id IN (
      SELECT merged_into FROM persons WHERE id = OLD.person_id
      UNION ALL
      SELECT id FROM persons WHERE id = OLD.made_for AND merged_into IS NULL) THEN
    RETURN NEW;
  END IF;
  RAISE EXCEPTION '% is append-only', TG_TABLE_NAME USING ERRCODE = 'restrict_violation';
END
$$;
