DROP FUNCTION update_label_counts CASCADE;
ALTER TABLE labels DROP COLUMN contact_count;
