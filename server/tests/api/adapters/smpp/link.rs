use std::{io, sync::Arc};

use base64::prelude::*;
use futures_util::StreamExt;
use rusmpp::{
    Command, CommandId, CommandStatus, Pdu,
    pdus::{BindTransceiverResp, QuerySm},
    tokio_codec::CommandCodec,
    values::InterfaceVersion,
};
use rustls::{ServerConfig, crypto::aws_lc_rs::default_provider, pki_types::PrivatePkcs8KeyDer};
use tempfile::NamedTempFile;
use tokio_rustls::TlsAcceptor;
use tokio_util::codec::FramedRead;

use super::message_center::MessageCenter;

/// Returns an acceptor with a self-signed certificate, and a PEM file of that certificate.
fn build_tls_acceptor() -> (TlsAcceptor, NamedTempFile) {
    let identity = rcgen::generate_simple_self_signed(["127.0.0.1".to_owned()]).unwrap();
    let certificate = identity.cert.der();
    let key = PrivatePkcs8KeyDer::from(identity.signing_key.serialize_der());
    let config = ServerConfig::builder_with_provider(default_provider().into())
        .with_safe_default_protocol_versions()
        .unwrap()
        .with_no_client_auth()
        .with_single_cert(vec![certificate.clone()], key.into())
        .unwrap();
    let ca_file = NamedTempFile::new().unwrap();
    let encoded_certificate = BASE64_STANDARD.encode(certificate);
    let pem =
        format!("-----BEGIN CERTIFICATE-----\n{encoded_certificate}\n-----END CERTIFICATE-----\n");
    std::fs::write(&ca_file, pem).unwrap();
    (Arc::new(config).into(), ca_file)
}

async fn read_first_tls_command(
    center: &MessageCenter,
    acceptor: TlsAcceptor,
) -> io::Result<Command> {
    let stream = acceptor.accept(center.accept_stream().await).await?;
    Ok(FramedRead::new(stream, CommandCodec::new())
        .next()
        .await
        .unwrap()
        .unwrap())
}

#[tokio::test]
async fn client_binds_over_tls_by_default() {
    let center = MessageCenter::spawn().await;
    let (acceptor, ca_file) = build_tls_acceptor();

    center.start_client(&["--smpp-ca-file", ca_file.path().to_str().unwrap()]);

    let command = read_first_tls_command(&center, acceptor).await.unwrap();
    let Some(Pdu::BindTransceiver(bind)) = command.pdu() else {
        panic!("{command:?} is not bind_transceiver");
    };
    assert_eq!(
        (
            bind.system_id.as_str(),
            bind.password.as_str(),
            bind.interface_version
        ),
        ("shopbell", "secret", InterfaceVersion::Smpp3_4)
    );
}

#[tokio::test]
async fn untrusted_certificate_ends_the_handshake() {
    let center = MessageCenter::spawn().await;
    let (acceptor, _ca_file) = build_tls_acceptor();

    center.start_client(&[]);

    assert!(read_first_tls_command(&center, acceptor).await.is_err());
}

#[tokio::test]
async fn refused_bind_is_retried_on_a_new_connection() {
    let center = MessageCenter::spawn().await;
    let client = center.start_client(&["--smpp-tls=false"]);
    let mut connection = center.accept_connection(client.clone()).await;
    let request = connection.expect_command(CommandId::BindTransceiver).await;

    connection
        .send_response(
            &request,
            CommandStatus::EsmeRinvpaswd,
            BindTransceiverResp::default(),
        )
        .await;

    center
        .accept_connection(client)
        .await
        .expect_command(CommandId::BindTransceiver)
        .await;
}

#[tokio::test]
async fn enquire_link_is_answered() {
    let center = MessageCenter::spawn().await;
    let mut connection = center.bind_client(&[]).await;

    connection.send_request(Pdu::EnquireLink).await;

    connection.expect_command(CommandId::EnquireLinkResp).await;
}

#[tokio::test]
async fn unanswered_enquire_link_causes_a_new_bind() {
    let center = MessageCenter::spawn().await;
    let flags = [
        "--smpp-enquire-link-seconds=1",
        "--smpp-response-timeout-seconds=2",
    ];
    let mut connection = center.bind_client(&flags).await;

    connection.expect_command(CommandId::EnquireLink).await;

    let mut new_connection = center.accept_connection(connection.client.clone()).await;
    new_connection
        .expect_command(CommandId::BindTransceiver)
        .await;
}

#[tokio::test]
async fn unsupported_request_gets_a_generic_nack() {
    let center = MessageCenter::spawn().await;
    let mut connection = center.bind_client(&[]).await;

    connection.send_request(QuerySm::default()).await;

    connection.expect_command(CommandId::GenericNack).await;
}

#[tokio::test]
async fn unbind_by_the_message_center_causes_a_new_bind() {
    let center = MessageCenter::spawn().await;
    let mut connection = center.bind_client(&[]).await;

    connection.send_request(Pdu::Unbind).await;

    connection.expect_command(CommandId::UnbindResp).await;
    center.accept_bind(connection.client.clone()).await;
}

#[tokio::test]
async fn shutdown_sends_unbind() {
    let center = MessageCenter::spawn().await;
    let mut connection = center.bind_client(&[]).await;
    connection.spawn_send("Hello");
    connection.accept_submit("1").await;
    let client = connection.client.clone();

    let shutdown = tokio::spawn(async move { client.shut_down().await });

    let request = connection.expect_command(CommandId::Unbind).await;
    connection
        .send_response(&request, CommandStatus::EsmeRok, Pdu::UnbindResp)
        .await;
    shutdown.await.unwrap();
}
