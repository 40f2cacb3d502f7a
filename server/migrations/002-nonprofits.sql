CREATE TABLE causes (
  slug text PRIMARY KEY,
  label text NOT NULL
);
INSERT INTO causes (slug, label) VALUES
  ('animals', 'Animals'),
  ('arts', 'Arts'),
  ('children', 'Children'),
  ('climate', 'Climate'),
  ('community', 'Community'),
  ('disaster-relief', 'Disaster relief'),
  ('education', 'Education'),
  ('environment', 'Environment'),
  ('equality', 'Equality'),
  ('food-and-water', 'Food and water'),
  ('health', 'Health'),
  ('housing', 'Housing'),
  ('human-rights', 'Human rights'),
  ('mental-health', 'Mental health'),
  ('sport', 'Sport'),
  ('other', 'Other');

-- The themes that vetted nonprofits use, kept apart so that listing them reads no nonprofit.
CREATE TABLE themes (name text PRIMARY KEY);

CREATE TABLE nonprofits (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  registration_id text,
  -- The normalized name and registration ID. It is both the sort key and the searched text.
  search_text text COLLATE "C" NOT NULL,
  country text NOT NULL,
  region text NOT NULL,
  causes text[] NOT NULL CHECK (cardinality(causes) > 0),
  themes text[] NOT NULL DEFAULT '{}',
  description text NOT NULL DEFAULT '',
  impact_notes text NOT NULL DEFAULT '',
  contact_email text,
  -- Null while the nonprofit waits for its first vetting.
  vetted_on date,
  -- The last day of eligibility. Null unless the last vetting found the nonprofit eligible.
  eligible_until date
);
CREATE INDEX nonprofits_name_order ON nonprofits (search_text, id);
CREATE INDEX nonprofits_search ON nonprofits USING gin (search_text gin_trgm_ops);

CREATE TABLE favorites (
  user_id uuid NOT NULL REFERENCES users,
  nonprofit_id uuid NOT NULL REFERENCES nonprofits,
  sequence integer GENERATED ALWAYS AS IDENTITY,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, nonprofit_id)
);
CREATE INDEX ON favorites (user_id, sequence);
