CREATE TABLE "operator_log" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "operator_log_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamp (3) with time zone NOT NULL,
	"operator" text NOT NULL,
	"command" text NOT NULL,
	"subjects" text[] NOT NULL,
	"reason" text
);
--> statement-breakpoint
CREATE TABLE "problems" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"visit_id" uuid,
	"access_log_id" bigint,
	"text" text,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	"refunded" boolean DEFAULT false NOT NULL,
	CONSTRAINT "problems_have_one_subject" CHECK (num_nonnulls(visit_id, access_log_id) = 1)
);
--> statement-breakpoint
ALTER TABLE "bank_orders" ADD COLUMN "device" jsonb;--> statement-breakpoint
ALTER TABLE "problems" ADD CONSTRAINT "problems_visit_id_visits_id_fk" FOREIGN KEY ("visit_id") REFERENCES "public"."visits"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "problems_one_per_visit" ON "problems" USING btree ("user_id","visit_id");--> statement-breakpoint
CREATE UNIQUE INDEX "problems_one_per_log_line" ON "problems" USING btree ("user_id","access_log_id");--> statement-breakpoint
CREATE INDEX "problems_open" ON "problems" USING btree ("sent_at") WHERE closed_at is null;--> statement-breakpoint
CREATE INDEX "bank_orders_reference_index" ON "bank_orders" USING btree ("reference") WHERE reference is not null;--> statement-breakpoint
CREATE INDEX "bank_orders_charged_at_index" ON "bank_orders" USING btree ("charged_at") WHERE charged_at is not null;--> statement-breakpoint
CREATE INDEX "bank_orders_refunded_at_index" ON "bank_orders" USING btree ("refunded_at") WHERE refunded_at is not null;--> statement-breakpoint
CREATE INDEX "persons_national_id_index" ON "persons" USING btree ("national_id");--> statement-breakpoint
CREATE TRIGGER operator_log_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON operator_log
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
