//! The stored settings and their defaults.

use diesel::{
    deserialize::{self, FromSql, FromSqlRow},
    expression::AsExpression,
    pg::{Pg, PgValue},
    prelude::*,
    serialize::{self, Output, ToSql},
    sql_types::Jsonb,
};
use diesel_async::RunQueryDsl;
use jiff::Timestamp;

use super::models::Availability;
use crate::{
    db::{Connection, ids::UserId, schema::availability_settings},
    routing::{
        AutoReplyTexts, DoNotDisturb, OffHoursAction, OfficeHours, OfficeInterval, RoutingRules,
        ScreeningMode, TimeOfDay, get_line_status,
    },
    subscriptions::Line,
};

#[derive(Debug, AsExpression, FromSqlRow)]
#[diesel(sql_type = Jsonb)]
pub struct WeeklyIntervals(pub Vec<OfficeInterval>);

impl ToSql<Jsonb, Pg> for WeeklyIntervals {
    fn to_sql<'a>(&'a self, output: &mut Output<'a, '_, Pg>) -> serialize::Result {
        ToSql::<Jsonb, Pg>::to_sql(&serde_json::to_value(&self.0)?, &mut output.reborrow())
    }
}

impl FromSql<Jsonb, Pg> for WeeklyIntervals {
    fn from_sql(value: PgValue<'_>) -> deserialize::Result<Self> {
        let json = <serde_json::Value as FromSql<Jsonb, Pg>>::from_sql(value)?;
        Ok(Self(serde_json::from_value(json)?))
    }
}

/// A `None` reply is the default text.
#[derive(Queryable, Selectable, Insertable, AsChangeset)]
#[diesel(table_name = availability_settings, treat_none_as_null = true)]
pub struct Settings {
    pub office_hours_enabled: bool,
    pub weekly: WeeklyIntervals,
    pub off_hours_action: OffHoursAction,
    pub off_hours_reply: Option<String>,
    pub dnd_on: bool,
    pub dnd_until: Option<Timestamp>,
    pub dnd_reply: Option<String>,
    pub missed_call_reply_on: bool,
    pub missed_call_reply: Option<String>,
    pub screening: ScreeningMode,
    pub spam_block: bool,
}

impl Default for Settings {
    fn default() -> Self {
        let monday_to_friday = (1..=5).map(|day| OfficeInterval {
            day,
            start: TimeOfDay::from_hour(9),
            end: TimeOfDay::from_hour(17),
        });
        Self {
            office_hours_enabled: false,
            weekly: WeeklyIntervals(monday_to_friday.collect()),
            off_hours_action: OffHoursAction::Voicemail,
            off_hours_reply: None,
            dnd_on: false,
            dnd_until: None,
            dnd_reply: None,
            missed_call_reply_on: false,
            missed_call_reply: None,
            screening: ScreeningMode::Off,
            spam_block: true,
        }
    }
}

/// The apostrophes are ASCII, because a typographic one would take a text out of GSM-7.
pub fn build_default_replies(display_name: &str) -> AutoReplyTexts {
    let sign_text = |text: &str| format!("{text} - {display_name}");
    AutoReplyTexts {
        off_hours: sign_text("We're closed right now and will reply as soon as we open."),
        do_not_disturb: sign_text(
            "I can't answer right now. I'll get back to you as soon as I can.",
        ),
        missed_call: sign_text("Sorry I missed your call. Text me here and I'll get back to you."),
    }
}

impl Settings {
    pub fn into_rules(self, line: &Line) -> RoutingRules {
        let default_replies = build_default_replies(&line.display_name);
        RoutingRules {
            is_suspended: line.is_suspended(),
            blocks_spam: self.spam_block,
            do_not_disturb: match (self.dnd_on, self.dnd_until) {
                (false, _) => DoNotDisturb::Off,
                (true, None) => DoNotDisturb::Indefinite,
                (true, Some(ends_at)) => DoNotDisturb::Until(ends_at),
            },
            office_hours: self.office_hours_enabled.then(|| OfficeHours {
                intervals: self.weekly.0,
                timezone: line.timezone.clone(),
            }),
            off_hours_action: self.off_hours_action,
            screening: self.screening,
            replies_to_missed_calls: self.missed_call_reply_on,
            reply_texts: AutoReplyTexts {
                off_hours: self.off_hours_reply.unwrap_or(default_replies.off_hours),
                do_not_disturb: self.dnd_reply.unwrap_or(default_replies.do_not_disturb),
                missed_call: self
                    .missed_call_reply
                    .unwrap_or(default_replies.missed_call),
            },
        }
    }

    pub fn into_availability(self, line: &Line, now: Timestamp) -> Availability {
        let weekly = self.weekly.0.clone();
        let rules = self.into_rules(line);
        Availability {
            line_status: get_line_status(&rules, now),
            office_hours_enabled: rules.office_hours.is_some(),
            weekly,
            timezone: line.timezone.iana_name().unwrap_or("UTC").to_owned(),
            off_hours_action: rules.off_hours_action,
            off_hours_reply: rules.reply_texts.off_hours,
            dnd_on: rules.do_not_disturb.is_active(now),
            dnd_until: rules.do_not_disturb.get_pending_end(now),
            dnd_reply: rules.reply_texts.do_not_disturb,
            missed_call_reply_on: rules.replies_to_missed_calls,
            missed_call_reply: rules.reply_texts.missed_call,
            screening: rules.screening,
            spam_block: rules.blocks_spam,
        }
    }
}

pub async fn get_settings(mut connection: &Connection, user_id: UserId) -> QueryResult<Settings> {
    let settings = availability_settings::table
        .find(user_id)
        .select(Settings::as_select())
        .get_result(&mut connection)
        .await;
    Ok(settings.optional()?.unwrap_or_default())
}

/// Reads the settings and locks their row until the transaction ends.
pub async fn lock_settings(connection: &mut Connection, user_id: UserId) -> QueryResult<Settings> {
    diesel::insert_into(availability_settings::table)
        .values((
            availability_settings::user_id.eq(user_id),
            Settings::default(),
        ))
        .on_conflict_do_nothing()
        .execute(connection)
        .await?;
    availability_settings::table
        .find(user_id)
        .select(Settings::as_select())
        .for_update()
        .get_result(connection)
        .await
}

pub async fn store_settings(
    connection: &mut Connection,
    user_id: UserId,
    settings: &Settings,
) -> QueryResult<usize> {
    diesel::update(availability_settings::table.find(user_id))
        .set(settings)
        .execute(connection)
        .await
}
