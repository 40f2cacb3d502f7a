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

-- Each symbol of search_text, alone and paired with either neighbour. A symbol is punctuation or a
-- letter outside a to z. These keys find a term without a trigram, such as "%" or two Chinese characters.
-- It is not PARALLEL SAFE, because starting workers would take longer than such a search.
CREATE FUNCTION list_symbol_grams(search_text text) RETURNS text[]
LANGUAGE plpgsql IMMUTABLE STRICT AS $$
DECLARE
  grams text[] := '{}';
  remainder text := search_text;
BEGIN
  LOOP
    remainder := regexp_replace(remainder, '^[a-z0-9 \t]+', '');
    EXIT WHEN remainder = '';
    grams := grams || ARRAY[
      left(remainder, 1), left(remainder, 2), left(right(search_text, length(remainder) + 1), 2)
    ];
    remainder := substr(remainder, 2);
  END LOOP;
  RETURN grams;
END $$;

-- The first character is left out, because the name order finds the names that start with a term.
CREATE INDEX nonprofits_search ON nonprofits USING gin (
  substr(search_text, 2) gin_trgm_ops, list_symbol_grams(search_text), causes, themes, country, region
);
-- A search reads this sample to tell whether its matches are common.
CREATE INDEX nonprofits_search_sample ON nonprofits USING gin (
  substr(search_text, 2) gin_trgm_ops, list_symbol_grams(search_text), causes, themes, country, region
) WITH (fastupdate = off) WHERE uuid_hash(id) % 256 = 0;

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
