CREATE TABLE "attempts" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"revision" text,
	"record" text,
	"size" integer NOT NULL,
	CONSTRAINT "attempts_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "scores" ALTER COLUMN "compared_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "settings" text;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
-- A deleted attempt is now marked in "attempts", for good.
INSERT INTO "attempts" ("user_id", "id", "size") SELECT "user_id", substr("name", 9), 0 FROM "tombstones" WHERE "name" LIKE 'attempt:%';--> statement-breakpoint
-- The scorer has changed, so each baseline is analysed again when next needed.
UPDATE "photos" SET "analysis" = NULL WHERE "analysis" IS NOT NULL;
