ALTER TABLE "scenes" ADD COLUMN "view" text DEFAULT 'town' NOT NULL;--> statement-breakpoint
ALTER TABLE "scenes" ADD COLUMN "landmark_ids" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
CREATE INDEX "scenes_place_index" ON "scenes" USING btree ("wallet_id",(place ->> 'id'),"sequence_number");--> statement-breakpoint
UPDATE "scenes" SET "landmark_ids" = "brief" -> 'landmarkIds' WHERE "brief" IS NOT NULL;
