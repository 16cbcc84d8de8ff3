//! The one recipient query, which the preview and the send share.

use diesel::{
    prelude::*,
    sql_types::{Array, BigInt, Nullable, Text, Uuid},
};
use diesel_async::RunQueryDsl;
use serde::Serialize;
use utoipa::ToSchema;

use super::personalization::measure_longest_body;
use crate::{
    db::{
        Connection,
        ids::{ContactId, LabelId, UserId},
        prepare_query,
    },
    phone::E164,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, diesel::types::Enum)]
#[diesel(sql_type = Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum ExclusionReason {
    Blocked,
    OptedOut,
}

/// A contact that has at least one of a campaign's labels.
#[derive(Serialize, ToSchema, Queryable)]
#[serde(rename_all = "camelCase")]
pub struct AudienceMember {
    pub contact_id: ContactId,
    pub name: String,
    /// The contact's first number.
    pub remote_number: E164,
    /// How many of the labels the contact has. It gets one text all the same.
    pub label_count: i64,
    pub exclusion_reason: Option<ExclusionReason>,
}

/// Both lists are sorted by name.
pub struct Audience {
    pub recipients: Vec<AudienceMember>,
    pub excluded: Vec<AudienceMember>,
}

impl Audience {
    pub fn measure_longest_body(&self, template: &str) -> usize {
        measure_longest_body(
            template,
            self.recipients
                .iter()
                .map(|recipient| recipient.name.as_str()),
        )
    }
}

/// A number belongs to one contact, so the recipients' numbers are distinct.
pub async fn load_audience(
    connection: &mut Connection,
    user_id: UserId,
    label_ids: &[LabelId],
) -> QueryResult<Audience> {
    let members: Vec<AudienceMember> = prepare_query(
        "WITH members AS (
             SELECT contact_id, count(*) AS label_count FROM contact_labels
             WHERE label_id = ANY($label_ids) GROUP BY contact_id
         ), flags AS (
             SELECT blocked, opt_out_source IS NOT NULL AS opted_out,
                 (SELECT contact_id FROM contact_phones
                  WHERE user_id = $user_id AND e164 = remote_number)
             FROM number_flags WHERE user_id = $user_id
         )
         SELECT contact_id, name, e164, label_count,
             CASE
                 WHEN contact_id IN (SELECT contact_id FROM flags WHERE blocked) THEN 'blocked'
                 WHEN contact_id IN (SELECT contact_id FROM flags WHERE opted_out) THEN 'opted_out'
             END
         FROM members
         JOIN contact_phones USING (contact_id)
         JOIN contacts ON contacts.id = contact_id
         WHERE contacts.user_id = $user_id AND position = 0
         ORDER BY sort_name, contact_id",
    )
    .bind::<Array<Uuid>>("label_ids", label_ids)
    .bind::<Uuid>("user_id", user_id)
    .with_row_type::<(Uuid, Text, Text, BigInt, Nullable<Text>)>()
    .load(connection)
    .await?;
    let (recipients, excluded) = members
        .into_iter()
        .partition(|member| member.exclusion_reason.is_none());
    Ok(Audience {
        recipients,
        excluded,
    })
}
