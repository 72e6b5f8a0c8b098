CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"nickname" text NOT NULL,
	"birth_year" smallint NOT NULL,
	"kind" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "accounts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "attempts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"window_ends_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "consents" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"guardian_confirmed" boolean NOT NULL,
	"confirmed_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "consents" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reset_codes" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "reset_codes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"last_used_on" date NOT NULL,
	"push_token" text,
	CONSTRAINT "sessions_pushToken_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "badges" (
	"school_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"type" text NOT NULL,
	"earned_at" timestamp with time zone NOT NULL,
	CONSTRAINT "badges_school_id_member_id_type_pk" PRIMARY KEY("school_id","member_id","type")
);
--> statement-breakpoint
ALTER TABLE "badges" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "checks" (
	"school_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"date" date NOT NULL,
	"id" uuid NOT NULL,
	"rule_set_id" uuid NOT NULL,
	"answers" text NOT NULL,
	"score" double precision NOT NULL,
	"score_m" double precision,
	"score_r" double precision,
	"score_s" double precision,
	"grade" smallint NOT NULL,
	"class_no" smallint NOT NULL,
	"result" jsonb NOT NULL,
	"submitted_at" timestamp with time zone NOT NULL,
	CONSTRAINT "checks_school_id_member_id_date_pk" PRIMARY KEY("school_id","member_id","date")
);
--> statement-breakpoint
ALTER TABLE "checks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "class_days" (
	"school_id" uuid NOT NULL,
	"date" date NOT NULL,
	"grade" smallint NOT NULL,
	"class_no" smallint NOT NULL,
	"checks" integer NOT NULL,
	"score_sum" double precision NOT NULL,
	"sum_m" double precision NOT NULL,
	"sum_r" double precision NOT NULL,
	"sum_s" double precision NOT NULL,
	"checks_m" integer NOT NULL,
	"checks_r" integer NOT NULL,
	"checks_s" integer NOT NULL,
	CONSTRAINT "class_days_school_id_date_grade_class_no_pk" PRIMARY KEY("school_id","date","grade","class_no")
);
--> statement-breakpoint
ALTER TABLE "class_days" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "ledger" (
	"school_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"cause" text NOT NULL,
	"ordinal" uuid NOT NULL,
	"amount" integer NOT NULL,
	"reward_name" text,
	"announced" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "ledger_school_id_member_id_kind_cause_pk" PRIMARY KEY("school_id","member_id","kind","cause")
);
--> statement-breakpoint
ALTER TABLE "ledger" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "deliveries" (
	"school_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"ordinal" uuid NOT NULL,
	CONSTRAINT "deliveries_school_id_member_id_ordinal_pk" PRIMARY KEY("school_id","member_id","ordinal")
);
--> statement-breakpoint
ALTER TABLE "deliveries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "messages" (
	"school_id" uuid NOT NULL,
	"ordinal" uuid NOT NULL,
	"id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"title" text,
	"body" text NOT NULL,
	"grade" smallint,
	"class_no" smallint,
	"recipients" integer NOT NULL,
	"push_due_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "messages_school_id_ordinal_pk" PRIMARY KEY("school_id","ordinal")
);
--> statement-breakpoint
ALTER TABLE "messages" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "places" (
	"school_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"position" integer NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "places_school_id_id_pk" PRIMARY KEY("school_id","id")
);
--> statement-breakpoint
ALTER TABLE "places" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "rule_sets" (
	"school_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"places" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "rule_sets_school_id_id_pk" PRIMARY KEY("school_id","id")
);
--> statement-breakpoint
ALTER TABLE "rule_sets" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "rules" (
	"school_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"place_id" uuid NOT NULL,
	"value" text NOT NULL,
	"text" text NOT NULL,
	"position" integer NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "rules_school_id_id_pk" PRIMARY KEY("school_id","id")
);
--> statement-breakpoint
ALTER TABLE "rules" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "closures" (
	"school_id" uuid NOT NULL,
	"date" date NOT NULL,
	"kind" text NOT NULL,
	"label" text NOT NULL,
	"entered_on" date NOT NULL,
	CONSTRAINT "closures_school_id_date_pk" PRIMARY KEY("school_id","date")
);
--> statement-breakpoint
ALTER TABLE "closures" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "members" (
	"school_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"account_id" uuid,
	"role" text NOT NULL,
	"status" text NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"since" date NOT NULL,
	"marks" text DEFAULT '' NOT NULL,
	"homeroom_grade" smallint,
	"homeroom_class_no" smallint,
	"inbox_read_through" uuid,
	CONSTRAINT "members_school_id_id_pk" PRIMARY KEY("school_id","id"),
	CONSTRAINT "members_points_not_negative" CHECK (points >= 0)
);
--> statement-breakpoint
ALTER TABLE "members" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "schools" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"level" text NOT NULL,
	"region" text NOT NULL,
	"time_zone" text NOT NULL,
	"holidays" text NOT NULL,
	"code" text,
	"rule_set_id" uuid NOT NULL,
	"ruled_spans" jsonb NOT NULL,
	"revision" uuid NOT NULL,
	"year_started_on" date,
	"settled_on" date NOT NULL,
	"reminded_on" date,
	"scored_on" date NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "schools_code_unique" UNIQUE("code")
);
--> statement-breakpoint
ALTER TABLE "schools" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "seats" (
	"school_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"from_date" date NOT NULL,
	"through_date" date,
	"grade" smallint NOT NULL,
	"class_no" smallint NOT NULL,
	"number" smallint NOT NULL,
	CONSTRAINT "seats_school_id_member_id_from_date_pk" PRIMARY KEY("school_id","member_id","from_date"),
	CONSTRAINT "seats_in_time" CHECK (through_date >= from_date)
);
--> statement-breakpoint
ALTER TABLE "seats" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "school_scores" (
	"month" text NOT NULL,
	"school_id" uuid NOT NULL,
	"name" text NOT NULL,
	"level" text NOT NULL,
	"region" text NOT NULL,
	"score" double precision,
	"participation_rate" double precision,
	"avg_score" double precision,
	"withheld" boolean NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "school_scores_month_school_id_pk" PRIMARY KEY("month","school_id")
);
--> statement-breakpoint
CREATE TABLE "score_revisions" (
	"month" text PRIMARY KEY NOT NULL,
	"revision" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "exchanges" (
	"school_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"ordinal" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"reward_id" uuid NOT NULL,
	"reward_name" text NOT NULL,
	"cost" integer NOT NULL,
	"status" text NOT NULL,
	"decided_by" uuid,
	"decided_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "exchanges_school_id_id_pk" PRIMARY KEY("school_id","id")
);
--> statement-breakpoint
ALTER TABLE "exchanges" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "rewards" (
	"school_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"cost" integer NOT NULL,
	"stock" integer,
	"deleted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "rewards_school_id_id_pk" PRIMARY KEY("school_id","id"),
	CONSTRAINT "rewards_stock_not_negative" CHECK (stock >= 0)
);
--> statement-breakpoint
ALTER TABLE "rewards" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "consents" ADD CONSTRAINT "consents_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "badges" ADD CONSTRAINT "badges_member" FOREIGN KEY ("school_id","member_id") REFERENCES "public"."members"("school_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checks" ADD CONSTRAINT "checks_member" FOREIGN KEY ("school_id","member_id") REFERENCES "public"."members"("school_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger" ADD CONSTRAINT "ledger_member" FOREIGN KEY ("school_id","member_id") REFERENCES "public"."members"("school_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_member" FOREIGN KEY ("school_id","member_id") REFERENCES "public"."members"("school_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_message" FOREIGN KEY ("school_id","ordinal") REFERENCES "public"."messages"("school_id","ordinal") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_member" FOREIGN KEY ("school_id","member_id") REFERENCES "public"."members"("school_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "places" ADD CONSTRAINT "places_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rule_sets" ADD CONSTRAINT "rule_sets_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rules" ADD CONSTRAINT "rules_place" FOREIGN KEY ("school_id","place_id") REFERENCES "public"."places"("school_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "closures" ADD CONSTRAINT "closures_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seats" ADD CONSTRAINT "seats_member" FOREIGN KEY ("school_id","member_id") REFERENCES "public"."members"("school_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exchanges" ADD CONSTRAINT "exchanges_member" FOREIGN KEY ("school_id","member_id") REFERENCES "public"."members"("school_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exchanges" ADD CONSTRAINT "exchanges_reward" FOREIGN KEY ("school_id","reward_id") REFERENCES "public"."rewards"("school_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rewards" ADD CONSTRAINT "rewards_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_account_id_index" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE UNIQUE INDEX "checks_by_id" ON "checks" USING btree ("school_id","id","member_id");--> statement-breakpoint
CREATE INDEX "ledger_in_order" ON "ledger" USING btree ("school_id","member_id","ordinal");--> statement-breakpoint
CREATE INDEX "ledger_unannounced" ON "ledger" USING btree ("school_id","member_id") WHERE not announced;--> statement-breakpoint
CREATE INDEX "deliveries_by_message" ON "deliveries" USING btree ("school_id","ordinal");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_by_id" ON "messages" USING btree ("school_id","id");--> statement-breakpoint
CREATE INDEX "messages_notices" ON "messages" USING btree ("school_id","ordinal") WHERE kind = 'notice';--> statement-breakpoint
CREATE INDEX "messages_to_push" ON "messages" USING btree ("push_due_at") WHERE push_due_at is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "members_one_per_school" ON "members" USING btree ("account_id","school_id");--> statement-breakpoint
CREATE UNIQUE INDEX "members_one_school_at_a_time" ON "members" USING btree ("account_id") WHERE status <> 'left';--> statement-breakpoint
CREATE INDEX "members_staff" ON "members" USING btree ("school_id") WHERE role <> 'student' and status <> 'left';--> statement-breakpoint
CREATE UNIQUE INDEX "seats_one_student" ON "seats" USING btree ("school_id","grade","class_no","number") WHERE through_date is null and number > 0;--> statement-breakpoint
CREATE UNIQUE INDEX "seats_one_at_a_time" ON "seats" USING btree ("school_id","member_id") WHERE through_date is null;--> statement-breakpoint
CREATE INDEX "seats_in_order" ON "seats" USING btree ("school_id","grade","class_no","number","member_id") WHERE through_date is null;--> statement-breakpoint
CREATE INDEX "seats_by_end" ON "seats" USING btree ("school_id","through_date");--> statement-breakpoint
CREATE INDEX "exchanges_in_order" ON "exchanges" USING btree ("school_id","ordinal");--> statement-breakpoint
CREATE INDEX "exchanges_by_member" ON "exchanges" USING btree ("school_id","member_id","ordinal");--> statement-breakpoint
CREATE INDEX "exchanges_by_status" ON "exchanges" USING btree ("school_id","status","ordinal");--> statement-breakpoint
CREATE POLICY "through_membership" ON "accounts" AS PERMISSIVE FOR ALL TO "school_check_school" USING (exists (select from members where members.account_id = accounts.id and members.status <> 'left'));--> statement-breakpoint
CREATE POLICY "through_membership" ON "consents" AS PERMISSIVE FOR ALL TO "school_check_school" USING (exists (select from members where members.account_id = consents.account_id and members.status <> 'left'));--> statement-breakpoint
CREATE POLICY "through_membership" ON "reset_codes" AS PERMISSIVE FOR ALL TO "school_check_school" USING (exists (select from members where members.account_id = reset_codes.account_id and members.status <> 'left'));--> statement-breakpoint
CREATE POLICY "own_school" ON "badges" AS PERMISSIVE FOR ALL TO "school_check_school" USING (school_id = (select nullif(current_setting('school_check.school_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_school" ON "checks" AS PERMISSIVE FOR ALL TO "school_check_school" USING (school_id = (select nullif(current_setting('school_check.school_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_school" ON "class_days" AS PERMISSIVE FOR ALL TO "school_check_school" USING (school_id = (select nullif(current_setting('school_check.school_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_school" ON "ledger" AS PERMISSIVE FOR ALL TO "school_check_school" USING (school_id = (select nullif(current_setting('school_check.school_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_school" ON "deliveries" AS PERMISSIVE FOR ALL TO "school_check_school" USING (school_id = (select nullif(current_setting('school_check.school_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_school" ON "messages" AS PERMISSIVE FOR ALL TO "school_check_school" USING (school_id = (select nullif(current_setting('school_check.school_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_school" ON "places" AS PERMISSIVE FOR ALL TO "school_check_school" USING (school_id = (select nullif(current_setting('school_check.school_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_school" ON "rule_sets" AS PERMISSIVE FOR ALL TO "school_check_school" USING (school_id = (select nullif(current_setting('school_check.school_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_school" ON "rules" AS PERMISSIVE FOR ALL TO "school_check_school" USING (school_id = (select nullif(current_setting('school_check.school_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_school" ON "closures" AS PERMISSIVE FOR ALL TO "school_check_school" USING (school_id = (select nullif(current_setting('school_check.school_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_school" ON "members" AS PERMISSIVE FOR ALL TO "school_check_school" USING (school_id = (select nullif(current_setting('school_check.school_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_school" ON "schools" AS PERMISSIVE FOR ALL TO "school_check_school" USING (id = (select nullif(current_setting('school_check.school_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_school" ON "seats" AS PERMISSIVE FOR ALL TO "school_check_school" USING (school_id = (select nullif(current_setting('school_check.school_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_school" ON "exchanges" AS PERMISSIVE FOR ALL TO "school_check_school" USING (school_id = (select nullif(current_setting('school_check.school_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own_school" ON "rewards" AS PERMISSIVE FOR ALL TO "school_check_school" USING (school_id = (select nullif(current_setting('school_check.school_id', true), '')::uuid));