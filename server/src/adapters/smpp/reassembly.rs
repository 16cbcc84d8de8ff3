//! Joins the segments of long inbound texts. They are stored in PostgreSQL, because each is
//! acknowledged on its own and the next may reach another instance.
//!
//! Each insert commits before the read that follows it, so at least one instance sees the complete
//! text. If two do, both report it under the same `carrier_ref` and the handler stores it once.

use std::sync::Arc;

use anyhow::ensure;
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::{SignedDuration, Timestamp};
use uuid::Uuid;

use super::{
    delivery::{Segment, SegmentPosition},
    encoding::decode_text,
};
use crate::{
    db::{Database, schema::smpp_inbound_segments as segments},
    phone::E164,
    providers::{carrier_events::CarrierEventHandler, clock::Clock, messaging::InboundMessage},
};

/// After this long, a text is reported with the segments that have arrived.
const REASSEMBLY_TIMEOUT: SignedDuration = SignedDuration::from_mins(5);
const REPORTED_SEGMENT_RETENTION: SignedDuration = SignedDuration::from_hours(1);
const MISSING_SEGMENT_MARKER: char = '…';

#[derive(Queryable, Selectable, Insertable)]
#[diesel(table_name = segments)]
struct SegmentRow {
    id: Uuid,
    sender: String,
    recipient: E164,
    reference: i32,
    segment_count: i16,
    segment_number: i16,
    data_coding: i16,
    content: Vec<u8>,
    is_reported: bool,
    received_at: Timestamp,
}

impl SegmentRow {
    fn has_copy_in(&self, rows: &[Self]) -> bool {
        rows.iter()
            .any(|row| row.segment_number == self.segment_number && row.content == self.content)
    }
}

/// The rows with one sender, recipient, reference and count, ordered by segment number.
struct SegmentGroup {
    pending_rows: Vec<SegmentRow>,
    reported_rows: Vec<SegmentRow>,
}

pub struct Reassembler {
    database: Database,
    clock: Arc<dyn Clock>,
}

impl Reassembler {
    pub fn new(database: Database, clock: Arc<dyn Clock>) -> Self {
        Self { database, clock }
    }

    pub async fn add_segment(
        &self,
        segment: Segment,
        position: SegmentPosition,
        recipient: E164,
        handler: &dyn CarrierEventHandler,
    ) -> anyhow::Result<()> {
        let row = SegmentRow {
            id: Uuid::now_v7(),
            sender: segment.sender,
            recipient,
            reference: position.reference.into(),
            segment_count: position.count.into(),
            segment_number: position.number.into(),
            data_coding: segment.data_coding.into(),
            content: segment.content,
            is_reported: false,
            received_at: self.clock.now(),
        };
        if !self.insert_row(&row).await? {
            let group = self.load_group(&row).await?;
            // Other content under the same number means that a new text has reused the reference.
            if !row.has_copy_in(&group.pending_rows) {
                self.report_text(group, handler).await?;
                ensure!(
                    self.insert_row(&row).await?,
                    "segment number is still in use"
                );
            }
        }
        let group = self.load_group(&row).await?;
        if group.is_complete() {
            self.report_text(group, handler).await?;
        }
        Ok(())
    }

    pub async fn report_overdue_texts(
        &self,
        handler: &dyn CarrierEventHandler,
    ) -> anyhow::Result<()> {
        let overdue_rows: Vec<SegmentRow> = segments::table
            .filter(segments::is_reported.eq(false))
            .filter(segments::received_at.lt(self.clock.now() - REASSEMBLY_TIMEOUT))
            .distinct_on((
                segments::sender,
                segments::recipient,
                segments::reference,
                segments::segment_count,
            ))
            .select(SegmentRow::as_select())
            .load(&mut self.database.get_connection().await?)
            .await?;
        for row in overdue_rows {
            self.report_text(self.load_group(&row).await?, handler)
                .await?;
        }
        Ok(())
    }

