//! Who calls and which number is called. Reads the raw headers, because the library's URI parser
//! misreads `tel:` URIs and parameters in the user part.

use rsipstack::sip::{Headers, Request};

use crate::phone::{Country, E164, RemoteAddress};

/// What trunks put in a caller's name, in lower case.
const SPAM_LABELS: [&str; 9] = [
    "[spam]",
    "spam?",
    "[fraud]",
    "spam likely",
    "scam likely",
    "likely spam",
    "potential spam",
    "suspected spam",
    "spam risk",
];
const SPAM_LABEL_SCORE: f64 = 0.95;
/// The caller ID is probably forged. A missing validation says nothing.
const FAILED_VALIDATION_SCORE: f64 = 0.8;

#[derive(Debug, PartialEq)]
pub(super) struct Caller {
    /// Empty when withheld.
    pub address: String,
    pub spam_score: f64,
}

pub(super) fn parse_caller(headers: &Headers) -> Caller {
    let from = get_header(headers, "From");
    let asserted_identity = get_header(headers, "P-Asserted-Identity");
    let privacy = get_header(headers, "Privacy").to_ascii_lowercase();
    // A trunk can assert the number of a caller who withheld it. It must not be shown.
    let is_withheld = privacy
        .split([';', ','])
        .any(|value| matches!(value.trim(), "id" | "user" | "header"))
        || RemoteAddress::is_withheld_marker(&parse_user(from));
    let address = match parse_user(asserted_identity) {
        _ if is_withheld => String::new(),
        asserted_user if asserted_user.is_empty() => parse_user(from),
        asserted_user => asserted_user,
    };
    Caller {
        address,
        spam_score: compute_spam_score(from).max(compute_spam_score(asserted_identity)),
    }
}

/// A trunk that addresses the registered user name puts the called number in To.
pub(super) fn parse_called_number(
    request: &Request,
    username: Option<&str>,
    country: Country,
) -> Option<E164> {
    let mut users = [
        parse_user(&request.uri.to_string()),
        parse_user(get_header(&request.headers, "To")),
    ];
    if Some(users[0].as_str()) == username {
        users.reverse();
    }
    users.iter().find_map(|user| {
        RemoteAddress::from_carrier(user, country)
            .as_number()
            .cloned()
    })
}

fn get_header<'a>(headers: &'a Headers, name: &str) -> &'a str {
    headers
        .iter()
        .find(|header| header.name().eq_ignore_ascii_case(name))
        .map_or("", |header| header.value())
}

fn compute_spam_score(header_value: &str) -> f64 {
    let header_value = header_value.to_ascii_lowercase();
    let (display_name, uri) = split_display_name(&header_value);
    if SPAM_LABELS.iter().any(|label| display_name.contains(label)) {
        SPAM_LABEL_SCORE
    } else if uri.contains("verstat=tn-validation-failed") {
        FAILED_VALIDATION_SCORE
    } else {
        0.0
    }
}

/// Splits at the first `<` outside quotes. A value without one has no display name.
fn split_display_name(header_value: &str) -> (&str, &str) {
    let (mut is_quoted, mut is_escaped) = (false, false);
    for (index, character) in header_value.char_indices() {
        match character {
            _ if is_escaped => is_escaped = false,
            '\\' => is_escaped = true,
            '"' => is_quoted = !is_quoted,
            '<' if !is_quoted => return (&header_value[..index], &header_value[index + 1..]),
            _ => {}
        }
    }
    ("", header_value)
}

/// Returns the user part of the first URI, or an empty string.
fn parse_user(header_value: &str) -> String {
    let (_, uris) = split_display_name(header_value);
    let uri = uris.split(['>', ',']).next().unwrap_or_default().trim();
    let user = match uri.split_once(':') {
        Some((scheme, number)) if scheme.eq_ignore_ascii_case("tel") => number,
        Some((_, address)) => address.split_once('@').map_or("", |(user, _)| user),
        None => "",
    };
    user.split(';')
        .next()
        .unwrap_or_default()
        .replace("%2B", "+")
        .replace("%2b", "+")
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use rsipstack::sip::Header;

    use super::*;
    use crate::adapters::property_tests::build_seeded_config;

    const FROM: (&str, &str) = ("From", "<sip:+14155550101@trunk.example>;tag=1");

    fn parse_headers(pairs: &[(&str, &str)]) -> Caller {
        let headers: Vec<Header> = pairs
            .iter()
            .map(|(name, value)| Header::Other(name.to_string(), value.to_string()))
            .collect();
        parse_caller(&headers.into())
    }

    #[test]
    fn every_uri_form_gives_the_number() {
        for from in [
            "sip:+14155550101@trunk.example;tag=1",
            "<tel:+14155550101;verstat=TN-Validation-Passed>",
            "<sip:+14155550101;verstat=No-TN-Validation@trunk.example;user=phone>",
            "\"A \\\"<sip:1@x>\\\" B\" <sip:%2B14155550101@trunk.example>",
        ] {
            assert_eq!(
                parse_headers(&[("From", from)]),
                Caller {
                    address: "+14155550101".into(),
                    spam_score: 0.0
                },
                "{from}"
            );
        }
    }

    #[test]
    fn first_asserted_identity_wins_over_from() {
        let identity = (
            "P-Asserted-Identity",
            "\"Ruiz, Ana\" <sip:+14155550102@trunk.example>, <tel:+14155550103>",
        );

        assert_eq!(parse_headers(&[FROM, identity]).address, "+14155550102");
    }

    #[test]
    fn privacy_header_withholds_the_number() {
        assert_eq!(
            parse_headers(&[FROM, ("Privacy", "id;critical")]).address,
            ""
        );
    }

    #[test]
    fn anonymous_from_withholds_the_asserted_number() {
        let headers = [
            ("From", "<sip:anonymous@anonymous.invalid>"),
            ("P-Asserted-Identity", "<tel:+14155550102>"),
        ];

        assert_eq!(parse_headers(&headers).address, "");
    }

    #[test]
    fn label_or_failed_validation_reaches_the_spam_threshold() {
        for from in [
            "\"SPAM LIKELY\" <sip:+14155550101@trunk.example>",
            "\"[SPAM?] Wireless\" <sip:+14155550101@trunk.example>",
            "<sip:+14155550101;verstat=TN-Validation-Failed@trunk.example>",
        ] {
            assert!(parse_headers(&[("From", from)]).spam_score >= 0.8, "{from}");
        }
    }

    #[test]
    fn name_that_only_resembles_a_label_is_not_spam() {
        assert_eq!(
            parse_headers(&[(
                "From",
                "\"Bank Fraud Dept\" <sip:+14155550101@trunk.example>"
            )])
            .spam_score,
            0.0
        );
    }

    proptest! {
        #![proptest_config(build_seeded_config())]

        #[test]
        fn any_header_gives_an_address_without_parameters(value in "(sip:|tel:|[<>\"\\\\@;,]|\\PC){0,30}") {
            prop_assert!(!parse_headers(&[("From", &value)]).address.contains(';'));
        }
    }
}
