-- An owner without a row has the default settings. A NULL reply is the default text, which
-- follows the business's display name.
CREATE TABLE availability_settings (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    office_hours_enabled boolean NOT NULL,
    weekly jsonb NOT NULL,
    off_hours_action text NOT NULL CHECK (off_hours_action IN ('ring', 'voicemail', 'auto_reply')),
    off_hours_reply text,
    dnd_on boolean NOT NULL,
    dnd_until timestamptz,
    dnd_reply text,
    missed_call_reply_on boolean NOT NULL,
    missed_call_reply text,
    screening text NOT NULL CHECK (screening IN ('off', 'ask_name', 'voicemail')),
    spam_block boolean NOT NULL
);
