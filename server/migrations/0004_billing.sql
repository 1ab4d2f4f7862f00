-- Up Migration

CREATE TABLE subscriptions (
  store text NOT NULL,
  -- The store's identifier that stays the same across renewals.
  purchase_id text NOT NULL,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  -- 'infinity' when the plan has no end date.
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (store, purchase_id)
);
CREATE INDEX ON subscriptions (account_id);
