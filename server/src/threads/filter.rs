use diesel::{pg::Pg, prelude::*, sql_types::Text};
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};

use crate::db::{
    ids::{LabelId, UserId},
    schema::{contact_labels, contact_phones, contacts},
};

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum InboxView {
    #[default]
    All,
    Unread,
    NeedsReply,
    Vip,
}

/// The filter chips of the Messages, Calls and Voicemail lists.
#[derive(Clone, Copy, Debug, Default, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct InboxFilter {
    #[serde(default)]
    #[param(inline)]
    pub filter: InboxView,
    /// Limits the list to contacts that have this label.
    pub label_id: Option<LabelId>,
}

impl InboxFilter {
    /// Returns a subquery of the numbers that pass the VIP and label conditions, if there are any.
    pub fn select_contact_numbers(
        &self,
        user_id: UserId,
    ) -> Option<contact_phones::BoxedQuery<'static, Pg, Text>> {
        let is_vip_view = self.filter == InboxView::Vip;
        if !is_vip_view && self.label_id.is_none() {
            return None;
        }
        let mut numbers = contact_phones::table
            .filter(contact_phones::user_id.eq(user_id))
            .select(contact_phones::e164)
            .into_boxed();
        if is_vip_view {
            let contact_ids = contacts::table
                .filter(contacts::user_id.eq(user_id))
                .filter(contacts::vip)
                .select(contacts::id);
            numbers = numbers.filter(contact_phones::contact_id.eq_any(contact_ids));
        }
        if let Some(label_id) = self.label_id {
            let contact_ids = contact_labels::table
                .filter(contact_labels::label_id.eq(label_id))
                .select(contact_labels::contact_id);
            numbers = numbers.filter(contact_phones::contact_id.eq_any(contact_ids));
        }
        Some(numbers)
    }
}
