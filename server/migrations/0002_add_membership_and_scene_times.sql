ALTER TABLE "devices" ADD COLUMN "code_salt" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "spare_code_salt" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "last_used_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "purged_before" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "left_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "signed_out_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "scenes" ADD COLUMN "parent_local_time" text;--> statement-breakpoint
ALTER TABLE "scenes" ADD COLUMN "recap_summary" jsonb;--> statement-breakpoint
ALTER TABLE "scenes" ADD COLUMN "moved_at" timestamp (3) with time zone;--> statement-breakpoint
-- A video's brief is a copy of its parent's.
UPDATE "scenes" SET "parent_local_time" = "brief" ->> 'localTime' WHERE "kind" = 'video';
