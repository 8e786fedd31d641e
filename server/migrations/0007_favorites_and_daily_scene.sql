ALTER TABLE "wallets" ADD COLUMN "daily_timezone" text DEFAULT 'UTC' NOT NULL;--> statement-breakpoint
ALTER TABLE "wallets" ADD COLUMN "daily_style" text;--> statement-breakpoint
ALTER TABLE "wallets" ADD COLUMN "daily_switched_on_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "wallets" ADD COLUMN "daily_charged_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "scenes" ADD COLUMN "is_favorite" boolean DEFAULT false NOT NULL;