// @generated automatically by Diesel CLI.

diesel::table! {
    attachments (id) {
        id -> Uuid,
        user_id -> Uuid,
        file_key -> Text,
        thumbnail_key -> Nullable<Text>,
        carrier_copy_key -> Nullable<Text>,
        width -> Nullable<Int4>,
        height -> Nullable<Int4>,
        content_type -> Text,
        file_name -> Nullable<Text>,
        byte_size -> Int4,
        expires_at -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    availability_settings (user_id) {
        user_id -> Uuid,
        office_hours_enabled -> Bool,
        weekly -> Jsonb,
        off_hours_action -> Text,
        off_hours_reply -> Nullable<Text>,
        dnd_on -> Bool,
        dnd_until -> Nullable<Timestamptz>,
        dnd_reply -> Nullable<Text>,
        missed_call_reply_on -> Bool,
        missed_call_reply -> Nullable<Text>,
        screening -> Text,
        spam_block -> Bool,
    }
}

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
    call_commands (id) {
        id -> Int8,
        call_id -> Uuid,
        command -> Jsonb,
        is_claimed -> Bool,
        result -> Nullable<Jsonb>,
    }
}

diesel::table! {
    call_screenings (call_id) {
        call_id -> Uuid,
        audio_key -> Text,
        duration_seconds -> Int4,
        peaks -> Bytea,
        transcript -> Nullable<Text>,
    }
}

diesel::table! {
    calls (id) {
        id -> Uuid,
        user_id -> Uuid,
        thread_id -> Uuid,
        remote_number -> Text,
        direction -> Text,
        routing_reason -> Nullable<Text>,
        is_silent -> Bool,
        spam_score -> Float8,
        at -> Timestamptz,
        state -> Text,
        end_reason -> Nullable<Text>,
        ring_expires_at -> Nullable<Timestamptz>,
        connected_at -> Nullable<Timestamptz>,
        duration_seconds -> Int4,
        outcome -> Nullable<Text>,
        is_read -> Bool,
        lease_expires_at -> Timestamptz,
    }
}

diesel::table! {
    campaign_labels (campaign_id, label_id) {
        campaign_id -> Uuid,
        label_id -> Uuid,
    }
}

diesel::table! {
    campaign_pacing (user_id) {
        user_id -> Uuid,
        next_send_at -> Timestamptz,
    }
}

diesel::table! {
    campaign_text_counts (campaign_id) {
        campaign_id -> Uuid,
        sent_count -> Int8,
        delivered_count -> Int8,
        failed_count -> Int8,
    }
}

