CREATE TABLE contacts (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    email text,
    notes text,
    source text NOT NULL CHECK (source IN ('manual', 'device', 'square')),
    external_id text,
    vip boolean NOT NULL DEFAULT false,
    muted boolean NOT NULL DEFAULT false,
    sort_name text COLLATE "C" NOT NULL,
    search_text text NOT NULL,
    -- The epoch means no call or text. Unlike NULL, it can be part of a keyset cursor.
    last_activity_at timestamptz NOT NULL DEFAULT 'epoch',
    created_at timestamptz NOT NULL
);
CREATE INDEX contacts_by_name ON contacts (user_id, sort_name, id);
CREATE INDEX contacts_by_activity ON contacts (user_id, last_activity_at, id);
CREATE INDEX contacts_by_creation ON contacts (user_id, created_at, id);
CREATE INDEX contacts_vip ON contacts (user_id) WHERE vip;

-- The primary key gives a number to one contact per owner. Position 0 is the main number.
CREATE TABLE contact_phones (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    e164 text NOT NULL,
    contact_id uuid NOT NULL REFERENCES contacts ON DELETE CASCADE,
    position integer NOT NULL,
    PRIMARY KEY (user_id, e164)
);
CREATE UNIQUE INDEX contact_phones_contact ON contact_phones (contact_id, position);

CREATE TABLE labels (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    -- The server lowercases the name, because lower() depends on the database's locale.
    lowercase_name text NOT NULL,
    color text NOT NULL,
    UNIQUE (user_id, lowercase_name)
);

CREATE TABLE contact_labels (
    contact_id uuid NOT NULL REFERENCES contacts ON DELETE CASCADE,
    label_id uuid NOT NULL REFERENCES labels ON DELETE CASCADE,
    PRIMARY KEY (contact_id, label_id)
);
CREATE INDEX contact_labels_label ON contact_labels (label_id, contact_id);

-- Flags belong to a number, saved or not, so they outlive its contact.
CREATE TABLE number_flags (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    remote_number text NOT NULL,
    blocked boolean NOT NULL DEFAULT false,
    opt_out_source text CHECK (opt_out_source IN ('customer', 'owner')),
    not_spam boolean NOT NULL DEFAULT false,
    PRIMARY KEY (user_id, remote_number)
);
