CREATE TABLE follows (
  follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  followee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  state text NOT NULL CHECK (state IN ('requested', 'accepted')),
  sequence bigint NOT NULL DEFAULT nextval('event_sequence'),
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (follower_id, followee_id),
  CHECK (follower_id <> followee_id)
);

CREATE INDEX ON follows (follower_id, state, sequence);
CREATE INDEX ON follows (followee_id, state, sequence);

-- One row in each direction while both follows are accepted. Removing either
-- follow, as a block does, removes both rows.
CREATE TABLE friendships (
  user_id uuid NOT NULL,
  friend_id uuid NOT NULL,
  -- Advances each time user_id sends to friend_id; orders the Send sheet.
  sequence bigint NOT NULL DEFAULT nextval('event_sequence'),
  PRIMARY KEY (user_id, friend_id),
  FOREIGN KEY (user_id, friend_id) REFERENCES follows ON DELETE CASCADE,
  FOREIGN KEY (friend_id, user_id) REFERENCES follows ON DELETE CASCADE
);

CREATE INDEX ON friendships (user_id, sequence);

CREATE TABLE soulmates (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  soulmate_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  score double precision NOT NULL CHECK (score BETWEEN 0 AND 1),
  computed_at timestamptz NOT NULL DEFAULT now(),
  FOREIGN KEY (user_id, soulmate_id) REFERENCES friendships ON DELETE CASCADE
);

CREATE INDEX ON soulmates (soulmate_id);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  sequence bigint NOT NULL DEFAULT nextval('event_sequence'),
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);

CREATE INDEX ON blocks (blocker_id, sequence);
CREATE INDEX ON blocks (blocked_id);

CREATE TABLE mutes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('creator', 'community')),
  -- A value of memes.creator_key or memes.community_key.
  key text NOT NULL,
  name text NOT NULL,
  -- Set when the muted creator is a Kikir user.
  uploader_id uuid REFERENCES users ON DELETE CASCADE,
  sequence bigint NOT NULL DEFAULT nextval('event_sequence'),
  UNIQUE (user_id, kind, key)
);

CREATE INDEX ON mutes (user_id, sequence);
CREATE INDEX ON mutes (uploader_id) WHERE uploader_id IS NOT NULL;
