use async_trait::async_trait;
use parking_lot::Mutex;
use shopbell::providers::mail::{Mail, MailProvider};

#[derive(Default)]
pub struct FakeMail(Mutex<Vec<Mail>>);

impl FakeMail {
    /// Returns the mail to `recipient`, or to anyone, newest first.
    pub fn list_mail(&self, recipient: Option<&str>) -> Vec<Mail> {
        let is_match = |mail: &&Mail| {
            recipient.is_none_or(|recipient| mail.to.eq_ignore_ascii_case(recipient.trim()))
        };
        self.0
            .lock()
            .iter()
            .rev()
            .filter(is_match)
            .cloned()
            .collect()
    }
}

#[async_trait]
impl MailProvider for FakeMail {
    async fn send_mail(&self, mail: Mail) -> anyhow::Result<()> {
        tracing::info!("mail to {}: {}", mail.to, mail.subject);
        self.0.lock().push(mail);
        Ok(())
    }
}
