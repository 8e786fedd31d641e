CREATE TABLE "job_durations" (
	"type" text PRIMARY KEY NOT NULL,
	"seconds" double precision NOT NULL
);
--> statement-breakpoint
ALTER TABLE "scenes" ADD COLUMN "expected_wait_seconds" integer DEFAULT 0 NOT NULL;