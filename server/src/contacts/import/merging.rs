//! The merge rules, without I/O.

use std::collections::{BTreeMap, HashMap};

use super::{
    models::{ImportResult, MergedRecord, SkipReason, SkippedRecord},
    parsing::ParsedRecord,
};
use crate::{
    contacts::details::{ContactDetails, MAX_PHONE_COUNT},
    db::ids::ContactId,
    phone::E164,
};

pub struct Merge {
    /// Every contact that took a record, as it is afterwards.
    pub contacts: BTreeMap<ContactId, ContactDetails>,
    pub result: ImportResult,
}

/// Gives each record to the contact of its first known number, or else to a new contact.
pub fn merge_records(
    stored_contacts: &HashMap<ContactId, ContactDetails>,
    records: Vec<Result<ParsedRecord, SkipReason>>,
) -> Merge {
    let mut contact_id_by_phone: HashMap<E164, ContactId> = HashMap::new();
    for contact in stored_contacts.values() {
        contact_id_by_phone.extend(
            contact
                .phones
                .iter()
                .map(|phone| (phone.clone(), contact.id)),
        );
    }
    let (mut contacts, mut result) = (BTreeMap::new(), ImportResult::default());

    for (index, record) in records.into_iter().enumerate() {
        let record = match record {
            Ok(record) => record,
            Err(reason) => {
                result.skipped.push(SkippedRecord { index, reason });
                continue;
            }
        };
        let matching_id = record
            .phones
            .iter()
            .find_map(|phone| contact_id_by_phone.get(phone).copied());
        if let Some(contact_id) = matching_id {
            let contact = contacts
                .entry(contact_id)
                .or_insert_with(|| stored_contacts[&contact_id].clone());
            fill_contact(contact, record, &mut contact_id_by_phone);
            result.merged.push(MergedRecord {
                index,
                contact_id,
                name: contact.name.clone(),
            });
        } else {
            let mut contact = ContactDetails::create_empty();
            fill_contact(&mut contact, record, &mut contact_id_by_phone);
            contacts.insert(contact.id, contact);
            result.added_count += 1;
        }
    }
    result.merged_count = result.merged.len();
    result.skipped_count = result.skipped.len();
    result.contact_count = contacts.len();
    Merge { contacts, result }
}

/// Fills the empty fields of `contact`, and adds the numbers that no contact has.
fn fill_contact(
    contact: &mut ContactDetails,
    record: ParsedRecord,
    contact_id_by_phone: &mut HashMap<E164, ContactId>,
) {
    if contact.name.is_empty() {
        contact.name = record.name;
    }
    contact.email = contact.email.take().or(record.email);
    contact.external_id = contact.external_id.take().or(record.external_id);
    for phone in record.phones {
        if contact_id_by_phone.contains_key(&phone) {
            continue;
        }
        // A number over the limit is also assigned. If a later record could store it under another
        // contact, a repeated import would match this record to that contact.
        contact_id_by_phone.insert(phone.clone(), contact.id);
        if contact.phones.len() < MAX_PHONE_COUNT {
            contact.phones.push(phone);
        }
    }
}
