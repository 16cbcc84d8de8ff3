//! The fields that a person types or an import supplies, and the columns derived from them.

use super::Contact;
use crate::{
    auth::EmailAddress,
    db::ids::ContactId,
    error::{ApiError, ApiResult},
    phone::{Country, E164},
    text::{check_length, fold_for_search, normalize_identifier, parse_optional_line, remove_nul},
};

pub const MAX_NAME_LENGTH: usize = 200;
pub const MAX_PHONE_COUNT: usize = 10;
const MAX_NOTES_LENGTH: usize = 5000;
/// Starts the sort name of a contact that belongs under no letter. It sorts after `z`.
pub const NON_LETTER_PREFIX: &str = "~";

#[derive(Clone, Debug, PartialEq)]
pub struct ContactDetails {
    pub id: ContactId,
    pub name: String,
    pub phones: Vec<E164>,
    pub email: Option<String>,
    pub notes: Option<String>,
    pub external_id: Option<String>,
}

impl ContactDetails {
    pub fn create_empty() -> Self {
        Self {
            id: ContactId::generate_id(),
            name: String::new(),
            phones: Vec::new(),
            email: None,
            notes: None,
            external_id: None,
        }
    }

    /// One field per line, so that no search matches across two fields.
    pub fn build_search_text(&self) -> String {
        let mut lines = vec![fold_for_search(&self.name)];
        lines.extend(self.phones.iter().map(E164::to_string));
        lines.extend(self.notes.as_deref().map(fold_for_search));
        lines.join("\n")
    }
}

impl From<Contact> for ContactDetails {
    fn from(contact: Contact) -> Self {
        Self {
            id: contact.id,
            name: contact.name,
            phones: contact.phones,
            email: contact.email,
            notes: contact.notes,
            external_id: contact.external_id,
        }
    }
}

/// The first character of the result is the contact's section: `a` to `z`, or the prefix.
pub fn build_sort_name(name: &str) -> String {
    // Folding can expand a character, and an index entry holds at most 2,700 bytes.
    let sort_name: String = fold_for_search(name)
        .chars()
        .skip_while(|character| !character.is_alphanumeric())
        .take(MAX_NAME_LENGTH)
        .collect();
    if sort_name.starts_with(|character: char| character.is_ascii_lowercase()) {
        sort_name
    } else {
        format!("{NON_LETTER_PREFIX}{sort_name}")
    }
}

pub fn parse_name(input: &str) -> ApiResult<String> {
    Ok(parse_optional_line("name", Some(input), MAX_NAME_LENGTH)?.unwrap_or_default())
}

/// Keeps the order of `inputs` and drops repeated numbers.
pub fn parse_phones(inputs: &[String], country: Country) -> ApiResult<Vec<E164>> {
    if !(1..=MAX_PHONE_COUNT).contains(&inputs.len()) {
        return Err(ApiError::invalid_request(format!(
            "phones has {} numbers; the range is 1 to {MAX_PHONE_COUNT}",
            inputs.len()
        )));
    }
    let mut phones = Vec::new();
    for input in inputs {
        let phone = E164::parse_typed(input, country)?;
        if !phones.contains(&phone) {
            phones.push(phone);
        }
    }
    Ok(phones)
}

pub fn parse_email(input: &str) -> ApiResult<Option<String>> {
    if normalize_identifier(input).is_empty() {
        return Ok(None);
    }
    Ok(Some(input.parse::<EmailAddress>()?.as_str().to_owned()))
}

pub fn parse_notes(input: &str) -> ApiResult<Option<String>> {
    let notes = remove_nul(input).trim().to_owned();
    check_length("notes", &notes, MAX_NOTES_LENGTH)?;
    Ok(Some(notes).filter(|notes| !notes.is_empty()))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn accented_initial_sorts_under_its_letter() {
        assert_eq!(build_sort_name("Élodie"), "elodie");
    }

    #[test]
    fn leading_punctuation_and_emoji_do_not_affect_sorting() {
        assert_eq!(build_sort_name("🔧 \"Gary\""), "gary\"");
    }

    #[test]
    fn name_without_a_latin_initial_sorts_after_z() {
        for name in ["", "24 Hour Tile", "王伟"] {
            assert!(build_sort_name(name) > build_sort_name("Zz"), "{name:?}");
        }
    }
}
