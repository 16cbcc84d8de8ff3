//! The exact text that one recipient gets.

const FIRST_NAME_PLACEHOLDER: &str = "{first_name}";
const FALLBACK_FIRST_NAME: &str = "there";
const STOP_NOTICE: &str = "Reply STOP to opt out.";

/// Returns the first word that has a letter, so that a number or an emoji greets nobody.
pub fn find_first_name(contact_name: &str) -> Option<&str> {
    contact_name
        .split([' ', ','])
        .find(|word| word.chars().any(char::is_alphabetic))
}

fn get_greeting_name(contact_name: &str) -> &str {
    find_first_name(contact_name).unwrap_or(FALLBACK_FIRST_NAME)
}

pub fn personalize_body(template: &str, contact_name: &str, needs_stop_notice: bool) -> String {
    let body = template
        .trim()
        .replace(FIRST_NAME_PLACEHOLDER, get_greeting_name(contact_name));
    if !needs_stop_notice || body.contains(STOP_NOTICE.trim_end_matches('.')) {
        return body;
    }
    format!("{body}\n{STOP_NOTICE}").trim_start().to_owned()
}

/// Returns the length of the longest text. The notice counts, because START can require it again.
pub fn measure_longest_body<'a>(
    template: &str,
    contact_names: impl Iterator<Item = &'a str>,
) -> usize {
    let longest_name = contact_names.max_by_key(|name| get_greeting_name(name).chars().count());
    personalize_body(template, longest_name.unwrap_or_default(), true)
        .chars()
        .count()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn every_placeholder_becomes_the_first_name() {
        let body = personalize_body("{first_name}! Hi {first_name}", "Maria Alvarez", false);

        assert_eq!(body, "Maria! Hi Maria");
    }

    #[test]
    fn contact_without_a_name_is_greeted_as_there() {
        for name in ["", "(415) 555-0101", "🔧"] {
            assert_eq!(personalize_body("Hi {first_name}", name, false), "Hi there");
        }
    }

    #[test]
    fn stop_notice_gets_its_own_line() {
        assert_eq!(
            personalize_body("Sale \n", "", true),
            "Sale\nReply STOP to opt out."
        );
    }

    #[test]
    fn stop_notice_that_the_owner_typed_is_not_repeated() {
        let template = "Sale! Reply STOP to opt out";

        assert_eq!(personalize_body(template, "", true), template);
    }

    #[test]
    fn longest_body_has_the_longest_first_name_and_the_notice() {
        let length = measure_longest_body("{first_name}", ["Al Longsurname", "Élodie"].into_iter());

        assert_eq!(length, "Élodie\nReply STOP to opt out.".chars().count());
    }
}
