CREATE TABLE "erasures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"person_id" text,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone,
	"due_lease" timestamp (3) with time zone,
	"due_failures" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sms_outbox" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"person_id" text,
	"key" text NOT NULL,
	"params" jsonb NOT NULL,
	"once" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"sent_at" timestamp (3) with time zone,
	"send_at" timestamp (3) with time zone,
	"send_lease" timestamp (3) with time zone,
	"send_failures" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "kind" text DEFAULT 'unknown' NOT NULL;--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "identified" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "address_hash" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "proved_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "dependant_ids" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "sms_outbox" ADD CONSTRAINT "sms_outbox_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "erasures_due" ON "erasures" USING btree (coalesce("due_lease", "due_at")) WHERE coalesce("erasures"."due_lease", "erasures"."due_at") is not null;--> statement-breakpoint
CREATE INDEX "erasures_user_id_index" ON "erasures" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "erasures_person_id_index" ON "erasures" USING btree ("person_id");--> statement-breakpoint
CREATE INDEX "sms_outbox_to_send" ON "sms_outbox" USING btree (coalesce("send_lease", "send_at")) WHERE coalesce("sms_outbox"."send_lease", "sms_outbox"."send_at") is not null;--> statement-breakpoint
CREATE INDEX "sms_outbox_user_id_index" ON "sms_outbox" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sms_outbox_expires_at_index" ON "sms_outbox" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "sms_outbox_user_id_once_index" ON "sms_outbox" USING btree ("user_id","once") WHERE "sms_outbox"."once" is not null;--> statement-breakpoint
CREATE INDEX "sign_in_codes_address_hash_sent_at_index" ON "sign_in_codes" USING btree ("address_hash","sent_at");