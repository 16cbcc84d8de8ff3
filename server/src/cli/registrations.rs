use clap::Subcommand;
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use secrecy::SecretString;
use serde_json::json;
use shopbell::{
    auth::EmailAddress,
    businesses::{Business, BusinessField, RegistrationStatus, Review, store_review},
    crypto::EncryptionKey,
    db::{
        Connection,
        schema::{businesses, users},
    },
    events::{Event, notify_instances},
    text::parse_required_line,
};

use super::accounts::get_user_id;

const MAX_REASON_LENGTH: usize = 500;

#[derive(Subcommand)]
pub enum RegistrationsCommand {
    /// Prints each pending registration as a line of JSON, oldest first, with its tax ID.
    List {
        /// The server's key, to decrypt the tax IDs.
        #[arg(long, env, hide_env_values = true)]
        secret_key: SecretString,
    },
    /// Approves a registration, which unlocks campaigns.
    Approve { email: EmailAddress },
    /// Rejects a registration. The owner can edit and resubmit it.
    Reject {
        email: EmailAddress,
        /// Shown to the owner.
        #[arg(long)]
        reason: String,
        /// The field that the app highlights.
        #[arg(long)]
        field: Option<BusinessField>,
    },
}

impl RegistrationsCommand {
    pub async fn run(self, connection: &mut Connection) -> anyhow::Result<()> {
        let (email, review) = match self {
            Self::List { secret_key } => {
                return print_pending_registrations(connection, &secret_key).await;
            }
            Self::Approve { email } => (email, RegistrationStatus::Approved.into()),
            Self::Reject {
                email,
                reason,
                field,
            } => {
                let review = Review {
                    registration_status: RegistrationStatus::Rejected,
                    rejection_reason: Some(parse_required_line(
                        "--reason",
                        &reason,
                        MAX_REASON_LENGTH,
                    )?),
                    rejected_field: field,
                };
                (email, review)
            }
        };
        let user_id = get_user_id(connection, &email).await?;
        store_review(connection, user_id, review).await?;
        notify_instances(connection, user_id, Event::AccountChanged).await
    }
}

async fn print_pending_registrations(
    connection: &mut Connection,
    secret_key: &SecretString,
) -> anyhow::Result<()> {
    let encryption_key = EncryptionKey::derive_from(secret_key)?;
    let rows: Vec<(EmailAddress, Business, Option<Vec<u8>>)> = businesses::table
        .inner_join(users::table)
        .filter(businesses::registration_status.eq(RegistrationStatus::Pending))
        .filter(users::deleted_at.is_null())
        .order(businesses::submitted_at)
        .select((
            users::email,
            Business::as_select(),
            businesses::encrypted_tax_id,
        ))
        .load(connection)
        .await?;
    for (email, business, encrypted_tax_id) in rows {
        let tax_id = encrypted_tax_id
            .map(|value| encryption_key.decrypt(&value))
            .transpose()?;
        println!(
            "{}",
            json!({ "email": email, "business": business, "taxId": tax_id })
        );
    }
    Ok(())
}
