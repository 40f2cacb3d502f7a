CREATE TYPE notification_category AS ENUM
  ('account', 'fund', 'grants', 'impact', 'community', 'events');

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  activity_id integer NOT NULL REFERENCES activity,
  -- One activity can give one user several notifications.
  announcement_index integer NOT NULL,
  -- Where set, the notification is readable only while the user can read this fund.
  fund_id uuid REFERENCES funds,
  category notification_category NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  path text NOT NULL,
  is_security_notice boolean NOT NULL,
  -- The body names the activity's actor, so the row is deleted with their account.
  is_actor_named boolean NOT NULL DEFAULT false,
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (user_id, activity_id, announcement_index)
);
CREATE INDEX ON notifications (activity_id);
CREATE INDEX notifications_unread ON notifications (user_id, fund_id) WHERE NOT is_read;

CREATE TYPE notification_channel AS ENUM ('email', 'push');

-- Every channel is on until the user opts out of it.
CREATE TABLE notification_opt_outs (
  user_id uuid NOT NULL REFERENCES users,
  category notification_category NOT NULL,
  channel notification_channel NOT NULL,
  PRIMARY KEY (user_id, category, channel)
);

CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX ON push_tokens (session_id);

-- Pushes that the push service accepted, until their receipts have been checked.
CREATE TABLE push_tickets (
  id text PRIMARY KEY,
  token text NOT NULL,
  created_at timestamptz(3) NOT NULL
);

-- A declined invitation stays, since its disappearance would tell the owner that the address is a member's.
ALTER TABLE fund_access ADD COLUMN is_declined boolean NOT NULL DEFAULT false;
CREATE INDEX fund_access_invitations ON fund_access (invited_email) WHERE user_id IS NULL;

CREATE TABLE fund_successors (
  fund_id uuid PRIMARY KEY REFERENCES funds,
  name text NOT NULL,
  email text NOT NULL,
  wishes text NOT NULL,
  named_at timestamptz(3) NOT NULL
);
