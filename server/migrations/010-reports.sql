ALTER TABLE funds ADD yearly_goal_minor bigint CHECK (yearly_goal_minor > 0);

-- Fixed at submission, like the cause, so that editing a nonprofit never rewrites a report.
ALTER TABLE grants ADD recipient_region text NOT NULL DEFAULT '';

CREATE FUNCTION copy_recipient_region() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.recipient_region := coalesce((SELECT region FROM nonprofits WHERE id = NEW.nonprofit_id), '');
  RETURN NEW;
END $$;
CREATE TRIGGER copy_recipient_region BEFORE INSERT ON grants
  FOR EACH ROW EXECUTE FUNCTION copy_recipient_region();

-- Running totals, so that the dashboard costs the same for any number of grants.
-- Only the triggers below write them. A paid grant never changes, so they only ever add.
CREATE TABLE paid_grant_totals (
  fund_id uuid NOT NULL REFERENCES funds,
  year integer NOT NULL,
  quarter integer NOT NULL,
  cause text NOT NULL,
  total_minor bigint NOT NULL,
  grant_count integer NOT NULL,
  PRIMARY KEY (fund_id, year, quarter, cause)
);

-- The day of the fund's latest paid grant. It rules most funds out of the list of dormant ones.
ALTER TABLE funds ADD last_paid_on date;
CREATE INDEX ON funds (currency, last_paid_on);

CREATE FUNCTION add_paid_total(
  paying_fund_id uuid, day date, paid_cause text, added_minor numeric, added_count bigint
) RETURNS void LANGUAGE sql AS $$
  UPDATE funds SET last_paid_on = day
  WHERE id = paying_fund_id AND (last_paid_on IS NULL OR last_paid_on < day);

  INSERT INTO paid_grant_totals AS totals
  VALUES (
    paying_fund_id, extract(year FROM day), extract(quarter FROM day), paid_cause,
    added_minor, added_count
  )
  ON CONFLICT (fund_id, year, quarter, cause) DO UPDATE SET
    total_minor = totals.total_minor + excluded.total_minor,
    grant_count = totals.grant_count + excluded.grant_count
$$;

CREATE FUNCTION add_paid_grant() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM add_paid_total(NEW.fund_id, NEW.paid_on, NEW.cause, NEW.amount_minor, 1);
  RETURN NULL;
END $$;
CREATE TRIGGER add_paid_grant AFTER UPDATE OF status ON grants
  FOR EACH ROW WHEN (NEW.status = 'paid') EXECUTE FUNCTION add_paid_grant();

-- An import inserts paid grants in bulk, so they are summed once for the statement.
CREATE FUNCTION add_inserted_paid_grants() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM add_paid_total(fund_id, max(paid_on), cause, sum(amount_minor), count(*))
  FROM inserted
  WHERE status = 'paid'
  GROUP BY fund_id, cause, date_trunc('quarter', paid_on::timestamp);
  RETURN NULL;
END $$;
CREATE TRIGGER add_inserted_paid_grants AFTER INSERT ON grants
  REFERENCING NEW TABLE AS inserted FOR EACH STATEMENT EXECUTE FUNCTION add_inserted_paid_grants();
