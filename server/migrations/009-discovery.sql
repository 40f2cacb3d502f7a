CREATE TABLE shortlist_entries (
  fund_id uuid NOT NULL REFERENCES funds,
  nonprofit_id uuid NOT NULL REFERENCES nonprofits,
  sequence integer GENERATED ALWAYS AS IDENTITY,
  -- Null once that account has been deleted.
  added_by uuid REFERENCES users,
  added_at timestamptz(3) NOT NULL,
  PRIMARY KEY (nonprofit_id, fund_id)
);
CREATE INDEX ON shortlist_entries (fund_id, sequence);
CREATE INDEX ON shortlist_entries (added_by);

-- Each of a fund's people has at most one note on an entry.
CREATE TABLE shortlist_notes (
  fund_id uuid NOT NULL,
  nonprofit_id uuid NOT NULL,
  author_id uuid NOT NULL REFERENCES users,
  body text NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (nonprofit_id, fund_id, author_id),
  FOREIGN KEY (nonprofit_id, fund_id) REFERENCES shortlist_entries ON DELETE CASCADE
);
CREATE INDEX ON shortlist_notes (author_id);

CREATE TYPE suggestion_status AS ENUM ('pending', 'eligible', 'not_eligible');

CREATE TABLE nonprofit_suggestions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence integer GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  nonprofit_id uuid NOT NULL REFERENCES nonprofits,
  -- False when the suggestion points to a nonprofit that was already on file.
  has_created_nonprofit boolean NOT NULL,
  -- As the member typed it.
  name text NOT NULL,
  website text,
  note text NOT NULL,
  status suggestion_status NOT NULL DEFAULT 'pending',
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON nonprofit_suggestions (nonprofit_id);
CREATE INDEX ON nonprofit_suggestions (user_id, sequence);
CREATE INDEX ON nonprofit_suggestions (sequence) WHERE status = 'pending';

-- The duplicate check compares these keys of search_text. They ignore punctuation and spacing.
CREATE FUNCTION get_name_key(search_text text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE AS
  $$ SELECT regexp_replace(split_part(search_text, E'\t', 1), '^the | and |[ -/:-@]', '', 'g') $$;
CREATE FUNCTION get_registration_key(search_text text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE AS
  $$ SELECT nullif(translate(split_part(search_text, E'\t', 2), ' -./', ''), '') $$;
CREATE INDEX nonprofits_name_key ON nonprofits (country, get_name_key(search_text));
CREATE INDEX nonprofits_registration_key ON nonprofits (get_registration_key(search_text), country);

-- Mission matches walk this index for a common cause, and use nonprofits_search for a rare one.
CREATE INDEX nonprofits_eligible_order ON nonprofits (eligible_until, id)
  WHERE eligible_until IS NOT NULL;
