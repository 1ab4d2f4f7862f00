-- Up Migration
CREATE TABLE stops (
  -- The file or extract that the row came from. Importing it again replaces its rows.
  source text NOT NULL,
  -- Equal in two sources for the same OpenStreetMap object, as extracts overlap at borders.
  id text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('parking', 'restaurant', 'hotel')),
  name text NOT NULL,
  -- Points are (longitude, latitude).
  position point NOT NULL,
  entrance point,
  truck_accessible boolean CHECK (kind <> 'parking' OR truck_accessible IS NOT NULL),
  security_features text[] NOT NULL,
  -- OpenStreetMap's opening_hours syntax, in the local time of time_zone.
  opening_hours text,
  time_zone text CHECK ((time_zone IS NULL) = (opening_hours IS NULL))
);

CREATE INDEX stops_source ON stops (source);

-- One index per kind, so that a search for parking does not read a city's restaurants.
CREATE INDEX stops_parking_position ON stops USING gist (position)
  WHERE kind = 'parking' AND truck_accessible;
CREATE INDEX stops_restaurant_position ON stops USING gist (position) WHERE kind = 'restaurant';
CREATE INDEX stops_hotel_position ON stops USING gist (position) WHERE kind = 'hotel';
