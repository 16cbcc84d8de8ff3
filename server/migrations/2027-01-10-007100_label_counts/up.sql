ALTER TABLE labels ADD COLUMN contact_count bigint NOT NULL DEFAULT 0;

-- Runs once per statement, so an import of 10,000 contacts updates each label once.
CREATE FUNCTION update_label_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE labels
    SET contact_count = contact_count + CASE TG_OP WHEN 'INSERT' THEN row_count ELSE -row_count END
    FROM (SELECT label_id, count(*) AS row_count FROM changed_rows GROUP BY label_id) AS changes
    WHERE id = label_id;
    RETURN NULL;
END $$;

CREATE TRIGGER count_added_labels AFTER INSERT ON contact_labels
    REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION update_label_counts();
CREATE TRIGGER count_removed_labels AFTER DELETE ON contact_labels
    REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION update_label_counts();

UPDATE labels SET contact_count = (SELECT count(*) FROM contact_labels WHERE label_id = labels.id);
