//! One-time codes that prove control of an e-mail address.

use argon2::{
    Argon2,
    password_hash::{PasswordHasher, PasswordVerifier, phc::PasswordHash},
};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::{SignedDuration, Timestamp};

use super::EmailAddress;
use crate::{
    db::{Connection, rate_limit::RateLimit, schema::sign_in_codes},
    error::{ApiError, ApiResult, ErrorCode},
    providers::mail::Mail,
    state::AppState,
    text::normalize_identifier,
};

const CODE_LIFETIME: SignedDuration = SignedDuration::from_mins(10);
const MAX_ATTEMPT_COUNT: i32 = 5;
const CODES_PER_ADDRESS: [RateLimit; 2] = [
    RateLimit {
        name: "sign-in codes",
        max_count: 5,
        window: SignedDuration::from_mins(15),
    },
    RateLimit {
        name: "daily sign-in codes",
        max_count: 20,
        window: SignedDuration::from_hours(24),
    },
];

/// Replaces any earlier code. It never reads `users`, so it cannot reveal whether an account exists.
pub async fn send_code(state: &AppState, email: &EmailAddress) -> ApiResult<()> {
    for limit in CODES_PER_ADDRESS {
        limit
            .record_hit(
                &mut *state.get_connection().await?,
                email.as_str(),
                state.now(),
            )
            .await?;
    }
    let code = format!("{:06}", rand::random_range(0..1_000_000));
    store_code(state, email, code.clone()).await?;
    let result = state
        .providers
        .mail
        .send_mail(build_mail(email, &code))
        .await;
    result.map_err(|error| ApiError::service_unavailable("mail", error))
}

async fn store_code(state: &AppState, email: &EmailAddress, code: String) -> ApiResult<()> {
    let hash_code = move || {
        anyhow::Ok(
            Argon2::default()
                .hash_password(code.as_bytes())?
                .to_string(),
        )
    };
    let code_hash = state.hashing_pool.run_task(hash_code).await??;
    let values = (
        sign_in_codes::code_hash.eq(&code_hash),
        sign_in_codes::expires_at.eq(state.now() + CODE_LIFETIME),
        sign_in_codes::attempt_count.eq(0),
    );
    diesel::insert_into(sign_in_codes::table)
        .values((sign_in_codes::email.eq(email), values))
        .on_conflict(sign_in_codes::email)
        .do_update()
        .set(values)
        .execute(&mut state.get_connection().await?)
        .await?;
    Ok(())
}

fn build_mail(email: &EmailAddress, code: &str) -> Mail {
    Mail {
        to: email.as_str().to_owned(),
        subject: format!("{code} is your Shopbell code"),
        body: format!(
            "Your Shopbell sign-in code is {code}.\n\n\
             It works once, for {} minutes. If you didn't ask for it, you can ignore this e-mail.\n",
            CODE_LIFETIME.as_mins()
        ),
    }
}

/// Succeeds once per code. Spaces and dashes in `typed_code` are ignored.
pub async fn consume_code(
    state: &AppState,
    email: &EmailAddress,
    typed_code: &str,
) -> ApiResult<()> {
    let code_hash = record_attempt(state, email).await?;
    let code: String = normalize_identifier(typed_code)
        .chars()
        .filter(char::is_ascii_digit)
        .collect();
    let parsed_hash = PasswordHash::new(&code_hash).map_err(anyhow::Error::msg)?;
    let verify_code = move || {
        Argon2::default()
            .verify_password(code.as_bytes(), &parsed_hash)
            .is_ok()
    };
    if !state.hashing_pool.run_task(verify_code).await? {
        return Err(ApiError::new(ErrorCode::InvalidCode, "code does not match"));
    }
    let deleted_count = diesel::delete(sign_in_codes::table.find(email))
        .filter(sign_in_codes::code_hash.eq(code_hash))
        .execute(&mut state.get_connection().await?)
        .await?;
    if deleted_count == 0 {
        return Err(build_expired_error());
    }
    Ok(())
}

/// Counts the attempt before the comparison, so that concurrent guesses cannot exceed the limit.
async fn record_attempt(state: &AppState, email: &EmailAddress) -> ApiResult<String> {
    diesel::update(sign_in_codes::table.find(email))
        .filter(sign_in_codes::expires_at.gt(state.now()))
        .filter(sign_in_codes::attempt_count.lt(MAX_ATTEMPT_COUNT))
        .set(sign_in_codes::attempt_count.eq(sign_in_codes::attempt_count + 1))
        .returning(sign_in_codes::code_hash)
        .get_result(&mut state.get_connection().await?)
        .await
        .optional()?
        .ok_or_else(build_expired_error)
}

fn build_expired_error() -> ApiError {
    ApiError::new(
        ErrorCode::CodeExpired,
        format!("code is expired, used, or was tried {MAX_ATTEMPT_COUNT} times"),
    )
}

pub async fn delete_expired_codes(
    connection: &mut Connection,
    now: Timestamp,
) -> QueryResult<usize> {
    diesel::delete(sign_in_codes::table.filter(sign_in_codes::expires_at.le(now)))
        .execute(connection)
        .await
}
