CREATE TABLE memes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- A dense key in insertion order, for cursors and in-memory arrays.
  ordinal integer NOT NULL UNIQUE GENERATED ALWAYS AS IDENTITY,

  image_format text NOT NULL CHECK (image_format IN ('webp', 'gif')),
  -- Grants access to the image while the meme is not live.
  image_key uuid NOT NULL DEFAULT gen_random_uuid(),
  is_image_erased boolean NOT NULL DEFAULT false,
  width integer NOT NULL CHECK (width > 0),
  height integer NOT NULL CHECK (height > 0),
  caption text NOT NULL,
  alt_text text,
  category category NOT NULL,
  -- Null when the source states none.
  language language_code,

  source_type text NOT NULL CHECK (source_type IN ('lemmy', 'bluesky', 'user')),
  source_uri text NOT NULL UNIQUE,
  post_url text,
  upvote_count integer NOT NULL DEFAULT 0,
  creator_name text NOT NULL CHECK (creator_name <> ''),
  creator_key text NOT NULL,
  community_name text NOT NULL CHECK (community_name <> ''),
  community_key text NOT NULL,
  uploader_id uuid REFERENCES users ON DELETE CASCADE,
  -- The meme whose image an upload repeats.
  duplicate_of_id uuid REFERENCES memes ON DELETE SET NULL,

  -- Each cause of hiding has its own column, so that undoing one never undoes another.
  is_approved boolean NOT NULL,
  rejection_reason text CHECK (rejection_reason IN ('duplicate', 'spam', 'hate', 'sexual', 'other')),
  is_hidden_by_reports boolean NOT NULL DEFAULT false,
  is_hidden_by_staff boolean NOT NULL DEFAULT false,
  is_uploader_inactive boolean NOT NULL DEFAULT false,
  is_removed_at_source boolean NOT NULL DEFAULT false,
  is_retired boolean NOT NULL DEFAULT false,
  status text NOT NULL GENERATED ALWAYS AS (
    CASE
      WHEN rejection_reason IS NOT NULL OR is_hidden_by_reports OR is_hidden_by_staff
        OR is_uploader_inactive OR is_removed_at_source OR is_retired THEN 'hidden'
      WHEN is_approved THEN 'live'
      ELSE 'pending'
    END
  ) STORED,

  laugh_count integer NOT NULL DEFAULT 0,
  seen_count integer NOT NULL DEFAULT 0,
  -- The sum of swipes.residual.
  residual_sum numeric(16, 4) NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK ((uploader_id IS NOT NULL) = (source_type = 'user')),
  CHECK (laugh_count BETWEEN 0 AND seen_count)
);

CREATE INDEX ON memes (uploader_id, ordinal) WHERE uploader_id IS NOT NULL;
CREATE INDEX ON memes (duplicate_of_id) WHERE duplicate_of_id IS NOT NULL;
