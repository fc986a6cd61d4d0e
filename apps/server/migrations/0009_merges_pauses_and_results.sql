CREATE TABLE "person_refreshes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"person_id" text NOT NULL,
	"due_at" timestamp (3) with time zone,
	"due_lease" timestamp (3) with time zone,
	"due_failures" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "person_refreshes_personId_unique" UNIQUE("person_id")
);
--> statement-breakpoint
CREATE TABLE "outside_pauses" (
	"system" text PRIMARY KEY NOT NULL,
	"until" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "seen_results" (
	"test_id" text PRIMARY KEY NOT NULL,
	"digest" text NOT NULL,
	"changes" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "persons" ADD COLUMN "merged_into" text;--> statement-breakpoint
ALTER TABLE "person_refreshes" ADD CONSTRAINT "person_refreshes_person_id_persons_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."persons"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "person_refreshes_due" ON "person_refreshes" USING btree (coalesce("due_lease", "due_at")) WHERE coalesce("person_refreshes"."due_lease", "person_refreshes"."due_at") is not null;--> statement-breakpoint
CREATE INDEX "persons_merged_into_index" ON "persons" USING btree ("merged_into") WHERE merged_into is not null;--> statement-breakpoint
-- The access log stays append-only, except that its lines follow a merged person to the survivor.
CREATE FUNCTION refuse_change_but_merge() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF to_jsonb(NEW) - 'person_id' = to_jsonb(OLD) - 'person_id'
    AND NEW.person_id = (SELECT merged_into FROM persons WHERE id = OLD.person_id) THEN
    RETURN NEW;
  END IF;
  RAISE EXCEPTION '% is append-only', TG_TABLE_NAME USING ERRCODE = 'restrict_violation';
END
$$;
--> statement-breakpoint
DROP TRIGGER access_log_append_only ON access_log;
--> statement-breakpoint
CREATE TRIGGER access_log_append_only BEFORE DELETE OR TRUNCATE ON access_log
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER access_log_follows_merges BEFORE UPDATE ON access_log
  FOR EACH ROW EXECUTE FUNCTION refuse_change_but_merge();
