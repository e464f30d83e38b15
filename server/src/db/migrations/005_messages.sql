CREATE TABLE threads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Ordered, so that a pair has one thread. Null once that account is purged.
  low_user_id uuid REFERENCES users ON DELETE SET NULL,
  high_user_id uuid REFERENCES users ON DELETE SET NULL,
  UNIQUE (low_user_id, high_user_id),
  CHECK (low_user_id < high_user_id)
);

CREATE INDEX ON threads (high_user_id);

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('meme', 'text')),
  meme_id uuid REFERENCES memes ON DELETE SET NULL,
  text text CHECK (char_length(text) BETWEEN 1 AND 1000),
  is_reply boolean NOT NULL DEFAULT false,
  reply_to_id uuid REFERENCES messages ON DELETE SET NULL,
  laughed_at timestamptz,
  sequence bigint NOT NULL DEFAULT nextval('event_sequence'),
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK ((text IS NOT NULL) = (kind = 'text')),
  CHECK (kind = 'meme' OR (meme_id IS NULL AND laughed_at IS NULL))
);

CREATE INDEX ON messages (thread_id, sequence);
CREATE INDEX ON messages (sender_id);
CREATE INDEX ON messages (meme_id) WHERE meme_id IS NOT NULL;
CREATE INDEX ON messages (reply_to_id) WHERE reply_to_id IS NOT NULL;
