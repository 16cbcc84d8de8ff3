-- Search reads one owner's entries of an index that holds the text, so its cost depends neither on
-- the query nor on other owners. A trigram index cannot serve 1 or 2 characters, and every write
-- would add dozens of keys to it.
--
-- An index entry is limited to 2,704 bytes, so longer texts are read from the table.
-- src/search/messages.rs repeats both conditions.
CREATE INDEX messages_search_short ON messages (user_id, at, id) INCLUDE (search_text, remote_number)
    WHERE octet_length(search_text) BETWEEN 1 AND 2000;
CREATE INDEX messages_search_long ON messages (user_id, at, id)
    WHERE octet_length(search_text) > 2000;
