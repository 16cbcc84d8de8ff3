//! Submitting a registration and recording the carrier's review.

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::{Timestamp, tz::TimeZone};
use serde::{Deserialize, Serialize};

use super::models::{
    Business, BusinessField, BusinessId, BusinessRequest, BusinessType, RegistrationStatus,
};
use crate::{
    db::{Connection, ids::UserId, schema::businesses},
    error::{ApiError, ApiResult},
    events::Event,
    jobs::{Job, JobRegistry, NewJob},
    providers::numbers::RegistrationReview,
    state::AppState,
    text::{check_length, normalize_identifier, parse_optional_line, parse_required_line},
};

pub const MAX_NAME_LENGTH: usize = 100;
const MAX_REGION_LENGTH: usize = 60;
const MAX_TAX_ID_LENGTH: usize = 20;
const TAX_ID_SUFFIX_LENGTH: usize = 4;

/// A `None` field is left as stored; `Some(None)` clears it.
#[derive(Insertable, AsChangeset)]
#[diesel(table_name = businesses)]
struct Submission {
    legal_name: String,
    display_name: String,
    business_type: BusinessType,
    country: String,
    region: String,
    encrypted_tax_id: Option<Option<Vec<u8>>>,
    tax_id_suffix: Option<Option<String>>,
    submitted_at: Timestamp,
}

#[derive(Insertable, AsChangeset)]
#[diesel(table_name = businesses, treat_none_as_null = true)]
pub struct Review {
    pub registration_status: RegistrationStatus,
    pub rejection_reason: Option<String>,
    pub rejected_field: Option<BusinessField>,
}

impl From<RegistrationStatus> for Review {
    fn from(registration_status: RegistrationStatus) -> Self {
        Self {
            registration_status,
            rejection_reason: None,
            rejected_field: None,
        }
    }
}

/// Stores the details as pending, together with the job that sends them to the carrier.
pub async fn submit_registration(
    state: &AppState,
    user_id: UserId,
    request: &BusinessRequest,
) -> ApiResult<Business> {
    let submission = parse_submission(state, request)?;
    let timezone = parse_timezone(request.timezone.as_deref().unwrap_or("UTC"))?;
    let review = Review::from(RegistrationStatus::Pending);

    let mut transaction = state.begin_transaction().await?;
    let business = diesel::insert_into(businesses::table)
        .values((
            businesses::id.eq(BusinessId::generate_id()),
            businesses::user_id.eq(user_id),
            businesses::timezone.eq(timezone),
            &submission,
            &review,
        ))
        .on_conflict(businesses::user_id)
        .do_update()
        .set((&submission, &review))
        .returning(Business::as_returning())
        .get_result(&mut transaction)
        .await?;
    transaction
        .enqueue_job(NewJob::new(user_id, &SendRegistration { user_id }))
        .await?;
    transaction.publish_event(user_id, Event::AccountChanged);
    transaction.commit().await?;
    Ok(business)
}

fn parse_submission(state: &AppState, request: &BusinessRequest) -> ApiResult<Submission> {
    let legal_name = parse_required_line("legalName", &request.legal_name, MAX_NAME_LENGTH)?;
    let display_name = parse_optional_line(
        "displayName",
        request.display_name.as_deref(),
        MAX_NAME_LENGTH,
    )?;
    let country = request
        .country
        .parse()
        .ok()
        .filter(|country| state.config.allowed_countries.contains(country))
        .ok_or_else(|| ApiError::invalid_request("country is not in ALLOWED_COUNTRIES"))?;
    let (encrypted_tax_id, tax_id_suffix) = match &request.tax_id {
        Some(typed_tax_id) => {
            let (encrypted_tax_id, suffix) = encrypt_tax_id(state, typed_tax_id)?.unzip();
            (Some(encrypted_tax_id), Some(suffix))
        }
        None => (None, None),
    };
    Ok(Submission {
        display_name: display_name.unwrap_or_else(|| legal_name.clone()),
        legal_name,
        business_type: request.business_type,
        country: country.to_string(),
        region: parse_required_line("region", &request.region, MAX_REGION_LENGTH)?,
        encrypted_tax_id,
        tax_id_suffix,
        submitted_at: state.now(),
    })
}

/// Returns the encrypted ID and its suffix, or `None` for a blank ID.
fn encrypt_tax_id(state: &AppState, typed_tax_id: &str) -> ApiResult<Option<(Vec<u8>, String)>> {
    let tax_id: String = normalize_identifier(typed_tax_id)
        .to_uppercase()
        .chars()
        .filter(char::is_ascii_alphanumeric)
        .collect();
    check_length("taxId", &tax_id, MAX_TAX_ID_LENGTH)?;
    if tax_id.is_empty() {
        return Ok(None);
    }
    let suffix = tax_id[tax_id.len().saturating_sub(TAX_ID_SUFFIX_LENGTH)..].to_owned();
    Ok(Some((state.keys.stored_secrets.encrypt(&tax_id)?, suffix)))
}

/// Returns the zone's name as the IANA database spells it.
pub fn parse_timezone(name: &str) -> ApiResult<String> {
    TimeZone::get(name.trim())
        .ok()
        .and_then(|timezone| timezone.iana_name().map(str::to_owned))
        .ok_or_else(|| ApiError::invalid_request("timezone is not an IANA time zone name"))
}

pub async fn store_review(
    connection: &mut Connection,
    user_id: UserId,
    review: Review,
) -> ApiResult<()> {
    let updated_count = diesel::update(businesses::table.filter(businesses::user_id.eq(user_id)))
        .set(review)
        .execute(connection)
        .await?;
    if updated_count == 0 {
        return Err(ApiError::not_found("registration"));
    }
    Ok(())
}

/// Stores the review and tells the owner's phones.
pub async fn record_review(state: &AppState, user_id: UserId, review: Review) -> ApiResult<()> {
    store_review(&mut *state.get_connection().await?, user_id, review).await?;
    state.events.publish_event(user_id, Event::AccountChanged);
    Ok(())
}

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.register_job::<SendRegistration>();
}

#[derive(Serialize, Deserialize)]
struct SendRegistration {
    user_id: UserId,
}

impl Job for SendRegistration {
    const KIND: &'static str = "send_registration";

    async fn run(&self, state: &AppState) -> anyhow::Result<()> {
        let review = state
            .providers
            .numbers
            .submit_registration(self.user_id)
            .await?;
        if review == RegistrationReview::Approved {
            record_review(state, self.user_id, RegistrationStatus::Approved.into()).await?;
        }
        Ok(())
    }

    /// Returns the registration to `draft`, from which the owner can submit it again.
    async fn handle_exhaustion(&self, state: &AppState) -> anyhow::Result<()> {
        Ok(record_review(state, self.user_id, RegistrationStatus::Draft.into()).await?)
    }
}
