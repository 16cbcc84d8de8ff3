//! The contact list: filters, search, sort orders and letter sections.

use diesel::{
    dsl::{count_star, sql},
    pg::Pg,
    prelude::*,
    sql_types::{Bool, Text},
};
use diesel_async::RunQueryDsl;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::{
    Contact,
    details::{NON_LETTER_PREFIX, build_sort_name},
};
use crate::{
    db::{
        Connection,
        ids::{ContactId, LabelId, UserId},
        schema::{contact_labels, contacts},
    },
    error::ApiResult,
    http::pagination::{Page, PageQuery},
    text::{build_contains_pattern, extract_phone_digits, fold_for_search, remove_nul},
};

type Condition = Box<dyn BoxableExpression<contacts::table, Pg, SqlType = Bool>>;

#[derive(Default, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct ContactFilter {
    /// Part of a name, number or note. Case and accents are ignored.
    pub query: Option<String>,
    pub label_id: Option<LabelId>,
    pub vip: Option<bool>,
}

#[derive(Clone, Copy, Default, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ContactSort {
    #[default]
    Name,
    /// Most recent first.
    LastActivity,
    /// Newest first.
    Created,
}

#[derive(Deserialize, IntoParams)]
pub struct ContactOrder {
    #[serde(default)]
    #[param(inline)]
    pub sort: ContactSort,
    /// Contacts to skip. With the section counts, it reaches any letter in one request.
    #[serde(default)]
    pub offset: u32,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ContactSection {
    /// `A` to `Z`, or `#` for every other name.
    pub letter: String,
    pub contact_count: i64,
}

impl ContactFilter {
    fn build_condition(&self, user_id: UserId) -> Condition {
        let mut condition: Condition = Box::new(contacts::user_id.eq(user_id));
        if let Some(query) = &self.query {
            condition = Box::new(condition.and(build_search_condition(query)));
        }
        if let Some(label_id) = self.label_id {
            // A count is one index lookup per contact. IN or EXISTS becomes a join, whose plan is
            // quadratic after a large import until the table statistics are updated.
            let assignment_count = contact_labels::table
                .filter(contact_labels::contact_id.eq(contacts::id))
                .filter(contact_labels::label_id.eq(label_id))
                .count()
                .single_value();
            condition = Box::new(condition.and(assignment_count.assume_not_null().gt(0)));
        }
        if let Some(vip) = self.vip {
            condition = Box::new(condition.and(contacts::vip.eq(vip)));
        }
        condition
    }
}

/// Part of a phone number also matches by its digits, so `(415) 555` finds `+1415555…`.
fn build_search_condition(query: &str) -> Condition {
    let build_condition = |text: &str| contacts::search_text.like(build_contains_pattern(text));
    let text_condition = build_condition(&fold_for_search(query));
    match extract_phone_digits(query) {
        Some(digits) => Box::new(text_condition.or(build_condition(&digits))),
        None => Box::new(text_condition),
    }
}

impl ContactSort {
    fn apply_to<'a, Row>(
        self,
        query: contacts::BoxedQuery<'a, Pg, Row>,
    ) -> contacts::BoxedQuery<'a, Pg, Row> {
        match self {
            Self::Name => query.order((contacts::sort_name, contacts::id)),
            Self::LastActivity => {
                query.order((contacts::last_activity_at.desc(), contacts::id.desc()))
            }
            Self::Created => query.order((contacts::created_at.desc(), contacts::id.desc())),
        }
    }

    /// Returns the condition that selects the contacts after the cursor of `page`.
    fn build_cursor_condition(self, page: &PageQuery) -> ApiResult<Option<Condition>> {
        use contacts::{created_at, id, last_activity_at, sort_name};
        Ok(match self {
            Self::Name => {
                page.decode_cursor::<(String, ContactId)>()?
                    .map(|(name, last_id)| -> Condition {
                        let name = remove_nul(&name);
                        let is_after = sort_name.gt(name.clone()).or(id.gt(last_id));
                        Box::new(sort_name.ge(name).and(is_after))
                    })
            }
            Self::LastActivity => {
                page.decode_time_cursor::<ContactId>()?
                    .map(|(time, last_id)| -> Condition {
                        let is_after = last_activity_at.lt(time).or(id.lt(last_id));
                        Box::new(last_activity_at.le(time).and(is_after))
                    })
            }
            Self::Created => {
                page.decode_time_cursor::<ContactId>()?
                    .map(|(time, last_id)| -> Condition {
                        let is_after = created_at.lt(time).or(id.lt(last_id));
                        Box::new(created_at.le(time).and(is_after))
                    })
            }
        })
    }

    fn build_sort_value(self, contact: &Contact) -> String {
        match self {
            Self::Name => build_sort_name(&contact.name),
            Self::LastActivity => contact.last_activity_at.unwrap_or_default().to_string(),
            Self::Created => contact.created_at.to_string(),
        }
    }
}

pub async fn load_contact_page(
    connection: &mut Connection,
    user_id: UserId,
    filter: &ContactFilter,
    order: &ContactOrder,
    page: &PageQuery,
) -> ApiResult<Page<Contact>> {
    // Paging the IDs first spares the skipped rows the subqueries of `Contact`.
    let mut page_ids = order
        .sort
        .apply_to(contacts::table.select(contacts::id).into_boxed())
        .filter(filter.build_condition(user_id))
        .offset(order.offset.into())
        .limit(page.get_row_limit());
    if let Some(is_after_cursor) = order.sort.build_cursor_condition(page)? {
        page_ids = page_ids.filter(is_after_cursor);
    }
    let rows = order
        .sort
        .apply_to(contacts::table.select(Contact::as_select()).into_boxed())
        .filter(contacts::id.eq_any(page_ids))
        .load(connection)
        .await?;
    Ok(Page::from_rows(rows, page, |contact| {
        (order.sort.build_sort_value(contact), contact.id)
    }))
}

pub async fn load_contact_sections(
    connection: &mut Connection,
    user_id: UserId,
    filter: &ContactFilter,
) -> QueryResult<Vec<ContactSection>> {
    let initial = sql::<Text>("left(sort_name, 1)");
    let rows: Vec<(String, i64)> = contacts::table
        .filter(filter.build_condition(user_id))
        .group_by(initial.clone())
        .select((initial.clone(), count_star()))
        .order(initial)
        .load(connection)
        .await?;
    let sections = rows
        .into_iter()
        .map(|(initial, contact_count)| ContactSection {
            letter: initial.replace(NON_LETTER_PREFIX, "#").to_uppercase(),
            contact_count,
        });
    Ok(sections.collect())
}

pub async fn load_contact_ids(
    connection: &mut Connection,
    user_id: UserId,
    filter: &ContactFilter,
) -> QueryResult<Vec<ContactId>> {
    contacts::table
        .filter(filter.build_condition(user_id))
        .select(contacts::id)
        .load(connection)
        .await
}

/// Returns the first `limit` contacts, by name, whose name, number or notes contain `query`.
pub async fn search_contacts(
    connection: &mut Connection,
    user_id: UserId,
    query: &str,
    limit: i64,
) -> QueryResult<Vec<Contact>> {
    contacts::table
        .filter(contacts::user_id.eq(user_id))
        .filter(build_search_condition(query))
        .order((contacts::sort_name, contacts::id))
        .limit(limit)
        .select(Contact::as_select())
        .load(connection)
        .await
}
