CREATE TABLE calls (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
    remote_number text NOT NULL,
    direction text NOT NULL CHECK (direction IN ('in', 'out')),
    routing_reason text,
    is_silent boolean NOT NULL,
    spam_score double precision NOT NULL,
    at timestamptz NOT NULL,
    state text NOT NULL CHECK (
        state IN ('screening', 'ringing', 'connecting', 'dialing', 'connected', 'voicemail', 'ended')
    ),
    end_reason text CHECK (
        end_reason IN (
            'owner_hung_up', 'remote_hung_up', 'declined', 'no_answer', 'busy', 'line_busy',
            'no_name', 'failed', 'media_timeout', 'connection_lost', 'duration_limit', 'interrupted'
        )
    ),
    ring_expires_at timestamptz,
    connected_at timestamptz,
    duration_seconds integer NOT NULL,
    outcome text CHECK (
        outcome IN ('answered', 'missed', 'declined', 'voicemail', 'blocked', 'screened_out')
    ),
    is_read boolean NOT NULL DEFAULT true,
    -- Renewed by the instance that holds the call's audio.
    lease_expires_at timestamptz NOT NULL
);
CREATE INDEX calls_list ON calls (user_id, at, id);
CREATE INDEX calls_unread ON calls (user_id, at, id) WHERE NOT is_read;
CREATE INDEX calls_thread ON calls (thread_id, at, id);
CREATE INDEX calls_live ON calls (user_id) WHERE outcome IS NULL;
CREATE UNIQUE INDEX calls_one_per_line ON calls (user_id)
    WHERE state IN ('ringing', 'connecting', 'dialing', 'connected');

ALTER TABLE voicemails ADD FOREIGN KEY (call_id) REFERENCES calls ON DELETE CASCADE;

-- The name that a screened caller stated.
CREATE TABLE call_screenings (
    call_id uuid PRIMARY KEY REFERENCES calls ON DELETE CASCADE,
    audio_key text NOT NULL,
    duration_seconds integer NOT NULL,
    peaks bytea NOT NULL,
    transcript text
);

-- Carries a request to the instance that holds the call. An SDP offer can exceed a NOTIFY payload.
CREATE TABLE call_commands (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    call_id uuid NOT NULL REFERENCES calls ON DELETE CASCADE,
    command jsonb NOT NULL,
    is_claimed boolean NOT NULL DEFAULT false,
    result jsonb
);
CREATE INDEX call_commands_call ON call_commands (call_id);
