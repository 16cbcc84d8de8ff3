DROP TABLE rate_limits, sign_in_nonces, platform_identities, sign_in_codes, sessions, users;
