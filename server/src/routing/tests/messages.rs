use super::*;

#[test]
fn text_in_office_hours_notifies() {
    let rules = build_weekday_rules();

    let decision = route_message_at(TUESDAY_NOON, &SAVED_CALLER, &rules);

    assert_eq!(decision.action, MessageAction::Notify);
    assert_eq!(decision.auto_reply, None);
}

#[test]
fn text_from_a_blocked_number_is_hidden_without_a_reply() {
    let rules = build_dnd_rules(DoNotDisturb::Indefinite);

    let decision = route_message_at(TUESDAY_NOON, &BLOCKED_CALLER, &rules);

    assert_eq!(decision.action, MessageAction::Hide);
    assert_eq!(decision.auto_reply, None);
}

#[test]
fn dnd_silences_a_text_and_replies() {
    let rules = build_dnd_rules(DoNotDisturb::Indefinite);

    let decision = route_message_at(TUESDAY_NOON, &SAVED_CALLER, &rules);

    assert_eq!(decision.action, MessageAction::StoreSilently);
    assert_eq!(get_reply_body(&decision), Some("I am busy."));
}

#[test]
fn dnd_silences_a_vip_text() {
    let rules = build_dnd_rules(DoNotDisturb::Indefinite);

    let decision = route_message_at(TUESDAY_NOON, &VIP_CALLER, &rules);

    assert_eq!(decision.action, MessageAction::StoreSilently);
}

#[test]
fn off_hours_ring_notifies() {
    let rules = build_off_hours_rules(OffHoursAction::Ring);

    let decision = route_message_at(SUNDAY_NOON, &SAVED_CALLER, &rules);

    assert_eq!(decision.action, MessageAction::Notify);
    assert_eq!(decision.auto_reply, None);
}

#[test]
fn off_hours_voicemail_silences_without_a_reply() {
    let rules = build_off_hours_rules(OffHoursAction::Voicemail);

    let decision = route_message_at(SUNDAY_NOON, &SAVED_CALLER, &rules);

    assert_eq!(decision.action, MessageAction::StoreSilently);
    assert_eq!(decision.auto_reply, None);
}

#[test]
fn off_hours_auto_reply_silences_and_replies() {
    let rules = build_off_hours_rules(OffHoursAction::AutoReply);

    let decision = route_message_at(SUNDAY_NOON, &SAVED_CALLER, &rules);

    assert_eq!(decision.action, MessageAction::StoreSilently);
    assert_eq!(get_reply_body(&decision), Some("We are closed."));
}

#[test]
fn vip_text_outside_office_hours_notifies_without_a_reply() {
    let rules = build_weekday_rules();

    let decision = route_message_at(SUNDAY_NOON, &VIP_CALLER, &rules);

    assert_eq!(decision.action, MessageAction::Notify);
    assert_eq!(decision.auto_reply, None);
}

#[test]
fn muted_vip_text_outside_office_hours_is_silent_without_a_reply() {
    let rules = build_weekday_rules();

    let decision = route_message_at(SUNDAY_NOON, &MUTED_VIP_CALLER, &rules);

    assert_eq!(decision.action, MessageAction::StoreSilently);
    assert_eq!(decision.auto_reply, None);
}

#[test]
fn muted_contact_text_is_silent() {
    let rules = build_weekday_rules();

    let decision = route_message_at(TUESDAY_NOON, &MUTED_CALLER, &rules);

    assert_eq!(decision.action, MessageAction::StoreSilently);
    assert_eq!(decision.reason, RoutingReason::Muted);
}

#[test]
fn muted_contact_still_gets_the_off_hours_reply() {
    let rules = build_weekday_rules();

    let decision = route_message_at(SUNDAY_NOON, &MUTED_CALLER, &rules);

    assert_eq!(get_reply_body(&decision), Some("We are closed."));
}

#[test]
fn screening_does_not_apply_to_texts() {
    let rules = build_screening_rules(ScreeningMode::Voicemail);

    let decision = route_message_at(TUESDAY_NOON, &UNKNOWN_CALLER, &rules);

    assert_eq!(decision.action, MessageAction::Notify);
}

#[test]
fn suspended_line_still_notifies() {
    let rules = RoutingRules {
        is_suspended: true,
        ..build_weekday_rules()
    };

    let decision = route_message_at(TUESDAY_NOON, &SAVED_CALLER, &rules);

    assert_eq!(decision.action, MessageAction::Notify);
}
