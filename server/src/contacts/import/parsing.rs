//! Cleaning of imported records. Unlike a form, an import is never refused over one bad field.

use super::models::{ImportRecord, SkipReason};
use crate::{
    contacts::details::{MAX_NAME_LENGTH, MAX_PHONE_COUNT, parse_email, parse_name},
    phone::{Country, E164, NumberError},
    text::{normalize_line, parse_optional_line},
};

/// Above the limit per contact, because an address book can hold one number in several spellings.
const MAX_PARSED_PHONE_COUNT: usize = 3 * MAX_PHONE_COUNT;
const MAX_EXTERNAL_ID_LENGTH: usize = 255;

#[derive(Clone, Debug, PartialEq)]
pub struct ParsedRecord {
    pub name: String,
    /// Never empty.
    pub phones: Vec<E164>,
    pub email: Option<String>,
    pub external_id: Option<String>,
}

/// Shortens a long name, and drops every other value that is invalid.
pub fn parse_record(record: &ImportRecord, country: Country) -> Result<ParsedRecord, SkipReason> {
    let name: String = normalize_line(record.name.as_deref().unwrap_or_default())
        .chars()
        .take(MAX_NAME_LENGTH)
        .collect();
    let external_id = record.external_id.as_deref();
    Ok(ParsedRecord {
        phones: parse_usable_phones(&record.phones, country)?,
        name: parse_name(&name).unwrap_or_default(),
        email: parse_email(record.email.as_deref().unwrap_or_default()).unwrap_or_default(),
        external_id: parse_optional_line("externalId", external_id, MAX_EXTERNAL_ID_LENGTH)
            .unwrap_or_default(),
    })
}

fn parse_usable_phones(inputs: &[String], country: Country) -> Result<Vec<E164>, SkipReason> {
    let (mut phones, mut errors) = (Vec::new(), Vec::new());
    let filled_inputs = inputs.iter().filter(|input| !input.trim().is_empty());
    for input in filled_inputs.take(MAX_PARSED_PHONE_COUNT) {
        match E164::parse_typed(input, country) {
            Ok(phone) => phones.push(phone),
            Err(error) => errors.push(error),
        }
    }
    if !phones.is_empty() {
        Ok(phones)
    } else if errors.is_empty() {
        Err(SkipReason::NoNumber)
    } else if errors.contains(&NumberError::MissingAreaCode) {
        Err(SkipReason::MissingAreaCode)
    } else {
        Err(SkipReason::InvalidNumber)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_record(phones: &[&str]) -> ImportRecord {
        ImportRecord {
            phones: phones.iter().map(ToString::to_string).collect(),
            ..ImportRecord::default()
        }
    }

    fn get_skip_reason(phones: &[&str]) -> SkipReason {
        parse_record(&build_record(phones), Country::US).unwrap_err()
    }

    #[test]
    fn blank_number_counts_as_no_number() {
        assert_eq!(get_skip_reason(&[" "]), SkipReason::NoNumber);
    }

    #[test]
    fn local_number_is_skipped_for_its_area_code() {
        assert_eq!(get_skip_reason(&["555-0100"]), SkipReason::MissingAreaCode);
    }

    #[test]
    fn short_code_is_skipped_as_invalid() {
        assert_eq!(get_skip_reason(&["72345"]), SkipReason::InvalidNumber);
    }

    #[test]
    fn one_usable_number_is_enough() {
        let record = build_record(&["*86", "415.555.0100"]);

        let phones = parse_record(&record, Country::US).unwrap().phones;

        assert_eq!(phones, ["+14155550100".parse().unwrap()]);
    }

    #[test]
    fn invalid_email_is_dropped() {
        let record = ImportRecord {
            email: Some("none".into()),
            ..build_record(&["4155550100"])
        };

        assert_eq!(parse_record(&record, Country::US).unwrap().email, None);
    }

    #[test]
    fn long_name_is_shortened() {
        let record = ImportRecord {
            name: Some("é".repeat(MAX_NAME_LENGTH + 1)),
            ..build_record(&["4155550100"])
        };

        let name = parse_record(&record, Country::US).unwrap().name;

        assert_eq!(name, "é".repeat(MAX_NAME_LENGTH));
    }
}
