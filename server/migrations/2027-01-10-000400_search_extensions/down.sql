DROP EXTENSION btree_gin, pg_trgm;
