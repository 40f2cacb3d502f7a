CREATE TABLE campaigns (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence integer GENERATED ALWAYS AS IDENTITY,
  title text NOT NULL,
  theme text NOT NULL,
  description text NOT NULL DEFAULT '',
  starts_on date NOT NULL,
  ends_on date NOT NULL CHECK (ends_on >= starts_on),
  goal_minor bigint NOT NULL CHECK (goal_minor > 0),
  currency text NOT NULL
);
CREATE INDEX ON campaigns (ends_on, sequence);

CREATE TYPE pool_status AS ENUM ('open', 'closed');

CREATE TABLE pools (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence integer GENERATED ALWAYS AS IDENTITY UNIQUE,
  campaign_id uuid REFERENCES campaigns,
  name text NOT NULL,
  description text NOT NULL DEFAULT '',
  causes text[] NOT NULL DEFAULT '{}',
  currency text NOT NULL,
  target_minor bigint NOT NULL CHECK (target_minor > 0),
  status pool_status NOT NULL DEFAULT 'open'
);
CREATE INDEX ON pools (status, sequence);
CREATE INDEX ON pools (campaign_id, sequence);
CREATE TRIGGER final_status BEFORE UPDATE OF status ON pools
  FOR EACH ROW WHEN (OLD.status = 'closed') EXECUTE FUNCTION reject_change();

-- A fund that leaves a pool and joins again gets a new row, so earlier grants never touch it.
CREATE TABLE pool_pledges (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence integer GENERATED ALWAYS AS IDENTITY,
  pool_id uuid NOT NULL REFERENCES pools,
  fund_id uuid NOT NULL REFERENCES funds,
  created_at timestamptz(3) NOT NULL,
  ended_at timestamptz(3)
);
CREATE UNIQUE INDEX pool_pledges_open ON pool_pledges (fund_id, pool_id) WHERE ended_at IS NULL;
CREATE INDEX ON pool_pledges (pool_id, sequence);
CREATE INDEX ON pool_pledges (fund_id);
CREATE TRIGGER final_status BEFORE UPDATE ON pool_pledges
  FOR EACH ROW WHEN (OLD.ended_at IS NOT NULL) EXECUTE FUNCTION reject_change();

-- One row for joining, and one for each increase. The pledge is their sum.
CREATE TABLE pledge_amounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  pledge_id uuid NOT NULL REFERENCES pool_pledges,
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  pledged_by uuid NOT NULL REFERENCES users,
  pledged_at timestamptz(3) NOT NULL
);
CREATE INDEX ON pledge_amounts (pledge_id);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON pledge_amounts
  FOR EACH STATEMENT EXECUTE FUNCTION reject_change();

ALTER TABLE grants
  ADD campaign_id uuid REFERENCES campaigns,
  ADD pool_id uuid REFERENCES pools,
  ADD pledge_id uuid REFERENCES pool_pledges,
  -- The part of amount_minor that the grant drew from pledge_id at submission.
  ADD drawn_minor bigint NOT NULL DEFAULT 0 CHECK (drawn_minor BETWEEN 0 AND amount_minor),
  ADD CHECK ((pledge_id IS NULL) = (drawn_minor = 0));
CREATE INDEX grants_by_pledge ON grants (pledge_id) WHERE pledge_id IS NOT NULL;
CREATE INDEX grants_by_pool ON grants (pool_id) WHERE pool_id IS NOT NULL;
CREATE TRIGGER fixed_pool_terms
  BEFORE UPDATE OF campaign_id, pool_id, pledge_id, drawn_minor ON grants
  FOR EACH STATEMENT EXECUTE FUNCTION reject_change();

-- What each fund has paid through each pool and campaign, net of returns, so that a progress bar
-- reads no grant. Only the triggers below write it. A row is per fund, so the fund's lock covers it.
CREATE TABLE collective_totals (
  -- The ID of a pool or of a campaign.
  collective_id uuid NOT NULL,
  fund_id uuid NOT NULL REFERENCES funds,
  currency text NOT NULL,
  paid_minor bigint NOT NULL,
  PRIMARY KEY (collective_id, fund_id)
);

