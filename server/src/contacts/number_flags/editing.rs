use diesel::{
    dsl::exists,
    prelude::*,
    sql_types::{Array, Text, Uuid},
};
use diesel_async::RunQueryDsl;

use super::{OptOutSource, RemoteParty, get_remote_party, models::NumberFlagChanges};
use crate::{
    auth::lock_user,
    businesses::get_country,
    contacts::get_contact,
    db::{Connection, ids::UserId, schema::number_flags},
    error::{ApiError, ApiResult, ErrorCode},
    events::Event,
    phone::{NumberError, RemoteAddress},
    state::AppState,
    text::normalize_identifier,
    transaction::Transaction,
};

/// Accepts any address from which a call or text can arrive, so that each can be blocked.
pub async fn parse_remote_number(
    connection: &mut Connection,
    user_id: UserId,
    input: &str,
) -> ApiResult<RemoteAddress> {
    if normalize_identifier(input).is_empty() {
        return Err(NumberError::Invalid.into());
    }
    let country = get_country(connection, user_id).await?;
    Ok(RemoteAddress::from_carrier(input, country))
}

pub async fn update_number_flags(
    state: &AppState,
    user_id: UserId,
    changes: &NumberFlagChanges,
) -> ApiResult<RemoteParty> {
    let mut transaction = state.begin_transaction().await?;
    lock_user(&mut transaction, user_id).await?;
    let address = parse_remote_number(&mut transaction, user_id, &changes.remote_number).await?;
    let party = get_remote_party(&transaction, user_id, &address).await?;
    let contact_phones = match party.contact {
        Some(contact) => {
            get_contact(&mut transaction, user_id, contact.id)
                .await?
                .phones
        }
        None => Vec::new(),
    };
    let mut numbers = vec![address.as_str()];
    numbers.extend(contact_phones.iter().map(|phone| phone.as_str()));

    if let Some(is_blocked) = changes.blocked {
        set_blocked(&mut transaction, user_id, &numbers, is_blocked).await?;
    }
    if let Some(is_opted_out) = changes.opted_out {
        set_owner_opt_out(&mut transaction, user_id, &numbers, is_opted_out).await?;
    }
    if let Some(not_spam) = changes.not_spam {
        insert_missing_rows(&mut transaction, user_id, &[address.as_str()]).await?;
        diesel::update(number_flags::table.find((user_id, &address)))
            .set(number_flags::not_spam.eq(not_spam))
            .execute(&mut transaction)
            .await?;
    }
    let party = get_remote_party(&transaction, user_id, &address).await?;
    transaction.publish_event(user_id, Event::ContactsChanged);
    transaction.commit().await?;
    Ok(party)
}

pub async fn set_blocked(
    connection: &mut Connection,
    user_id: UserId,
    remote_numbers: &[&str],
    is_blocked: bool,
) -> QueryResult<()> {
    insert_missing_rows(connection, user_id, remote_numbers).await?;
    diesel::update(number_flags::table)
        .filter(number_flags::user_id.eq(user_id))
        .filter(number_flags::remote_number.eq_any(remote_numbers))
        .set(number_flags::blocked.eq(is_blocked))
        .execute(connection)
        .await?;
    Ok(())
}

/// Records or undoes the owner's opt-out. A customer's own opt-out is neither replaced nor undone.
pub async fn set_owner_opt_out(
    connection: &mut Connection,
    user_id: UserId,
    remote_numbers: &[&str],
    is_opted_out: bool,
) -> ApiResult<()> {
    let rows = number_flags::table
        .filter(number_flags::user_id.eq(user_id))
        .filter(number_flags::remote_number.eq_any(remote_numbers));
    let customer_rows = rows
        .clone()
        .filter(number_flags::opt_out_source.eq(OptOutSource::Customer));
    if !is_opted_out
        && diesel::select(exists(customer_rows))
            .get_result(connection)
            .await?
    {
        return Err(ApiError::new(
            ErrorCode::OptedOutByCustomer,
            "only the customer's opt-in keyword ends this opt-out",
        ));
    }
    insert_missing_rows(connection, user_id, remote_numbers).await?;
    diesel::update(rows)
        .filter(number_flags::opt_out_source.is_distinct_from(OptOutSource::Customer))
        .set(number_flags::opt_out_source.eq(is_opted_out.then_some(OptOutSource::Owner)))
        .execute(connection)
        .await?;
    Ok(())
}

/// Applies a customer's opt-out or opt-in keyword. Returns false when it changes nothing.
pub async fn set_customer_opt_out(
    transaction: &mut Transaction,
    user_id: UserId,
    remote_number: &RemoteAddress,
    is_opted_out: bool,
) -> QueryResult<bool> {
    let source = is_opted_out.then_some(OptOutSource::Customer);
    insert_missing_rows(transaction, user_id, &[remote_number.as_str()]).await?;
    let changed_count = diesel::update(number_flags::table.find((user_id, remote_number)))
        .filter(number_flags::opt_out_source.is_distinct_from(source))
        .set(number_flags::opt_out_source.eq(source))
        .execute(transaction)
        .await?;
    if changed_count > 0 {
        transaction.publish_event(user_id, Event::ContactsChanged);
    }
    Ok(changed_count > 0)
}

async fn insert_missing_rows(
    connection: &mut Connection,
    user_id: UserId,
    remote_numbers: &[&str],
) -> QueryResult<usize> {
    diesel::sql_query(
        "INSERT INTO number_flags (user_id, remote_number)
         SELECT $1, * FROM unnest($2)
         ON CONFLICT DO NOTHING",
    )
    .bind::<Uuid, _>(user_id)
    .bind::<Array<Text>, _>(remote_numbers)
    .execute(connection)
    .await
}
