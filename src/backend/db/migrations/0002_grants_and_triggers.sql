-- A school can never rewrite history: checks, the ledger, badges and rule sets only grow.
GRANT SELECT, INSERT ON members, checks, ledger, badges, rule_sets TO school_check_school;
--> statement-breakpoint
GRANT UPDATE (account_id, role, status, marks, homeroom_grade, homeroom_class_no, inbox_read_through)
  ON members TO school_check_school;
--> statement-breakpoint
GRANT UPDATE (grade, class_no) ON checks TO school_check_school;
--> statement-breakpoint
GRANT UPDATE (announced) ON ledger TO school_check_school;
--> statement-breakpoint
GRANT SELECT, UPDATE ON schools TO school_check_school;
--> statement-breakpoint
GRANT SELECT, INSERT, UPDATE ON places, rules, rewards, exchanges, class_days TO school_check_school;
--> statement-breakpoint
GRANT SELECT, INSERT, UPDATE, DELETE ON seats, closures, messages, deliveries, reset_codes
  TO school_check_school;
--> statement-breakpoint
GRANT SELECT (id, email, nickname) ON accounts TO school_check_school;
--> statement-breakpoint
GRANT SELECT ON consents, school_scores, score_revisions TO school_check_school;
--> statement-breakpoint
-- The only way a balance changes, so it always equals the ledger.
CREATE FUNCTION apply_payment() RETURNS trigger LANGUAGE plpgsql SECURITY DEFINER
SET search_path = pg_catalog, pg_temp AS $$
BEGIN
  UPDATE public.members SET points = points + NEW.amount
  WHERE school_id = NEW.school_id AND id = NEW.member_id;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER apply_payment AFTER INSERT ON ledger FOR EACH ROW EXECUTE FUNCTION apply_payment();
--> statement-breakpoint
CREATE FUNCTION tally_check() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  made checks := NEW;
  weight int := 1;
BEGIN
  IF TG_NARGS > 0 THEN
    made := OLD;
    weight := -1;
  END IF;
  INSERT INTO class_days AS day VALUES (
    made.school_id, made.date, made.grade, made.class_no, weight, weight * made.score,
    weight * coalesce(made.score_m, 0), weight * coalesce(made.score_r, 0), weight * coalesce(made.score_s, 0),
    weight * num_nonnulls(made.score_m), weight * num_nonnulls(made.score_r), weight * num_nonnulls(made.score_s)
  )
  ON CONFLICT (school_id, date, grade, class_no) DO UPDATE SET
    checks = day.checks + excluded.checks,
    score_sum = day.score_sum + excluded.score_sum,
    sum_m = day.sum_m + excluded.sum_m,
    sum_r = day.sum_r + excluded.sum_r,
    sum_s = day.sum_s + excluded.sum_s,
    checks_m = day.checks_m + excluded.checks_m,
    checks_r = day.checks_r + excluded.checks_r,
    checks_s = day.checks_s + excluded.checks_s;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER tally_check AFTER INSERT OR UPDATE OF grade, class_no ON checks
  FOR EACH ROW EXECUTE FUNCTION tally_check();
--> statement-breakpoint
CREATE TRIGGER untally_check AFTER UPDATE OF grade, class_no ON checks
  FOR EACH ROW EXECUTE FUNCTION tally_check('remove');
