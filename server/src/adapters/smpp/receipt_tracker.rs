//! Combines the receipts of a text's segments into one outcome.
//!
//! Each write commits before the read that follows it, so of two instances that store a text's last
//! receipts, at least one sees them all. The handler ignores a repeated outcome.

use std::{collections::BTreeSet, sync::Arc};

use diesel::{
    dsl::case_when,
    prelude::*,
    sql_types::{Bool, Nullable},
};
use diesel_async::RunQueryDsl;
use jiff::SignedDuration;
use tokio::sync::Notify;
use uuid::Uuid;

use super::receipt::SegmentReceipt;
use crate::{
    db::{Database, prepare_query, schema::smpp_outbound_segments as segments},
    providers::{
        carrier_events::CarrierEventHandler,
        clock::Clock,
        messaging::{DeliveryReceipt, ReceiptStatus},
    },
};

const SEGMENT_RETENTION: SignedDuration = SignedDuration::from_hours(7 * 24);
/// Short, so that a stray receipt is not applied to a later text with the same message ID.
const UNMATCHED_RECEIPT_RETENTION: SignedDuration = SignedDuration::from_mins(30);

pub struct ReceiptTracker {
    database: Database,
    clock: Arc<dyn Clock>,
    early_receipt: Notify,
}

impl ReceiptTracker {
    pub fn new(database: Database, clock: Arc<dyn Clock>) -> Self {
        Self {
            database,
            clock,
            early_receipt: Notify::new(),
        }
    }

    pub async fn track_text(
        &self,
        carrier_ref: Uuid,
        message_ids: &BTreeSet<String>,
    ) -> anyhow::Result<()> {
        let text_columns = (
            segments::carrier_ref.eq(carrier_ref),
            segments::created_at.eq(self.clock.now()),
        );
        let rows: Vec<_> = message_ids
            .iter()
            .map(|id| (segments::message_id.eq(id), text_columns))
            .collect();
        // A row that has a `carrier_ref` belongs to an earlier text whose ID the carrier has reused.
        let early_state = case_when::<_, _, Nullable<Bool>>(
            segments::carrier_ref.is_null(),
            segments::is_delivered,
        );
        let states: Vec<Option<bool>> = diesel::insert_into(segments::table)
            .values(rows)
            .on_conflict(segments::message_id)
            .do_update()
            .set((text_columns, segments::is_delivered.eq(early_state)))
            .returning(segments::is_delivered)
            .get_results(&mut self.database.get_connection().await?)
            .await?;
        if states.iter().any(Option::is_some) {
            self.early_receipt.notify_one();
        }
        Ok(())
    }

    /// Returns once `track_text` has found a receipt that arrived before it.
    pub async fn wait_for_early_receipt(&self) {
        self.early_receipt.notified().await;
    }

    pub async fn add_receipt(
        &self,
        receipt: SegmentReceipt,
        handler: &dyn CarrierEventHandler,
    ) -> anyhow::Result<()> {
        let state = segments::is_delivered.eq(receipt.is_delivered);
        let carrier_ref: Option<Uuid> = diesel::insert_into(segments::table)
            .values((
                segments::message_id.eq(receipt.message_id),
                segments::created_at.eq(self.clock.now()),
                state,
            ))
            .on_conflict(segments::message_id)
            .do_update()
            .set(state)
            .returning(segments::carrier_ref)
            .get_result(&mut self.database.get_connection().await?)
            .await?;
        match carrier_ref {
            Some(carrier_ref) => self.report_outcome(carrier_ref, handler).await,
            None => Ok(()),
        }
    }

    pub async fn report_all_outcomes(
        &self,
        handler: &dyn CarrierEventHandler,
    ) -> anyhow::Result<()> {
        let carrier_refs: Vec<Uuid> = prepare_query(
            "SELECT carrier_ref FROM smpp_outbound_segments
             WHERE carrier_ref IS NOT NULL
             GROUP BY carrier_ref
             HAVING bool_or(NOT is_delivered) OR count(is_delivered) = count(*)",
        )
        .with_row_type::<diesel::sql_types::Uuid>()
        .load(&mut self.database.get_connection().await?)
        .await?;
        for carrier_ref in carrier_refs {
            self.report_outcome(carrier_ref, handler).await?;
        }
        Ok(())
    }

    /// A text has failed once any segment has, and is delivered once every segment is.
    async fn report_outcome(
        &self,
        carrier_ref: Uuid,
        handler: &dyn CarrierEventHandler,
    ) -> anyhow::Result<()> {
        let text_segments = segments::table.filter(segments::carrier_ref.eq(carrier_ref));
        let states: Vec<Option<bool>> = text_segments
            .select(segments::is_delivered)
            .load(&mut self.database.get_connection().await?)
            .await?;
        let status = if states.contains(&Some(false)) {
            ReceiptStatus::Failed
        } else if states.is_empty() || states.contains(&None) {
            return Ok(());
        } else {
            ReceiptStatus::Delivered
        };
        let carrier_ref = carrier_ref.to_string();
        handler
            .handle_receipt(DeliveryReceipt {
                carrier_ref,
                status,
            })
            .await?;
        diesel::delete(text_segments)
            .execute(&mut self.database.get_connection().await?)
            .await?;
        Ok(())
    }

    pub async fn delete_expired_rows(&self) -> anyhow::Result<()> {
        let now = self.clock.now();
        let is_stray_receipt = segments::carrier_ref
            .is_null()
            .and(segments::created_at.lt(now - UNMATCHED_RECEIPT_RETENTION));
        diesel::delete(segments::table)
            .filter(is_stray_receipt.or(segments::created_at.lt(now - SEGMENT_RETENTION)))
            .execute(&mut self.database.get_connection().await?)
            .await?;
        Ok(())
    }
}
