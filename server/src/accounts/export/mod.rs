//! The owner's contacts, messages and calls as CSV files.

mod cells;
mod rows;

use actix_web::{HttpResponse, get, http::header::ContentDisposition, web::Path};
use bytes::Bytes;
use futures_util::{Stream, StreamExt, stream};
use jiff::tz::TimeZone;

use self::{
    cells::write_csv,
    rows::{ExportKind, FIRST_SORT_KEY, RowLoader},
};
use crate::{auth::Owner, businesses::find_business, error::ApiResult, state::AppState};

/// Without it, Excel reads UTF-8 as the system's code page.
const BYTE_ORDER_MARK: &str = "\u{feff}";

/// Streams a CSV file, oldest record first, with times in the business's zone.
#[utoipa::path(
    params(("kind" = inline(ExportKind), Path)),
    responses((status = OK, body = String, content_type = "text/csv")),
)]
#[get("/export/{kind}")]
pub async fn export_records(
    state: AppState,
    owner: Owner,
    kind: Path<ExportKind>,
) -> ApiResult<HttpResponse> {
    let business = find_business(&mut *state.get_connection().await?, owner.user_id).await?;
    let timezone = business.map_or(Ok(TimeZone::UTC), |business| {
        TimeZone::get(&business.timezone)
    });
    let loader = RowLoader {
        user_id: owner.user_id,
        timezone: timezone.map_err(anyhow::Error::new)?,
        last_sort_key: FIRST_SORT_KEY,
    };
    let header = [
        Ok(BYTE_ORDER_MARK.into()),
        write_csv([kind.get_column_names()]),
    ];
    Ok(HttpResponse::Ok()
        .content_type("text/csv; charset=utf-8")
        .insert_header(ContentDisposition::attachment(kind.get_file_name()))
        .streaming(stream::iter(header).chain(stream_batches(state, *kind, loader))))
}

/// Takes a connection per batch, so that a slow download holds none.
fn stream_batches(
    state: AppState,
    kind: ExportKind,
    loader: RowLoader,
) -> impl Stream<Item = ApiResult<Bytes>> {
    stream::try_unfold((state, loader), move |(state, mut loader)| async move {
        let rows = loader
            .load_next_batch(&mut *state.get_connection().await?, kind)
            .await?;
        if rows.is_empty() {
            return Ok(None);
        }
        Ok(Some((write_csv(rows)?, (state, loader))))
    })
}
