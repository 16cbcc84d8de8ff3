//! The back end of the simulator's billing page. It acts as an operator's billing system would.

use actix_web::{
    HttpResponse, post,
    web::{Json, Query, ServiceConfig},
};
use jiff::SignedDuration;
use serde::Deserialize;
use serde_json::{Value, json};
use shopbell::{
    db::ids::UserId,
    error::{ApiError, ApiResult},
    state::AppState,
    subscriptions::{
        billing::{SIGNATURE_HEADER, TIMESTAMP_HEADER, build_link_message, build_webhook_message},
        get_terms,
    },
};

const BILLING_PERIOD: SignedDuration = SignedDuration::from_hours(30 * 24);

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(change_billing);
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct BillingLink {
    user_id: UserId,
    expires: i64,
    signature: String,
}

#[derive(Deserialize)]
#[serde(tag = "action", rename_all = "snake_case")]
enum BillingAction {
    Subscribe,
    Cancel,
}

#[post("/dev/billing")]
async fn change_billing(
    state: AppState,
    link: Query<BillingLink>,
    action: Json<BillingAction>,
) -> ApiResult<HttpResponse> {
    let now = state.now();
    let link_message = build_link_message(link.user_id, link.expires);
    if link.expires <= now.as_second()
        || !state
            .keys
            .billing
            .is_valid_signature(link_message, &link.signature)
    {
        return Err(ApiError::invalid_request(
            "billing link is expired or its signature does not match",
        ));
    }
    let terms = get_terms(&mut *state.get_connection().await?, link.user_id).await?;
    let paid_until = terms.paid_until.unwrap_or(now).max(now);
    let (paid_until, will_renew) = match *action {
        BillingAction::Subscribe => (paid_until + BILLING_PERIOD, true),
        BillingAction::Cancel => (paid_until, false),
    };
    let event = json!({ "userId": link.user_id, "occurredAt": now, "paidUntil": paid_until, "willRenew": will_renew });
    send_webhook(&state, &event).await?;
    Ok(HttpResponse::Ok().json(event))
}

async fn send_webhook(state: &AppState, event: &Value) -> anyhow::Result<()> {
    let (timestamp, body) = (state.now().as_second().to_string(), event.to_string());
    reqwest::Client::new()
        .post(state.config.public_url.join("/billing/webhook")?)
        .header(
            SIGNATURE_HEADER,
            state
                .keys
                .billing
                .sign_message(build_webhook_message(&timestamp, body.as_bytes())),
        )
        .header(TIMESTAMP_HEADER, timestamp)
        .body(body)
        .send()
        .await?
        .error_for_status()?;
    Ok(())
}
