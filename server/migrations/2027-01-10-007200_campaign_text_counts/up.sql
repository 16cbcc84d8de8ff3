-- Apart from `campaigns`, because a status change locks its message first and a cancellation
-- locks its campaign first. A campaign has a row once one of its texts has left the queue.
CREATE TABLE campaign_text_counts (
    campaign_id uuid PRIMARY KEY REFERENCES campaigns ON DELETE CASCADE,
    sent_count bigint NOT NULL,
    delivered_count bigint NOT NULL,
    failed_count bigint NOT NULL
);

-- Adds `message` to its campaign's counts with a `weight` of 1, and removes it with -1.
CREATE FUNCTION count_campaign_text(message messages, weight integer) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO campaign_text_counts AS counts
    SELECT message.campaign_id,
        weight * (message.sent_at IS NOT NULL)::integer,
        weight * (message.status = 'delivered')::integer,
        weight * (message.status = 'failed')::integer
    WHERE message.status <> 'queued'
    ON CONFLICT (campaign_id) DO UPDATE SET
        sent_count = counts.sent_count + excluded.sent_count,
        delivered_count = counts.delivered_count + excluded.delivered_count,
        failed_count = counts.failed_count + excluded.failed_count;
END $$;

CREATE FUNCTION update_campaign_text_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'UPDATE' THEN
        PERFORM count_campaign_text(OLD, -1);
    END IF;
    PERFORM count_campaign_text(NEW, 1);
    RETURN NULL;
END $$;

-- A deletion needs no trigger: a campaign text is deleted only while queued, or with its campaign.
CREATE TRIGGER count_campaign_texts AFTER INSERT OR UPDATE OF status, sent_at ON messages
    FOR EACH ROW WHEN (NEW.campaign_id IS NOT NULL) EXECUTE FUNCTION update_campaign_text_counts();

SELECT count(count_campaign_text(messages, 1)) FROM messages WHERE campaign_id IS NOT NULL;
