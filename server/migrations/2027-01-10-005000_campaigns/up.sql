CREATE TABLE campaigns (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    body text NOT NULL,
    attachment_id uuid REFERENCES attachments ON DELETE SET NULL,
    state text NOT NULL DEFAULT 'draft'
        CHECK (state IN ('draft', 'scheduled', 'sending', 'done', 'cancelled')),
    scheduled_at timestamptz,
    ignores_quiet_hours boolean NOT NULL DEFAULT false,
    recipient_count integer,
    skipped_count integer NOT NULL DEFAULT 0,
    start_failure text CHECK (start_failure IN (
        'registration_not_approved', 'subscription_required', 'line_inactive',
        'no_recipients', 'too_many_recipients', 'empty_message', 'message_too_long'
    )),
    wait_reason text CHECK (wait_reason IN (
        'quiet_hours', 'daily_limit', 'carrier_rate_limit', 'carrier_unavailable',
        'registration_not_approved', 'subscription_required', 'line_inactive'
    )),
    resumes_at timestamptz,
    updated_at timestamptz NOT NULL,
    started_at timestamptz,
    finished_at timestamptz
);
CREATE INDEX campaigns_list ON campaigns (user_id, updated_at, id);
CREATE INDEX campaigns_attachment ON campaigns (attachment_id);

CREATE TABLE campaign_labels (
    campaign_id uuid NOT NULL REFERENCES campaigns ON DELETE CASCADE,
    label_id uuid NOT NULL REFERENCES labels ON DELETE CASCADE,
    PRIMARY KEY (campaign_id, label_id)
);
CREATE INDEX campaign_labels_label ON campaign_labels (label_id);

-- A row is deleted in the transaction that stores its text, so no recipient gets a second one.
CREATE TABLE pending_recipients (
    campaign_id uuid NOT NULL REFERENCES campaigns ON DELETE CASCADE,
    position integer NOT NULL,
    e164 text NOT NULL,
    contact_name text NOT NULL,
    PRIMARY KEY (campaign_id, position)
);

CREATE TABLE campaign_pacing (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    next_send_at timestamptz NOT NULL
);

ALTER TABLE messages
    ADD FOREIGN KEY (campaign_id) REFERENCES campaigns ON DELETE CASCADE,
    ADD FOREIGN KEY (replied_campaign_id) REFERENCES campaigns ON DELETE CASCADE;
CREATE UNIQUE INDEX messages_campaign ON messages (campaign_id, thread_id)
    WHERE campaign_id IS NOT NULL;
CREATE INDEX messages_campaign_replies ON messages (replied_campaign_id, thread_id)
    WHERE replied_campaign_id IS NOT NULL;