diesel::table! {
    campaigns (id) {
        id -> Uuid,
        user_id -> Uuid,
        name -> Text,
        body -> Text,
        attachment_id -> Nullable<Uuid>,
        state -> Text,
        scheduled_at -> Nullable<Timestamptz>,
        ignores_quiet_hours -> Bool,
        recipient_count -> Nullable<Int4>,
        skipped_count -> Int4,
        start_failure -> Nullable<Text>,
        wait_reason -> Nullable<Text>,
        resumes_at -> Nullable<Timestamptz>,
        updated_at -> Timestamptz,
        started_at -> Nullable<Timestamptz>,
        finished_at -> Nullable<Timestamptz>,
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
    daily_text_counts (user_id) {
        user_id -> Uuid,
        text_count -> Int4,
        resets_at -> Timestamptz,
    }
}

diesel::table! {
    devices (token) {
        token -> Text,
        user_id -> Uuid,
        session_id -> Uuid,
        platform -> Text,
        voip_token -> Nullable<Text>,
        registered_at -> Timestamptz,
    }
}

diesel::table! {
    greetings (user_id) {
        user_id -> Uuid,
        typed_text -> Nullable<Text>,
        audio_key -> Text,
        duration_seconds -> Int4,
        updated_at -> Timestamptz,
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
        contact_count -> Int8,
    }
}

diesel::table! {
    messages (id) {
        id -> Uuid,
        user_id -> Uuid,
        thread_id -> Uuid,
        remote_number -> Text,
        direction -> Text,
        body -> Text,
        search_text -> Text,
        attachment_ids -> Array<Nullable<Uuid>>,
        status -> Text,
        failure_reason -> Nullable<Text>,
        attempt -> Int4,
        is_submitted -> Bool,
        inbound_carrier_ref -> Nullable<Text>,
        outbound_carrier_ref -> Nullable<Text>,
        auto_reply_kind -> Nullable<Text>,
        keyword -> Nullable<Text>,
        campaign_id -> Nullable<Uuid>,
        replied_campaign_id -> Nullable<Uuid>,
        is_read -> Bool,
        at -> Timestamptz,
        sent_at -> Nullable<Timestamptz>,
        delivered_at -> Nullable<Timestamptz>,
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
    number_inventory (e164) {
        e164 -> Text,
        country -> Text,
        national_number -> Text,
        locality -> Text,
        search_text -> Text,
        is_provisioned -> Bool,
    }
}

diesel::table! {
    pending_recipients (campaign_id, position) {
        campaign_id -> Uuid,
        position -> Int4,
        e164 -> Text,
        contact_name -> Text,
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
        encrypted_refresh_token -> Nullable<Bytea>,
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
    saved_replies (id) {
        id -> Uuid,
        user_id -> Uuid,
        title -> Text,
        body -> Text,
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
    smpp_inbound_segments (id) {
        id -> Uuid,
        sender -> Text,
        recipient -> Text,
        reference -> Int4,
        segment_count -> Int2,
        segment_number -> Int2,
        data_coding -> Int2,
        content -> Bytea,
        is_reported -> Bool,
        received_at -> Timestamptz,
    }
}

diesel::table! {
    smpp_outbound_segments (message_id) {
        message_id -> Text,
        carrier_ref -> Nullable<Uuid>,
        is_delivered -> Nullable<Bool>,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    square_authorizations (user_id) {
        user_id -> Uuid,
        state -> Uuid,
        expires_at -> Timestamptz,
    }
}

diesel::table! {
    square_connections (user_id) {
        user_id -> Uuid,
        merchant_id -> Text,
        encrypted_access_token -> Bytea,
        encrypted_refresh_token -> Bytea,
        refreshed_at -> Timestamptz,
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
    threads (id) {
        id -> Uuid,
        user_id -> Uuid,
        remote_number -> Text,
        last_message_id -> Nullable<Uuid>,
        last_message_at -> Nullable<Timestamptz>,
        unread_count -> Int4,
        is_unread -> Bool,
        reply_expected_at -> Nullable<Timestamptz>,
        last_manual_text_at -> Nullable<Timestamptz>,
        last_auto_reply_at -> Nullable<Timestamptz>,
        needs_reply -> Bool,
    }
}

diesel::table! {
    unmatched_receipts (carrier_ref, is_delivered) {
        carrier_ref -> Text,
        is_delivered -> Bool,
        received_at -> Timestamptz,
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

diesel::table! {
    voicemails (id) {
        id -> Uuid,
        user_id -> Uuid,
        thread_id -> Uuid,
        call_id -> Uuid,
        remote_number -> Text,
        routing_reason -> Nullable<Text>,
        audio_key -> Text,
        duration_seconds -> Int4,
        peaks -> Bytea,
        transcript -> Nullable<Text>,
        search_text -> Nullable<Text>,
        transcript_status -> Text,
        is_read -> Bool,
        at -> Timestamptz,
    }
}

diesel::joinable!(attachments -> users (user_id));
diesel::joinable!(availability_settings -> users (user_id));
diesel::joinable!(businesses -> users (user_id));
diesel::joinable!(call_commands -> calls (call_id));
diesel::joinable!(call_screenings -> calls (call_id));
diesel::joinable!(calls -> threads (thread_id));
diesel::joinable!(calls -> users (user_id));
diesel::joinable!(campaign_labels -> campaigns (campaign_id));
diesel::joinable!(campaign_labels -> labels (label_id));
diesel::joinable!(campaign_pacing -> users (user_id));
diesel::joinable!(campaign_text_counts -> campaigns (campaign_id));
diesel::joinable!(campaigns -> attachments (attachment_id));
diesel::joinable!(campaigns -> users (user_id));
diesel::joinable!(contact_labels -> contacts (contact_id));
diesel::joinable!(contact_labels -> labels (label_id));
diesel::joinable!(contact_phones -> contacts (contact_id));
diesel::joinable!(contact_phones -> users (user_id));
diesel::joinable!(contacts -> users (user_id));
diesel::joinable!(daily_text_counts -> users (user_id));
diesel::joinable!(devices -> sessions (session_id));
diesel::joinable!(devices -> users (user_id));
diesel::joinable!(greetings -> users (user_id));
diesel::joinable!(jobs -> users (user_id));
diesel::joinable!(labels -> users (user_id));
diesel::joinable!(messages -> threads (thread_id));
diesel::joinable!(messages -> users (user_id));
diesel::joinable!(number_flags -> users (user_id));
diesel::joinable!(pending_recipients -> campaigns (campaign_id));
diesel::joinable!(phone_numbers -> users (user_id));
diesel::joinable!(platform_identities -> users (user_id));
diesel::joinable!(saved_replies -> users (user_id));
diesel::joinable!(sessions -> users (user_id));
diesel::joinable!(square_authorizations -> users (user_id));
diesel::joinable!(square_connections -> users (user_id));
diesel::joinable!(subscriptions -> users (user_id));
diesel::joinable!(threads -> users (user_id));
diesel::joinable!(voicemails -> calls (call_id));
diesel::joinable!(voicemails -> threads (thread_id));
diesel::joinable!(voicemails -> users (user_id));

diesel::allow_tables_to_appear_in_same_query!(
    attachments,
    availability_settings,
    businesses,
    call_commands,
    call_screenings,
    calls,
    campaign_labels,
    campaign_pacing,
    campaign_text_counts,
    campaigns,
    contact_labels,
    contact_phones,
    contacts,
    daily_text_counts,
    devices,
    greetings,
    jobs,
    labels,
    messages,
    number_flags,
    number_inventory,
    pending_recipients,
    phone_numbers,
    platform_identities,
    rate_limits,
    saved_replies,
    sessions,
    sign_in_codes,
    sign_in_nonces,
    smpp_inbound_segments,
    smpp_outbound_segments,
    square_authorizations,
    square_connections,
    subscriptions,
    threads,
    unmatched_receipts,
    users,
    voicemails,
);
