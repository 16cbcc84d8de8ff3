use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    db::schema::saved_replies,
    define_id,
    error::{ApiError, ApiResult},
    messages::check_body_length,
    text::{parse_required_line, remove_nul},
};

const MAX_TITLE_LENGTH: usize = 40;

define_id!(SavedReplyId);

#[derive(Serialize, ToSchema, Queryable, Selectable, Insertable, AsChangeset)]
#[diesel(table_name = saved_replies)]
pub struct SavedReply {
    pub id: SavedReplyId,
    pub title: String,
    pub body: String,
}

#[derive(Deserialize, ToSchema)]
pub struct SavedReplyRequest {
    /// At most 40 characters.
    title: String,
    /// At most 1,600 characters.
    body: String,
}

impl SavedReplyRequest {
    pub fn to_saved_reply(&self, id: SavedReplyId) -> ApiResult<SavedReply> {
        let title = parse_required_line("title", &self.title, MAX_TITLE_LENGTH)?;
        let body = remove_nul(&self.body).trim().to_owned();
        check_body_length(&body)?;
        if body.is_empty() {
            return Err(ApiError::invalid_request("body is empty"));
        }
        Ok(SavedReply { id, title, body })
    }
}
