CREATE TYPE "public"."language" AS ENUM('ko', 'en');--> statement-breakpoint
CREATE TYPE "public"."application_status" AS ENUM('sent', 'accepted', 'declined');--> statement-breakpoint
CREATE TYPE "public"."attendance_source" AS ENUM('tap', 'manual');--> statement-breakpoint
CREATE TYPE "public"."document_type" AS ENUM('contract', 'payslip');--> statement-breakpoint
CREATE TYPE "public"."expense_category" AS ENUM('meals', 'transport', 'tools', 'materials', 'other');--> statement-breakpoint
CREATE TYPE "public"."work_units_source" AS ENUM('suggested', 'manual');--> statement-breakpoint
CREATE TYPE "public"."membership_role" AS ENUM('leader', 'member');--> statement-breakpoint
CREATE TYPE "public"."deduction_mode" AS ENUM('none', 'dailyWorker', 'businessIncome');--> statement-breakpoint
CREATE TYPE "public"."pay_cycle" AS ENUM('daily', 'monthly');--> statement-breakpoint
CREATE TYPE "public"."project_status" AS ENUM('active', 'archived');--> statement-breakpoint
CREATE TYPE "public"."project_type" AS ENUM('personal', 'team');--> statement-breakpoint
CREATE TYPE "public"."push_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."task_source" AS ENUM('team', 'company');--> statement-breakpoint
CREATE TYPE "public"."task_status" AS ENUM('open', 'done');--> statement-breakpoint
CREATE TYPE "public"."tbm_status" AS ENUM('draft', 'submitted');--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"trade" text DEFAULT '' NOT NULL,
	"phone" text,
	"email" text,
	"language" "language" NOT NULL,
	"notification_settings" jsonb NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"sync_version" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "users_phone_unique" UNIQUE("phone"),
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_identifier_check" CHECK (num_nonnulls("users"."phone", "users"."email") > 0)
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"listing_id" uuid NOT NULL,
	"applicant_id" uuid NOT NULL,
	"status" "application_status" DEFAULT 'sent' NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "applications_listing_applicant_unique" UNIQUE("listing_id","applicant_id")
);
--> statement-breakpoint
CREATE TABLE "attendances" (
	"id" uuid PRIMARY KEY NOT NULL,
	"project_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"work_date" date NOT NULL,
	"clock_in_at" timestamp(3) with time zone NOT NULL,
	"clock_out_at" timestamp(3) with time zone,
	"in_lat" double precision,
	"in_lng" double precision,
	"inside_fence" boolean NOT NULL,
	"source" "attendance_source" NOT NULL,
	"auto_closed" boolean NOT NULL,
	"initial_wage_krw" integer,
	"received_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "attendances_times_check" CHECK ("attendances"."clock_out_at" >= "attendances"."clock_in_at"),
	CONSTRAINT "attendances_position_check" CHECK (("attendances"."in_lat" is null) = ("attendances"."in_lng" is null)),
	CONSTRAINT "attendances_wage_check" CHECK ("attendances"."initial_wage_krw" between 0 and 10000000)
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"identifier_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_tokens" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "sign_in_tokens_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"registration_number" text NOT NULL,
	"verified" boolean DEFAULT false NOT NULL,
	"api_key_hash" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "companies_api_key_hash_unique" UNIQUE("api_key_hash")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"type" "document_type" NOT NULL,
	"period" text NOT NULL,
	"file_key" text NOT NULL,
	"issued_at" timestamp(3) with time zone NOT NULL,
	"read_at" timestamp(3) with time zone,
	"acknowledged_at" timestamp(3) with time zone,
	CONSTRAINT "documents_file_key_unique" UNIQUE("file_key")
);
--> statement-breakpoint
CREATE TABLE "expenses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"project_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"entry_id" uuid NOT NULL,
	"date" date NOT NULL,
	"category" "expense_category" NOT NULL,
	"amount_krw" integer NOT NULL,
	"memo" text NOT NULL,
	CONSTRAINT "expenses_amount_check" CHECK ("expenses"."amount_krw" between 0 and 10000000)
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"project_id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"used_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "journal_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"project_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"date" date NOT NULL,
	"work_units" real NOT NULL,
	"work_units_source" "work_units_source" NOT NULL,
	"wage_krw" integer NOT NULL,
	"pay_krw" integer NOT NULL,
	"notes" text NOT NULL,
	"attendance_id" uuid,
	"photo_ids" uuid[] NOT NULL,
	CONSTRAINT "journal_entries_key_unique" UNIQUE("user_id","date","project_id"),
	CONSTRAINT "journal_entries_units_check" CHECK ("journal_entries"."work_units" in (0, 0.5, 1, 1.5, 2, 2.5, 3)),
	CONSTRAINT "journal_entries_wage_check" CHECK ("journal_entries"."wage_krw" between 0 and 10000000),
	CONSTRAINT "journal_entries_pay_check" CHECK ("journal_entries"."pay_krw" >= 0)
);
--> statement-breakpoint
CREATE TABLE "link_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"project_id" uuid NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"project_id" uuid NOT NULL,
	"trade" text NOT NULL,
	"region" text NOT NULL,
	"pay_min_krw" integer NOT NULL,
	"pay_max_krw" integer NOT NULL,
	"work_days" integer[] NOT NULL,
	"description" text NOT NULL,
	"open" boolean NOT NULL,
	"published_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "listings_project_unique" UNIQUE("project_id"),
	CONSTRAINT "listings_pay_min_check" CHECK ("listings"."pay_min_krw" between 0 and 10000000),
	CONSTRAINT "listings_pay_max_check" CHECK ("listings"."pay_max_krw" between 0 and 10000000),
	CONSTRAINT "listings_pay_range_check" CHECK ("listings"."pay_min_krw" <= "listings"."pay_max_krw"),
	CONSTRAINT "listings_work_days_check" CHECK (cardinality("listings"."work_days") > 0 and "listings"."work_days" <@ '{0,1,2,3,4,5,6}')
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"project_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" "membership_role" NOT NULL,
	"joined_at" timestamp(3) with time zone NOT NULL,
	"left_at" timestamp(3) with time zone,
	"removed_at" timestamp(3) with time zone,
	"last_default_wage_krw" integer,
	CONSTRAINT "memberships_project_id_user_id_pk" PRIMARY KEY("project_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"project_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"period" text NOT NULL,
	"paid_date" date NOT NULL,
	"amount_krw" integer NOT NULL,
	"memo" text NOT NULL,
	CONSTRAINT "payments_amount_check" CHECK ("payments"."amount_krw" between 0 and 100000000)
);
--> statement-breakpoint
CREATE TABLE "pay_settings" (
	"user_id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"wage_krw" integer,
	"deduction_mode" "deduction_mode" DEFAULT 'none' NOT NULL,
	"pay_cycle" "pay_cycle" DEFAULT 'monthly' NOT NULL,
	"employment_insurance" boolean DEFAULT false NOT NULL,
	"national_pension" boolean DEFAULT false NOT NULL,
	"health_insurance" boolean DEFAULT false NOT NULL,
	"track_payments" boolean DEFAULT false NOT NULL,
	CONSTRAINT "pay_settings_user_id_project_id_pk" PRIMARY KEY("user_id","project_id"),
	CONSTRAINT "pay_settings_wage_check" CHECK ("pay_settings"."wage_krw" between 0 and 10000000)
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"project_id" uuid NOT NULL,
	"uploader_id" uuid,
	"entry_id" uuid,
	"caption" text NOT NULL,
	"is_issue" boolean NOT NULL,
	"taken_at" timestamp(3) with time zone NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"file_key" text NOT NULL,
	"thumbnail_file_key" text NOT NULL,
	CONSTRAINT "photos_file_key_unique" UNIQUE("file_key"),
	CONSTRAINT "photos_thumbnail_file_key_unique" UNIQUE("thumbnail_file_key")
);
--> statement-breakpoint
CREATE TABLE "projects" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid,
	"type" "project_type" NOT NULL,
	"name" text NOT NULL,
	"site_address" text NOT NULL,
	"site_lat" double precision,
	"site_lng" double precision,
	"geofence_m" integer NOT NULL,
	"default_wage_krw" integer NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	"status" "project_status" NOT NULL,
	"archived_at" timestamp(3) with time zone,
	"company_id" uuid,
	"linked_at" timestamp(3) with time zone,
	CONSTRAINT "projects_wage_check" CHECK ("projects"."default_wage_krw" between 0 and 10000000),
	CONSTRAINT "projects_geofence_check" CHECK ("projects"."geofence_m" between 100 and 1000),
	CONSTRAINT "projects_dates_check" CHECK ("projects"."end_date" >= "projects"."start_date"),
	CONSTRAINT "projects_site_check" CHECK (("projects"."site_lat" is null) = ("projects"."site_lng" is null)),
	CONSTRAINT "projects_link_check" CHECK (("projects"."company_id" is null) = ("projects"."linked_at" is null)),
	CONSTRAINT "projects_archive_check" CHECK (("projects"."status" = 'active') = ("projects"."archived_at" is null))
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token_id" uuid PRIMARY KEY NOT NULL,
	"platform" "push_platform" NOT NULL,
	"push_token" text NOT NULL,
	CONSTRAINT "push_tokens_push_token_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "rate_limit_attempts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"key_hash" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "sync_cursors" (
	"user_id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "sync_cursors_user_id_sync_version_pk" PRIMARY KEY("user_id","sync_version")
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "tombstones_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"project_id" uuid NOT NULL,
	"title" text NOT NULL,
	"assignee_id" uuid,
	"due_date" date NOT NULL,
	"source" "task_source" NOT NULL,
	"status" "task_status" DEFAULT 'open' NOT NULL,
	"done_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "tasks_done_check" CHECK (("tasks"."status" = 'open') = ("tasks"."done_at" is null))
);
--> statement-breakpoint
CREATE TABLE "tbm_attendees" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "tbm_attendees_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"report_id" uuid NOT NULL,
	"user_id" uuid,
	"confirmed_at" timestamp(3) with time zone,
	"has_open_request" boolean DEFAULT false NOT NULL,
	CONSTRAINT "tbm_attendees_report_user_unique" UNIQUE("report_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "tbm_reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"project_id" uuid NOT NULL,
	"date" date NOT NULL,
	"summary" text NOT NULL,
	"hazards" text[] NOT NULL,
	"measures" text NOT NULL,
	"status" "tbm_status" NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"submitted_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "tbm_reports_submission_check" CHECK (("tbm_reports"."status" = 'draft') = ("tbm_reports"."submitted_at" is null))
);
--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_applicant_id_users_id_fk" FOREIGN KEY ("applicant_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendances" ADD CONSTRAINT "attendances_membership_fk" FOREIGN KEY ("project_id","user_id") REFERENCES "public"."memberships"("project_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_tokens" ADD CONSTRAINT "sign_in_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_membership_fk" FOREIGN KEY ("project_id","user_id") REFERENCES "public"."memberships"("project_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_entry_id_journal_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."journal_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "journal_entries" ADD CONSTRAINT "journal_entries_membership_fk" FOREIGN KEY ("project_id","user_id") REFERENCES "public"."memberships"("project_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_codes" ADD CONSTRAINT "link_codes_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_membership_fk" FOREIGN KEY ("project_id","user_id") REFERENCES "public"."memberships"("project_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_settings" ADD CONSTRAINT "pay_settings_membership_fk" FOREIGN KEY ("project_id","user_id") REFERENCES "public"."memberships"("project_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_entry_id_journal_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."journal_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "projects" ADD CONSTRAINT "projects_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "projects" ADD CONSTRAINT "projects_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_token_id_sign_in_tokens_id_fk" FOREIGN KEY ("token_id") REFERENCES "public"."sign_in_tokens"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_cursors" ADD CONSTRAINT "sync_cursors_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tbm_attendees" ADD CONSTRAINT "tbm_attendees_report_id_tbm_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."tbm_reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tbm_attendees" ADD CONSTRAINT "tbm_attendees_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tbm_reports" ADD CONSTRAINT "tbm_reports_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "applications_applicant_index" ON "applications" USING btree ("applicant_id");--> statement-breakpoint
CREATE UNIQUE INDEX "attendances_one_open_index" ON "attendances" USING btree ("user_id") WHERE "attendances"."clock_out_at" is null;--> statement-breakpoint
CREATE INDEX "attendances_user_date_index" ON "attendances" USING btree ("user_id","work_date");--> statement-breakpoint
CREATE INDEX "attendances_project_date_index" ON "attendances" USING btree ("project_id","work_date");--> statement-breakpoint
CREATE INDEX "attendances_sync_index" ON "attendances" USING btree ("user_id","sync_version");--> statement-breakpoint
CREATE INDEX "sign_in_tokens_user_index" ON "sign_in_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "documents_user_index" ON "documents" USING btree ("user_id","issued_at","id");--> statement-breakpoint
CREATE INDEX "documents_project_index" ON "documents" USING btree ("project_id","issued_at","id");--> statement-breakpoint
CREATE INDEX "expenses_entry_index" ON "expenses" USING btree ("entry_id");--> statement-breakpoint
CREATE INDEX "expenses_sync_index" ON "expenses" USING btree ("user_id","sync_version");--> statement-breakpoint
CREATE INDEX "invites_project_index" ON "invites" USING btree ("project_id");--> statement-breakpoint
CREATE INDEX "invites_creator_index" ON "invites" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "journal_entries_project_date_index" ON "journal_entries" USING btree ("project_id","date");--> statement-breakpoint
CREATE INDEX "journal_entries_sync_index" ON "journal_entries" USING btree ("user_id","sync_version");--> statement-breakpoint
CREATE INDEX "link_codes_project_index" ON "link_codes" USING btree ("project_id");--> statement-breakpoint
CREATE INDEX "listings_open_index" ON "listings" USING btree ("published_at","id") WHERE "listings"."open";--> statement-breakpoint
CREATE INDEX "listings_trade_index" ON "listings" USING btree ("trade","published_at","id") WHERE "listings"."open";--> statement-breakpoint
CREATE INDEX "listings_region_index" ON "listings" USING btree ("region","published_at","id") WHERE "listings"."open";--> statement-breakpoint
CREATE INDEX "listings_trade_region_index" ON "listings" USING btree ("trade","region","published_at","id") WHERE "listings"."open";--> statement-breakpoint
CREATE INDEX "memberships_user_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_one_leader_index" ON "memberships" USING btree ("project_id") WHERE "memberships"."role" = 'leader' and "memberships"."left_at" is null;--> statement-breakpoint
CREATE INDEX "payments_sync_index" ON "payments" USING btree ("user_id","sync_version");--> statement-breakpoint
CREATE INDEX "photos_project_index" ON "photos" USING btree ("project_id");--> statement-breakpoint
CREATE INDEX "photos_feed_index" ON "photos" USING btree ("project_id","taken_at","id") WHERE "photos"."entry_id" is null;--> statement-breakpoint
CREATE INDEX "photos_issue_feed_index" ON "photos" USING btree ("project_id","taken_at","id") WHERE "photos"."entry_id" is null and "photos"."is_issue";--> statement-breakpoint
CREATE INDEX "photos_uploader_index" ON "photos" USING btree ("uploader_id","project_id");--> statement-breakpoint
CREATE INDEX "photos_entry_index" ON "photos" USING btree ("entry_id");--> statement-breakpoint
CREATE INDEX "projects_owner_index" ON "projects" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "projects_company_index" ON "projects" USING btree ("company_id","id");--> statement-breakpoint
CREATE INDEX "rate_limit_attempts_key_index" ON "rate_limit_attempts" USING btree ("key_hash","expires_at");--> statement-breakpoint
CREATE INDEX "idempotency_keys_expiry_index" ON "idempotency_keys" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "tombstones_sync_index" ON "tombstones" USING btree ("user_id","sync_version");--> statement-breakpoint
CREATE INDEX "tasks_project_due_date_index" ON "tasks" USING btree ("project_id","due_date","id");--> statement-breakpoint
CREATE INDEX "tasks_project_done_index" ON "tasks" USING btree ("project_id","done_at");--> statement-breakpoint
CREATE INDEX "tasks_assignee_index" ON "tasks" USING btree ("assignee_id");--> statement-breakpoint
CREATE INDEX "tbm_attendees_user_index" ON "tbm_attendees" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "tbm_reports_project_date_index" ON "tbm_reports" USING btree ("project_id","date","id");--> statement-breakpoint
CREATE INDEX "tbm_reports_draft_index" ON "tbm_reports" USING btree ("project_id") WHERE "tbm_reports"."status" = 'draft';