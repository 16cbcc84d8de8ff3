DROP INDEX messages_campaign, messages_campaign_replies;
DROP TABLE campaign_pacing, pending_recipients, campaign_labels, campaigns CASCADE;
