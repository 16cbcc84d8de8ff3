DROP FUNCTION update_campaign_text_counts, count_campaign_text CASCADE;
DROP TABLE campaign_text_counts;
