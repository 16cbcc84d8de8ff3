//! Test logins, and shortcuts to account states.

use actix_web::{
    HttpResponse, get, patch, post,
    web::{Json, Path, ServiceConfig},
};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::{SignedDuration, Timestamp};
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};
use shopbell::{
    auth::{EmailAddress, create_session},
    businesses::{BusinessField, RegistrationStatus, Review, record_review},
    db::{
        ids::UserId,
        schema::{businesses, phone_numbers, users},
    },
    error::ApiResult,
    http::pagination::Page,
    numbers::NumberStatus,
    phone::E164,
    state::AppState,
    subscriptions::{SubscriptionState, SubscriptionTerms, TRIAL_DURATION, store_terms},
};

use crate::seed::{
    history::{HistorySize, generate_history},
    owners::{SeededOwner, create_generated_owner, find_or_create_user},
};

const MAX_LISTED_ACCOUNT_COUNT: i64 = 100;
const DAY: SignedDuration = SignedDuration::from_hours(24);
const REJECTION_REASON: &str = "The legal name doesn’t match the tax ID. Enter it exactly as it appears on your tax documents.";

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_accounts)
        .service(create_account)
        .service(update_account)
        .service(create_test_session);
}

#[derive(Serialize, Queryable)]
#[serde(rename_all = "camelCase")]
struct ListedAccount {
    user_id: UserId,
    email: EmailAddress,
    display_name: String,
    e164: E164,
}

/// Lists the accounts that have a number, newest first.
#[get("/dev/accounts")]
async fn list_accounts(state: AppState) -> ApiResult<Json<Page<ListedAccount>>> {
    let accounts = users::table
        .inner_join(businesses::table)
        .inner_join(phone_numbers::table)
        .filter(phone_numbers::status.eq(NumberStatus::Active))
        .order(users::id.desc())
        .limit(MAX_LISTED_ACCOUNT_COUNT)
        .select((
            users::id,
            users::email,
            businesses::display_name,
            phone_numbers::e164,
        ))
        .load(&mut state.get_connection().await?)
        .await?;
    Ok(Json(Page::from_all(accounts)))
}

#[post("/dev/accounts")]
async fn create_account(
    state: AppState,
    history_size: Option<Json<HistorySize>>,
) -> ApiResult<Json<SeededOwner>> {
    let owner = create_generated_owner(&state).await?;
    if let Some(history_size) = history_size {
        generate_history(&state, owner.user_id, *history_size).await?;
    }
    Ok(Json(owner))
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct AccountChanges {
    subscription_state: Option<SubscriptionState>,
    registration_status: Option<RegistrationStatus>,
}

#[patch("/dev/accounts/{userId}")]
async fn update_account(
    state: AppState,
    user_id: Path<UserId>,
    changes: Json<AccountChanges>,
) -> ApiResult<HttpResponse> {
    if let Some(subscription_state) = changes.subscription_state {
        let mut transaction = state.begin_transaction().await?;
        store_terms(
            &mut transaction,
            *user_id,
            build_terms(subscription_state, state.now()),
            state.now(),
        )
        .await?;
        transaction.commit().await?;
    }
    if let Some(registration_status) = changes.registration_status {
        let is_rejected = registration_status == RegistrationStatus::Rejected;
        let review = Review {
            registration_status,
            rejection_reason: is_rejected.then(|| REJECTION_REASON.to_owned()),
            rejected_field: is_rejected.then_some(BusinessField::LegalName),
        };
        record_review(&state, *user_id, review).await?;
    }
    Ok(HttpResponse::NoContent().finish())
}

fn build_terms(state: SubscriptionState, now: Timestamp) -> SubscriptionTerms {
    let (trial_ends_at, paid_until) = match state {
        SubscriptionState::None => (None, None),
        SubscriptionState::Trial => (Some(now + TRIAL_DURATION), None),
        SubscriptionState::Active => (None, Some(now + DAY * 30)),
        SubscriptionState::Grace => (None, Some(now - DAY)),
        SubscriptionState::Expired => (Some(now - DAY), None),
    };
    SubscriptionTerms {
        trial_ends_at,
        paid_until,
        will_renew: paid_until.is_some(),
    }
}

#[derive(Deserialize)]
struct SessionRequest {
    email: String,
}

/// Signs in without a code. An unknown address gets an account that has not started onboarding.
#[post("/dev/sessions")]
async fn create_test_session(
    state: AppState,
    request: Json<SessionRequest>,
) -> ApiResult<Json<Value>> {
    let user = find_or_create_user(&state, &request.email).await?;
    let token = create_session(&state, &mut *state.get_connection().await?, user.id).await?;
    Ok(Json(json!({ "userId": user.id, "token": token })))
}
