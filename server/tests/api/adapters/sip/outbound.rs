use shopbell::providers::voice::{CallLeg, LegEndReason, LegEvent, LegStatus, VoiceProvider};

use super::trunk::{
    BUSINESS_NUMBER, CUSTOMER_NUMBER, ScriptedTrunk, SipMessage, assert_status, receive_event,
};

const CHALLENGE: &str =
    "401 Unauthorized\r\nWWW-Authenticate: Digest realm=\"trunk\", nonce=\"abc\"";

async fn dial_customer() -> (ScriptedTrunk, CallLeg, SipMessage) {
    let trunk = ScriptedTrunk::spawn(|_| {}).await;
    let leg = trunk.adapter.place_call(
        &BUSINESS_NUMBER.parse().unwrap(),
        &CUSTOMER_NUMBER.parse().unwrap(),
    );
    let invite = trunk
        .receive_message(&[&format!("INVITE sip:{CUSTOMER_NUMBER}@")])
        .await;
    (trunk, leg, invite)
}

#[tokio::test]
async fn caller_id_is_the_business_number() {
    let (_trunk, _leg, invite) = dial_customer().await;

    for name in ["From", "P-Asserted-Identity"] {
        assert!(
            invite
                .get_header(name)
                .starts_with(&format!("<sip:{BUSINESS_NUMBER}@")),
            "{}",
            invite.0
        );
    }
}

#[tokio::test]
async fn call_connects_after_a_digest_challenge() {
    let (trunk, mut leg, invite) = dial_customer().await;

    trunk.send_response(&invite, CHALLENGE, "").await;
    let second_invite = trunk
        .receive_message(&["INVITE sip:", "username=\"shopbell\""])
        .await;
    trunk
        .send_response(&second_invite, "200 OK", &trunk.build_sdp("sendrecv"))
        .await;

    assert_status(&mut leg, LegStatus::Connected).await;
}

#[tokio::test]
async fn registration_answers_a_digest_challenge() {
    let trunk = ScriptedTrunk::spawn(|args| args.sip_register = true).await;

    trunk
        .send_response(
            &trunk.receive_message(&["REGISTER sip:"]).await,
            CHALLENGE,
            "",
        )
        .await;

    let request = trunk
        .receive_message(&["REGISTER sip:", "Authorization"])
        .await;
    assert!(
        request
            .get_header("Authorization")
            .contains("username=\"shopbell\"")
    );
}

#[tokio::test]
async fn early_media_is_relayed_without_connecting() {
    let (trunk, mut leg, invite) = dial_customer().await;
    trunk
        .send_response(
            &invite,
            "183 Session Progress",
            &trunk.build_sdp("sendrecv"),
        )
        .await;
    assert_status(&mut leg, LegStatus::Ringing).await;

    trunk.send_audio(&invite, &[2; 160]).await;

    assert!(matches!(receive_event(&mut leg).await, LegEvent::Audio(_)));
}

#[tokio::test]
async fn final_response_gives_the_end_reason() {
    for (status, expected_reason) in [
        ("486 Busy Here", LegEndReason::Busy),
        ("480 Temporarily Unavailable", LegEndReason::NoAnswer),
        ("404 Not Found", LegEndReason::Failed),
    ] {
        let (trunk, mut leg, invite) = dial_customer().await;

        trunk.send_response(&invite, status, "").await;

        assert_status(&mut leg, LegStatus::Ended(expected_reason)).await;
    }
}

#[tokio::test]
async fn answer_that_crosses_the_cancel_is_ended_with_bye() {
    let (trunk, mut leg, invite) = dial_customer().await;
    trunk.send_response(&invite, "180 Ringing", "").await;
    assert_status(&mut leg, LegStatus::Ringing).await;

    drop(leg);
    let cancel = trunk.receive_message(&["CANCEL sip:"]).await;
    trunk
        .send_response(&invite, "200 OK", &trunk.build_sdp("sendrecv"))
        .await;
    trunk.send_response(&cancel, "200 OK", "").await;

    let bye = trunk.receive_message(&["BYE sip:"]).await;
    assert_eq!(bye.get_header("Call-ID"), invite.get_header("Call-ID"));
}

#[tokio::test]
async fn hang_up_before_any_response_cancels_after_the_first_one() {
    let (trunk, leg, invite) = dial_customer().await;

    drop(leg);
    trunk.send_response(&invite, "100 Trying", "").await;

    let cancel = trunk.receive_message(&["CANCEL sip:"]).await;
    assert_eq!(cancel.get_header("Call-ID"), invite.get_header("Call-ID"));
}
