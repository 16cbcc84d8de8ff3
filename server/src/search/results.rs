use serde::Serialize;
use utoipa::ToSchema;

use super::{MAX_RESULT_COUNT, messages::search_messages};
use crate::{
    contacts::{Contact, search_contacts},
    db::ids::UserId,
    error::ApiResult,
    messages::{MessageWithContact, add_contacts},
    state::AppState,
    text::{build_contains_pattern, extract_phone_digits, fold_for_search},
    voicemails::{Voicemail, search_voicemails},
};

/// Fewer digits occur in too many numbers.
const MIN_PHONE_DIGIT_COUNT: usize = 4;

/// Up to 50 results of each kind: contacts by name, the others newest first.
#[derive(Default, Serialize, ToSchema)]
pub struct SearchResults {
    contacts: Vec<Contact>,
    messages: Vec<MessageWithContact>,
    voicemails: Vec<Voicemail>,
}

pub async fn search_records(
    state: &AppState,
    user_id: UserId,
    query: &str,
) -> ApiResult<SearchResults> {
    let folded_query = fold_for_search(query);
    if folded_query.is_empty() {
        return Ok(SearchResults::default());
    }
    let text_pattern = build_contains_pattern(&folded_query);
    let number_pattern = extract_phone_digits(query)
        .filter(|digits| digits.len() >= MIN_PHONE_DIGIT_COUNT)
        .map(|digits| build_contains_pattern(&digits));
    let number_pattern = number_pattern.as_deref();
    let mut connection = state.get_connection().await?;
    let contacts = search_contacts(&mut connection, user_id, query, MAX_RESULT_COUNT).await?;
    let message_rows =
        search_messages(&mut connection, user_id, &text_pattern, number_pattern).await?;
    let voicemails = search_voicemails(
        state,
        &mut connection,
        user_id,
        &text_pattern,
        number_pattern,
        MAX_RESULT_COUNT,
    )
    .await?;
    drop(connection);
    Ok(SearchResults {
        contacts,
        messages: add_contacts(state, user_id, message_rows).await?,
        voicemails,
    })
}
