CREATE TABLE groups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence integer GENERATED ALWAYS AS IDENTITY UNIQUE,
  name text NOT NULL,
  topic text NOT NULL,
  last_post_sequence integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL
);

CREATE TABLE group_members (
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  sequence integer GENERATED ALWAYS AS IDENTITY,
  -- The group's last_post_sequence when the member joined. Earlier posts are never unread.
  joined_post_sequence integer NOT NULL,
  read_post_sequence integer NOT NULL,
  PRIMARY KEY (user_id, group_id)
);
CREATE INDEX ON group_members (group_id, sequence);

-- A post without a parent starts a thread. A deleted post keeps its row, without text or author.
CREATE TABLE posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence integer GENERATED ALWAYS AS IDENTITY UNIQUE,
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  parent_id uuid REFERENCES posts ON DELETE CASCADE,
  author_id uuid REFERENCES users,
  body text CHECK ((body IS NULL) = (author_id IS NULL)),
  hidden boolean NOT NULL DEFAULT false,
  has_open_report boolean NOT NULL DEFAULT false,
  reply_count integer NOT NULL DEFAULT 0,
  last_reply_sequence integer,
  latest_sequence integer NOT NULL
    GENERATED ALWAYS AS (coalesce(last_reply_sequence, sequence)) STORED,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON posts (group_id, sequence);
CREATE INDEX ON posts (parent_id, sequence);
CREATE INDEX ON posts (author_id);
CREATE INDEX posts_threads ON posts (group_id, latest_sequence) WHERE parent_id IS NULL;
CREATE INDEX posts_reported ON posts (sequence) WHERE has_open_report;
CREATE INDEX posts_hidden ON posts (sequence) WHERE hidden;

CREATE TABLE thread_reads (
  user_id uuid NOT NULL REFERENCES users,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  read_post_sequence integer NOT NULL,
  PRIMARY KEY (post_id, user_id)
);
CREATE INDEX ON thread_reads (user_id);

CREATE TABLE post_reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  reporter_id uuid NOT NULL REFERENCES users,
  reason text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (post_id, reporter_id)
);
CREATE INDEX ON post_reports (reporter_id);

CREATE TABLE blocks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence integer GENERATED ALWAYS AS IDENTITY,
  blocker_id uuid NOT NULL REFERENCES users,
  blocked_id uuid NOT NULL REFERENCES users CHECK (blocked_id <> blocker_id),
  created_at timestamptz(3) NOT NULL,
  UNIQUE (blocker_id, blocked_id)
);
CREATE INDEX ON blocks (blocked_id);

CREATE TYPE introduction_status AS ENUM ('proposed', 'accepted', 'declined');

CREATE TABLE introductions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence integer GENERATED ALWAYS AS IDENTITY UNIQUE,
  from_id uuid NOT NULL REFERENCES users,
  to_id uuid NOT NULL REFERENCES users CHECK (to_id <> from_id),
  note text NOT NULL,
  -- Which of the two have consented so far.
  consenting_ids uuid[] NOT NULL DEFAULT '{}',
  status introduction_status NOT NULL DEFAULT 'proposed',
  created_at timestamptz(3) NOT NULL,
  CHECK (status <> 'accepted' OR consenting_ids @> ARRAY[from_id, to_id])
);
CREATE INDEX ON introductions (from_id);
CREATE INDEX ON introductions (to_id);
CREATE UNIQUE INDEX introductions_open_pair
  ON introductions (least(from_id, to_id), greatest(from_id, to_id)) WHERE status <> 'declined';
