use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::Timestamp;

use super::{SubscriptionTerms, milestones::list_milestone_times};
use crate::{
    db::{Connection, ids::UserId, schema::subscriptions},
    events::Event,
    transaction::Transaction,
};

pub async fn get_terms(
    connection: &mut Connection,
    user_id: UserId,
) -> QueryResult<SubscriptionTerms> {
    let terms = subscriptions::table
        .find(user_id)
        .select(SubscriptionTerms::as_select())
        .get_result(connection)
        .await;
    Ok(terms.optional()?.unwrap_or_default())
}

pub async fn store_terms(
    transaction: &mut Transaction,
    user_id: UserId,
    terms: SubscriptionTerms,
    now: Timestamp,
) -> QueryResult<()> {
    // With no milestone ahead, the release may still be outstanding.
    let next_milestone_at = list_milestone_times(&terms)
        .find(|time| *time >= now)
        .unwrap_or(now);
    let values = (
        terms,
        subscriptions::next_milestone_at.eq(next_milestone_at),
    );
    diesel::insert_into(subscriptions::table)
        .values((subscriptions::user_id.eq(user_id), values))
        .on_conflict(subscriptions::user_id)
        .do_update()
        .set(values)
        .execute(transaction)
        .await?;
    transaction.publish_event(user_id, Event::AccountChanged);
    Ok(())
}
