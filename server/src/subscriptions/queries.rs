use diesel::prelude::*;
use diesel_async::RunQueryDsl;

use super::SubscriptionTerms;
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
) -> QueryResult<()> {
    diesel::insert_into(subscriptions::table)
        .values((subscriptions::user_id.eq(user_id), terms))
        .on_conflict(subscriptions::user_id)
        .do_update()
        .set(terms)
        .execute(transaction)
        .await?;
    transaction.publish_event(user_id, Event::AccountChanged);
    Ok(())
}
