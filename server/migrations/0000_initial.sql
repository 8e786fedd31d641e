CREATE SEQUENCE "public"."scene_revisions" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" bigint NOT NULL,
	"bucket" text NOT NULL,
	"reason" text NOT NULL,
	"delta" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ledger_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"wallet_id" uuid NOT NULL,
	"type" text NOT NULL,
	"hold_status" text,
	"scene_id" uuid,
	"lapsed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ledger_events_scene_id_unique" UNIQUE("scene_id")
);
--> statement-breakpoint
CREATE TABLE "recovery_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"wallet_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"wallet_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"language" text,
	"push_token" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "devices_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "wallets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"merged_into_id" uuid,
	"gallery_epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"last_seed" integer DEFAULT floor(random() * 1e9) NOT NULL,
	"subscription_credits" integer DEFAULT 0 NOT NULL,
	"pack_credits" integer DEFAULT 0 NOT NULL,
	"coverage_end" timestamp (3) with time zone,
	"pro_offer" text DEFAULT 'never' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "wallets_credits_not_negative" CHECK ("wallets"."subscription_credits" >= 0 and "wallets"."pack_credits" >= 0)
);
--> statement-breakpoint
CREATE TABLE "signing_keys" (
	"name" text PRIMARY KEY NOT NULL,
	"secret" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "runners" (
	"id" uuid PRIMARY KEY NOT NULL,
	"queue_name" text NOT NULL,
	"heartbeat_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" text PRIMARY KEY NOT NULL,
	"wallet_id" uuid,
	"is_confirmed" boolean DEFAULT false NOT NULL,
	"product_id" text NOT NULL,
	"quantity" integer NOT NULL,
	"store_account_id" text,
	"is_sandbox" boolean NOT NULL,
	"purchased_at" timestamp (3) with time zone NOT NULL,
	"signed_at" timestamp (3) with time zone NOT NULL,
	"refunded_fraction" double precision NOT NULL,
	"subscription_id" text,
	"expires_at" timestamp (3) with time zone,
	"grace_end" timestamp (3) with time zone,
	"terminated_at" timestamp (3) with time zone,
	"will_renew" boolean DEFAULT true NOT NULL,
	"renewal_signed_at" timestamp (3) with time zone,
	"granted_credits" integer,
	"revoked_credits" integer
);
--> statement-breakpoint
CREATE TABLE "deleted_scenes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"wallet_id" uuid,
	"revision" bigint DEFAULT nextval('scene_revisions') NOT NULL
);
--> statement-breakpoint
CREATE TABLE "purges" (
	"device_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "purges_pkey" PRIMARY KEY("device_id","id")
);
--> statement-breakpoint
CREATE TABLE "scenes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"wallet_id" uuid NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "scenes_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"revision" bigint DEFAULT nextval('scene_revisions') NOT NULL,
	"kind" text NOT NULL,
	"parent_scene_id" uuid,
	"status" text DEFAULT 'queued' NOT NULL,
	"failure_reason" text,
	"place" jsonb NOT NULL,
	"style" text NOT NULL,
	"quality" text NOT NULL,
	"weather" jsonb NOT NULL,
	"prompt" text NOT NULL,
	"landmarks" jsonb NOT NULL,
	"frame_count" integer,
	"cost_credits" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"local_time" text NOT NULL,
	"deadline" timestamp (3) with time zone NOT NULL,
	"heartbeat_at" timestamp (3) with time zone,
	"brief" jsonb,
	"layout" json,
	"recap" jsonb,
	"original_byte_count" integer,
	"inks" jsonb,
	"duration_seconds" double precision
);
--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_event_id_ledger_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."ledger_events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_events" ADD CONSTRAINT "ledger_events_wallet_id_wallets_id_fk" FOREIGN KEY ("wallet_id") REFERENCES "public"."wallets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recovery_codes" ADD CONSTRAINT "recovery_codes_wallet_id_wallets_id_fk" FOREIGN KEY ("wallet_id") REFERENCES "public"."wallets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_wallet_id_wallets_id_fk" FOREIGN KEY ("wallet_id") REFERENCES "public"."wallets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallets" ADD CONSTRAINT "wallets_merged_into_id_wallets_id_fk" FOREIGN KEY ("merged_into_id") REFERENCES "public"."wallets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_wallet_id_wallets_id_fk" FOREIGN KEY ("wallet_id") REFERENCES "public"."wallets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_scenes" ADD CONSTRAINT "deleted_scenes_wallet_id_wallets_id_fk" FOREIGN KEY ("wallet_id") REFERENCES "public"."wallets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purges" ADD CONSTRAINT "purges_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scenes" ADD CONSTRAINT "scenes_wallet_id_wallets_id_fk" FOREIGN KEY ("wallet_id") REFERENCES "public"."wallets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ledger_entries_event_index" ON "ledger_entries" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "ledger_events_wallet_index" ON "ledger_events" USING btree ("wallet_id","id");--> statement-breakpoint
CREATE INDEX "ledger_events_lapse_index" ON "ledger_events" USING btree ("wallet_id","lapsed_at") WHERE "ledger_events"."lapsed_at" is not null;--> statement-breakpoint
CREATE INDEX "devices_wallet_index" ON "devices" USING btree ("wallet_id");--> statement-breakpoint
CREATE INDEX "purchases_wallet_index" ON "purchases" USING btree ("wallet_id");--> statement-breakpoint
CREATE INDEX "purchases_store_account_index" ON "purchases" USING btree ("store_account_id");--> statement-breakpoint
CREATE INDEX "purchases_subscription_index" ON "purchases" USING btree ("subscription_id");--> statement-breakpoint
CREATE INDEX "deleted_scenes_revision_index" ON "deleted_scenes" USING btree ("wallet_id","revision");--> statement-breakpoint
CREATE INDEX "scenes_page_index" ON "scenes" USING btree ("wallet_id","created_at","sequence_number");--> statement-breakpoint
CREATE INDEX "scenes_revision_index" ON "scenes" USING btree ("wallet_id","revision");--> statement-breakpoint
CREATE INDEX "scenes_open_job_index" ON "scenes" USING btree ("deadline") WHERE status in ('queued', 'running');