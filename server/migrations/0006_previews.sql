CREATE TABLE "previews" (
	"key" text PRIMARY KEY NOT NULL,
	"image" "bytea",
	"painter_version" text,
	"queued_at" timestamp (3) with time zone,
	"used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "runners" ADD COLUMN "painter_version" text DEFAULT '' NOT NULL;--> statement-breakpoint
CREATE INDEX "previews_used_index" ON "previews" USING btree ("used_at");--> statement-breakpoint
CREATE INDEX "previews_queued_index" ON "previews" USING btree ("queued_at");