CREATE TABLE jobs (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    user_id uuid REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL,
    queue text NOT NULL CHECK (queue IN ('messages', 'general', 'slow')),
    payload jsonb NOT NULL,
    run_at timestamptz NOT NULL,
    ordering_key text,
    deduplication_key text,
    attempt_count integer NOT NULL DEFAULT 0,
    leased_until timestamptz
);
CREATE INDEX jobs_due ON jobs (queue, run_at, id);
CREATE INDEX jobs_ordering ON jobs (ordering_key, id) WHERE ordering_key IS NOT NULL;
CREATE UNIQUE INDEX jobs_deduplication ON jobs (kind, deduplication_key)
    WHERE deduplication_key IS NOT NULL;
