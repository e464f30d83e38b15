-- A fingerprint outlives its image file, so that a repost of an erased meme is recognised.
CREATE TABLE fingerprints (
  meme_id uuid PRIMARY KEY REFERENCES memes ON DELETE CASCADE,
  -- Assigned in commit order, so that a reader can resume after the last value it has seen.
  sequence integer NOT NULL UNIQUE GENERATED ALWAYS AS IDENTITY,
  perceptual_hash bytea NOT NULL CHECK (length(perceptual_hash) = 8),
  thumbnail bytea NOT NULL CHECK (length(thumbnail) = 1024)
);

-- Every post whose image has been processed, so that none is downloaded twice.
-- A meme's credited post is the one whose uri equals memes.source_uri.
CREATE TABLE source_posts (
  uri text PRIMARY KEY,
  -- Null when the image was refused.
  meme_id uuid REFERENCES memes ON DELETE CASCADE,
  canonical_image_url text NOT NULL,
  published_at timestamptz NOT NULL,
  -- The server that listed the post, and the post's id there.
  api_url text NOT NULL,
  remote_id text NOT NULL,
  -- Consecutive rechecks that found the post removed.
  miss_count integer NOT NULL DEFAULT 0,
  checked_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX ON source_posts (meme_id);
CREATE INDEX ON source_posts USING hash (canonical_image_url);
