CREATE TABLE "merges" (
	"former_id" text PRIMARY KEY NOT NULL,
	"merged_at" timestamp (3) with time zone NOT NULL,
	"survivors_user_id" uuid,
	"follower_user_ids" uuid[] NOT NULL
);
--> statement-breakpoint
DROP INDEX "slots_taken";--> statement-breakpoint
ALTER TABLE "private_entries" ADD COLUMN "fingerprints" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "merges" ADD CONSTRAINT "merges_former_id_persons_id_fk" FOREIGN KEY ("former_id") REFERENCES "public"."persons"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "slots_occupied" ON "slots" USING btree ("provider_id","end","start") WHERE taken or status = 'busy';