-- The OAuth `state` of an owner's unfinished authorization.
CREATE TABLE square_authorizations (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    state uuid NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE square_connections (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    merchant_id text NOT NULL,
    encrypted_access_token bytea NOT NULL,
    encrypted_refresh_token bytea NOT NULL,
    refreshed_at timestamptz NOT NULL
);
CREATE INDEX square_connections_refreshed_at ON square_connections (refreshed_at);
