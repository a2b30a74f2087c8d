CREATE TYPE "public"."level" AS ENUM('beginner', 'intermediate', 'maintaining');--> statement-breakpoint
CREATE TYPE "public"."group_role" AS ENUM('owner', 'member');--> statement-breakpoint
CREATE TYPE "public"."message_kind" AS ENUM('nudge', 'notice');--> statement-breakpoint
CREATE TYPE "public"."exercise_type" AS ENUM('fill_gap', 'complete_verse');--> statement-breakpoint
CREATE TYPE "public"."scope_type" AS ENUM('surah', 'juz');--> statement-breakpoint
CREATE TYPE "public"."session_kind" AS ENUM('lesson', 'revision');--> statement-breakpoint
CREATE TYPE "public"."verse_state" AS ENUM('new', 'learning', 'memorised', 'weak');--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"level" "level" DEFAULT 'beginner' NOT NULL,
	"daily_goal_min" integer DEFAULT 10 NOT NULL,
	"total_xp" integer DEFAULT 0 NOT NULL,
	"current_streak" integer DEFAULT 0 NOT NULL,
	"longest_streak" integer DEFAULT 0 NOT NULL,
	"last_active_date" date,
	"timezone" text DEFAULT 'UTC' NOT NULL,
	"leaderboard_opt_in" boolean DEFAULT false NOT NULL,
	"is_premium" boolean DEFAULT false NOT NULL,
	"premium_until" timestamp with time zone,
	"revision" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_auth_subject" UNIQUE("auth_subject")
);
--> statement-breakpoint
CREATE TABLE "group_members" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" "group_role" NOT NULL,
	"joined_at" timestamp with time zone NOT NULL,
	CONSTRAINT "group_members_group_id_user_id_pk" PRIMARY KEY("group_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"invite_code" varchar(8) NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "groups_invite_code" UNIQUE("invite_code")
);
--> statement-breakpoint
CREATE TABLE "score_bands" (
	"board" text NOT NULL,
	"band" integer NOT NULL,
	"size" integer NOT NULL,
	CONSTRAINT "score_bands_board_band_pk" PRIMARY KEY("board","band")
);
--> statement-breakpoint
CREATE TABLE "scores" (
	"user_id" uuid NOT NULL,
	"board" text NOT NULL,
	"xp" integer NOT NULL,
	"ranked" boolean NOT NULL,
	CONSTRAINT "scores_user_id_board_pk" PRIMARY KEY("user_id","board")
);
--> statement-breakpoint
CREATE TABLE "in_app_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" "message_kind" NOT NULL,
	"body" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"dismissed" boolean DEFAULT false NOT NULL,
	"nudge_id" uuid
);
--> statement-breakpoint
CREATE TABLE "nudges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid,
	"from_user_id" uuid NOT NULL,
	"to_user_id" uuid NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	"sent_on" date NOT NULL,
	"read_at" timestamp with time zone,
	CONSTRAINT "nudges_one_a_day" UNIQUE("from_user_id","sent_on","to_user_id")
);
--> statement-breakpoint
CREATE TABLE "mistakes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"surah" smallint NOT NULL,
	"ayah" smallint NOT NULL,
	"word_index" smallint NOT NULL,
	"expected" text NOT NULL,
	"given" text NOT NULL,
	"type" "exercise_type" NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"revision" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"user_id" uuid NOT NULL,
	"product_id" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"source" text NOT NULL,
	"transaction_id" text NOT NULL,
	CONSTRAINT "entitlements_source_transaction_id_pk" PRIMARY KEY("source","transaction_id")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"address_key" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"issued_at" timestamp with time zone NOT NULL,
	"wrong_tries" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"key" text NOT NULL,
	"tried_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "daily_activity" (
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"seconds" bigint NOT NULL,
	"minutes" integer NOT NULL,
	"xp" integer NOT NULL,
	"lessons" integer NOT NULL,
	"goal_met" boolean NOT NULL,
	"met_at" timestamp with time zone,
	"revision" integer NOT NULL,
	CONSTRAINT "daily_activity_user_id_date_pk" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
