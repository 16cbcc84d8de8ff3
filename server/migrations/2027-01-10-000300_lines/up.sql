CREATE TABLE businesses (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
    legal_name text NOT NULL,
    display_name text NOT NULL,
    business_type text NOT NULL CHECK (business_type IN ('sole_prop', 'llc', 'corp', 'other')),
    country text NOT NULL,
    region text NOT NULL,
    encrypted_tax_id bytea,
    tax_id_suffix text,
    timezone text NOT NULL,
    registration_status text NOT NULL
        CHECK (registration_status IN ('draft', 'pending', 'approved', 'rejected')),
    rejection_reason text,
    rejected_field text
        CHECK (rejected_field IN ('legal_name', 'type', 'country', 'region', 'tax_id')),
    submitted_at timestamptz NOT NULL
);

-- A released row outlives its owner, because it keeps the number out of searches for 45 days.
-- `suspended` is not stored: it derives from the subscription.
CREATE TABLE phone_numbers (
    id uuid PRIMARY KEY,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    e164 text NOT NULL,
    locality text NOT NULL,
    carrier_ref text,
    status text NOT NULL CHECK (status IN ('reserved', 'active', 'released')),
    reserved_until timestamptz,
    released_at timestamptz
);
CREATE UNIQUE INDEX phone_numbers_one_owner ON phone_numbers (e164) WHERE released_at IS NULL;
CREATE UNIQUE INDEX phone_numbers_one_per_owner ON phone_numbers (user_id) WHERE released_at IS NULL;
CREATE INDEX phone_numbers_e164 ON phone_numbers (e164);
CREATE INDEX phone_numbers_user ON phone_numbers (user_id);

CREATE TABLE subscriptions (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    trial_ends_at timestamptz,
    paid_until timestamptz,
    will_renew boolean NOT NULL DEFAULT false,
    last_billing_event_at timestamptz,
    next_milestone_at timestamptz
);
CREATE INDEX subscriptions_next_milestone ON subscriptions (next_milestone_at)
    WHERE next_milestone_at IS NOT NULL;
