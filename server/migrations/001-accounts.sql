CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TYPE user_role AS ENUM ('member', 'staff', 'auditor');
CREATE TYPE user_status AS ENUM ('new', 'pending', 'approved', 'declined', 'suspended', 'deleted');
CREATE TYPE member_type AS ENUM ('individual', 'family', 'brand', 'agency', 'advisor');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence integer GENERATED ALWAYS AS IDENTITY UNIQUE,
  email text NOT NULL UNIQUE,
  display_name text NOT NULL DEFAULT '',
  -- normalizeForSearch(display_name)
  search_name text NOT NULL DEFAULT '',
  role user_role NOT NULL DEFAULT 'member',
  member_type member_type,
  sector text NOT NULL DEFAULT '',
  region text NOT NULL DEFAULT '',
  status user_status NOT NULL DEFAULT 'new',
  status_reason text,
  applied_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON users (status, sequence);
CREATE INDEX ON users (role) WHERE role <> 'member';

-- A token is valid only while its row exists.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  device_name text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- Addresses are keyed hashes here, since anyone can request a code for any address.
CREATE TABLE sign_in_codes (
  email_hash text NOT NULL,
  code_hash text NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sign_in_codes (email_hash);

CREATE TABLE sign_in_attempts (
  email_hash text PRIMARY KEY,
  wrong_count integer NOT NULL DEFAULT 0,
  locked_until timestamptz(3),
  updated_at timestamptz(3) NOT NULL
);

CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  request_count integer NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL,
  endpoint text NOT NULL,
  key text NOT NULL,
  input_hash text NOT NULL,
  record_id uuid NOT NULL,
  PRIMARY KEY (user_id, endpoint, key)
);

CREATE TABLE flags (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  community boolean NOT NULL DEFAULT true,
  pools boolean NOT NULL DEFAULT true,
  video boolean NOT NULL DEFAULT true
);
INSERT INTO flags DEFAULT VALUES;
