-- Up Migration
CREATE TABLE towns (
  country_code text COLLATE "C" NOT NULL,
  id integer NOT NULL,
  province text NOT NULL,
  population integer NOT NULL,
  -- (longitude, latitude)
  position point NOT NULL,
  -- False for districts, hamlets and estimated positions, which no position resolves to.
  is_locatable boolean NOT NULL,
  -- The main code comes first.
  postal_codes text[] NOT NULL,
  name text NOT NULL,
  PRIMARY KEY (country_code, id)
);

CREATE INDEX towns_position ON towns USING gist (position) WHERE is_locatable;

-- A country's rows in both tables are always replaced together.
CREATE TABLE town_names (
  country_code text COLLATE "C" NOT NULL,
  search_key text COLLATE "C" NOT NULL,
  town_id integer NOT NULL,
  -- What a match on this key is shown as.
  display_name text NOT NULL,
  -- False for older and foreign names, and for every name of a district or hamlet.
  is_primary boolean NOT NULL,
  population integer NOT NULL
);

CREATE INDEX town_names_search_key ON town_names (country_code, search_key);
-- Completes a short prefix in population order, without sorting all of its matches.
CREATE INDEX town_names_prefix ON town_names (country_code, left(search_key, 2), population DESC);
