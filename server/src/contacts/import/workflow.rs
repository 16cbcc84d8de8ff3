use std::collections::{HashMap, HashSet};

use super::{
    merging::merge_records,
    models::{ImportRecord, ImportRequest, ImportResult, SkipReason},
    parsing::{ParsedRecord, parse_record},
};
use crate::{
    auth::lock_user,
    businesses::get_country,
    contacts::{
        details::ContactDetails,
        labels::add_labels,
        number_flags::set_blocked,
        queries::find_contacts_by_phones,
        storing::{check_contact_limit, discard_cached_plans, store_contacts},
    },
    db::ids::{ContactId, UserId},
    error::{ApiError, ApiResult},
    events::Event,
    phone::E164,
    state::AppState,
};

const MAX_RECORD_COUNT: usize = 10_000;

/// Adds, merges or skips every record in one transaction.
pub async fn import_contacts(
    state: &AppState,
    user_id: UserId,
    request: ImportRequest,
) -> ApiResult<ImportResult> {
    let records = parse_records(state, user_id, request.contacts).await?;
    let phones: Vec<&E164> = records
        .iter()
        .flatten()
        .flat_map(|record| &record.phones)
        .collect();

    let mut transaction = state.begin_transaction().await?;
    lock_user(&mut transaction, user_id).await?;
    discard_cached_plans(&mut transaction).await?;
    let matches = find_contacts_by_phones(&mut transaction, user_id, &phones).await?;
    let blocked_ids: HashSet<ContactId> = matches
        .iter()
        .filter_map(|contact| contact.blocked.then_some(contact.id))
        .collect();
    let stored_contacts: HashMap<ContactId, ContactDetails> = matches
        .into_iter()
        .map(|contact| (contact.id, contact.into()))
        .collect();
    let merge = merge_records(&stored_contacts, records);
    check_contact_limit(&mut transaction, user_id, merge.result.added_count).await?;

    let changed_contacts: Vec<&ContactDetails> = merge
        .contacts
        .values()
        .filter(|contact| stored_contacts.get(&contact.id) != Some(contact))
        .collect();
    // A number added to a blocked contact is blocked too.
    let blocked_numbers: Vec<&str> = changed_contacts
        .iter()
        .filter(|contact| blocked_ids.contains(&contact.id))
        .flat_map(|contact| contact.phones.iter().map(E164::as_str))
        .collect();
    set_blocked(&mut transaction, user_id, &blocked_numbers, true).await?;
    let (source, now) = (request.source, state.now());
    store_contacts(&mut transaction, user_id, &changed_contacts, source, now).await?;

    let contact_ids: Vec<ContactId> = merge.contacts.keys().copied().collect();
    add_labels(&mut transaction, user_id, &contact_ids, &request.label_ids).await?;
    transaction.publish_event(user_id, Event::ContactsChanged);
    transaction.commit().await?;
    Ok(merge.result)
}

async fn parse_records(
    state: &AppState,
    user_id: UserId,
    records: Vec<ImportRecord>,
) -> ApiResult<Vec<Result<ParsedRecord, SkipReason>>> {
    if records.len() > MAX_RECORD_COUNT {
        return Err(ApiError::invalid_request(format!(
            "contacts has {} records; the maximum is {MAX_RECORD_COUNT}",
            records.len()
        )));
    }
    let country = get_country(&mut *state.get_connection().await?, user_id).await?;
    let parse_all = move || {
        records
            .iter()
            .map(|record| parse_record(record, country))
            .collect()
    };
    Ok(state.media_pool.run_task(parse_all).await?)
}
