CREATE TABLE voicemails (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
    call_id uuid NOT NULL UNIQUE,
    remote_number text NOT NULL,
    routing_reason text,
    audio_key text NOT NULL,
    duration_seconds integer NOT NULL,
    peaks bytea NOT NULL,
    transcript text,
    search_text text,
    transcript_status text NOT NULL CHECK (transcript_status IN ('pending', 'done', 'failed')),
    is_read boolean NOT NULL,
    at timestamptz NOT NULL
);
CREATE INDEX voicemails_list ON voicemails (user_id, at, id);
CREATE INDEX voicemails_unread ON voicemails (user_id, at, id) WHERE NOT is_read;
CREATE INDEX voicemails_thread ON voicemails (thread_id);

-- An owner without a row has the default greeting.
CREATE TABLE greetings (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    typed_text text,
    audio_key text NOT NULL,
    duration_seconds integer NOT NULL,
    updated_at timestamptz NOT NULL
);
