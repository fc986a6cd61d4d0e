DROP INDEX "slots_of_provider";--> statement-breakpoint
CREATE INDEX "slots_of_provider" ON "slots" USING btree ("provider_id","end","start") WHERE provider_id <> '';