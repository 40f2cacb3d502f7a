CREATE TYPE resource_kind AS ENUM ('guide', 'case_study', 'video');

CREATE TABLE resources (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence integer GENERATED ALWAYS AS IDENTITY,
  kind resource_kind NOT NULL,
  title text NOT NULL,
  summary text NOT NULL DEFAULT '',
  -- Markdown.
  body text NOT NULL DEFAULT '',
  media_url text,
  topics text[] NOT NULL DEFAULT '{}',
  causes text[] NOT NULL DEFAULT '{}',
  -- buildResourceSearchText(resource)
  search_text text NOT NULL,
  -- Null for a draft.
  published_at timestamptz(3)
);
CREATE INDEX ON resources (published_at, sequence);
CREATE INDEX ON resources (sequence) WHERE published_at IS NULL;
