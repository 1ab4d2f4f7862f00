-- Up Migration

-- A writer draws from this sequence while it holds its account's row lock, so within one account
-- the order of change numbers is the order of commits.
CREATE SEQUENCE change_numbers;

-- Drafts and fleet records. A row whose record is NULL is a tombstone.
CREATE TABLE editable_records (
  kind text NOT NULL CHECK (kind IN ('draft', 'fleet')),
  id text NOT NULL,
  account_id uuid NOT NULL REFERENCES accounts,
  updated_at timestamptz NOT NULL,
  record json,
  byte_count integer NOT NULL GENERATED ALWAYS AS (coalesce(octet_length(record::text), 0)) STORED,
  -- The tombstone of an issued draft, which no later write replaces.
  is_final boolean NOT NULL DEFAULT false,
  change_number bigint NOT NULL DEFAULT nextval('change_numbers'),
  PRIMARY KEY (id, kind, account_id)
);
CREATE INDEX ON editable_records (account_id, change_number);

-- Issued shipments. The columns after record are derived from it.
CREATE TABLE shipments (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts,
  change_number bigint NOT NULL DEFAULT nextval('change_numbers'),
  record json NOT NULL,
  byte_count integer NOT NULL GENERATED ALWAYS AS (octet_length(record::text)) STORED,
  verify_token text COLLATE "C" NOT NULL UNIQUE,
  number text NOT NULL,
  -- The date of issue in the shipment's own time zone.
  issued_on date NOT NULL,
  control_pdf_sha256 bytea NOT NULL,
  public_summary json NOT NULL,
  retained_until timestamptz NOT NULL
);
-- The record goes out of line first, which keeps the columns that public routes read in the heap.
ALTER TABLE shipments ALTER public_summary SET STORAGE MAIN;
CREATE INDEX ON shipments (account_id, change_number);
CREATE INDEX ON shipments (account_id, issued_on, number, id);

-- A PDF is uploaded before its shipment, so shipment_id is not a foreign key.
CREATE TABLE pdfs (
  shipment_id uuid NOT NULL,
  account_id uuid NOT NULL REFERENCES accounts,
  sha256 bytea NOT NULL,
  content bytea NOT NULL,
  is_referenced boolean NOT NULL DEFAULT false,
  uploaded_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  PRIMARY KEY (account_id, shipment_id, sha256)
);
-- PDF streams are compressed already.
ALTER TABLE pdfs ALTER content SET STORAGE EXTERNAL;
CREATE INDEX ON pdfs (account_id, uploaded_at) WHERE NOT is_referenced;

CREATE TABLE number_blocks (
  account_id uuid NOT NULL REFERENCES accounts,
  year integer NOT NULL,
  device_id text NOT NULL,
  block_index integer NOT NULL,
  first_number integer NOT NULL,
  last_number integer NOT NULL,
  PRIMARY KEY (account_id, year, device_id, block_index),
  UNIQUE (account_id, year, last_number)
);

-- The routes enforce immutability. These triggers hold it against any other SQL too.
CREATE FUNCTION reject_update() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'The update changes immutable data in table %', TG_TABLE_NAME;
END
$$;

CREATE FUNCTION is_shipment_continuation(stored jsonb, updated jsonb) RETURNS boolean
LANGUAGE sql IMMUTABLE AS $$
  SELECT stored - mutable_keys = updated - mutable_keys AND NOT EXISTS (
    SELECT FROM unnest(ARRAY['events', 'rejectedEvents']) AS list_key,
      jsonb_array_elements(stored -> list_key) WITH ORDINALITY AS events (event, ordinal)
    WHERE event IS DISTINCT FROM updated -> list_key -> (ordinal::integer - 1)
  )
  FROM (VALUES (ARRAY['status', 'updatedAt', 'events', 'rejectedEvents'])) AS keys (mutable_keys)
$$;

CREATE TRIGGER immutable_file BEFORE UPDATE OF shipment_id, account_id, sha256, content ON pdfs
  FOR EACH ROW EXECUTE FUNCTION reject_update();

CREATE TRIGGER immutable_content AFTER UPDATE OF record ON shipments
  FOR EACH ROW WHEN (NOT is_shipment_continuation(OLD.record::jsonb, NEW.record::jsonb))
  EXECUTE FUNCTION reject_update();
