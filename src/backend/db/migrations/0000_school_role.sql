-- Roles belong to the whole cluster, so another database may have made this one already.
DO $$
BEGIN
  IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'school_check_school') THEN
    CREATE ROLE school_check_school NOLOGIN;
  END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
END $$;
--> statement-breakpoint
DO $$
BEGIN
  SET LOCAL ROLE school_check_school;
  SET LOCAL ROLE NONE;
EXCEPTION WHEN insufficient_privilege THEN
  GRANT school_check_school TO CURRENT_USER;
END $$;
