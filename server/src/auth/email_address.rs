use std::str::FromStr;

use diesel_derive_newtype::DieselNewType;
use serde::Serialize;
use utoipa::ToSchema;

use crate::{
    error::{ApiError, ErrorCode},
    text::normalize_identifier,
};

const MAX_LENGTH: usize = 254;

/// A valid address, trimmed and in lower case.
#[derive(Clone, Debug, PartialEq, Eq, Hash, Serialize, ToSchema, DieselNewType)]
pub struct EmailAddress(String);

impl EmailAddress {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl FromStr for EmailAddress {
    type Err = ApiError;

    fn from_str(input: &str) -> Result<Self, ApiError> {
        let email = normalize_identifier(input).to_lowercase();
        let is_valid = email.len() <= MAX_LENGTH
            && email
                .parse()
                .is_ok_and(|address: lettre::Address| address.domain().contains('.'));
        if !is_valid {
            return Err(ApiError::new(
                ErrorCode::InvalidEmail,
                "email is not a valid address",
            ));
        }
        Ok(Self(email))
    }
}
