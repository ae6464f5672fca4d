export const up = `
  -- A plan's window is a local time, so it ends at another instant once its place lies in another time zone.
  CREATE FUNCTION shift_plan_expiries() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    -- A locked plan keeps its expiry: its writer may be waiting for this transaction's place or plans.
    UPDATE place_plans SET expires_at = expires_at AT TIME ZONE OLD.time_zone AT TIME ZONE NEW.time_zone
    WHERE id IN (SELECT id FROM place_plans WHERE place_id = NEW.id AND NOT is_archived FOR NO KEY UPDATE SKIP LOCKED);
    RETURN NULL;
  END $$;
  CREATE TRIGGER places_shift_plan_expiries AFTER UPDATE OF time_zone ON places
    FOR EACH ROW WHEN (OLD.time_zone <> NEW.time_zone) EXECUTE FUNCTION shift_plan_expiries();
`;

export const down = 'DROP FUNCTION shift_plan_expiries CASCADE';
