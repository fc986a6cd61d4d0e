CREATE TABLE "outside_refusals" (
	"person_id" text NOT NULL,
	"source" text NOT NULL,
	"grantee_type" text NOT NULL,
	"grantee_id" text NOT NULL,
	"refused_at" timestamp (3) with time zone NOT NULL,
	"first_seen_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "outside_refusals_person_id_source_grantee_type_grantee_id_pk" PRIMARY KEY("person_id","source","grantee_type","grantee_id")
);
--> statement-breakpoint
CREATE TABLE "private_entries" (
	"person_id" text NOT NULL,
	"entry_id" text NOT NULL,
	"private" boolean NOT NULL,
	CONSTRAINT "private_entries_person_id_entry_id_pk" PRIMARY KEY("person_id","entry_id")
);
--> statement-breakpoint
CREATE TABLE "visit_sharings" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "visit_sharings_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"person_id" text NOT NULL,
	"doctor_id" text NOT NULL,
	"visit_id" uuid NOT NULL,
	"parts" text[] NOT NULL,
	"include_private" boolean NOT NULL,
	"decides_alone" boolean NOT NULL,
	"chosen_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "access_log" ALTER COLUMN "grantee_type" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "access_log" ALTER COLUMN "grantee_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "access_log" ALTER COLUMN "grantee_name" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "access_log" ADD COLUMN "parts" text[];--> statement-breakpoint
ALTER TABLE "access_log" ADD COLUMN "include_private" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "access_requests" ADD COLUMN "parts" text[] DEFAULT '{"allergies","diagnoses","recentVisits","complaint"}' NOT NULL;--> statement-breakpoint
ALTER TABLE "consents" ADD COLUMN "parts" text[] DEFAULT '{"allergies","diagnoses","recentVisits","complaint"}' NOT NULL;--> statement-breakpoint
ALTER TABLE "consents" ADD COLUMN "include_private" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "consents" ADD COLUMN "granted_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "consents" ADD COLUMN "narrowed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "outside_refusals" ADD CONSTRAINT "outside_refusals_person_id_persons_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."persons"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "private_entries" ADD CONSTRAINT "private_entries_person_id_persons_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."persons"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visit_sharings" ADD CONSTRAINT "visit_sharings_person_id_persons_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."persons"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visit_sharings" ADD CONSTRAINT "visit_sharings_visit_id_visits_id_fk" FOREIGN KEY ("visit_id") REFERENCES "public"."visits"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "visit_sharings_person_id_doctor_id_index" ON "visit_sharings" USING btree ("person_id","doctor_id");--> statement-breakpoint
CREATE INDEX "access_log_by_grantee" ON "access_log" USING btree ("person_id","grantee_id","at","id") WHERE repeat_of is null;--> statement-breakpoint
CREATE INDEX "access_log_reads" ON "access_log" USING btree ("visit_id","id") WHERE kind = 'read';--> statement-breakpoint
UPDATE "consents" SET "granted_at" = "changed_at" WHERE "state" = 'granted';