CREATE FUNCTION add_to_collective_totals(paid_grant_id uuid, added_minor bigint)
RETURNS void LANGUAGE sql AS $$
  INSERT INTO collective_totals AS totals
  SELECT collective_id, funds.id, funds.currency, added_minor
  FROM grants JOIN funds ON funds.id = grants.fund_id,
    unnest(ARRAY[grants.pool_id, grants.campaign_id]) AS collective_id
  WHERE grants.id = paid_grant_id AND collective_id IS NOT NULL
  ON CONFLICT (collective_id, fund_id) DO UPDATE
    SET paid_minor = totals.paid_minor + excluded.paid_minor
$$;

CREATE FUNCTION add_collective_payment() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM add_to_collective_totals(NEW.id, NEW.amount_minor);
  RETURN NULL;
END $$;
CREATE TRIGGER add_collective_payment AFTER INSERT OR UPDATE OF status ON grants
  FOR EACH ROW WHEN (NEW.status = 'paid' AND coalesce(NEW.pool_id, NEW.campaign_id) IS NOT NULL)
  EXECUTE FUNCTION add_collective_payment();

CREATE FUNCTION subtract_collective_return() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM add_to_collective_totals(NEW.grant_id, -NEW.amount_minor);
  RETURN NULL;
END $$;
CREATE TRIGGER subtract_collective_return AFTER INSERT ON grant_returns
  FOR EACH ROW EXECUTE FUNCTION subtract_collective_return();

-- The same across all funds, with the open pledges, so that a progress bar costs the same for any
-- number of funds. A total is the sum of its rows. Only the triggers below write it.
CREATE TABLE collective_subtotals (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  collective_id uuid NOT NULL,
  currency text NOT NULL,
  paid_minor bigint NOT NULL,
  pledged_minor bigint NOT NULL
);
CREATE INDEX ON collective_subtotals (collective_id);

-- Where another transaction holds the row, this adds a row instead of waiting, so it cannot deadlock.
CREATE FUNCTION add_to_subtotal(target_id uuid, target_currency text, paid numeric, pledged numeric)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  UPDATE collective_subtotals
  SET paid_minor = paid_minor + paid, pledged_minor = pledged_minor + pledged
  WHERE id = (
    SELECT id FROM collective_subtotals WHERE collective_id = target_id AND currency = target_currency
    LIMIT 1 FOR UPDATE SKIP LOCKED
  );
  IF NOT FOUND THEN
    INSERT INTO collective_subtotals (collective_id, currency, paid_minor, pledged_minor)
    VALUES (target_id, target_currency, paid, pledged);
  END IF;
END $$;

CREATE FUNCTION add_paid_subtotal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM add_to_subtotal(NEW.collective_id, NEW.currency, NEW.paid_minor - coalesce(OLD.paid_minor, 0), 0);
  RETURN NULL;
END $$;
CREATE TRIGGER add_paid_subtotal AFTER INSERT OR UPDATE ON collective_totals
  FOR EACH ROW EXECUTE FUNCTION add_paid_subtotal();

CREATE FUNCTION add_pledged_subtotal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM add_to_subtotal(pool_id, currency, 0, NEW.amount_minor)
  FROM pool_pledges JOIN pools ON pools.id = pool_id WHERE pool_pledges.id = NEW.pledge_id;
  RETURN NULL;
END $$;
CREATE TRIGGER add_pledged_subtotal AFTER INSERT ON pledge_amounts
  FOR EACH ROW EXECUTE FUNCTION add_pledged_subtotal();

CREATE FUNCTION subtract_ended_pledge() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM add_to_subtotal(pools.id, currency, 0, -amount_minor)
  FROM pools, pledge_amounts WHERE pools.id = NEW.pool_id AND pledge_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER subtract_ended_pledge AFTER UPDATE OF ended_at ON pool_pledges
  FOR EACH ROW WHEN (NEW.ended_at IS NOT NULL) EXECUTE FUNCTION subtract_ended_pledge();
