use shopbell::providers::voice::{
    AudioFrame, CallLeg, CallRejection, LegCommand, LegEndReason, LegEvent, LegStatus,
};
use tokio::net::UdpSocket;

use super::trunk::{
    BUSINESS_NUMBER, CUSTOMER_NUMBER, ScriptedTrunk, SipMessage, assert_status, receive_event,
};

async fn start_call(trunk: &mut ScriptedTrunk) -> CallLeg {
    trunk
        .send_request("INVITE", 1, None, &trunk.build_sdp("sendrecv"))
        .await;
    trunk.receive_call().await.leg
}

/// Returns the 200 response, not yet acknowledged.
async fn answer_call(trunk: &ScriptedTrunk, leg: &mut CallLeg) -> SipMessage {
    leg.send_command(LegCommand::Answer);
    assert_status(leg, LegStatus::Connected).await;
    trunk.receive_message(&["SIP/2.0 200"]).await
}

async fn connect_call(trunk: &mut ScriptedTrunk) -> (CallLeg, SipMessage) {
    let mut leg = start_call(trunk).await;
    let answer = answer_call(trunk, &mut leg).await;
    trunk.send_request("ACK", 1, Some(&answer), "").await;
    (leg, answer)
}

fn build_frame(sample: u8) -> AudioFrame {
    AudioFrame {
        timestamp: 0,
        payload: vec![sample; 160].into(),
    }
}

#[tokio::test]
async fn invite_reports_both_numbers() {
    let mut trunk = ScriptedTrunk::spawn(|_| {}).await;

    trunk
        .send_request("INVITE", 1, None, &trunk.build_sdp("sendrecv"))
        .await;

    let call = trunk.receive_call().await;
    assert_eq!(
        (call.from.as_str(), call.to.as_str()),
        (CUSTOMER_NUMBER, BUSINESS_NUMBER)
    );
}

// Other systems configure only 127.0.0.1 on the loopback interface.
#[cfg(target_os = "linux")]
#[tokio::test]
async fn invite_from_outside_the_trunk_networks_is_ignored() {
    let mut trunk = ScriptedTrunk::spawn(|_| {}).await;
    let trunk_socket = std::mem::replace(
        &mut trunk.socket,
        UdpSocket::bind("127.0.0.2:0").await.unwrap(),
    );
    trunk
        .send_request("INVITE", 7, None, &trunk.build_sdp("sendrecv"))
        .await;
    let foreign_socket = std::mem::replace(&mut trunk.socket, trunk_socket);

    // Datagrams are read in order, so the first INVITE has been read once this call connects.
    connect_call(&mut trunk).await;

    assert!(foreign_socket.into_std().unwrap().recv(&mut [0]).is_err());
}

#[tokio::test]
async fn audio_flows_in_both_directions() {
    let mut trunk = ScriptedTrunk::spawn(|_| {}).await;
    let (mut leg, answer) = connect_call(&mut trunk).await;

    leg.send_audio(build_frame(1));
    trunk.send_audio(&answer, &[2; 160]).await;

    assert_eq!(trunk.receive_rtp().await, (0, vec![1; 160]));
    assert_eq!(
        receive_event(&mut leg).await,
        LegEvent::Audio(build_frame(2))
    );
}

#[tokio::test]
async fn digit_uses_the_negotiated_payload_type() {
    let mut trunk = ScriptedTrunk::spawn(|_| {}).await;
    let (leg, _) = connect_call(&mut trunk).await;

    leg.send_command(LegCommand::SendDigits("*".into()));

    assert_eq!(trunk.receive_rtp().await, (96, vec![10, 10, 0, 160]));
}

#[tokio::test]
async fn cancel_ends_a_ringing_call() {
    let mut trunk = ScriptedTrunk::spawn(|_| {}).await;
    let mut leg = start_call(&mut trunk).await;
    leg.send_command(LegCommand::Ring);
    trunk.receive_message(&["SIP/2.0 180"]).await;

    trunk.send_request("CANCEL", 1, None, "").await;

    assert_status(&mut leg, LegStatus::Ended(LegEndReason::HungUp)).await;
}

#[tokio::test]
async fn bye_ends_a_connected_call() {
    let mut trunk = ScriptedTrunk::spawn(|_| {}).await;
    let (mut leg, answer) = connect_call(&mut trunk).await;

    trunk.send_request("BYE", 2, Some(&answer), "").await;

    assert_status(&mut leg, LegStatus::Ended(LegEndReason::HungUp)).await;
}

#[tokio::test]
async fn blocked_caller_is_declined() {
    let mut trunk = ScriptedTrunk::spawn(|_| {}).await;

    start_call(&mut trunk)
        .await
        .send_command(LegCommand::Reject(CallRejection::Blocked));

    assert_eq!(
        trunk
            .receive_message(&["SIP/2.0 603"])
            .await
            .get_header("CSeq"),
        "1 INVITE"
    );
}

#[tokio::test]
async fn dropped_unanswered_leg_lets_the_trunk_fail_over() {
    let mut trunk = ScriptedTrunk::spawn(|_| {}).await;

    drop(start_call(&mut trunk).await);

    assert_eq!(
        trunk
            .receive_message(&["SIP/2.0 503"])
            .await
            .get_header("CSeq"),
        "1 INVITE"
    );
}

#[tokio::test]
async fn hold_that_overtakes_the_ack_is_answered() {
    let mut trunk = ScriptedTrunk::spawn(|_| {}).await;
    let mut leg = start_call(&mut trunk).await;
    let answer = answer_call(&trunk, &mut leg).await;

    trunk
        .send_request("INVITE", 2, Some(&answer), &trunk.build_sdp("sendonly"))
        .await;
    trunk.send_request("ACK", 1, Some(&answer), "").await;

    let response = trunk
        .receive_message(&["SIP/2.0 200", "CSeq: 2 INVITE"])
        .await;
    assert!(response.0.contains("a=recvonly"), "{}", response.0);
}

#[tokio::test]
async fn invite_without_sdp_takes_its_answer_from_the_ack() {
    let mut trunk = ScriptedTrunk::spawn(|_| {}).await;
    trunk.send_request("INVITE", 1, None, "").await;
    let mut leg = trunk.receive_call().await.leg;
    let offer = answer_call(&trunk, &mut leg).await;

    trunk
        .send_request("ACK", 1, Some(&offer), &trunk.build_sdp("sendrecv"))
        .await;
    // The response to this request shows that the ACK has been handled.
    trunk.send_request("OPTIONS", 2, Some(&offer), "").await;
    trunk.receive_message(&["SIP/2.0 200", "2 OPTIONS"]).await;
    leg.send_audio(build_frame(1));

    assert_eq!(trunk.receive_rtp().await, (0, vec![1; 160]));
}

#[tokio::test]
async fn call_without_rtp_is_hung_up() {
    let mut trunk = ScriptedTrunk::spawn(|args| args.rtp_timeout_seconds = 1).await;

    let (mut leg, _) = connect_call(&mut trunk).await;

    assert_status(&mut leg, LegStatus::Ended(LegEndReason::Failed)).await;
    assert_eq!(
        trunk
            .receive_message(&["BYE sip:"])
            .await
            .get_header("Call-ID"),
        "inbound"
    );
}
