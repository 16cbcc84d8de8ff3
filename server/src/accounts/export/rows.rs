use diesel::sql_types::{self, Array, BigInt, Nullable, Text, Timestamptz};
use diesel_async::RunQueryDsl;
use jiff::{Timestamp, tz::TimeZone};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::cells::format_text_cell;
use crate::{
    db::{Connection, ids::UserId, prepare_query},
    error::ApiResult,
    phone::RemoteAddress,
};

const BATCH_SIZE: i64 = 1000;
pub const FIRST_SORT_KEY: (Timestamp, Uuid) = (Timestamp::UNIX_EPOCH, Uuid::nil());

/// Each query selects the time, the ID, the phone numbers, and the remaining cells as text.
type RowType = (
    Timestamptz,
    sql_types::Uuid,
    Array<Text>,
    Array<Nullable<Text>>,
);
type Row = (Timestamp, Uuid, Vec<RemoteAddress>, Vec<Option<String>>);

const CONTACTS_SQL: &str = "
    SELECT created_at, id,
        ARRAY(SELECT e164 FROM contact_phones WHERE contact_id = contacts.id ORDER BY position),
        ARRAY[
            name, email, notes,
            (SELECT string_agg(labels.name, ', ' ORDER BY labels.name)
             FROM contact_labels JOIN labels ON labels.id = label_id
             WHERE contact_id = contacts.id),
            vip::text, muted::text, flags.blocked::text, flags.opted_out::text
        ]
    FROM contacts, LATERAL (
        SELECT coalesce(bool_or(blocked), false) AS blocked, count(opt_out_source) > 0 AS opted_out
        FROM contact_phones JOIN number_flags USING (user_id)
        WHERE contact_id = contacts.id AND remote_number = e164
    ) AS flags
    WHERE user_id = $user_id AND (created_at, id) > ($last_time, $last_id)
    ORDER BY created_at, id LIMIT $limit";

const MESSAGES_SQL: &str = "
    SELECT at, messages.id, ARRAY[remote_number],
        ARRAY[contacts.name, direction, status, body, (attachment_ids <> '{}')::text]
    FROM messages
    LEFT JOIN contact_phones ON contact_phones.user_id = messages.user_id AND e164 = remote_number
    LEFT JOIN contacts ON contacts.id = contact_id
    WHERE messages.user_id = $user_id AND (at, messages.id) > ($last_time, $last_id)
    ORDER BY at, messages.id LIMIT $limit";

const CALLS_SQL: &str = "
    SELECT calls.at, calls.id, ARRAY[calls.remote_number],
        ARRAY[contacts.name, direction, outcome, calls.routing_reason,
            coalesce(voicemails.duration_seconds, calls.duration_seconds) || ' s', transcript]
    FROM calls
    LEFT JOIN voicemails ON call_id = calls.id
    LEFT JOIN contact_phones ON contact_phones.user_id = calls.user_id AND e164 = calls.remote_number
    LEFT JOIN contacts ON contacts.id = contact_id
    WHERE calls.user_id = $user_id AND (calls.at, calls.id) > ($last_time, $last_id)
    ORDER BY calls.at, calls.id LIMIT $limit";

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ExportKind {
    Contacts,
    Messages,
    Calls,
}

impl ExportKind {
    pub fn get_file_name(self) -> &'static str {
        match self {
            Self::Contacts => "shopbell-contacts.csv",
            Self::Messages => "shopbell-messages.csv",
            Self::Calls => "shopbell-calls.csv",
        }
    }

    pub fn get_column_names(self) -> impl Iterator<Item = &'static str> {
        let names = match self {
            Self::Contacts => "Created,Phones,Name,E-mail,Notes,Labels,VIP,Muted,Blocked,Opted out",
            Self::Messages => "Time,Number,Contact,Direction,Status,Message,Has attachments",
            Self::Calls => {
                "Time,Number,Contact,Direction,Outcome,Rule,Duration,Voicemail transcript"
            }
        };
        names.split(',')
    }

    fn get_sql(self) -> &'static str {
        match self {
            Self::Contacts => CONTACTS_SQL,
            Self::Messages => MESSAGES_SQL,
            Self::Calls => CALLS_SQL,
        }
    }
}

pub struct RowLoader {
    pub user_id: UserId,
    pub timezone: TimeZone,
    pub last_sort_key: (Timestamp, Uuid),
}

impl RowLoader {
    /// Returns no rows after the last batch.
    pub async fn load_next_batch(
        &mut self,
        connection: &mut Connection,
        kind: ExportKind,
    ) -> ApiResult<Vec<Vec<String>>> {
        let rows: Vec<Row> = prepare_query(kind.get_sql())
            .bind::<sql_types::Uuid>("user_id", self.user_id)
            .bind::<Timestamptz>("last_time", self.last_sort_key.0)
            .bind::<sql_types::Uuid>("last_id", self.last_sort_key.1)
            .bind::<BigInt>("limit", BATCH_SIZE)
            .with_row_type::<RowType>()
            .load(connection)
            .await?;
        if let Some((time, id, ..)) = rows.last() {
            self.last_sort_key = (*time, *id);
        }
        Ok(rows.into_iter().map(|row| self.format_row(row)).collect())
    }

    fn format_row(&self, (time, _id, numbers, texts): Row) -> Vec<String> {
        let local_time = self
            .timezone
            .to_datetime(time)
            .strftime("%F %T")
            .to_string();
        let numbers: Vec<String> = numbers
            .iter()
            .map(RemoteAddress::format_for_display)
            .collect();
        let mut cells = vec![local_time, format_text_cell(&numbers.join(", "))];
        cells.extend(
            texts
                .into_iter()
                .map(|text| format_text_cell(&text.unwrap_or_default())),
        );
        cells
    }
}
