CREATE TYPE grant_status AS ENUM ('submitted', 'approved', 'paid', 'declined', 'cancelled');
CREATE TYPE grant_restriction AS ENUM ('general', 'project');

CREATE TABLE grants (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence integer GENERATED ALWAYS AS IDENTITY,
  fund_id uuid NOT NULL REFERENCES funds,
  nonprofit_id uuid NOT NULL REFERENCES nonprofits,
  -- Null for an imported grant.
  recommended_by uuid REFERENCES users,
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  purpose text NOT NULL,
  restriction grant_restriction NOT NULL,
  cause text NOT NULL,
  status grant_status NOT NULL,
  decline_reason text CHECK ((decline_reason IS NOT NULL) = (status = 'declined')),
  submitted_at timestamptz(3) NOT NULL,
  -- The day of submitted_at in the organisation's time zone.
  submitted_on date NOT NULL,
  paid_on date CHECK ((paid_on IS NOT NULL) = (status = 'paid')),
  history_on date NOT NULL GENERATED ALWAYS AS (coalesce(paid_on, submitted_on)) STORED
);
CREATE INDEX grants_history ON grants (fund_id, history_on, sequence);
CREATE INDEX grants_by_nonprofit ON grants (nonprofit_id, fund_id);
CREATE INDEX grants_queue ON grants (status, sequence);

CREATE TRIGGER never_deleted BEFORE DELETE OR TRUNCATE ON grants
  FOR EACH STATEMENT EXECUTE FUNCTION reject_change();
CREATE TRIGGER fixed_terms
  BEFORE UPDATE OF fund_id, nonprofit_id, amount_minor, cause, restriction, submitted_at ON grants
  FOR EACH STATEMENT EXECUTE FUNCTION reject_change();
CREATE TRIGGER final_status BEFORE UPDATE OF status, paid_on ON grants
  FOR EACH ROW WHEN (OLD.status IN ('paid', 'declined', 'cancelled'))
  EXECUTE FUNCTION reject_change();
