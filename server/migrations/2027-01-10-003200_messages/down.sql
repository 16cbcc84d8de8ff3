DROP TABLE saved_replies, daily_text_counts, unmatched_receipts, messages, attachments;
