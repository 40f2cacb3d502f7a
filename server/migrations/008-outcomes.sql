CREATE TYPE outcome_source AS ENUM ('staff', 'nonprofit');

-- Published outcomes only. A nonprofit's report waits in outcome_requests until staff publish it.
CREATE TABLE outcomes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence integer GENERATED ALWAYS AS IDENTITY,
  grant_id uuid NOT NULL REFERENCES grants,
  fund_id uuid NOT NULL REFERENCES funds,
  summary text NOT NULL,
  metric_label text,
  metric_value double precision,
  reported_on date NOT NULL,
  source outcome_source NOT NULL DEFAULT 'staff'
);
CREATE INDEX outcomes_feed ON outcomes (fund_id, reported_on, sequence);
CREATE INDEX outcomes_by_grant ON outcomes (grant_id, reported_on, sequence);

CREATE TYPE outcome_request_status AS ENUM
  ('awaiting', 'waived', 'submitted', 'published', 'discarded');

CREATE TABLE outcome_requests (
  grant_id uuid PRIMARY KEY REFERENCES grants,
  sequence integer GENERATED ALWAYS AS IDENTITY,
  status outcome_request_status NOT NULL,
  -- The keyed hash of the token in the latest link.
  token_hash text NOT NULL UNIQUE,
  -- The last day on which that link works.
  expires_on date NOT NULL,
  requested_on date NOT NULL,
  request_count integer NOT NULL,
  due_on date NOT NULL,
  -- The nonprofit's latest report, as it was submitted.
  summary text,
  metric_label text,
  metric_value double precision,
  submitted_on date
);
CREATE INDEX outcome_requests_queue ON outcome_requests (status, due_on, sequence);
