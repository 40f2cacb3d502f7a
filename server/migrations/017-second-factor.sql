CREATE TABLE second_factors (
  user_id uuid PRIMARY KEY REFERENCES users,
  encrypted_secret text NOT NULL,
  -- Null until the user has given a first code from their authenticator.
  confirmed_at timestamptz(3),
  -- The TOTP counter of the last accepted code. Only a later one is accepted.
  last_used_counter integer NOT NULL DEFAULT 0,
  wrong_count integer NOT NULL DEFAULT 0,
  locked_until timestamptz(3)
);

CREATE TABLE recovery_codes (
  user_id uuid NOT NULL REFERENCES second_factors ON DELETE CASCADE,
  code_hash text NOT NULL,
  PRIMARY KEY (user_id, code_hash)
);

ALTER TABLE sessions ADD COLUMN is_second_factor_verified boolean NOT NULL DEFAULT false;
