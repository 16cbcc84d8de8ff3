//! A receipt can arrive before the submit response that names its carrier reference.
//!
//! Each side commits its own half and then reads the other's, so at least one of them sees both.

use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::SignedDuration;
use serde::{Deserialize, Serialize};

use super::status::apply_receipt;
use crate::{
    db::{Connection, schema::unmatched_receipts},
    error::ApiResult,
    jobs::Job,
    providers::messaging::{DeliveryReceipt, ReceiptStatus},
    state::AppState,
    text::remove_nul,
};

/// Far longer than any submit can take.
const UNMATCHED_RECEIPT_RETENTION: SignedDuration = SignedDuration::from_hours(1);

pub async fn record_receipt(state: &AppState, receipt: &DeliveryReceipt) -> ApiResult<()> {
    let is_delivered = match receipt.status {
        // The submit response says the same.
        ReceiptStatus::Sent => return Ok(()),
        ReceiptStatus::Delivered => true,
        ReceiptStatus::Failed => false,
    };
    let carrier_ref = remove_nul(&receipt.carrier_ref);
    let mut connection = state.get_connection().await?;
    if apply_receipt(state, &mut connection, &carrier_ref, is_delivered).await? {
        return Ok(());
    }
    diesel::insert_into(unmatched_receipts::table)
        .values((
            unmatched_receipts::carrier_ref.eq(&carrier_ref),
            unmatched_receipts::is_delivered.eq(is_delivered),
            unmatched_receipts::received_at.eq(state.now()),
        ))
        .on_conflict_do_nothing()
        .execute(&mut connection)
        .await?;
    Ok(apply_unmatched_receipts(state, &mut connection, &carrier_ref).await?)
}

pub async fn apply_unmatched_receipts(
    state: &AppState,
    connection: &mut Connection,
    carrier_ref: &str,
) -> QueryResult<()> {
    let outcomes: Vec<bool> = unmatched_receipts::table
        .filter(unmatched_receipts::carrier_ref.eq(carrier_ref))
        .select(unmatched_receipts::is_delivered)
        .load(connection)
        .await?;
    for is_delivered in outcomes {
        apply_receipt(state, connection, carrier_ref, is_delivered).await?;
    }
    Ok(())
}

#[derive(Serialize, Deserialize)]
pub struct DeleteUnmatchedReceipts;

impl Job for DeleteUnmatchedReceipts {
    const KIND: &'static str = "delete_unmatched_receipts";

    async fn run(&self, state: &AppState) -> anyhow::Result<()> {
        diesel::delete(unmatched_receipts::table)
            .filter(unmatched_receipts::received_at.le(state.now() - UNMATCHED_RECEIPT_RETENTION))
            .execute(&mut state.get_connection().await?)
            .await?;
        Ok(())
    }
}
