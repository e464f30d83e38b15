CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  target_type text NOT NULL CHECK (target_type IN ('user', 'meme', 'message')),
  target_id uuid NOT NULL,
  reason text NOT NULL CHECK (reason IN ('spam', 'hate', 'sexual', 'other')),
  state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'actioned', 'dismissed')),
  sequence bigint NOT NULL DEFAULT nextval('event_sequence'),
  created_at timestamptz NOT NULL DEFAULT now(),

  -- One foreign key for each target type, so that a report never outlives its target.
  target_user_id uuid REFERENCES users ON DELETE CASCADE
    GENERATED ALWAYS AS (CASE target_type WHEN 'user' THEN target_id END) STORED,
  target_meme_id uuid REFERENCES memes ON DELETE CASCADE
    GENERATED ALWAYS AS (CASE target_type WHEN 'meme' THEN target_id END) STORED,
  target_message_id uuid REFERENCES messages ON DELETE CASCADE
    GENERATED ALWAYS AS (CASE target_type WHEN 'message' THEN target_id END) STORED,
  UNIQUE (reporter_id, target_type, target_id)
);

CREATE INDEX ON reports (sequence) WHERE state = 'open';
CREATE INDEX ON reports (target_id, target_type, sequence) WHERE state = 'open';
CREATE INDEX ON reports (target_user_id) WHERE target_user_id IS NOT NULL;
CREATE INDEX ON reports (target_meme_id) WHERE target_meme_id IS NOT NULL;
CREATE INDEX ON reports (target_message_id) WHERE target_message_id IS NOT NULL;

-- Everything that can be reported, in one shape. `author_id` is the user
-- themselves, the meme's uploader or the message's sender.
CREATE VIEW report_targets (target_type, target_id, author_id, meme_id, thread_id, text) AS
  SELECT 'user', id, id, NULL::uuid, NULL::uuid, NULL::text FROM users WHERE handle IS NOT NULL
  UNION ALL
  SELECT 'meme', id, uploader_id, id, NULL, NULL FROM memes
  UNION ALL
  SELECT 'message', id, sender_id, meme_id, thread_id, text FROM messages;

CREATE INDEX memes_pending ON memes (ordinal) WHERE status = 'pending';

CREATE TABLE staff_actions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  staff_id uuid REFERENCES users ON DELETE SET NULL,
  kind text NOT NULL CHECK (
    kind IN ('approve', 'reject', 'hide', 'unhide', 'suspend', 'unsuspend', 'dismiss')
  ),
  user_id uuid REFERENCES users ON DELETE CASCADE,
  meme_id uuid REFERENCES memes ON DELETE CASCADE,
  sequence bigint NOT NULL UNIQUE DEFAULT nextval('event_sequence'),
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK (user_id IS NOT NULL OR meme_id IS NOT NULL)
);

CREATE INDEX ON staff_actions (staff_id);
CREATE INDEX ON staff_actions (user_id, kind, sequence);
CREATE INDEX ON staff_actions (meme_id, kind, sequence);

-- No foreign key: the request remains as the record of a purged account.
CREATE TABLE deletion_requests (
  user_id uuid PRIMARY KEY,
  requested_at timestamptz NOT NULL DEFAULT now(),
  state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'done'))
);

CREATE INDEX ON deletion_requests (requested_at) WHERE state = 'pending';
