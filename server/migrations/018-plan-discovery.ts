/** What the discovery predicate reads of a listed member. */
const COLUMNS = [
  'birth_date',
  'min_age',
  'max_age',
  'suspended_at',
  'deleted_at',
  'visible',
  'gender',
  'intent',
  'friend_genders',
  'dating_genders',
];

const formatColumns = (prefix = '') => COLUMNS.map((column) => prefix + column).join(', ');

function buildPlanUpdateTrigger(functionName: string): string {
  return `CREATE OR REPLACE TRIGGER update_planned_places_on_update AFTER UPDATE ON place_plans
    REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION ${functionName}()`;
}

/*
 * An index cannot span two tables, so triggers keep these profile columns in each plan, within the writing transaction.
 * Counting a place's members then reads one index range, instead of one profile for each plan.
 */
export const up = `
  ALTER TABLE place_plans
    ADD birth_date date, ADD min_age integer, ADD max_age integer, ADD suspended_at timestamptz,
    ADD deleted_at timestamptz, ADD visible boolean, ADD gender text, ADD intent intent, ADD friend_genders text[],
    ADD dating_genders text[];

  CREATE FUNCTION copy_profile_to_new_plan() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    -- The lock orders this with a concurrent update of the profile, whose trigger cannot see an uncommitted plan.
    SELECT ${formatColumns()} INTO ${formatColumns('NEW.')} FROM profiles WHERE id = NEW.profile_id FOR SHARE;
    RETURN NEW;
  END $$;
  CREATE TRIGGER copy_profile_to_new_plan BEFORE INSERT ON place_plans
    FOR EACH ROW EXECUTE FUNCTION copy_profile_to_new_plan();

  CREATE FUNCTION copy_profile_changes() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    UPDATE place_plans SET (${formatColumns()}) = (${formatColumns('NEW.')}) WHERE profile_id = NEW.id;
    RETURN NULL;
  END $$;
  CREATE TRIGGER copy_profile_changes AFTER UPDATE ON profiles FOR EACH ROW
    WHEN ((${formatColumns('OLD.')}) IS DISTINCT FROM (${formatColumns('NEW.')}))
    EXECUTE FUNCTION copy_profile_changes();

  -- Ignores the copied columns, so that an update of a profile locks no place.
  CREATE FUNCTION copy_plan_changes() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    PERFORM refresh_planned_places(ARRAY(
      SELECT DISTINCT place_id FROM (
        SELECT id, place_id, date, activity_type, expires_at, is_archived FROM new_rows
        EXCEPT SELECT id, place_id, date, activity_type, expires_at, is_archived FROM old_rows
      ) changed_plan
    ));
    RETURN NULL;
  END $$;
  ${buildPlanUpdateTrigger('copy_plan_changes')};

  DROP INDEX place_plans_place, profiles_discovery;
  UPDATE place_plans SET (${formatColumns()}) = (${formatColumns('profiles.')})
    FROM profiles WHERE profiles.id = profile_id;
  CREATE INDEX place_plans_place ON place_plans (place_id, expires_at)
    INCLUDE (profile_id, date, ${formatColumns()}, day_period, activity_type);
  CREATE INDEX matches_unmatched_b ON matches (b_id, a_id) WHERE status = 'unmatched';
`;

export const down = `
  ${buildPlanUpdateTrigger('update_planned_places')};
  DROP FUNCTION copy_plan_changes, copy_profile_changes, copy_profile_to_new_plan CASCADE;
  DROP INDEX matches_unmatched_b, place_plans_place;
  ALTER TABLE place_plans ${formatColumns('DROP ')};
  CREATE INDEX place_plans_place ON place_plans (place_id, expires_at) INCLUDE (profile_id, date, day_period, activity_type);
  CREATE INDEX profiles_discovery ON profiles (id)
    INCLUDE (birth_date, min_age, max_age, gender, intent, friend_genders, dating_genders)
    WHERE visible AND deleted_at IS NULL AND suspended_at IS NULL;
`;
