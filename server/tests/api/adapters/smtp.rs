use shopbell::{
    adapters::smtp::SmtpMailer,
    providers::mail::{Mail, MailProvider},
};
use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::TcpListener,
    task::JoinHandle,
};

use super::{assert_error_contains, parse_args};

const SENDER: &str = "Shopbell <no-reply@shopbell.example>";

/// Returns the URL of a relay without TLS, and a task that yields the lines of one transaction.
async fn spawn_relay(recipient_reply: &'static str) -> (String, JoinHandle<Vec<String>>) {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let url = format!("smtp://{}", listener.local_addr().unwrap());
    let task = tokio::spawn(async move {
        let (reader, mut writer) = listener.accept().await.unwrap().0.into_split();
        let mut reader = BufReader::new(reader).lines();
        let mut lines = Vec::new();
        writer.write_all(b"220 ready\r\n").await.unwrap();
        while let Ok(Some(line)) = reader.next_line().await {
            let reply = match line.split(' ').next().unwrap() {
                "EHLO" | "MAIL" | "QUIT" | "." => "250 ok\r\n",
                "RCPT" => recipient_reply,
                "DATA" => "354 continue\r\n",
                _ => "",
            };
            if writer.write_all(reply.as_bytes()).await.is_err() || line == "." {
                break;
            }
            lines.push(line);
        }
        lines
    });
    (url, task)
}

fn build_mailer(url: &str, sender: &str) -> anyhow::Result<SmtpMailer> {
    SmtpMailer::new(&parse_args(&["--smtp-url", url, "--mail-from", sender]))
}

async fn send_code_mail(url: &str) -> anyhow::Result<()> {
    let mail = Mail {
        to: "ana@example.com".into(),
        subject: "Your code".into(),
        body: "123456".into(),
    };
    build_mailer(url, SENDER)?.send_mail(mail).await
}

#[tokio::test]
async fn mail_reaches_the_relay() {
    let (url, relay) = spawn_relay("250 ok\r\n").await;

    send_code_mail(&url).await.unwrap();

    let lines = relay.await.unwrap();
    for expected_line in [
        "MAIL FROM:<no-reply@shopbell.example>",
        "RCPT TO:<ana@example.com>",
        "Subject: Your code",
        "123456",
    ] {
        assert!(lines.contains(&expected_line.to_owned()), "{lines:?}");
    }
}

#[tokio::test]
async fn refusal_is_reported_without_the_recipient() {
    let (url, _relay) = spawn_relay("550 ana@example.com is unknown\r\n").await;

    let error = send_code_mail(&url).await.unwrap_err();

    assert_eq!(
        format!("{error:#}"),
        "relay at SMTP_URL refused the mail with code 550"
    );
}

#[tokio::test]
async fn relay_without_starttls_is_refused_when_tls_is_required() {
    let (url, _relay) = spawn_relay("250 ok\r\n").await;

    let result = send_code_mail(&format!("{url}?tls=required")).await;

    assert_error_contains(result, "STARTTLS");
}

#[tokio::test]
async fn invalid_url_error_names_the_variable() {
    assert_error_contains(build_mailer("localhost:25", SENDER), "SMTP_URL");
}

#[tokio::test]
async fn invalid_sender_error_names_the_variable() {
    assert_error_contains(build_mailer("smtp://localhost", "Shopbell"), "MAIL_FROM");
}
