CREATE TYPE schedule_frequency AS ENUM ('once', 'monthly', 'quarterly', 'yearly');
CREATE TYPE schedule_status AS ENUM ('active', 'paused', 'ended');
CREATE TYPE schedule_end_reason AS ENUM ('completed', 'ended_by_member', 'access_lost', 'fund_closed');
CREATE TYPE schedule_skip_reason AS ENUM
  ('insufficient_available', 'nonprofit_not_eligible', 'fund_not_active');

CREATE TABLE grant_schedules (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence integer GENERATED ALWAYS AS IDENTITY,
  fund_id uuid NOT NULL REFERENCES funds,
  author_id uuid NOT NULL REFERENCES users,
  -- The author's fund_access row, so a new invitation after a removal does not revive the schedule.
  -- It is no foreign key, because a removal deletes that row.
  access_id uuid NOT NULL,
  nonprofit_id uuid NOT NULL REFERENCES nonprofits,
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  purpose text NOT NULL,
  restriction grant_restriction NOT NULL,
  cause text NOT NULL,
  recognition grant_recognition NOT NULL,
  dedication text NOT NULL DEFAULT '',
  affirmation text NOT NULL,
  frequency schedule_frequency NOT NULL,
  starts_on date NOT NULL,
  status schedule_status NOT NULL DEFAULT 'active',
  next_due_on date CHECK ((next_due_on IS NULL) = (status = 'ended')),
  end_reason schedule_end_reason CHECK ((end_reason IS NOT NULL) = (status = 'ended')),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON grant_schedules (fund_id, sequence);
CREATE INDEX ON grant_schedules (author_id);
CREATE INDEX grant_schedules_due ON grant_schedules (next_due_on, sequence) WHERE status <> 'ended';

-- What became of each due day. The primary key rules out a second grant for one day.
CREATE TABLE schedule_occurrences (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  schedule_id uuid NOT NULL REFERENCES grant_schedules,
  due_on date NOT NULL,
  grant_id uuid UNIQUE REFERENCES grants,
  skip_reason schedule_skip_reason CHECK ((skip_reason IS NULL) <> (grant_id IS NULL)),
  PRIMARY KEY (schedule_id, due_on)
);
