use std::{fmt, str::FromStr};

use diesel_derive_newtype::DieselNewType;
use rlibphonenumber::{NumberLengthType, PhoneNumber, PhoneNumberFormat};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::Country;
use crate::{
    error::{ApiError, ErrorCode},
    text::normalize_identifier,
};

/// In bytes. Parsing a longer input would only occupy an HTTP worker.
const MAX_TYPED_SIZE: usize = 256;

/// A full number in canonical form, such as `+14155550101`. `Debug` hides all but two digits.
#[derive(
    Clone, PartialEq, Eq, PartialOrd, Ord, Hash, Serialize, Deserialize, ToSchema, DieselNewType,
)]
#[serde(try_from = "String")]
pub struct E164(String);

#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
pub enum NumberError {
    #[error("number is not a possible phone number")]
    Invalid,
    #[error("number is a local number without an area code")]
    MissingAreaCode,
}

impl E164 {
    /// Parses a number as a person types, pastes or saves it. An extension is dropped.
    ///
    /// A possible length is enough, so an area code newer than the metadata works.
    pub fn parse_typed(input: &str, country: Country) -> Result<Self, NumberError> {
        if input.len() > MAX_TYPED_SIZE {
            return Err(NumberError::Invalid);
        }
        let number = PhoneNumber::parse(normalize_identifier(input), Some(country.0))
            .map_err(|_| NumberError::Invalid)?;
        match number.is_possible_with_reason() {
            Ok(NumberLengthType::IsPossible) => number.format_as(PhoneNumberFormat::E164).parse(),
            Ok(NumberLengthType::IsPossibleLocalOnly) => Err(NumberError::MissingAreaCode),
            Err(_) => Err(NumberError::Invalid),
        }
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }

    /// Formats for people: `(415) 555-0101` under +1, the international form elsewhere.
    pub fn format_for_display(&self) -> String {
        let format = if self.0.starts_with("+1") {
            PhoneNumberFormat::National
        } else {
            PhoneNumberFormat::International
        };
        self.to_library_number().map_or_else(
            || self.0.clone(),
            |number| number.format_as(format).into_owned(),
        )
    }

    /// Returns the digits after the country code.
    pub fn get_national_number(&self) -> String {
        self.to_library_number()
            .map(|number| number.get_national_significant_number())
            .unwrap_or_default()
    }

    /// Returns `None` for an area code that the metadata lacks.
    pub fn find_country(&self) -> Option<Country> {
        self.to_library_number()?.get_region_code().map(Country)
    }

    pub(super) fn to_library_number(&self) -> Option<PhoneNumber> {
        PhoneNumber::parse(&self.0, None).ok()
    }
}

/// Accepts only the canonical form. Use [`E164::parse_typed`] for input from people.
impl FromStr for E164 {
    type Err = NumberError;

    fn from_str(text: &str) -> Result<Self, NumberError> {
        let is_canonical = text.strip_prefix('+').is_some_and(|digits| {
            (7..=15).contains(&digits.len())
                && !digits.starts_with('0')
                && digits.bytes().all(|byte| byte.is_ascii_digit())
        });
        is_canonical
            .then(|| Self(text.to_owned()))
            .ok_or(NumberError::Invalid)
    }
}

impl TryFrom<String> for E164 {
    type Error = NumberError;

    fn try_from(text: String) -> Result<Self, NumberError> {
        text.parse()
    }
}

impl fmt::Display for E164 {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(&self.0)
    }
}

impl fmt::Debug for E164 {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(
            formatter,
            "E164(…{})",
            &self.0[self.0.len().saturating_sub(2)..]
        )
    }
}

impl From<NumberError> for ApiError {
    fn from(error: NumberError) -> Self {
        let code = match error {
            NumberError::Invalid => ErrorCode::InvalidNumber,
            NumberError::MissingAreaCode => ErrorCode::MissingAreaCode,
        };
        Self::new(code, error.to_string())
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_in_us(input: &str) -> Result<String, NumberError> {
        E164::parse_typed(input, Country::US).map(|number| number.to_string())
    }

    #[test]
    fn every_common_spelling_gives_the_same_number() {
        for input in [
            "(415) 555-0104",
            "415.555.0104",
            "1-415-555-0104",
            " +1 415 555 0104\n",
            "tel:+1-415-555-0104",
            "415-555-0104 ext. 12",
            "415\u{a0}555\u{202f}0104",
            "415\u{2011}555\u{2013}0104",
            "\u{2068}+1 415-555-0104\u{2069}",
            "４１５５５５０１０４",
        ] {
            assert_eq!(
                parse_in_us(input).as_deref(),
                Ok("+14155550104"),
                "{input:?}"
            );
        }
    }

    #[test]
    fn area_code_missing_from_the_metadata_is_accepted() {
        assert_eq!(parse_in_us("861 555 0106").as_deref(), Ok("+18615550106"));
    }

    #[test]
    fn seven_digit_number_is_not_completed() {
        assert_eq!(parse_in_us("555-0100"), Err(NumberError::MissingAreaCode));
    }

    #[test]
    fn text_without_a_full_number_is_invalid() {
        for input in ["", "hello", "12345", "415555010412345", "+"] {
            assert_eq!(parse_in_us(input), Err(NumberError::Invalid), "{input:?}");
        }
    }

    #[test]
    fn oversized_input_is_invalid() {
        let input = format!("{}415 555 0104", "a ".repeat(200));

        assert_eq!(parse_in_us(&input), Err(NumberError::Invalid));
    }

    #[test]
    fn debug_output_hides_the_number() {
        let number: E164 = "+14155550104".parse().unwrap();

        assert_eq!(format!("{number:?}"), "E164(…04)");
    }
}
