DROP TABLE saved_replies, daily_text_counts, unmatched_receipts, messages, attachments;
DROP DOMAIN message_direction, message_status, message_failure_reason, message_auto_reply_kind,
    message_keyword;
