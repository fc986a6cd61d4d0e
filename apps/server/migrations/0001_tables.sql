CREATE TABLE "access_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"device_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "code_tallies" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"signed_in_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "identification_failures" (
	"key" text NOT NULL,
	"locks" boolean NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"device_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"first_used_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"phone_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"guesses" integer DEFAULT 0 NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"phone" text NOT NULL,
	"role" text NOT NULL,
	"person_id" text,
	"doctor_id" text,
	"linked_without_phone" boolean DEFAULT false NOT NULL,
	"unlinked_at" timestamp (3) with time zone,
	"language" text NOT NULL,
	"push_token" text,
	"last_seen_at" timestamp (3) with time zone NOT NULL,
	"deletion_requested_at" timestamp (3) with time zone,
	CONSTRAINT "users_phone_unique" UNIQUE("phone"),
	CONSTRAINT "users_personId_unique" UNIQUE("person_id"),
	CONSTRAINT "users_doctorId_unique" UNIQUE("doctor_id")
);
--> statement-breakpoint
CREATE TABLE "bank_orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"invoice_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"payer_person_id" text NOT NULL,
	"card_id" uuid,
	"origin" text NOT NULL,
	"language" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"state" text NOT NULL,
	"busy_until" timestamp (3) with time zone,
	"bank_order_id" text,
	"page_url" text,
	"challenge" jsonb,
	"failure" text,
	"ended_at" timestamp (3) with time zone,
	"charge_kind" text,
	"charged_at" timestamp (3) with time zone,
	"charged_amd" numeric,
	"card" jsonb,
	"reference" text,
	"refund_owed_at" timestamp (3) with time zone,
	"refunded_at" timestamp (3) with time zone,
	"next_check_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "cards" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"person_id" text NOT NULL,
	"mask" text NOT NULL,
	"brand" text NOT NULL,
	"expiry" text NOT NULL,
	"token" text NOT NULL,
	"client_id" text NOT NULL,
	"is_default" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "discarded_tokens" (
	"id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"visit_id" uuid NOT NULL,
	"person_id" text NOT NULL,
	"amount_amd" integer NOT NULL,
	"status" text NOT NULL,
	"paid_at" timestamp (3) with time zone,
	"failed_at" timestamp (3) with time zone,
	"voided_at" timestamp (3) with time zone,
	"refund" text,
	"reminded_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invoices_visitId_unique" UNIQUE("visit_id")
);
--> statement-breakpoint
CREATE TABLE "complaints" (
	"id" uuid PRIMARY KEY NOT NULL,
	"visit_id" uuid NOT NULL,
	"text" text NOT NULL,
	"duration_days" integer NOT NULL,
	"severity" integer NOT NULL,
	"icd_codes" text[] NOT NULL,
	CONSTRAINT "complaints_visitId_unique" UNIQUE("visit_id")
);
--> statement-breakpoint
CREATE TABLE "access_log" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "access_log_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"person_id" text NOT NULL,
	"kind" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"actor_person_id" text,
	"guardian_name" text,
	"grantee_type" text NOT NULL,
	"grantee_id" text NOT NULL,
	"grantee_name" text NOT NULL,
	"facility_name" text,
	"visit_id" uuid,
	"until" date,
	"repeat_of" bigint
);
--> statement-breakpoint
CREATE TABLE "access_requests" (
	"visit_id" uuid PRIMARY KEY NOT NULL,
	"person_id" text NOT NULL,
	"status" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "consents" (
	"person_id" text NOT NULL,
	"grantee_type" text NOT NULL,
	"grantee_id" text NOT NULL,
	"state" text NOT NULL,
	"until" date,
	"expiry_logged" boolean DEFAULT false NOT NULL,
	"version" integer NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "consents_person_id_grantee_type_grantee_id_pk" PRIMARY KEY("person_id","grantee_type","grantee_id"),
	CONSTRAINT "consents_only_grants_end" CHECK (state = 'granted' or until is null)
);
--> statement-breakpoint
CREATE TABLE "doctors" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"specialty" text NOT NULL,
	"specialty_code" text,
	"facility_id" text NOT NULL,
	"active" boolean NOT NULL,
	"phones" text[] NOT NULL,
	"search_text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "facilities" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"city" text NOT NULL,
	"address" text NOT NULL,
	"search_text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offerings" (
	"provider_id" text NOT NULL,
	"service_type" text NOT NULL,
	"service_code" text NOT NULL,
	"service_name" text,
	"service_search_text" text NOT NULL,
	"specialty_key" text DEFAULT '' NOT NULL,
	"search_text" text DEFAULT '' NOT NULL,
	"first_free_at" timestamp (3) with time zone,
	CONSTRAINT "offerings_provider_id_service_type_service_code_pk" PRIMARY KEY("provider_id","service_type","service_code")
);
--> statement-breakpoint
CREATE TABLE "slots" (
	"id" text PRIMARY KEY NOT NULL,
	"provider_id" text NOT NULL,
	"service_type" text NOT NULL,
	"service_code" text,
	"service_name" text,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"price" integer NOT NULL,
	"taken" boolean DEFAULT false NOT NULL,
	"ever_taken" boolean DEFAULT false NOT NULL,
	"withdrawn" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_marks" (
	"feed" text PRIMARY KEY NOT NULL,
	"mark" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"person_id" text,
	"kind" text NOT NULL,
	"key" text NOT NULL,
	"params" jsonb NOT NULL,
	"target_route" text NOT NULL,
	"once" text,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "associations" (
	"guardian_person_id" text NOT NULL,
	"person_id" text NOT NULL,
	"relation" text NOT NULL,
	"ends_at" timestamp (3) with time zone,
	CONSTRAINT "associations_guardian_person_id_person_id_pk" PRIMARY KEY("guardian_person_id","person_id")
);
--> statement-breakpoint
CREATE TABLE "persons" (
	"id" text PRIMARY KEY NOT NULL,
	"national_id" text,
	"first_name" text NOT NULL,
	"last_name" text NOT NULL,
	"birth_date" date,
	"sex" text NOT NULL,
	"address" text NOT NULL,
	"phones" text[] NOT NULL,
	"enrolled_physician_id" text,
	"active" boolean DEFAULT true NOT NULL,
	"refreshed_at" timestamp (3) with time zone NOT NULL,
	"erased_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "database_purpose" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"purpose" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "job_turns" (
	"name" text PRIMARY KEY NOT NULL,
	"holder" text NOT NULL,
	"taken_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "request_counts" (
	"key" text PRIMARY KEY NOT NULL,
	"minute" integer NOT NULL,
	"count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "visits" (
	"id" uuid PRIMARY KEY NOT NULL,
	"person_id" text NOT NULL,
	"slot_id" text NOT NULL,
	"doctor_id" text NOT NULL,
	"facility_id" text NOT NULL,
	"service_type" text NOT NULL,
	"service_code" text,
	"service_name" text,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"status" text NOT NULL,
	"cancel_reason" text,
	"price_amd" integer NOT NULL,
	"booked_by_user_id" uuid NOT NULL,
	"idempotency_key" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"moved_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "access_tokens" ADD CONSTRAINT "access_tokens_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_person_id_persons_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."persons"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_doctor_id_doctors_id_fk" FOREIGN KEY ("doctor_id") REFERENCES "public"."doctors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_orders" ADD CONSTRAINT "bank_orders_invoice_id_invoices_id_fk" FOREIGN KEY ("invoice_id") REFERENCES "public"."invoices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_visit_id_visits_id_fk" FOREIGN KEY ("visit_id") REFERENCES "public"."visits"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_person_id_persons_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."persons"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "complaints" ADD CONSTRAINT "complaints_visit_id_visits_id_fk" FOREIGN KEY ("visit_id") REFERENCES "public"."visits"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_requests" ADD CONSTRAINT "access_requests_visit_id_visits_id_fk" FOREIGN KEY ("visit_id") REFERENCES "public"."visits"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_requests" ADD CONSTRAINT "access_requests_person_id_persons_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."persons"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consents" ADD CONSTRAINT "consents_person_id_persons_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."persons"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doctors" ADD CONSTRAINT "doctors_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "associations" ADD CONSTRAINT "associations_guardian_person_id_persons_id_fk" FOREIGN KEY ("guardian_person_id") REFERENCES "public"."persons"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "associations" ADD CONSTRAINT "associations_person_id_persons_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."persons"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_person_id_persons_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."persons"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_doctor_id_doctors_id_fk" FOREIGN KEY ("doctor_id") REFERENCES "public"."doctors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "access_tokens_device_id_index" ON "access_tokens" USING btree ("device_id");--> statement-breakpoint
CREATE INDEX "access_tokens_expires_at_index" ON "access_tokens" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "code_tallies_expires_at_index" ON "code_tallies" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "devices_user_id_index" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "devices_expires_at_index" ON "devices" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "identification_failures_key_index" ON "identification_failures" USING btree ("key");--> statement-breakpoint
CREATE INDEX "identification_failures_expires_at_index" ON "identification_failures" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "refresh_tokens_device_id_index" ON "refresh_tokens" USING btree ("device_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_expires_at_index" ON "refresh_tokens" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sign_in_codes_phone_hash_sent_at_index" ON "sign_in_codes" USING btree ("phone_hash","sent_at");--> statement-breakpoint
CREATE INDEX "sign_in_codes_sent_at_index" ON "sign_in_codes" USING btree ("sent_at");--> statement-breakpoint
CREATE INDEX "users_linked_by_last_use" ON "users" USING btree ("last_seen_at") WHERE person_id is not null or doctor_id is not null;--> statement-breakpoint
CREATE INDEX "users_unlinked_by_last_use" ON "users" USING btree ("last_seen_at") WHERE person_id is null and doctor_id is null;--> statement-breakpoint
CREATE INDEX "bank_orders_invoice_id_index" ON "bank_orders" USING btree ("invoice_id");--> statement-breakpoint
CREATE INDEX "bank_orders_with_card" ON "bank_orders" USING btree ("user_id") WHERE card is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "bank_orders_one_payment" ON "bank_orders" USING btree ("invoice_id") WHERE charge_kind = 'payment';--> statement-breakpoint
CREATE UNIQUE INDEX "bank_orders_one_open_attempt" ON "bank_orders" USING btree ("invoice_id","user_id") WHERE state in ('starting', 'charging', 'on_page', 'undecided');--> statement-breakpoint
CREATE INDEX "bank_orders_unsettled" ON "bank_orders" USING btree ("next_check_at") WHERE next_check_at is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "cards_listed_once" ON "cards" USING btree ("user_id","person_id","mask","expiry");--> statement-breakpoint
CREATE UNIQUE INDEX "cards_one_default" ON "cards" USING btree ("user_id","person_id") WHERE is_default;--> statement-breakpoint
CREATE INDEX "invoices_person_id_created_at_id_index" ON "invoices" USING btree ("person_id","created_at","id");--> statement-breakpoint
CREATE INDEX "invoices_due" ON "invoices" USING btree ("person_id","created_at","id") WHERE status <> 'paid' and voided_at is null;--> statement-breakpoint
CREATE INDEX "invoices_to_remind" ON "invoices" USING btree ("created_at") WHERE status <> 'paid' and voided_at is null and reminded_at is null;--> statement-breakpoint
CREATE INDEX "access_log_lines" ON "access_log" USING btree ("person_id","at","id") WHERE repeat_of is null;--> statement-breakpoint
CREATE INDEX "access_log_repeats" ON "access_log" USING btree ("repeat_of") WHERE repeat_of is not null;--> statement-breakpoint
CREATE INDEX "access_log_visits" ON "access_log" USING btree ("person_id","at") WHERE visit_id is not null;--> statement-breakpoint
CREATE INDEX "access_requests_open" ON "access_requests" USING btree ("person_id") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "doctors_facility_id_index" ON "doctors" USING btree ("facility_id");--> statement-breakpoint
CREATE INDEX "doctors_name_id_index" ON "doctors" USING btree ("name","id");--> statement-breakpoint
CREATE INDEX "offerings_earliest" ON "offerings" USING btree ("service_type","first_free_at","provider_id","service_code") WHERE first_free_at is not null;--> statement-breakpoint
CREATE INDEX "offerings_by_specialty" ON "offerings" USING btree ("service_type","specialty_key","first_free_at","provider_id","service_code") WHERE first_free_at is not null;--> statement-breakpoint
CREATE INDEX "offerings_search" ON "offerings" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "slots_free" ON "slots" USING btree ("provider_id","service_type","start","id") WHERE not taken and not withdrawn;--> statement-breakpoint
CREATE INDEX "slots_unused" ON "slots" USING btree ("end") WHERE not taken and not ever_taken;--> statement-breakpoint
CREATE INDEX "notifications_user_id_created_at_id_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("user_id","created_at","id") WHERE not "notifications"."read";--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_user_id_once_index" ON "notifications" USING btree ("user_id","once") WHERE "notifications"."once" is not null;--> statement-breakpoint
CREATE INDEX "associations_person_id_index" ON "associations" USING btree ("person_id");--> statement-breakpoint
CREATE INDEX "associations_ends_at_index" ON "associations" USING btree ("ends_at") WHERE ends_at is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "visits_one_per_slot" ON "visits" USING btree ("slot_id") WHERE status <> 'cancelled';--> statement-breakpoint
CREATE UNIQUE INDEX "visits_one_per_request" ON "visits" USING btree ("booked_by_user_id","idempotency_key") WHERE idempotency_key is not null;--> statement-breakpoint
CREATE INDEX "visits_person_id_start_id_index" ON "visits" USING btree ("person_id","start","id");--> statement-breakpoint
CREATE INDEX "visits_person_id_status_start_id_index" ON "visits" USING btree ("person_id","status","start","id");--> statement-breakpoint
CREATE INDEX "visits_doctor_id_start_id_index" ON "visits" USING btree ("doctor_id","start","id");--> statement-breakpoint
CREATE INDEX "visits_person_id_doctor_id_index" ON "visits" USING btree ("person_id","doctor_id");