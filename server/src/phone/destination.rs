//! Which numbers an owner may call or text.

use rlibphonenumber::PhoneNumberType;

use super::{Country, E164};
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    text::normalize_identifier,
};

/// Area codes under +1 outside the 50 states and Canada. The metadata gives no region for an
/// unassigned exchange in one of them, although the call would still be billed as international.
const FOREIGN_AREA_CODES: [&str; 27] = [
    "242", "246", "264", "268", "284", "340", "345", "441", "473", "649", "658", "664", "670",
    "671", "684", "721", "758", "767", "784", "787", "809", "829", "849", "868", "869", "876",
    "939",
];
const PREMIUM_AREA_CODES: [&str; 2] = ["700", "900"];
const PREMIUM_EXCHANGE: &str = "976";

/// True for 112, 988 and the N11 codes, which only the phone's own dialer can reach.
pub fn is_emergency_number(input: &str) -> bool {
    let digits: Vec<u8> = normalize_identifier(input)
        .bytes()
        .filter(u8::is_ascii_alphanumeric)
        .collect();
    let code = match digits.as_slice() {
        [b'1', code @ ..] if code.len() == 3 => code,
        code => code,
    };
    matches!(code, [b'2'..=b'9', b'1', b'1'] | b"112" | b"988")
}

/// Parses a number that an owner typed and checks that it may be called or texted.
pub fn parse_destination(
    input: &str,
    country: Country,
    allowed_countries: &[Country],
) -> ApiResult<E164> {
    if is_emergency_number(input) {
        return Err(ApiError::new(
            ErrorCode::EmergencyNumber,
            "emergency and N11 numbers are not reachable from this line",
        ));
    }
    let number = E164::parse_typed(input, country)?;
    check_destination(&number, allowed_countries)?;
    Ok(number)
}

pub fn check_destination(number: &E164, allowed_countries: &[Country]) -> ApiResult<()> {
    if is_allowed(number, allowed_countries) {
        return Ok(());
    }
    Err(ApiError::new(
        ErrorCode::DestinationNotAllowed,
        "number is premium rate or outside ALLOWED_COUNTRIES",
    ))
}

fn is_allowed(number: &E164, allowed_countries: &[Country]) -> bool {
    let Some(library_number) = number.to_library_number() else {
        return false;
    };
    // Personal numbers, such as the 5XX area codes, can carry a surcharge too.
    if matches!(
        library_number.get_type(),
        PhoneNumberType::PremiumRate | PhoneNumberType::PersonalNumber
    ) {
        return false;
    }
    let prefix = split_north_american_prefix(number);
    if prefix.is_some_and(|(area_code, exchange)| {
        PREMIUM_AREA_CODES.contains(&area_code) || exchange == PREMIUM_EXCHANGE
    }) {
        return false;
    }
    match (library_number.get_region_code(), prefix) {
        (Some(region), _) => allowed_countries.contains(&Country(region)),
        (None, Some((area_code, _))) => {
            is_domestic_area_code(area_code)
                && [Country::US, Country::CA]
                    .iter()
                    .any(|country| allowed_countries.contains(country))
        }
        (None, None) => false,
    }
}

fn is_domestic_area_code(area_code: &str) -> bool {
    // A trunk could read a leading 0 or 1 as an operator or international prefix.
    !area_code.starts_with(['0', '1']) && !FOREIGN_AREA_CODES.contains(&area_code)
}

/// Returns the area code and exchange of a +1 number.
fn split_north_american_prefix(number: &E164) -> Option<(&str, &str)> {
    let digits = number.as_str().strip_prefix("+1")?;
    Some((digits.get(..3)?, digits.get(3..6)?))
}

#[cfg(test)]
mod tests {
    use super::*;

    fn find_error_code(input: &str) -> Option<ErrorCode> {
        parse_destination(input, Country::US, &[Country::US, Country::CA])
            .err()
            .map(|error| error.code)
    }

    #[test]
    fn us_canadian_and_toll_free_numbers_are_allowed() {
        for input in ["415 555 0101", "604 555 0101", "800 555 0101"] {
            assert_eq!(find_error_code(input), None, "{input}");
        }
    }

    #[test]
    fn area_code_missing_from_the_metadata_is_allowed() {
        assert_eq!(find_error_code("+18615550106"), None);
    }

    #[test]
    fn other_countries_are_refused_even_under_plus_one() {
        for input in [
            "+44 20 7946 0958",
            "876 927 1234",
            "876 000 0101",
            "939 000 0101",
            "+1 011 442 0794",
        ] {
            assert_eq!(
                find_error_code(input),
                Some(ErrorCode::DestinationNotAllowed),
                "{input}"
            );
        }
    }

    #[test]
    fn premium_numbers_are_refused() {
        for input in [
            "900 555 0101",
            "700 555 0101",
            "415 976 0101",
            "500 555 0101",
        ] {
            assert_eq!(
                find_error_code(input),
                Some(ErrorCode::DestinationNotAllowed),
                "{input}"
            );
        }
    }

    #[test]
    fn emergency_numbers_are_recognized_before_validation() {
        for input in ["911", " 9-1-1 ", "+1 911", "112", "988", "211"] {
            assert_eq!(
                find_error_code(input),
                Some(ErrorCode::EmergencyNumber),
                "{input}"
            );
        }
    }
}
