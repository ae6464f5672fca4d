export const up = `
  -- A row is written on the first claim, and ledger entries refer to it. A weekly activity has one row per ISO week.
  CREATE TABLE activities (
    id uuid PRIMARY KEY,
    code text NOT NULL,
    week_start date CHECK (date_part('isodow', week_start) = 1),
    title text NOT NULL,
    reward integer NOT NULL CHECK (reward > 0),
    UNIQUE NULLS NOT DISTINCT (code, week_start)
  );
`;

export const down = 'DROP TABLE activities';
