ALTER TABLE "job_turns" DISABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP TABLE "job_turns" CASCADE;--> statement-breakpoint
DROP INDEX "bank_orders_unsettled";--> statement-breakpoint
ALTER TABLE "bank_orders" ADD COLUMN "settled" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "bank_orders" ADD COLUMN "check_lease" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "bank_orders" ADD COLUMN "check_failures" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "discarded_tokens" ADD COLUMN "forget_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "discarded_tokens" ADD COLUMN "forget_lease" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "discarded_tokens" ADD COLUMN "forget_failures" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "report_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "report_lease" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "report_failures" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "report_rejection" text;--> statement-breakpoint
ALTER TABLE "consents" ADD COLUMN "report_id" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "consents" ADD COLUMN "report_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "consents" ADD COLUMN "report_lease" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "consents" ADD COLUMN "report_failures" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "consents" ADD COLUMN "report_rejection" text;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "report_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "report_lease" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "report_failures" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "report_rejection" text;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "due_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "due_lease" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "due_failures" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
CREATE INDEX "bank_orders_not_settled" ON "bank_orders" USING btree ("created_at") WHERE not settled;--> statement-breakpoint
CREATE INDEX "bank_orders_to_check" ON "bank_orders" USING btree (coalesce("check_lease", "next_check_at")) WHERE coalesce("bank_orders"."check_lease", "bank_orders"."next_check_at") is not null;--> statement-breakpoint
CREATE INDEX "discarded_tokens_to_forget" ON "discarded_tokens" USING btree (coalesce("forget_lease", "forget_at")) WHERE coalesce("discarded_tokens"."forget_lease", "discarded_tokens"."forget_at") is not null;--> statement-breakpoint
CREATE INDEX "invoices_to_report" ON "invoices" USING btree (coalesce("report_lease", "report_at")) WHERE coalesce("invoices"."report_lease", "invoices"."report_at") is not null;--> statement-breakpoint
CREATE INDEX "invoices_set_aside" ON "invoices" USING btree ("report_rejection") WHERE report_rejection is not null;--> statement-breakpoint
CREATE INDEX "consents_to_report" ON "consents" USING btree (coalesce("report_lease", "report_at")) WHERE coalesce("consents"."report_lease", "consents"."report_at") is not null;--> statement-breakpoint
CREATE INDEX "consents_set_aside" ON "consents" USING btree ("report_rejection") WHERE report_rejection is not null;--> statement-breakpoint
CREATE INDEX "visits_to_report" ON "visits" USING btree (coalesce("report_lease", "report_at")) WHERE coalesce("visits"."report_lease", "visits"."report_at") is not null;--> statement-breakpoint
CREATE INDEX "visits_set_aside" ON "visits" USING btree ("report_rejection") WHERE report_rejection is not null;--> statement-breakpoint
CREATE INDEX "visits_due" ON "visits" USING btree (coalesce("due_lease", "due_at")) WHERE coalesce("visits"."due_lease", "visits"."due_at") is not null;--> statement-breakpoint
ALTER TABLE "consents" ADD CONSTRAINT "consents_reportId_unique" UNIQUE("report_id");