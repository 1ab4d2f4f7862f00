-- Up Migration

-- The imported Table A is only ever read whole, so it is one row and one statement replaces it.
CREATE TABLE adr_imports (
  is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
  revision uuid NOT NULL DEFAULT gen_random_uuid(),
  edition text NOT NULL,
  variants jsonb NOT NULL,
  spanish_names jsonb NOT NULL DEFAULT '[]'
);
