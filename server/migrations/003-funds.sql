CREATE FUNCTION reject_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% on % is not allowed: the record is permanent', TG_OP, TG_TABLE_NAME;
END $$;

CREATE TYPE fund_status AS ENUM ('pending', 'active', 'declined', 'closed');
CREATE TYPE fund_role AS ENUM ('view', 'recommend', 'owner');

CREATE TABLE funds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence integer GENERATED ALWAYS AS IDENTITY UNIQUE,
  owner_id uuid NOT NULL REFERENCES users,
  name text NOT NULL,
  -- normalizeForSearch(name)
  search_name text NOT NULL,
  mission text NOT NULL,
  focus_causes text[] NOT NULL,
  currency text NOT NULL,
  status fund_status NOT NULL DEFAULT 'pending',
  status_reason text,
  created_at timestamptz(3) NOT NULL,
  -- The running position. Only the trigger on ledger_movements writes it.
  available_minor bigint NOT NULL DEFAULT 0,
  pledged_minor bigint NOT NULL DEFAULT 0 CHECK (pledged_minor >= 0),
  reserved_minor bigint NOT NULL DEFAULT 0 CHECK (reserved_minor >= 0),
  approved_minor bigint NOT NULL DEFAULT 0 CHECK (approved_minor >= 0),
  paid_minor bigint NOT NULL DEFAULT 0 CHECK (paid_minor >= 0),
  balance_minor bigint NOT NULL
    GENERATED ALWAYS AS (available_minor + pledged_minor + reserved_minor) STORED
) WITH (fillfactor = 70);
CREATE INDEX ON funds (owner_id);
CREATE INDEX ON funds (status, sequence);

-- The owner and the delegates. An invitation has no user_id until it is accepted.
CREATE TABLE fund_access (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence integer GENERATED ALWAYS AS IDENTITY,
  fund_id uuid NOT NULL REFERENCES funds,
  user_id uuid REFERENCES users,
  invited_email text,
  role fund_role NOT NULL,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (user_id, fund_id),
  UNIQUE (fund_id, invited_email),
  CHECK (user_id IS NOT NULL OR invited_email IS NOT NULL)
);

CREATE TYPE ledger_account AS ENUM
  ('outside', 'available', 'pledged', 'reserved', 'approved', 'paid');

CREATE TABLE ledger_movements (
  sequence integer GENERATED ALWAYS AS IDENTITY,
  fund_id uuid NOT NULL REFERENCES funds,
  -- The contribution, grant or other record that caused the movement.
  record_id uuid NOT NULL,
  from_account ledger_account NOT NULL,
  to_account ledger_account NOT NULL CHECK (to_account <> from_account),
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  PRIMARY KEY (fund_id, sequence)
);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_movements
  FOR EACH STATEMENT EXECUTE FUNCTION reject_change();

-- One update a fund and statement, so a bulk insert does not rewrite the fund's row for every movement.
CREATE FUNCTION apply_movements() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  change record;
BEGIN
  FOR change IN
    SELECT fund_id,
      coalesce(sum(amount) FILTER (WHERE account = 'available'), 0) AS available,
      coalesce(sum(amount) FILTER (WHERE account = 'pledged'), 0) AS pledged,
      coalesce(sum(amount) FILTER (WHERE account = 'reserved'), 0) AS reserved,
      coalesce(sum(amount) FILTER (WHERE account = 'approved'), 0) AS approved,
      coalesce(sum(amount) FILTER (WHERE account = 'paid'), 0) AS paid
    FROM inserted,
      LATERAL (VALUES (to_account, amount_minor), (from_account, -amount_minor)) AS entry (account, amount)
    GROUP BY fund_id
  LOOP
    UPDATE funds SET
      available_minor = available_minor + change.available,
      pledged_minor = pledged_minor + change.pledged,
      reserved_minor = reserved_minor + change.reserved,
      approved_minor = approved_minor + change.approved,
      paid_minor = paid_minor + change.paid
    WHERE id = change.fund_id;
  END LOOP;
  RETURN NULL;
END $$;
CREATE TRIGGER apply_movements AFTER INSERT ON ledger_movements
  REFERENCING NEW TABLE AS inserted FOR EACH STATEMENT EXECUTE FUNCTION apply_movements();

CREATE TABLE contributions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence integer GENERATED ALWAYS AS IDENTITY,
  fund_id uuid NOT NULL REFERENCES funds,
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  received_on date NOT NULL,
  note text NOT NULL DEFAULT '',
  donor_name text NOT NULL,
  -- Null when the operator's command recorded it.
  recorded_by uuid REFERENCES users,
  recorded_at timestamptz(3) NOT NULL
);
CREATE INDEX ON contributions (fund_id, received_on, sequence);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON contributions
  FOR EACH STATEMENT EXECUTE FUNCTION reject_change();

CREATE TABLE activity (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  kind text NOT NULL,
  -- Null when the operator or a background job acted.
  actor_id uuid REFERENCES users,
  fund_id uuid REFERENCES funds,
  subject_id uuid,
  details jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON activity (subject_id, id);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON activity
  FOR EACH STATEMENT EXECUTE FUNCTION reject_change();
