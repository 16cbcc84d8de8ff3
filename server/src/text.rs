//! Normalization and validation of text that people type.

use unicode_normalization::{UnicodeNormalization, char::is_combining_mark};
use unicode_properties::{GeneralCategory, UnicodeGeneralCategory};

use crate::error::{ApiError, ApiResult};

/// Removes invisible format characters and maps Unicode spaces and full-width forms to ASCII.
/// For identifiers such as numbers, addresses and codes: it would split emoji sequences.
pub fn normalize_identifier(input: &str) -> String {
    let visible_text: String = input
        .nfkc()
        .filter(|character| character.general_category() != GeneralCategory::Format)
        .collect();
    normalize_line(&visible_text)
}

/// Collapses whitespace and control characters into single spaces, and trims.
pub fn normalize_line(input: &str) -> String {
    input
        .split(|character: char| character.is_whitespace() || character.is_control())
        .filter(|word| !word.is_empty())
        .collect::<Vec<_>>()
        .join(" ")
}

/// Removes NUL, which PostgreSQL cannot store.
pub fn remove_nul(input: &str) -> String {
    input.replace('\0', "")
}

/// Replaces everything after `max_length` Unicode code points with an ellipsis.
pub fn truncate_text(text: &str, max_length: usize) -> String {
    match text.char_indices().nth(max_length) {
        Some((end_index, _)) => format!("{}…", &text[..end_index]),
        None => text.to_owned(),
    }
}

/// Refuses `value` when it has more than `max_length` Unicode code points.
pub fn check_length(field_name: &str, value: &str, max_length: usize) -> ApiResult<()> {
    let length = value.chars().count();
    if length > max_length {
        return Err(ApiError::invalid_request(format!(
            "{field_name} has {length} characters; the maximum is {max_length}"
        )));
    }
    Ok(())
}

/// Returns a normalized single-line value, or `None` when `input` is absent or blank.
pub fn parse_optional_line(
    field_name: &str,
    input: Option<&str>,
    max_length: usize,
) -> ApiResult<Option<String>> {
    let line = normalize_line(input.unwrap_or_default());
    check_length(field_name, &line, max_length)?;
    Ok(Some(line).filter(|line| !normalize_identifier(line).is_empty()))
}

pub fn parse_required_line(field_name: &str, input: &str, max_length: usize) -> ApiResult<String> {
    parse_optional_line(field_name, Some(input), max_length)?
        .ok_or_else(|| ApiError::invalid_request(format!("{field_name} is empty")))
}

/// Returns the form in which text is compared: no case, accents or typographic apostrophes.
pub fn fold_for_search(input: &str) -> String {
    normalize_identifier(input)
        .nfd()
        .filter(|character| !is_combining_mark(*character))
        .flat_map(char::to_lowercase)
        .map(|character| {
            if matches!(character, '‘' | '’') {
                '\''
            } else {
                character
            }
        })
        .collect()
}

/// Returns the digits of a `query` that is written like part of a phone number.
pub fn extract_phone_digits(query: &str) -> Option<String> {
    let digits: String = normalize_identifier(query)
        .chars()
        .filter(|character| !is_phone_separator(*character))
        .collect();
    (!digits.is_empty() && digits.bytes().all(|byte| byte.is_ascii_digit())).then_some(digits)
}

fn is_phone_separator(character: char) -> bool {
    " +()./".contains(character) || character.general_category() == GeneralCategory::DashPunctuation
}

/// Returns a LIKE pattern that matches any text containing `substring` literally.
pub fn build_contains_pattern(substring: &str) -> String {
    let escaped_substring = substring
        .replace('\\', "\\\\")
        .replace('%', "\\%")
        .replace('_', "\\_");
    format!("%{escaped_substring}%")
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn line_loses_outer_and_repeated_whitespace() {
        assert_eq!(
            normalize_line(" Harbor\u{a0} \r\nPlumbing\0"),
            "Harbor Plumbing"
        );
    }

    #[test]
    fn line_of_invisible_characters_is_blank() {
        assert_eq!(
            parse_optional_line("name", Some("\u{200b} "), 10).unwrap(),
            None
        );
    }

    #[test]
    fn length_counts_code_points() {
        let error = check_length("body", "ééé", 2).unwrap_err();

        assert_eq!(error.message, "body has 3 characters; the maximum is 2");
    }

    #[test]
    fn folding_ignores_case_accents_and_apostrophe_style() {
        assert_eq!(fold_for_search("José’s CAFÉ"), "jose's cafe");
    }

    #[test]
    fn only_digits_and_separators_are_a_phone_query() {
        for (query, expected_digits) in [
            ("+1 (415) 555‑01", Some("141555501")),
            ("$85", None),
            ("20%", None),
            ("unit 4", None),
            ("()", None),
        ] {
            assert_eq!(
                extract_phone_digits(query).as_deref(),
                expected_digits,
                "{query}"
            );
        }
    }

    #[test]
    fn pattern_escapes_wildcards() {
        assert_eq!(build_contains_pattern("50%_\\"), "%50\\%\\_\\\\%");
    }
}
