-- The latest result of the train job: at most one row, replaced together with trained_memes.
CREATE TABLE taste_model (
  is_current boolean PRIMARY KEY DEFAULT true CHECK (is_current),
  version integer NOT NULL DEFAULT 1,
  mean_laugh_rate double precision NOT NULL
);

-- No foreign key, so that publishing a model locks no row of memes.
CREATE TABLE trained_memes (
  meme_ordinal integer PRIMARY KEY,
  -- Added to memes.residual_sum, so that swipes made during training still count.
  residual_correction real NOT NULL,
  style real[] NOT NULL
);

-- The last transaction that wrote each meme. Every instance reads this to keep
-- its in-memory catalog current. Unlike a sequence number or a timestamp, a
-- transaction id can be compared with a snapshot, so no late commit is missed.
CREATE TABLE meme_changes (
  meme_ordinal integer PRIMARY KEY,
  transaction_id xid8 NOT NULL
);

CREATE INDEX ON meme_changes (transaction_id);

CREATE FUNCTION record_meme_changes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO meme_changes (meme_ordinal, transaction_id)
  SELECT ordinal, pg_current_xact_id() FROM changed_memes
  ON CONFLICT (meme_ordinal) DO UPDATE SET transaction_id = excluded.transaction_id;
  RETURN NULL;
END
$$;

CREATE TRIGGER record_inserts AFTER INSERT ON memes
  REFERENCING NEW TABLE AS changed_memes EXECUTE FUNCTION record_meme_changes();
CREATE TRIGGER record_updates AFTER UPDATE ON memes
  REFERENCING NEW TABLE AS changed_memes EXECUTE FUNCTION record_meme_changes();
CREATE TRIGGER record_deletes AFTER DELETE ON memes
  REFERENCING OLD TABLE AS changed_memes EXECUTE FUNCTION record_meme_changes();
