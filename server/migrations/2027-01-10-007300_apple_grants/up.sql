-- Only Apple identities have one. Account deletion revokes it.
ALTER TABLE platform_identities ADD COLUMN encrypted_refresh_token bytea;
