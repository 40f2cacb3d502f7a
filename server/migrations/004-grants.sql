CREATE TYPE grant_status AS ENUM
  ('awaiting_owner', 'submitted', 'approved', 'paid', 'declined', 'cancelled');
CREATE TYPE grant_restriction AS ENUM ('general', 'project');
CREATE TYPE grant_recognition AS ENUM ('anonymous', 'fund', 'named');

ALTER TABLE funds
  ADD default_recognition grant_recognition NOT NULL DEFAULT 'anonymous',
  -- A delegate's grant above this amount waits for the owner. Null switches sign-off off.
  ADD sign_off_above_minor bigint CHECK (sign_off_above_minor >= 0);

CREATE TABLE grants (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence integer GENERATED ALWAYS AS IDENTITY,
  fund_id uuid NOT NULL REFERENCES funds,
  nonprofit_id uuid NOT NULL REFERENCES nonprofits,
  -- Null for an imported grant and for a closing grant.
  recommended_by uuid REFERENCES users,
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  purpose text NOT NULL,
  restriction grant_restriction NOT NULL,
  cause text NOT NULL,
  recognition grant_recognition NOT NULL DEFAULT 'anonymous',
  -- The name that the nonprofit sees, as previewed. A later rename or handover does not change it.
  credited_as text CHECK ((credited_as IS NULL) = (recognition = 'anonymous')),
  dedication text NOT NULL DEFAULT '',
  -- The wording that recommended_by affirmed. Null unless a member recommended the grant.
  affirmation text,
  status grant_status NOT NULL,
  -- True until the owner signs off, so it stays true for a grant that is cancelled before that.
  is_hidden_from_staff boolean NOT NULL DEFAULT false
    CHECK (status = 'cancelled' OR is_hidden_from_staff = (status = 'awaiting_owner')),
  decline_reason text CHECK ((decline_reason IS NOT NULL) = (status = 'declined')),
  submitted_at timestamptz(3) NOT NULL,
  -- The day of submitted_at in the organisation's time zone.
  submitted_on date NOT NULL,
  paid_on date CHECK ((paid_on IS NOT NULL) = (status = 'paid')),
  history_on date NOT NULL GENERATED ALWAYS AS (coalesce(paid_on, submitted_on)) STORED
);
CREATE INDEX grants_history ON grants (fund_id, history_on, sequence);
CREATE INDEX grants_by_status ON grants (fund_id, status, history_on, sequence);
CREATE INDEX grants_by_cause ON grants (fund_id, cause, history_on, sequence);
CREATE INDEX grants_by_nonprofit ON grants (nonprofit_id, fund_id, history_on, sequence);
CREATE INDEX grants_queue ON grants (status, sequence);
-- Not on sequence alone: the planner would use that for a queue too, and read all of history.
CREATE INDEX grants_search_order ON grants (submitted_on, sequence);

CREATE TRIGGER never_deleted BEFORE DELETE OR TRUNCATE ON grants
  FOR EACH STATEMENT EXECUTE FUNCTION reject_change();
CREATE TRIGGER fixed_terms
  BEFORE UPDATE OF fund_id, nonprofit_id, amount_minor, cause, restriction, recognition, affirmation,
    submitted_at ON grants
  FOR EACH STATEMENT EXECUTE FUNCTION reject_change();
CREATE TRIGGER final_status BEFORE UPDATE OF status, paid_on ON grants
  FOR EACH ROW WHEN (OLD.status IN ('paid', 'declined', 'cancelled'))
  EXECUTE FUNCTION reject_change();
