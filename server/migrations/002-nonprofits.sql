CREATE EXTENSION IF NOT EXISTS btree_gin;
CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;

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
-- Members see only vetted nonprofits and the vetting queue only the others. Either can be rare.
CREATE INDEX nonprofits_vetted_name_order ON nonprofits (search_text, id) WHERE vetted_on IS NOT NULL;
CREATE INDEX nonprofits_unvetted_name_order ON nonprofits (search_text, id) WHERE vetted_on IS NULL;
-- The first character is left out, because the name order finds the names that start with a term.
CREATE INDEX nonprofits_search ON nonprofits
  USING gin (substr(search_text, 2) gin_trgm_ops, causes, themes, country, region);

-- The words in the names of vetted nonprofits, for spelling corrections.
CREATE TABLE nonprofit_words (
  word text COLLATE "C" PRIMARY KEY,
  -- A lower bound, which every import brings up to date.
  name_count integer NOT NULL
);
CREATE INDEX ON nonprofit_words USING gin (word gin_trgm_ops) WITH (fastupdate = off);

CREATE TABLE favorites (
  user_id uuid NOT NULL REFERENCES users,
  nonprofit_id uuid NOT NULL REFERENCES nonprofits,
  sequence integer GENERATED ALWAYS AS IDENTITY,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, nonprofit_id)
);
CREATE INDEX ON favorites (user_id, sequence);
