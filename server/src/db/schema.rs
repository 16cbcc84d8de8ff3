// @generated automatically by Diesel CLI.

diesel::table! {
    businesses (id) {
        id -> Uuid,
        user_id -> Uuid,
        legal_name -> Text,
        display_name -> Text,
        business_type -> Text,
        country -> Text,
        region -> Text,
        encrypted_tax_id -> Nullable<Bytea>,
        tax_id_suffix -> Nullable<Text>,
        timezone -> Text,
        registration_status -> Text,
        rejection_reason -> Nullable<Text>,
        rejected_field -> Nullable<Text>,
        submitted_at -> Timestamptz,
    }
}

diesel::table! {
    contact_labels (contact_id, label_id) {
        contact_id -> Uuid,
        label_id -> Uuid,
    }
}

diesel::table! {
    contact_phones (user_id, e164) {
        user_id -> Uuid,
        e164 -> Text,
        contact_id -> Uuid,
        position -> Int4,
    }
}

diesel::table! {
    contacts (id) {
        id -> Uuid,
        user_id -> Uuid,
        name -> Text,
        email -> Nullable<Text>,
        notes -> Nullable<Text>,
        source -> Text,
        external_id -> Nullable<Text>,
        vip -> Bool,
        muted -> Bool,
        sort_name -> Text,
        search_text -> Text,
        last_activity_at -> Timestamptz,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    jobs (id) {
        id -> Int8,
        user_id -> Nullable<Uuid>,
        kind -> Text,
        queue -> Text,
        payload -> Jsonb,
        run_at -> Timestamptz,
        ordering_key -> Nullable<Text>,
        deduplication_key -> Nullable<Text>,
        attempt_count -> Int4,
        leased_until -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    labels (id) {
        id -> Uuid,
        user_id -> Uuid,
        name -> Text,
        lowercase_name -> Text,
        color -> Text,
    }
}

diesel::table! {
    number_flags (user_id, remote_number) {
        user_id -> Uuid,
        remote_number -> Text,
        blocked -> Bool,
        opt_out_source -> Nullable<Text>,
        not_spam -> Bool,
    }
}

diesel::table! {
    phone_numbers (id) {
        id -> Uuid,
        user_id -> Nullable<Uuid>,
        e164 -> Text,
        locality -> Text,
        carrier_ref -> Nullable<Text>,
        status -> Text,
        reserved_until -> Nullable<Timestamptz>,
        released_at -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    platform_identities (issuer, subject) {
        issuer -> Text,
        subject -> Text,
        user_id -> Uuid,
    }
}

diesel::table! {
    rate_limits (subject, name) {
        name -> Text,
        subject -> Text,
        window_ends_at -> Timestamptz,
        hit_count -> Int4,
    }
}

diesel::table! {
    sessions (id) {
        id -> Uuid,
        user_id -> Uuid,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    sign_in_codes (email) {
        email -> Text,
        code_hash -> Text,
        expires_at -> Timestamptz,
        attempt_count -> Int4,
    }
}

diesel::table! {
    sign_in_nonces (nonce) {
        nonce -> Uuid,
        expires_at -> Timestamptz,
    }
}

diesel::table! {
    subscriptions (user_id) {
        user_id -> Uuid,
        trial_ends_at -> Nullable<Timestamptz>,
        paid_until -> Nullable<Timestamptz>,
        will_renew -> Bool,
        last_billing_event_at -> Nullable<Timestamptz>,
        next_milestone_at -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    users (id) {
        id -> Uuid,
        auth_id -> Text,
        email -> Text,
        created_at -> Timestamptz,
        suspended_at -> Nullable<Timestamptz>,
        deleted_at -> Nullable<Timestamptz>,
    }
}

diesel::joinable!(businesses -> users (user_id));
diesel::joinable!(contact_labels -> contacts (contact_id));
diesel::joinable!(contact_labels -> labels (label_id));
diesel::joinable!(contact_phones -> contacts (contact_id));
diesel::joinable!(contact_phones -> users (user_id));
diesel::joinable!(contacts -> users (user_id));
diesel::joinable!(jobs -> users (user_id));
diesel::joinable!(labels -> users (user_id));
diesel::joinable!(number_flags -> users (user_id));
diesel::joinable!(phone_numbers -> users (user_id));
diesel::joinable!(platform_identities -> users (user_id));
diesel::joinable!(sessions -> users (user_id));
diesel::joinable!(subscriptions -> users (user_id));

diesel::allow_tables_to_appear_in_same_query!(
    businesses,
    contact_labels,
    contact_phones,
    contacts,
    jobs,
    labels,
    number_flags,
    phone_numbers,
    platform_identities,
    rate_limits,
    sessions,
    sign_in_codes,
    sign_in_nonces,
    subscriptions,
    users,
);
