CREATE TYPE import_kind AS ENUM ('nonprofits', 'funds', 'contributions', 'grants');
CREATE TYPE import_status AS ENUM ('checking', 'checked', 'importing', 'imported', 'failed');

-- An upload in the staff console. The operator's command leaves no row here.
CREATE TABLE imports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence integer GENERATED ALWAYS AS IDENTITY UNIQUE,
  kind import_kind NOT NULL,
  status import_status NOT NULL DEFAULT 'checking',
  -- Incremented for every run, so that a superseded job cannot write its result.
  revision integer NOT NULL DEFAULT 0,
  options jsonb NOT NULL,
  report jsonb,
  progress_percent integer NOT NULL DEFAULT 0,
  -- Who asked for the latest run.
  requested_by uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  -- Also the heartbeat of a running job.
  updated_at timestamptz(3) NOT NULL
);

-- The uploaded bytes, in pieces small enough to read without blocking a server's event loop.
CREATE TABLE import_chunks (
  import_id uuid NOT NULL REFERENCES imports ON DELETE CASCADE,
  byte_offset integer NOT NULL,
  bytes bytea NOT NULL,
  PRIMARY KEY (import_id, byte_offset)
);

-- Identifies each imported contribution and grant, so that importing it again adds nothing.
CREATE TABLE import_keys (
  record_id uuid PRIMARY KEY,
  fund_id uuid NOT NULL REFERENCES funds,
  kind import_kind NOT NULL,
  -- The row's identifier in the source, where it has one.
  source_id text,
  amount_minor bigint NOT NULL,
  day date NOT NULL,
  -- A hash of the donor's or the recipient's normalized name.
  party_hash text NOT NULL,
  UNIQUE (fund_id, kind, source_id)
);
