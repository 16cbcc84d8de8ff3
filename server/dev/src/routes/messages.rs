//! The customer's side of texts, and the pushes that the owner's phones received.

use actix_web::{
    HttpResponse, get, post,
    web::{Data, Json, Path, Query, ServiceConfig},
};
use diesel::{dsl::array_length, prelude::*};
use diesel_async::RunQueryDsl;
use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use shopbell::{
    error::{ApiError, ApiResult},
    http::pagination::Page,
    phone::{Country, E164, RemoteAddress},
    providers::{
        carrier_events::CarrierEventHandler,
        messaging::{DeliveryReceipt, InboundMessage, ReceiptStatus},
        push::PushNotification,
    },
    state::AppState,
};
use uuid::Uuid;

use crate::{
    fakes::{Fakes, messaging::carrier_messages},
    seed::media::{HEATER_IMAGE, SINK_IMAGE, build_contact_card_part, build_image_part},
};

const MAX_PART_COUNT: usize = 10;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(create_inbound_message)
        .service(list_accepted_messages)
        .service(get_accepted_media)
        .service(create_receipt)
        .service(list_pushes);
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct InboundMessageRequest {
    from: String,
    to: E164,
    #[serde(default)]
    body: String,
    carrier_ref: Option<String>,
    #[serde(default)]
    image_count: usize,
    /// Attachments that are not images.
    #[serde(default)]
    file_count: usize,
}

#[post("/dev/messages")]
async fn create_inbound_message(
    handler: Data<dyn CarrierEventHandler>,
    Json(request): Json<InboundMessageRequest>,
) -> ApiResult<HttpResponse> {
    let images = [SINK_IMAGE, HEATER_IMAGE]
        .into_iter()
        .cycle()
        .take(request.image_count);
    let files = std::iter::repeat_with(build_contact_card_part).take(request.file_count);
    let message = InboundMessage {
        from: request.from,
        to: request.to,
        body: request.body,
        media: images
            .map(build_image_part)
            .chain(files)
            .take(MAX_PART_COUNT)
            .collect(),
        carrier_ref: request.carrier_ref,
    };
    build_acknowledgement(handler.handle_message(message).await)
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ReceiptRequest {
    carrier_ref: String,
    status: ReceiptStatus,
}

#[post("/dev/receipts")]
async fn create_receipt(
    handler: Data<dyn CarrierEventHandler>,
    Json(ReceiptRequest {
        carrier_ref,
        status,
    }): Json<ReceiptRequest>,
) -> ApiResult<HttpResponse> {
    build_acknowledgement(
        handler
            .handle_receipt(DeliveryReceipt {
                carrier_ref,
                status,
            })
            .await,
    )
}

fn build_acknowledgement(result: anyhow::Result<()>) -> ApiResult<HttpResponse> {
    result.map_err(|error| ApiError::service_unavailable("carrier event handler", error))?;
    Ok(HttpResponse::NoContent().finish())
}

#[derive(Deserialize)]
struct AcceptedMessageQuery {
    from: Option<String>,
    to: Option<String>,
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
struct AcceptedMessage {
    carrier_ref: Uuid,
    to: String,
    body: String,
    media_urls: Vec<String>,
    at: Timestamp,
}

/// Lists the texts that the carrier accepted, oldest first.
#[get("/dev/messages")]
async fn list_accepted_messages(
    state: AppState,
    parties: Query<AcceptedMessageQuery>,
) -> ApiResult<Json<Page<AcceptedMessage>>> {
    let mut query = carrier_messages::table
        .order(carrier_messages::carrier_ref)
        .into_boxed();
    if let Some(sender) = &parties.from {
        query = query
            .filter(carrier_messages::sender.eq(RemoteAddress::from_carrier(sender, Country::US)));
    }
    if let Some(recipient) = &parties.to {
        query = query.filter(
            carrier_messages::recipient.eq(RemoteAddress::from_carrier(recipient, Country::US)),
        );
    }
    let rows: Vec<(Uuid, String, String, Option<i32>, Timestamp)> = query
        .select((
            carrier_messages::carrier_ref,
            carrier_messages::recipient,
            carrier_messages::body,
            array_length(carrier_messages::media, 1),
            carrier_messages::at,
        ))
        .load(&mut state.get_connection().await?)
        .await?;
    let messages = rows
        .into_iter()
        .map(|(carrier_ref, to, body, media_count, at)| AcceptedMessage {
            media_urls: (0..media_count.unwrap_or(0))
                .map(|index| format!("/dev/messages/{carrier_ref}/media/{index}"))
                .collect(),
            carrier_ref,
            to,
            body,
            at,
        });
    Ok(Json(Page::from_all(messages.collect())))
}

#[get("/dev/messages/{carrierRef}/media/{index}")]
async fn get_accepted_media(state: AppState, path: Path<(Uuid, usize)>) -> ApiResult<HttpResponse> {
    let (carrier_ref, index) = *path;
    let media: Vec<Vec<u8>> = carrier_messages::table
        .filter(carrier_messages::carrier_ref.eq(carrier_ref))
        .select(carrier_messages::media)
        .get_result(&mut state.get_connection().await?)
        .await?;
    let content = media
        .into_iter()
        .nth(index)
        .ok_or_else(|| ApiError::not_found("media"))?;
    Ok(HttpResponse::Ok().content_type("image/jpeg").body(content))
}

#[derive(Deserialize)]
struct PushQuery {
    token: String,
}

#[get("/dev/pushes")]
async fn list_pushes(fakes: Data<Fakes>, query: Query<PushQuery>) -> Json<Page<PushNotification>> {
    Json(Page::from_all(fakes.push.list_pushes(&query.token)))
}
