-- Orders rows across tables, and serves as the cursor of paged lists.
CREATE SEQUENCE event_sequence;

CREATE DOMAIN category AS text CHECK (VALUE IN (
  'classic', 'science', 'programming', 'history', 'comics',
  'animals', 'gaming', 'film_tv', 'wholesome', 'absurd'
));

CREATE DOMAIN language_code AS text CHECK (VALUE IN ('en', 'tr'));

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  -- The C collation lets the unique index serve prefix search.
  handle text COLLATE "C" UNIQUE CHECK (handle ~ '^[a-z0-9_]{3,20}$'),
  display_name text CHECK (char_length(display_name) BETWEEN 1 AND 40),
  language language_code NOT NULL DEFAULT 'en',
  is_private boolean NOT NULL DEFAULT false,
  role text NOT NULL DEFAULT 'user' CHECK (role IN ('user', 'staff', 'curator')),
  laughs_caused integer NOT NULL DEFAULT 0 CHECK (laughs_caused >= 0),
  streak_current integer NOT NULL DEFAULT 0,
  streak_best integer NOT NULL DEFAULT 0,
  last_swipe_date date,
  -- Advances with each change to the user's swipes or weights.
  swipe_revision integer NOT NULL DEFAULT 0,
  timezone text NOT NULL DEFAULT 'UTC',
  push_token text,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'suspended', 'deleting')),
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK ((email IS NULL) = (role = 'curator')),
  CHECK (handle IS NULL OR display_name IS NOT NULL),
  CHECK (streak_current BETWEEN 0 AND streak_best)
);

CREATE UNIQUE INDEX users_single_curator ON users (role) WHERE role = 'curator';
CREATE INDEX ON users USING hash (push_token);

INSERT INTO users (handle, display_name, role) VALUES ('kikir', 'Kikir', 'curator');

-- Every user has one row for each category.
CREATE TABLE category_weights (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  category category NOT NULL,
  is_chosen boolean NOT NULL DEFAULT false,
  weight_hundredths smallint NOT NULL CHECK (weight_hundredths BETWEEN 5 AND 100),
  -- Counters, because a swipe's row is deleted with its meme.
  swipe_count integer NOT NULL DEFAULT 0,
  laugh_count integer NOT NULL DEFAULT 0 CHECK (laugh_count BETWEEN 0 AND swipe_count),
  PRIMARY KEY (user_id, category)
);

CREATE TABLE sign_in_codes (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  email text NOT NULL,
  code_hash bytea NOT NULL,
  language language_code NOT NULL,
  expires_at timestamptz NOT NULL,
  is_used boolean NOT NULL DEFAULT false,
  -- The attempt that used the code, which alone may repeat it.
  attempt_id text CHECK (attempt_id IS NULL OR is_used)
);

CREATE INDEX ON sign_in_codes (email, id);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

CREATE INDEX ON sessions (user_id);

-- The layout that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
