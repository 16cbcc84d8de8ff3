use diesel::prelude::*;
use diesel_async::RunQueryDsl;

use super::Contact;
use crate::{
    db::{Connection, ids::UserId, schema::contacts},
    text::{build_contains_pattern, fold_for_search},
};

/// Returns the first `limit` contacts, by name, whose name, number or notes contain `query`.
pub async fn search_contacts(
    connection: &mut Connection,
    user_id: UserId,
    query: &str,
    limit: i64,
) -> QueryResult<Vec<Contact>> {
    contacts::table
        .filter(contacts::user_id.eq(user_id))
        .filter(contacts::search_text.like(build_contains_pattern(&fold_for_search(query))))
        .order((contacts::sort_name, contacts::id))
        .limit(limit)
        .select(Contact::as_select())
        .load(connection)
        .await
}
