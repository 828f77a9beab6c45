CREATE TABLE "pending_erasures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
-- The files may hold accounts that an earlier release deleted.
INSERT INTO "pending_erasures" DEFAULT VALUES;
