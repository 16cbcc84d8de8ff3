CREATE EXTENSION pg_trgm;
CREATE EXTENSION btree_gin;
DROP INDEX messages_search_short, messages_search_long;
CREATE INDEX messages_search ON messages USING gin (user_id, search_text gin_trgm_ops)
    WITH (gin_pending_list_limit = 256);
CREATE INDEX contacts_search ON contacts USING gin (user_id, search_text gin_trgm_ops);
CREATE INDEX voicemails_search ON voicemails USING gin (user_id, search_text gin_trgm_ops);
