use diesel::prelude::*;
use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::EmailAddress;
use crate::db::{ids::UserId, schema::users};

#[derive(Serialize, ToSchema, Queryable, Selectable, Insertable)]
#[diesel(table_name = users)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: UserId,
    /// The identity that created the account, as `issuer|subject`.
    pub auth_id: String,
    pub email: EmailAddress,
    pub created_at: Timestamp,
}

#[derive(Deserialize, ToSchema)]
pub struct SignInCodeRequest {
    pub email: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VerifyCodeRequest {
    pub email: String,
    pub code: String,
    /// From `POST /auth/platform`: links that identity to this address's account.
    pub link_token: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SessionToken {
    pub user_id: UserId,
    pub token: String,
}
