//! The interface to the operator's billing system. `docs/billing.md` is its reference.

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::{SignedDuration, Timestamp};
use serde::Deserialize;
use url::Url;
use utoipa::ToSchema;

use super::{get_terms, store_terms};
use crate::{
    auth::{get_user, lock_user},
    crypto::SignatureKey,
    db::{ids::UserId, schema::subscriptions},
    error::{ApiError, ApiResult, ErrorCode},
    state::AppState,
};

pub const TIMESTAMP_HEADER: &str = "Shopbell-Timestamp";
pub const SIGNATURE_HEADER: &str = "Shopbell-Signature";

const MAX_CLOCK_DIFFERENCE: SignedDuration = SignedDuration::from_mins(5);
const MAX_PAID_DURATION: SignedDuration = SignedDuration::from_hours(100 * 365 * 24);
const LINK_LIFETIME: SignedDuration = SignedDuration::from_hours(1);

/// The whole billing state of one account, so that only the newest event matters.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BillingEvent {
    user_id: UserId,
    occurred_at: Timestamp,
    paid_until: Timestamp,
    will_renew: bool,
}

/// Returns `BILLING_URL` with a signed, expiring statement of who the owner is.
pub fn build_billing_link(state: &AppState, user_id: UserId) -> Url {
    let expires = (state.now() + LINK_LIFETIME).as_second();
    let mut url = state.config.billing.billing_url.clone();
    url.query_pairs_mut()
        .append_pair("userId", &user_id.to_string())
        .append_pair("expires", &expires.to_string())
        .append_pair(
            "signature",
            &state
                .keys
                .billing
                .sign_message(build_link_message(user_id, expires)),
        );
    url
}

pub fn build_link_message(user_id: UserId, expires: i64) -> String {
    format!("link.{user_id}.{expires}")
}

pub fn build_webhook_message(timestamp: &str, body: &[u8]) -> Vec<u8> {
    [timestamp.as_bytes(), b".", body].concat()
}

pub fn verify_webhook(
    key: &SignatureKey,
    timestamp: &str,
    signature: &str,
    body: &[u8],
    now: Timestamp,
) -> ApiResult<()> {
    let sent_at = timestamp
        .parse()
        .ok()
        .and_then(|seconds| Timestamp::from_second(seconds).ok());
    if sent_at.is_none_or(|sent_at| now.duration_since(sent_at).abs() > MAX_CLOCK_DIFFERENCE) {
        let message = format!(
            "{TIMESTAMP_HEADER} is not within {MAX_CLOCK_DIFFERENCE:#} of the server's time"
        );
        return Err(ApiError::new(ErrorCode::Unauthorized, message));
    }
    if !key.is_valid_signature(build_webhook_message(timestamp, body), signature) {
        return Err(ApiError::new(
            ErrorCode::Unauthorized,
            format!("{SIGNATURE_HEADER} does not match"),
        ));
    }
    Ok(())
}

pub fn parse_billing_event(body: &[u8], now: Timestamp) -> ApiResult<BillingEvent> {
    let event: BillingEvent = serde_json::from_slice(body)
        .map_err(|error| ApiError::invalid_request(error.to_string()))?;
    // An event from the future would outrank every later one.
    if !(Timestamp::UNIX_EPOCH..=now + MAX_CLOCK_DIFFERENCE).contains(&event.occurred_at) {
        return Err(ApiError::invalid_request(
            "occurredAt is in the future or before 1970",
        ));
    }
    if !(Timestamp::UNIX_EPOCH..=now + MAX_PAID_DURATION).contains(&event.paid_until) {
        return Err(ApiError::invalid_request(
            "paidUntil is over 100 years ahead or before 1970",
        ));
    }
    Ok(event)
}

/// Ignores an event that is not newer than the last one, so replays and reordering change nothing.
pub async fn apply_billing_event(state: &AppState, event: BillingEvent) -> ApiResult<()> {
    let (user_id, now) = (event.user_id, state.now());
    let mut transaction = state.begin_transaction().await?;
    lock_user(&mut transaction, user_id).await?;
    get_user(&mut transaction, user_id).await?;
    let newer_event_count: i64 = subscriptions::table
        .find(user_id)
        .filter(subscriptions::last_billing_event_at.ge(event.occurred_at))
        .count()
        .get_result(&mut transaction)
        .await?;
    if newer_event_count > 0 {
        return Ok(());
    }
    let terms = get_terms(&mut transaction, user_id).await?.with_payment(
        event.paid_until,
        event.will_renew,
        now,
    );
    store_terms(&mut transaction, user_id, terms, now).await?;
    diesel::update(subscriptions::table.find(user_id))
        .set(subscriptions::last_billing_event_at.eq(event.occurred_at))
        .execute(&mut transaction)
        .await?;
    transaction.commit().await
}
