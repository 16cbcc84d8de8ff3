ALTER TABLE number_flags ALTER remote_number TYPE text COLLATE "default";
ALTER TABLE threads ALTER remote_number TYPE text COLLATE "default";
ALTER TABLE contact_phones
    ALTER e164 TYPE text COLLATE "default",
    DROP CONSTRAINT contact_phones_pkey,
    ADD PRIMARY KEY (user_id, e164);
