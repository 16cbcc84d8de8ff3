use diesel::{
    prelude::*,
    result::{DatabaseErrorKind, Error as DieselError},
};
use diesel_async::RunQueryDsl;

use super::models::{Label, LabelChanges, LabelRequest};
use crate::{
    auth::lock_user,
    db::{
        Connection,
        ids::{LabelId, UserId},
        schema::labels,
    },
    error::{ApiError, ApiResult, ErrorCode},
    events::Event,
    state::AppState,
    text::{normalize_identifier, parse_required_line},
};

const MAX_LABEL_COUNT: i64 = 50;
const MAX_NAME_LENGTH: usize = 30;

/// Returns the owner's labels, oldest first.
pub async fn load_labels(connection: &mut Connection, user_id: UserId) -> QueryResult<Vec<Label>> {
    labels::table
        .filter(labels::user_id.eq(user_id))
        .order(labels::id)
        .select(Label::as_select())
        .load(connection)
        .await
}

pub async fn create_label(
    state: &AppState,
    user_id: UserId,
    request: &LabelRequest,
) -> ApiResult<Label> {
    let label = Label {
        id: LabelId::generate_id(),
        name: parse_name(&request.name)?,
        color: parse_color(&request.color)?,
        contact_count: 0,
    };
    let mut transaction = state.begin_transaction().await?;
    lock_user(&mut transaction, user_id).await?;
    let label_count: i64 = labels::table
        .filter(labels::user_id.eq(user_id))
        .count()
        .get_result(&mut transaction)
        .await?;
    if label_count >= MAX_LABEL_COUNT {
        return Err(ApiError::new(
            ErrorCode::LabelLimitReached,
            format!("owner has {label_count} labels; the maximum is {MAX_LABEL_COUNT}"),
        ));
    }
    diesel::insert_into(labels::table)
        .values((
            labels::id.eq(label.id),
            labels::user_id.eq(user_id),
            labels::name.eq(&label.name),
            labels::lowercase_name.eq(build_lowercase_name(&label.name)),
            labels::color.eq(&label.color),
        ))
        .execute(&mut transaction)
        .await
        .map_err(convert_write_error)?;
    transaction.publish_event(user_id, Event::LabelsChanged);
    transaction.commit().await?;
    Ok(label)
}

pub async fn update_label(
    state: &AppState,
    user_id: UserId,
    label_id: LabelId,
    changes: &LabelChanges,
) -> ApiResult<Label> {
    let mut transaction = state.begin_transaction().await?;
    lock_user(&mut transaction, user_id).await?;
    let mut label = labels::table
        .find(label_id)
        .filter(labels::user_id.eq(user_id))
        .select(Label::as_select())
        .get_result(&mut transaction)
        .await?;
    if let Some(name) = &changes.name {
        label.name = parse_name(name)?;
    }
    if let Some(color) = &changes.color {
        label.color = parse_color(color)?;
    }
    diesel::update(labels::table.find(label_id))
        .set((
            labels::name.eq(&label.name),
            labels::lowercase_name.eq(build_lowercase_name(&label.name)),
            labels::color.eq(&label.color),
        ))
        .execute(&mut transaction)
        .await
        .map_err(convert_write_error)?;
    transaction.publish_event(user_id, Event::LabelsChanged);
    transaction.commit().await?;
    Ok(label)
}

pub async fn delete_label(state: &AppState, user_id: UserId, label_id: LabelId) -> ApiResult<()> {
    let mut transaction = state.begin_transaction().await?;
    lock_user(&mut transaction, user_id).await?;
    let deleted_count = diesel::delete(labels::table.find(label_id))
        .filter(labels::user_id.eq(user_id))
        .execute(&mut transaction)
        .await?;
    if deleted_count == 0 {
        return Err(ApiError::not_found("label"));
    }
    transaction.publish_event(user_id, Event::LabelsChanged);
    transaction.publish_event(user_id, Event::ContactsChanged);
    transaction.commit().await
}

fn parse_name(input: &str) -> ApiResult<String> {
    parse_required_line("name", input, MAX_NAME_LENGTH)
}

fn build_lowercase_name(name: &str) -> String {
    normalize_identifier(name).to_lowercase()
}

fn parse_color(input: &str) -> ApiResult<String> {
    let color = input.trim().to_ascii_uppercase();
    let is_valid = color.strip_prefix('#').is_some_and(|digits| {
        digits.len() == 6 && digits.bytes().all(|byte| byte.is_ascii_hexdigit())
    });
    if !is_valid {
        return Err(ApiError::invalid_request("color is not #RRGGBB"));
    }
    Ok(color)
}

fn convert_write_error(error: DieselError) -> ApiError {
    match error {
        DieselError::DatabaseError(DatabaseErrorKind::UniqueViolation, _) => ApiError::new(
            ErrorCode::LabelNameTaken,
            "another label has this name, ignoring case",
        ),
        _ => error.into(),
    }
}
