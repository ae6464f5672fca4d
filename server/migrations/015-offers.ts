export const up = `
  CREATE TABLE offers (
    id uuid PRIMARY KEY,
    place_id uuid NOT NULL REFERENCES places,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    place_category text NOT NULL,
    title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 60),
    details text NOT NULL CHECK (char_length(details) <= 200),
    valid_from date NOT NULL,
    valid_to date NOT NULL CHECK (valid_to >= valid_from),
    ended_at timestamptz,
    created_at timestamptz NOT NULL
  );
  CREATE INDEX offers_place ON offers (place_id, valid_to);
  CREATE INDEX offers_position ON offers USING gist (point(lng, lat)) WHERE ended_at IS NULL;

  CREATE TRIGGER offers_copy_place BEFORE INSERT OR UPDATE OF place_id ON offers
    FOR EACH ROW EXECUTE FUNCTION copy_place_columns();
  CREATE TRIGGER places_update_offers AFTER UPDATE OF lat, lng, category ON places
    FOR EACH ROW WHEN ((OLD.lat, OLD.lng, OLD.category) <> (NEW.lat, NEW.lng, NEW.category))
    EXECUTE FUNCTION propagate_place_columns('offers');
`;

export const down = `
  DROP TRIGGER places_update_offers ON places;
  DROP TABLE offers;
`;
