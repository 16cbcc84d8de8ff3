//! Keyset pagination. A cursor is an opaque encoding of the last item's sort key.

use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use jiff::Timestamp;
use serde::{Deserialize, Serialize, de::DeserializeOwned};
use utoipa::{IntoParams, ToSchema};

use crate::error::{ApiError, ApiResult};

const DEFAULT_LIMIT: u32 = 50;
const MAX_LIMIT: u32 = 200;

#[derive(Default, Deserialize, IntoParams)]
pub struct PageQuery {
    /// Items per page: 50 by default, at most 200.
    pub limit: Option<u32>,
    /// `nextCursor` of the previous page.
    pub cursor: Option<String>,
}

impl PageQuery {
    pub fn get_page_size(&self) -> u32 {
        self.limit.unwrap_or(DEFAULT_LIMIT).clamp(1, MAX_LIMIT)
    }

    /// Returns the SQL LIMIT: one row more than the page holds, which shows whether more follow.
    pub fn get_row_limit(&self) -> i64 {
        i64::from(self.get_page_size()) + 1
    }

    pub fn decode_cursor<Key: DeserializeOwned>(&self) -> ApiResult<Option<Key>> {
        self.cursor.as_deref().map(decode_cursor).transpose()
    }

    /// Decodes the usual sort key, (time, ID).
    pub fn decode_time_cursor<Id: DeserializeOwned>(&self) -> ApiResult<Option<(Timestamp, Id)>> {
        let key: Option<(Timestamp, Id)> = self.decode_cursor()?;
        // PostgreSQL refuses the earliest timestamps that jiff accepts.
        Ok(key.map(|(time, id)| (time.max(Timestamp::UNIX_EPOCH), id)))
    }
}

pub fn encode_cursor(key: &impl Serialize) -> String {
    BASE64_URL_SAFE_NO_PAD.encode(serde_json::json!(key).to_string())
}

pub fn decode_cursor<Key: DeserializeOwned>(cursor: &str) -> ApiResult<Key> {
    BASE64_URL_SAFE_NO_PAD
        .decode(cursor)
        .ok()
        .and_then(|json| serde_json::from_slice(&json).ok())
        .ok_or_else(|| ApiError::invalid_request("cursor is not one that this route returned"))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}

impl<T> Page<T> {
    /// `rows` were loaded with `query.get_row_limit()`.
    pub fn from_rows<Key: Serialize>(
        mut rows: Vec<T>,
        query: &PageQuery,
        get_sort_key: impl Fn(&T) -> Key,
    ) -> Self {
        let page_size = query.get_page_size() as usize;
        let next_cursor =
            (rows.len() > page_size).then(|| encode_cursor(&get_sort_key(&rows[page_size - 1])));
        rows.truncate(page_size);
        Self {
            items: rows,
            next_cursor,
        }
    }

    /// For a list that is always returned whole.
    pub fn from_all(items: Vec<T>) -> Self {
        Self {
            items,
            next_cursor: None,
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const TWO_ITEMS: PageQuery = PageQuery {
        limit: Some(2),
        cursor: None,
    };

    #[test]
    fn cursor_names_the_last_item_of_a_page_with_more_rows() {
        let page = Page::from_rows(vec![1, 2, 3], &TWO_ITEMS, |row| *row);

        assert_eq!(page.items, [1, 2]);
        assert_eq!(decode_cursor::<i32>(&page.next_cursor.unwrap()).unwrap(), 2);
    }

    #[test]
    fn exactly_full_last_page_has_no_cursor() {
        assert_eq!(
            Page::from_rows(vec![1, 2], &TWO_ITEMS, |row| *row).next_cursor,
            None
        );
    }

    #[test]
    fn malformed_cursor_is_refused() {
        assert!(decode_cursor::<i32>("not a cursor").is_err());
    }
}
