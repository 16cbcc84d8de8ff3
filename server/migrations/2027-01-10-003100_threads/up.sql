-- A number that only called, or only received campaigns, has a row without a last message.
CREATE TABLE threads (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    remote_number text NOT NULL,
    last_message_id uuid,
    last_message_at timestamptz,
    unread_count integer NOT NULL DEFAULT 0,
    is_unread boolean NOT NULL GENERATED ALWAYS AS (unread_count > 0) STORED,
    -- The latest inbound text or unanswered call. An answered call or the owner resets it.
    reply_expected_at timestamptz,
    last_manual_text_at timestamptz,
    last_auto_reply_at timestamptz,
    needs_reply boolean NOT NULL GENERATED ALWAYS AS (
        coalesce(reply_expected_at > last_manual_text_at, reply_expected_at IS NOT NULL)
    ) STORED,
    UNIQUE (user_id, remote_number)
);
CREATE INDEX threads_inbox ON threads (user_id, last_message_at, id)
    WHERE last_message_at IS NOT NULL;
CREATE INDEX threads_unread ON threads (user_id, last_message_at, id) WHERE is_unread;
CREATE INDEX threads_needing_reply ON threads (user_id, last_message_at, id) WHERE needs_reply;
