CREATE TABLE "consultations" (
	"visit_id" uuid PRIMARY KEY NOT NULL,
	"attempts" jsonb NOT NULL,
	"patient_entered_at" timestamp (3) with time zone,
	"patient_present_until" timestamp (3) with time zone,
	"doctor_present_until" timestamp (3) with time zone,
	"connected_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "room_seats" (
	"visit_id" uuid NOT NULL,
	"side" text NOT NULL,
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"device_id" uuid,
	"session" uuid,
	"signal" jsonb,
	"request" jsonb,
	"seen_at" timestamp (3) with time zone NOT NULL,
	"calls" integer NOT NULL,
	CONSTRAINT "room_seats_visit_id_side_pk" PRIMARY KEY("visit_id","side")
);
--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "delay_minutes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "call_taker_user_id" uuid;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "closed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "consultations" ADD CONSTRAINT "consultations_visit_id_visits_id_fk" FOREIGN KEY ("visit_id") REFERENCES "public"."visits"("id") ON DELETE no action ON UPDATE no action;