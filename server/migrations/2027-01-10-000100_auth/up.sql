CREATE TABLE users (
    id uuid PRIMARY KEY,
    auth_id text NOT NULL,
    email text NOT NULL,
    created_at timestamptz NOT NULL,
    suspended_at timestamptz,
    deleted_at timestamptz
);
CREATE UNIQUE INDEX users_email ON users (email) WHERE deleted_at IS NULL;

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);

CREATE TABLE sign_in_codes (
    email text PRIMARY KEY,
    code_hash text NOT NULL,
    expires_at timestamptz NOT NULL,
    attempt_count integer NOT NULL
);

CREATE TABLE platform_identities (
    issuer text NOT NULL,
    subject text NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (issuer, subject)
);
CREATE INDEX platform_identities_user ON platform_identities (user_id);

CREATE TABLE sign_in_nonces (
    nonce uuid PRIMARY KEY,
    expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limits (
    name text NOT NULL,
    subject text NOT NULL,
    window_ends_at timestamptz NOT NULL,
    hit_count integer NOT NULL,
    PRIMARY KEY (subject, name)
);