    pub async fn delete_expired_rows(&self) -> anyhow::Result<()> {
        diesel::delete(segments::table)
            .filter(segments::is_reported)
            .filter(segments::received_at.lt(self.clock.now() - REPORTED_SEGMENT_RETENTION))
            .execute(&mut self.database.get_connection().await?)
            .await?;
        Ok(())
    }

    /// Returns false when the group already has a pending row with this segment number.
    async fn insert_row(&self, row: &SegmentRow) -> anyhow::Result<bool> {
        let row_count = diesel::insert_into(segments::table)
            .values(row)
            .on_conflict_do_nothing()
            .execute(&mut self.database.get_connection().await?)
            .await?;
        Ok(row_count == 1)
    }

    async fn load_group(&self, member: &SegmentRow) -> anyhow::Result<SegmentGroup> {
        let rows: Vec<SegmentRow> = segments::table
            .filter(segments::sender.eq(&member.sender))
            .filter(segments::recipient.eq(&member.recipient))
            .filter(segments::reference.eq(member.reference))
            .filter(segments::segment_count.eq(member.segment_count))
            .order(segments::segment_number)
            .select(SegmentRow::as_select())
            .load(&mut self.database.get_connection().await?)
            .await?;
        let (reported_rows, pending_rows) = rows.into_iter().partition(|row| row.is_reported);
        Ok(SegmentGroup {
            pending_rows,
            reported_rows,
        })
    }

    async fn report_text(
        &self,
        group: SegmentGroup,
        handler: &dyn CarrierEventHandler,
    ) -> anyhow::Result<()> {
        let rows = &group.pending_rows;
        // A segment that joins during a partial report changes `carrier_ref`, so it is not lost.
        let Some(newest_row) = rows.iter().max_by_key(|row| row.id) else {
            return Ok(());
        };
        if !group.is_redelivery() {
            let message = InboundMessage {
                from: newest_row.sender.clone(),
                to: newest_row.recipient.clone(),
                body: join_segments(rows, newest_row.segment_count),
                media: Vec::new(),
                carrier_ref: Some(newest_row.id.to_string()),
            };
            handler.handle_message(message).await?;
        }
        let row_ids: Vec<Uuid> = rows.iter().map(|row| row.id).collect();
        diesel::update(segments::table)
            .filter(segments::id.eq_any(row_ids))
            .set(segments::is_reported.eq(true))
            .execute(&mut self.database.get_connection().await?)
            .await?;
        Ok(())
    }
}

impl SegmentGroup {
    fn is_complete(&self) -> bool {
        let rows = &self.pending_rows;
        rows.last()
            .is_some_and(|row| row.segment_count as usize == rows.len())
    }

    /// True when the pending rows only repeat a part of a reported text, as happens when an
    /// acknowledgement is lost. A complete repetition is a text that the customer sent again.
    fn is_redelivery(&self) -> bool {
        !self.is_complete()
            && self
                .pending_rows
                .iter()
                .all(|row| row.has_copy_in(&self.reported_rows))
    }
}

/// Decodes adjacent segments together, because a sender may split a surrogate pair between them.
fn join_segments(rows: &[SegmentRow], segment_count: i16) -> String {
    let mut text = String::new();
    let mut next_number = 1;
    let runs = rows.chunk_by(|previous, row| {
        row.segment_number == previous.segment_number + 1 && row.data_coding == previous.data_coding
    });
    for run in runs {
        if run[0].segment_number != next_number {
            text.push(MISSING_SEGMENT_MARKER);
        }
        let content: Vec<u8> = run.iter().flat_map(|row| &row.content).copied().collect();
        text += &decode_text(run[0].data_coding as u8, &content);
        next_number = run[run.len() - 1].segment_number + 1;
    }
    if next_number <= segment_count {
        text.push(MISSING_SEGMENT_MARKER);
    }
    text
}
