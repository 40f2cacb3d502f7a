CREATE TABLE organisation (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  legal_name text NOT NULL DEFAULT '',
  country text,
  registration_id text NOT NULL DEFAULT '',
  address text NOT NULL DEFAULT '',
  giving_prefix text NOT NULL DEFAULT '',
  pay_in_instructions text NOT NULL DEFAULT '',
  two_person_threshold_major integer NOT NULL DEFAULT 25000,
  vetting_validity_months integer NOT NULL DEFAULT 12
);
INSERT INTO organisation DEFAULT VALUES;

-- Quoted on bank transfers. Multiplying by an odd number permutes the 32-bit integers, so
-- references are unique and far apart: a mistyped one is unlikely to be another fund's.
ALTER TABLE funds ADD reference text NOT NULL GENERATED ALWAYS AS
  ('F-' || upper(lpad(to_hex(sequence * 2654435761 % 4294967296), 8, '0'))) STORED;

-- Who approved the grant last. Null before its first approval, and for an imported grant.
ALTER TABLE grants ADD approved_by uuid REFERENCES users;
-- The lowest two-person threshold that was in force at any of the grant's approvals.
ALTER TABLE grants ADD two_person_threshold_major integer;
CREATE INDEX grants_by_payment_day ON grants (paid_on, sequence) WHERE paid_on IS NOT NULL;

CREATE TABLE contribution_reversals (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  contribution_id uuid NOT NULL UNIQUE REFERENCES contributions,
  fund_id uuid NOT NULL REFERENCES funds,
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  reversed_on date NOT NULL,
  reason text NOT NULL,
  -- The contribution that a correction records in the same transaction.
  replacement_id uuid UNIQUE REFERENCES contributions DEFERRABLE INITIALLY DEFERRED,
  recorded_by uuid NOT NULL REFERENCES users,
  recorded_at timestamptz(3) NOT NULL
);
CREATE INDEX ON contribution_reversals (fund_id, reversed_on);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON contribution_reversals
  FOR EACH STATEMENT EXECUTE FUNCTION reject_change();

CREATE TABLE grant_returns (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence integer GENERATED ALWAYS AS IDENTITY,
  grant_id uuid NOT NULL REFERENCES grants,
  fund_id uuid NOT NULL REFERENCES funds,
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  returned_on date NOT NULL,
  reason text NOT NULL,
  recorded_by uuid NOT NULL REFERENCES users,
  recorded_at timestamptz(3) NOT NULL
);
CREATE INDEX ON grant_returns (grant_id, sequence);
CREATE INDEX ON grant_returns (fund_id, returned_on);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON grant_returns
  FOR EACH STATEMENT EXECUTE FUNCTION reject_change();

CREATE TABLE payment_runs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number integer GENERATED ALWAYS AS IDENTITY UNIQUE,
  currency text NOT NULL,
  download_count integer NOT NULL DEFAULT 0,
  -- Recomputed from the items by refreshRunTotals, so that the list of runs reads no grant.
  held_count integer NOT NULL DEFAULT 0,
  paid_count integer NOT NULL DEFAULT 0,
  total_minor bigint NOT NULL DEFAULT 0,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL
);

CREATE TYPE payment_status AS ENUM ('held', 'paid', 'released');

CREATE TABLE payment_run_items (
  run_id uuid NOT NULL REFERENCES payment_runs,
  grant_id uuid NOT NULL REFERENCES grants,
  status payment_status NOT NULL DEFAULT 'held',
  release_reason text CHECK ((release_reason IS NOT NULL) = (status = 'released')),
  PRIMARY KEY (run_id, grant_id)
);
CREATE UNIQUE INDEX one_hold_per_grant ON payment_run_items (grant_id) WHERE status = 'held';

-- The kinds are ADJUSTMENT_KINDS.
CREATE INDEX activity_adjustments ON activity (fund_id, id) WHERE kind IN (
  'contribution.corrected', 'contribution.reversed', 'fund.closed', 'fund.reopened',
  'grant.approval_withdrawn', 'grant.closing_entered', 'grant.returned'
);
