use std::fmt;

use diesel::{
    deserialize::{self, FromSql, FromSqlRow},
    expression::AsExpression,
    pg::{Pg, PgValue},
    serialize::{self, Output, ToSql},
    sql_types::Text,
};
use serde::{Deserialize, Serialize, Serializer};
use utoipa::{
    PartialSchema, ToSchema,
    openapi::{RefOr, Schema},
};

use super::{Country, E164};
use crate::text::normalize_identifier;

const WITHHELD: &str = "anonymous";
/// What carriers send for a withheld caller ID. The digits spell such words on a keypad.
const WITHHELD_MARKERS: [&str; 13] = [
    "",
    WITHHELD,
    "restricted",
    "unavailable",
    "unknown",
    "private",
    "blocked",
    "withheld",
    "266696687",
    "7378742833",
    "2562533",
    "8656696",
    "86282452253",
];
const MAX_ADDRESS_LENGTH: usize = 64;

/// The other party of a call or text. In JSON and in the database it is one string.
#[derive(Clone, Debug, PartialEq, Eq, Hash, Deserialize, AsExpression, FromSqlRow)]
#[diesel(sql_type = Text)]
#[serde(from = "String")]
pub enum RemoteAddress {
    Number(E164),
    /// Digits that are not a full number.
    ShortCode(String),
    /// A sender name, which cannot be answered.
    Alphanumeric(String),
    /// Stored as `anonymous`.
    Withheld,
}

impl RemoteAddress {
    /// Classifies a sender as a carrier reports it. It never fails: inbound traffic is never dropped.
    pub fn from_carrier(sender: &str, line_country: Country) -> Self {
        let sender: String = normalize_identifier(sender)
            .chars()
            .take(MAX_ADDRESS_LENGTH)
            .collect();
        if Self::is_withheld_marker(&sender) {
            return Self::Withheld;
        }
        let digits: String = sender.chars().filter(char::is_ascii_digit).collect();
        if digits.is_empty() || sender.chars().any(char::is_alphabetic) {
            return Self::Alphanumeric(sender);
        }
        // Carriers often omit the plus sign of an international number.
        let can_be_international = sender.starts_with('+') || digits.len() > 10;
        match E164::parse_typed(&sender, line_country) {
            Ok(number) => Self::Number(number),
            Err(_) if can_be_international => format!("+{digits}")
                .parse()
                .map_or(Self::ShortCode(digits), Self::Number),
            Err(_) => Self::ShortCode(digits),
        }
    }

    pub fn is_withheld_marker(sender: &str) -> bool {
        WITHHELD_MARKERS.contains(&sender.trim_start_matches('+').to_lowercase().as_str())
    }

    pub fn as_str(&self) -> &str {
        match self {
            Self::Number(number) => number.as_str(),
            Self::ShortCode(text) | Self::Alphanumeric(text) => text,
            Self::Withheld => WITHHELD,
        }
    }

    pub fn as_number(&self) -> Option<&E164> {
        match self {
            Self::Number(number) => Some(number),
            _ => None,
        }
    }

    /// Formats for the owner, as in a notification.
    pub fn format_for_display(&self) -> String {
        match self {
            Self::Number(number) => number.format_for_display(),
            Self::ShortCode(text) | Self::Alphanumeric(text) => text.clone(),
            Self::Withheld => "Private number".into(),
        }
    }
}

/// Reads the stored form, the inverse of [`RemoteAddress::as_str`].
impl From<String> for RemoteAddress {
    fn from(text: String) -> Self {
        if let Ok(number) = text.parse() {
            Self::Number(number)
        } else if text == WITHHELD {
            Self::Withheld
        } else if text.bytes().all(|byte| byte.is_ascii_digit()) {
            Self::ShortCode(text)
        } else {
            Self::Alphanumeric(text)
        }
    }
}

impl From<E164> for RemoteAddress {
    fn from(number: E164) -> Self {
        Self::Number(number)
    }
}

impl fmt::Display for RemoteAddress {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(self.as_str())
    }
}

impl Serialize for RemoteAddress {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.serialize_str(self.as_str())
    }
}

impl PartialSchema for RemoteAddress {
    fn schema() -> RefOr<Schema> {
        String::schema()
    }
}

impl ToSchema for RemoteAddress {}

impl ToSql<Text, Pg> for RemoteAddress {
    fn to_sql<'a>(&'a self, output: &mut Output<'a, '_, Pg>) -> serialize::Result {
        ToSql::<Text, Pg>::to_sql(self.as_str(), output)
    }
}

impl FromSql<Text, Pg> for RemoteAddress {
    fn from_sql(value: PgValue<'_>) -> deserialize::Result<Self> {
        <String as FromSql<Text, Pg>>::from_sql(value).map(Self::from)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn classify_sender(sender: &str) -> RemoteAddress {
        RemoteAddress::from_carrier(sender, Country::US)
    }

    #[test]
    fn national_and_international_spellings_give_one_number() {
        for sender in ["+14155550101", "14155550101", "4155550101"] {
            assert_eq!(classify_sender(sender).as_str(), "+14155550101", "{sender}");
        }
    }

    #[test]
    fn foreign_number_without_a_plus_sign_is_a_full_number() {
        assert_eq!(classify_sender("442079460958").as_str(), "+442079460958");
    }

    #[test]
    fn five_digits_are_a_short_code() {
        assert_eq!(
            classify_sender("72345"),
            RemoteAddress::ShortCode("72345".into())
        );
    }

    #[test]
    fn sender_name_is_not_read_as_a_vanity_number() {
        assert_eq!(
            classify_sender("800FLOWERS"),
            RemoteAddress::Alphanumeric("800FLOWERS".into())
        );
    }

    #[test]
    fn withheld_markers_are_recognized() {
        for sender in ["", " ", "Anonymous", "RESTRICTED", "+266696687"] {
            assert_eq!(
                classify_sender(sender),
                RemoteAddress::Withheld,
                "{sender:?}"
            );
        }
    }

    #[test]
    fn stored_form_keeps_the_classification() {
        for sender in ["4155550101", "72345", "ACME", "", "+0000000000000000000"] {
            let address = classify_sender(sender);

            assert_eq!(RemoteAddress::from(address.to_string()), address);
        }
    }
}
