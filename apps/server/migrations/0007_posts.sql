CREATE TABLE "posts" (
	"id" text NOT NULL,
	"doctor_id" text NOT NULL,
	"facility_id" text NOT NULL,
	"specialty" text NOT NULL,
	"specialty_code" text,
	"standing" text NOT NULL,
	"starts_at" timestamp (3) with time zone,
	"ends_at" timestamp (3) with time zone,
	"phones" text[] NOT NULL,
	CONSTRAINT "posts_doctor_id_id_pk" PRIMARY KEY("doctor_id","id")
);
--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_doctor_id_doctors_id_fk" FOREIGN KEY ("doctor_id") REFERENCES "public"."doctors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "posts_id_index" ON "posts" USING btree ("id");--> statement-breakpoint
CREATE INDEX "posts_facility_id_index" ON "posts" USING btree ("facility_id");--> statement-breakpoint
-- Until a doctor is read again, their one known post stands in for all.
INSERT INTO posts (id, doctor_id, facility_id, specialty, specialty_code, standing, phones)
SELECT '', id, facility_id, specialty, specialty_code,
  CASE WHEN active THEN 'active' ELSE 'closed' END, phones
FROM doctors;