CREATE TABLE "day_shares" (
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"session_id" uuid NOT NULL,
	"seconds" integer NOT NULL,
	"goal_min" integer NOT NULL,
	"until" timestamp with time zone NOT NULL,
	"xp" integer NOT NULL,
	"lessons" integer NOT NULL,
	CONSTRAINT "day_shares_user_id_date_session_id_pk" PRIMARY KEY("user_id","date","session_id")
);
--> statement-breakpoint
CREATE TABLE "exercise_attempts" (
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"answered_at" timestamp with time zone NOT NULL,
	"date" date NOT NULL,
	"type" "exercise_type" NOT NULL,
	"position" smallint NOT NULL,
	"verse_id" smallint NOT NULL,
	"surah" smallint NOT NULL,
	"ayah" smallint NOT NULL,
	"correct" boolean NOT NULL,
	"missed_words" smallint[] NOT NULL,
	CONSTRAINT "exercise_attempts_user_id_session_id_position_pk" PRIMARY KEY("user_id","session_id","position")
);
--> statement-breakpoint
CREATE TABLE "known_marks" (
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"scopes" jsonb NOT NULL,
	"known" boolean NOT NULL,
	"marked_at" timestamp with time zone NOT NULL,
	"revision" integer NOT NULL,
	CONSTRAINT "known_marks_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "lesson_plans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"scope_type" "scope_type" NOT NULL,
	"scope_number" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"opened_at" timestamp with time zone NOT NULL,
	"revision" integer NOT NULL,
	CONSTRAINT "lesson_plans_scope" UNIQUE("user_id","scope_type","scope_number")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"run_id" uuid NOT NULL,
	"kind" "session_kind" NOT NULL,
	"starts_run" boolean NOT NULL,
	"ends_run" boolean NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"ended_at" timestamp with time zone NOT NULL,
	"minutes" integer NOT NULL,
	"xp_earned" integer NOT NULL,
	"accuracy" double precision NOT NULL,
	CONSTRAINT "sessions_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "verse_progress" (
	"user_id" uuid NOT NULL,
	"verse_id" smallint NOT NULL,
	"surah" smallint NOT NULL,
	"ayah" smallint NOT NULL,
	"state" "verse_state" NOT NULL,
	"correct_streak" integer NOT NULL,
	"mistake_count" integer NOT NULL,
	"word_misses" integer[] NOT NULL,
	"weakness_score" double precision NOT NULL,
	"first_answered_at" timestamp with time zone NOT NULL,
	"last_reviewed_at" timestamp with time zone,
	"last_mistake_at" timestamp with time zone,
	"memorised_at" timestamp with time zone,
	"next_due_at" timestamp with time zone,
	"revision" integer NOT NULL,
	CONSTRAINT "verse_progress_user_id_verse_id_pk" PRIMARY KEY("user_id","verse_id")
);
--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scores" ADD CONSTRAINT "scores_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "in_app_messages" ADD CONSTRAINT "in_app_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "in_app_messages" ADD CONSTRAINT "in_app_messages_nudge_id_nudges_id_fk" FOREIGN KEY ("nudge_id") REFERENCES "public"."nudges"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "nudges" ADD CONSTRAINT "nudges_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "nudges" ADD CONSTRAINT "nudges_from_user_id_users_id_fk" FOREIGN KEY ("from_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "nudges" ADD CONSTRAINT "nudges_to_user_id_users_id_fk" FOREIGN KEY ("to_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mistakes" ADD CONSTRAINT "mistakes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_activity" ADD CONSTRAINT "daily_activity_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "day_shares" ADD CONSTRAINT "day_shares_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exercise_attempts" ADD CONSTRAINT "exercise_attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "known_marks" ADD CONSTRAINT "known_marks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lesson_plans" ADD CONSTRAINT "lesson_plans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verse_progress" ADD CONSTRAINT "verse_progress_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "users_premium" ON "users" USING btree ("premium_until") WHERE "users"."is_premium";--> statement-breakpoint
CREATE INDEX "group_members_user" ON "group_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "groups_owner" ON "groups" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "scores_ranking" ON "scores" USING btree ("board","xp") WHERE "scores"."ranked";--> statement-breakpoint
CREATE INDEX "in_app_messages_inbox" ON "in_app_messages" USING btree ("user_id","dismissed","created_at");--> statement-breakpoint
CREATE INDEX "in_app_messages_nudge" ON "in_app_messages" USING btree ("nudge_id");--> statement-breakpoint
CREATE INDEX "nudges_recipient" ON "nudges" USING btree ("to_user_id");--> statement-breakpoint
CREATE INDEX "nudges_group" ON "nudges" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "mistakes_revision" ON "mistakes" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "mistakes_verse" ON "mistakes" USING btree ("user_id","surah","ayah","created_at");--> statement-breakpoint
CREATE INDEX "entitlements_user" ON "entitlements" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "tokens_user" ON "tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "tokens_last_use" ON "tokens" USING btree ("last_used_at");--> statement-breakpoint
CREATE INDEX "tries_key" ON "tries" USING btree ("key");--> statement-breakpoint
CREATE INDEX "daily_activity_revision" ON "daily_activity" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "exercise_attempts_verse" ON "exercise_attempts" USING btree ("user_id","verse_id");--> statement-breakpoint
CREATE INDEX "sessions_run" ON "sessions" USING btree ("run_id");--> statement-breakpoint
CREATE INDEX "verse_progress_revision" ON "verse_progress" USING btree ("user_id","revision");