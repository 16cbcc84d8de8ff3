use async_trait::async_trait;

/// A plain-text e-mail.
#[derive(Clone, serde::Serialize, serde::Deserialize)]
pub struct Mail {
    pub to: String,
    pub subject: String,
    pub body: String,
}

#[async_trait]
pub trait MailProvider: Send + Sync {
    async fn send_mail(&self, mail: Mail) -> anyhow::Result<()>;
}
