CREATE TABLE attachments (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    file_key text NOT NULL,
    -- Set for images only, like width and height.
    thumbnail_key text,
    -- Set when the file exceeds the carrier's size limit.
    carrier_copy_key text,
    width integer,
    height integer,
    content_type text NOT NULL,
    file_name text,
    byte_size integer NOT NULL,
    -- At this time the attachment is deleted, unless a message or a campaign uses it.
    expires_at timestamptz
);
CREATE INDEX attachments_user ON attachments (user_id);
CREATE INDEX attachments_expiry ON attachments (expires_at) WHERE expires_at IS NOT NULL;

-- PostgreSQL parses a table's CHECK constraints again for every write, and a domain's only once.
CREATE DOMAIN message_direction AS text CHECK (VALUE IN ('in', 'out'));
CREATE DOMAIN message_status AS text
    CHECK (VALUE IN ('queued', 'sent', 'delivered', 'failed', 'received'));
CREATE DOMAIN message_failure_reason AS text CHECK (VALUE IN (
    'invalid_destination', 'sender_not_registered', 'media_not_supported', 'rejected',
    'undelivered', 'carrier_unavailable', 'line_inactive', 'outcome_unknown'
));
CREATE DOMAIN message_auto_reply_kind AS text
    CHECK (VALUE IN ('dnd', 'off_hours', 'missed_call', 'opt_out_confirmation', 'help'));
CREATE DOMAIN message_keyword AS text CHECK (VALUE IN ('opt_out', 'opt_in', 'help'));

CREATE TABLE messages (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
    remote_number text NOT NULL,
    direction message_direction NOT NULL,
    body text NOT NULL,
    search_text text NOT NULL,
    attachment_ids uuid[] NOT NULL,
    status message_status NOT NULL,
    failure_reason message_failure_reason,
    attempt integer NOT NULL DEFAULT 1,
    -- True from just before this attempt's submit, so that a crash cannot cause a second one.
    is_submitted boolean NOT NULL DEFAULT false,
    inbound_carrier_ref text,
    outbound_carrier_ref text,
    auto_reply_kind message_auto_reply_kind,
    keyword message_keyword,
    campaign_id uuid,
    -- Of an inbound text: the latest campaign that its sender had received.
    replied_campaign_id uuid,
    is_read boolean NOT NULL,
    at timestamptz NOT NULL,
    sent_at timestamptz,
    delivered_at timestamptz
);
CREATE INDEX messages_timeline ON messages (thread_id, at, id);
CREATE INDEX messages_by_time ON messages (user_id, at, id);
CREATE INDEX messages_unread ON messages (thread_id) WHERE NOT is_read;
CREATE INDEX messages_attachments ON messages USING gin (attachment_ids)
    WHERE attachment_ids <> '{}';
CREATE UNIQUE INDEX messages_inbound_carrier_ref ON messages (user_id, inbound_carrier_ref)
    WHERE inbound_carrier_ref IS NOT NULL;
CREATE INDEX messages_outbound_carrier_ref ON messages (outbound_carrier_ref)
    WHERE outbound_carrier_ref IS NOT NULL;
CREATE INDEX messages_thread_campaigns ON messages (thread_id, at) WHERE campaign_id IS NOT NULL;

-- Receipts that arrived before the submit response that names their carrier_ref.
CREATE TABLE unmatched_receipts (
    carrier_ref text NOT NULL,
    is_delivered boolean NOT NULL,
    received_at timestamptz NOT NULL,
    PRIMARY KEY (carrier_ref, is_delivered)
);

CREATE TABLE daily_text_counts (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    text_count integer NOT NULL,
    resets_at timestamptz NOT NULL
);

CREATE TABLE saved_replies (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    title text NOT NULL,
    body text NOT NULL
);
CREATE INDEX saved_replies_user ON saved_replies (user_id, id);
