-- A push token belongs to the session that registered it last, and is removed at its sign-out.
CREATE TABLE devices (
    token text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    platform text NOT NULL CHECK (platform IN ('ios', 'android')),
    voip_token text,
    registered_at timestamptz NOT NULL
);
CREATE INDEX devices_user ON devices (user_id);
CREATE INDEX devices_session ON devices (session_id);
