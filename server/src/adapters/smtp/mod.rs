//! Sends mail through the operator's SMTP relay.

use std::{net::IpAddr, time::Duration};

use anyhow::{Context, anyhow};
use async_trait::async_trait;
use clap::Args;
use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Mailbox, header::ContentType},
};
use secrecy::{ExposeSecret, SecretString};
use tokio::time::timeout;
use url::Url;
use uuid::Uuid;

use crate::providers::mail::{Mail, MailProvider};

const SEND_TIMEOUT: Duration = Duration::from_secs(15);

#[derive(Args, Clone, Debug)]
pub struct SmtpArgs {
    /// Mail relay: smtps://user:password@host, or smtp://user:password@host for STARTTLS.
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: SecretString,

    /// Sender of all mail, such as "Shopbell <no-reply@example.com>".
    #[arg(long, env)]
    pub mail_from: String,
}

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl SmtpMailer {
    /// Opens connections on demand.
    pub fn new(args: &SmtpArgs) -> anyhow::Result<Self> {
        Ok(Self {
            transport: build_transport(args.smtp_url.expose_secret())
                .context("SMTP_URL is not a valid smtp:// or smtps:// URL")?,
            sender: args
                .mail_from
                .parse()
                .context("MAIL_FROM is not a valid mail address")?,
        })
    }
}

fn build_transport(url: &str) -> anyhow::Result<AsyncSmtpTransport<Tokio1Executor>> {
    let url = apply_default_tls(url.parse()?);
    Ok(AsyncSmtpTransport::<Tokio1Executor>::from_url(url.as_str())?.build())
}

/// lettre reads a URL without a `tls` parameter as plain text, which is safe only on loopback.
fn apply_default_tls(mut url: Url) -> Url {
    let host = url.host_str().unwrap_or_default();
    let is_loopback = host == "localhost" || host.parse().is_ok_and(|ip: IpAddr| ip.is_loopback());
    if url.query_pairs().count() == 0 && !is_loopback {
        url.set_query(Some("tls=required"));
    }
    url
}

#[async_trait]
impl MailProvider for SmtpMailer {
    async fn send_mail(&self, mail: Mail) -> anyhow::Result<()> {
        let message_id = format!("<{}@{}>", Uuid::new_v4(), self.sender.email.domain());
        let message = Message::builder()
            .message_id(Some(message_id))
            .from(self.sender.clone())
            .to(Mailbox::new(None, mail.to.parse()?))
            .subject(mail.subject)
            .header(ContentType::TEXT_PLAIN)
            .body(mail.body)?;
        timeout(SEND_TIMEOUT, self.transport.send(message))
            .await
            .context("relay at SMTP_URL timed out")?
            .map_err(|error| match error.status() {
                // The text of a reply often quotes the recipient, who must stay out of the logs.
                Some(code) => anyhow!("relay at SMTP_URL refused the mail with code {code}"),
                None => anyhow!(error).context("cannot reach the relay at SMTP_URL"),
            })?;
        Ok(())
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn remote_relay_requires_starttls_by_default() {
        let url = apply_default_tls("smtp://relay.example".parse().unwrap());

        assert_eq!(url.query(), Some("tls=required"));
    }

    #[test]
    fn explicit_tls_parameter_is_unchanged() {
        let url = apply_default_tls("smtp://relay.example?tls=opportunistic".parse().unwrap());

        assert_eq!(url.query(), Some("tls=opportunistic"));
    }
}
