use diesel::sql_types::Text;
use serde::Serialize;
use utoipa::ToSchema;

use crate::text::fold_for_search;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, diesel::types::Enum)]
#[diesel(sql_type = Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum Keyword {
    OptOut,
    OptIn,
    Help,
}

impl Keyword {
    /// Matches the whole of `body`, ignoring case, accents, punctuation and whitespace.
    pub fn from_body(body: &str) -> Option<Self> {
        let mut word = fold_for_search(body);
        word.retain(char::is_alphanumeric);
        match word.as_str() {
            "stop" | "stopall" | "unsubscribe" | "end" | "quit" | "cancel" | "revoke"
            | "optout" | "arret" => Some(Self::OptOut),
            "start" | "unstop" => Some(Self::OptIn),
            "help" => Some(Self::Help),
            _ => None,
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn every_opt_out_keyword_is_recognized() {
        for body in [
            "STOP",
            "UNSUBSCRIBE",
            "END",
            "QUIT",
            "CANCEL",
            "REVOKE",
            "OPT OUT",
            "STOPALL",
            "ARRET",
        ] {
            assert_eq!(Keyword::from_body(body), Some(Keyword::OptOut), "{body}");
        }
    }

    #[test]
    fn case_accents_punctuation_and_whitespace_are_ignored() {
        for body in [
            " Stop. ",
            "stop!!!\n",
            "Arrêt",
            "opt-out",
            "“Stop”",
            "Stop all",
            "stop 🛑",
        ] {
            assert_eq!(Keyword::from_body(body), Some(Keyword::OptOut), "{body}");
        }
    }

    #[test]
    fn start_and_unstop_opt_in() {
        for body in ["Start", "UNSTOP"] {
            assert_eq!(Keyword::from_body(body), Some(Keyword::OptIn), "{body}");
        }
    }

    #[test]
    fn sentence_that_contains_a_keyword_is_an_ordinary_text() {
        for body in [
            "Cancel my 3pm",
            "Can you stop by?",
            "weekend",
            "cancel 3",
            "",
        ] {
            assert_eq!(Keyword::from_body(body), None, "{body}");
        }
    }
}
