-- Every row of an Inbox list looks its number up in these indexes. Bytewise comparison is faster
-- than any locale's, and with contact_id in the index the lookup reads no table row.
ALTER TABLE number_flags ALTER remote_number TYPE text COLLATE "C";
ALTER TABLE threads ALTER remote_number TYPE text COLLATE "C";
ALTER TABLE contact_phones
    ALTER e164 TYPE text COLLATE "C",
    DROP CONSTRAINT contact_phones_pkey,
    ADD PRIMARY KEY (user_id, e164) INCLUDE (contact_id);
