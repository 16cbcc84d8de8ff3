//! A timeline pages in both directions, so that it can open at a search result.

use jiff::Timestamp;

use super::{
    models::{TimelineItem, TimelinePage},
    queries::{ItemRange, load_items},
};
use crate::{
    db::ids::{MessageId, ThreadId, UserId},
    error::{ApiError, ApiResult},
    http::pagination::{PageQuery, encode_cursor},
    messages::{build_message, get_message_row},
    state::AppState,
};

pub struct Timeline<'a> {
    pub state: &'a AppState,
    pub user_id: UserId,
    pub thread_ids: &'a [ThreadId],
}

impl Timeline<'_> {
    pub async fn load_page(
        &self,
        page: &PageQuery,
        anchor_id: Option<MessageId>,
    ) -> ApiResult<TimelinePage> {
        let page_size = page.get_page_size();
        let range = match (page.decode_cursor()?, anchor_id) {
            (Some(ItemRange::Before((time, _)) | ItemRange::After((time, _))), _)
                if time < Timestamp::UNIX_EPOCH =>
            {
                return Err(ApiError::invalid_request("cursor has a time before 1970"));
            }
            (Some(range), _) => range,
            (None, Some(anchor_id)) => return self.load_page_around(anchor_id, page_size).await,
            (None, None) => ItemRange::Newest,
        };
        let (items, has_more) = self.load_range(range, page_size).await?;
        Ok(match range {
            ItemRange::Newest => build_page(items, false, has_more),
            ItemRange::Before(_) => build_page(items, true, has_more),
            ItemRange::After(_) => build_page(items, has_more, true),
        })
    }

    async fn load_page_around(
        &self,
        anchor_id: MessageId,
        page_size: u32,
    ) -> ApiResult<TimelinePage> {
        let row = get_message_row(
            &mut *self.state.get_connection().await?,
            self.user_id,
            anchor_id,
        )
        .await?;
        if !self.thread_ids.contains(&row.thread_id) {
            return Err(ApiError::not_found("message"));
        }
        let anchor = TimelineItem::Message {
            message: build_message(self.state, row).await?.into(),
        };
        let (key, side_size) = (anchor.get_sort_key(), (page_size - 1) / 2);
        let (mut items, has_newer) = self.load_range(ItemRange::After(key), side_size).await?;
        items.push(anchor);
        let older_count = page_size - items.len() as u32;
        let (older_items, has_older) = self.load_range(ItemRange::Before(key), older_count).await?;
        items.extend(older_items);
        Ok(build_page(items, has_newer, has_older))
    }

    /// Returns up to `item_count` items, newest first, and whether `range` holds more.
    async fn load_range(
        &self,
        range: ItemRange,
        item_count: u32,
    ) -> ApiResult<(Vec<TimelineItem>, bool)> {
        let limit = i64::from(item_count) + 1;
        let mut items = load_items(self.state, self.user_id, self.thread_ids, range, limit).await?;
        let has_more = items.len() > item_count as usize;
        items.truncate(item_count as usize);
        if matches!(range, ItemRange::After(_)) {
            items.reverse();
        }
        Ok((items, has_more))
    }
}

fn build_page(items: Vec<TimelineItem>, has_newer: bool, has_older: bool) -> TimelinePage {
    let newer_range = items
        .first()
        .map(|item| ItemRange::After(item.get_sort_key()));
    let older_range = items
        .last()
        .map(|item| ItemRange::Before(item.get_sort_key()));
    TimelinePage {
        previous_cursor: newer_range
            .filter(|_| has_newer)
            .map(|range| encode_cursor(&range)),
        next_cursor: older_range
            .filter(|_| has_older)
            .map(|range| encode_cursor(&range)),
        items,
    }
}
