//! Owners with an approved registration, an active number and a trial.

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use serde::Serialize;
use shopbell::{
    auth::{EmailAddress, User, create_session, find_user_by_email, insert_user},
    businesses::{BusinessType, RegistrationStatus},
    db::{ids::UserId, schema::businesses},
    error::{ApiError, ApiResult},
    numbers::{reserve_number, search_available_numbers},
    phone::E164,
    state::AppState,
    subscriptions::start_trial,
};
use tokio::sync::Mutex;
use uuid::Uuid;

pub const SEEDED_TIMEZONE: &str = "America/Los_Angeles";

/// Keeps concurrent requests from choosing the same free number.
static NUMBER_SELECTION_LOCK: Mutex<()> = Mutex::const_new(());

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct SeededOwner {
    pub user_id: UserId,
    pub email: EmailAddress,
    pub token: String,
    pub e164: E164,
}

pub async fn create_generated_owner(state: &AppState) -> ApiResult<SeededOwner> {
    create_owner(
        state,
        &format!("owner-{:08x}@example.com", rand::random::<u32>()),
        None,
    )
    .await
}

/// Without `e164`, the owner gets the first free number.
pub async fn create_owner(
    state: &AppState,
    email: &str,
    e164: Option<E164>,
) -> ApiResult<SeededOwner> {
    let user = find_or_create_user(state, email).await?;
    insert_approved_business(state, user.id).await?;
    let e164 = match e164 {
        Some(e164) => reserve_number(state, user.id, &e164).await?.e164,
        None => reserve_first_free_number(state, user.id).await?,
    };
    start_trial(state, user.id).await?;
    let token = create_session(state, &mut *state.get_connection().await?, user.id).await?;
    Ok(SeededOwner {
        user_id: user.id,
        email: user.email,
        token,
        e164,
    })
}

pub async fn find_or_create_user(state: &AppState, email: &str) -> ApiResult<User> {
    let (address, mut connection) = (email.parse()?, state.get_connection().await?);
    match find_user_by_email(&mut connection, &address).await? {
        Some(user) => Ok(user),
        None => Ok(insert_user(
            &mut connection,
            address,
            format!("email|{email}"),
            state.now(),
        )
        .await?),
    }
}

async fn reserve_first_free_number(state: &AppState, user_id: UserId) -> ApiResult<E164> {
    let _guard = NUMBER_SELECTION_LOCK.lock().await;
    let numbers = search_available_numbers(state, user_id, "").await?;
    let number = numbers
        .into_iter()
        .next()
        .ok_or_else(|| ApiError::not_found("free number"))?;
    Ok(reserve_number(state, user_id, &number.e164).await?.e164)
}

async fn insert_approved_business(state: &AppState, user_id: UserId) -> ApiResult<()> {
    diesel::insert_into(businesses::table)
        .values((
            businesses::id.eq(Uuid::now_v7()),
            businesses::user_id.eq(user_id),
            businesses::legal_name.eq("Harbor Plumbing LLC"),
            businesses::display_name.eq("Harbor Plumbing"),
            businesses::business_type.eq(BusinessType::Llc),
            businesses::country.eq("US"),
            businesses::region.eq("California"),
            businesses::encrypted_tax_id.eq(state.keys.stored_secrets.encrypt("123454821")?),
            businesses::tax_id_suffix.eq("4821"),
            businesses::timezone.eq(SEEDED_TIMEZONE),
            businesses::registration_status.eq(RegistrationStatus::Approved),
            businesses::submitted_at.eq(state.now()),
        ))
        .execute(&mut state.get_connection().await?)
        .await?;
    Ok(())
}
