use anyhow::Context;
use clap::Subcommand;
use shopbell::{
    auth::{EmailAddress, find_user_by_email, set_suspension},
    db::{Connection, ids::UserId},
    events::{Event, notify_instances},
    providers::clock::{Clock, SystemClock},
};

#[derive(Subcommand)]
pub enum AccountsCommand {
    /// Refuses the account's calls and texts, and sends its callers to voicemail.
    Suspend { email: EmailAddress },
    /// Ends a suspension.
    Resume { email: EmailAddress },
}

impl AccountsCommand {
    pub async fn run(self, connection: &mut Connection) -> anyhow::Result<()> {
        let (email, suspended_at) = match self {
            Self::Suspend { email } => (email, Some(SystemClock.now())),
            Self::Resume { email } => (email, None),
        };
        let user_id = get_user_id(connection, &email).await?;
        set_suspension(connection, user_id, suspended_at).await?;
        notify_instances(connection, user_id, Event::AccountChanged).await
    }
}

pub async fn get_user_id(
    connection: &mut Connection,
    email: &EmailAddress,
) -> anyhow::Result<UserId> {
    let user = find_user_by_email(connection, email).await?;
    Ok(user
        .with_context(|| format!("no account has the address {}", email.as_str()))?
        .id)
}
