use actix_web::{
    HttpResponse, delete, get, patch, post,
    web::{Json, Path, Query},
};

use super::{
    Contact, ContactChanges, ContactRequest, editing, import, labels,
    listing::{
        ContactFilter, ContactOrder, ContactSection, load_contact_ids, load_contact_page,
        load_contact_sections,
    },
    number_flags, queries, square,
};
use crate::{
    auth::Owner,
    db::ids::ContactId,
    error::ApiResult,
    http::{
        pagination::{Page, PageQuery},
        service_config::ServiceConfig,
    },
    phone::E164,
    state::AppState,
};

pub fn configure_routes(config: &mut ServiceConfig) {
    // The fixed paths under /contacts must precede /contacts/{id}.
    import::configure_routes(config);
    labels::configure_routes(config);
    number_flags::configure_routes(config);
    square::configure_routes(config);
    config
        .service(list_contacts)
        .service(list_contact_sections)
        .service(list_contact_ids)
        .service(list_saved_numbers)
        .service(create_contact)
        .service(get_contact)
        .service(update_contact)
        .service(delete_contact);
}

#[utoipa::path(
    params(ContactFilter, ContactOrder, PageQuery),
    responses((status = OK, body = Page<Contact>)),
)]
#[get("/contacts")]
async fn list_contacts(
    state: AppState,
    owner: Owner,
    filter: Query<ContactFilter>,
    order: Query<ContactOrder>,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<Contact>>> {
    let mut connection = state.get_connection().await?;
    let page = load_contact_page(&mut connection, owner.user_id, &filter, &order, &page).await?;
    Ok(Json(page))
}

/// Counts the matching contacts under each letter, in the order of `sort=name`.
#[utoipa::path(params(ContactFilter), responses((status = OK, body = Page<ContactSection>)))]
#[get("/contacts/sections")]
async fn list_contact_sections(
    state: AppState,
    owner: Owner,
    filter: Query<ContactFilter>,
) -> ApiResult<Json<Page<ContactSection>>> {
    let mut connection = state.get_connection().await?;
    let sections = load_contact_sections(&mut connection, owner.user_id, &filter).await?;
    Ok(Json(Page::from_all(sections)))
}

/// Lists the ID of every matching contact.
#[utoipa::path(params(ContactFilter), responses((status = OK, body = Page<ContactId>)))]
#[get("/contacts/ids")]
async fn list_contact_ids(
    state: AppState,
    owner: Owner,
    filter: Query<ContactFilter>,
) -> ApiResult<Json<Page<ContactId>>> {
    let mut connection = state.get_connection().await?;
    let contact_ids = load_contact_ids(&mut connection, owner.user_id, &filter).await?;
    Ok(Json(Page::from_all(contact_ids)))
}

/// Lists every saved number, so that a phone can mark duplicates without uploading its address book.
#[utoipa::path(responses((status = OK, body = Page<E164>)))]
#[get("/contacts/numbers")]
async fn list_saved_numbers(state: AppState, owner: Owner) -> ApiResult<Json<Page<E164>>> {
    let mut connection = state.get_connection().await?;
    let numbers = queries::load_saved_numbers(&mut connection, owner.user_id).await?;
    Ok(Json(Page::from_all(numbers)))
}

/// Fails with `number_already_saved` when another contact has one of the numbers.
#[utoipa::path(responses((status = OK, body = Contact)))]
#[post("/contacts")]
async fn create_contact(
    state: AppState,
    owner: Owner,
    request: Json<ContactRequest>,
) -> ApiResult<Json<Contact>> {
    let contact = editing::create_contact(&state, owner.user_id, request.0).await?;
    Ok(Json(contact))
}

#[utoipa::path(params(("id" = ContactId, Path)), responses((status = OK, body = Contact)))]
#[get("/contacts/{id}")]
async fn get_contact(
    state: AppState,
    owner: Owner,
    id: Path<ContactId>,
) -> ApiResult<Json<Contact>> {
    let mut connection = state.get_connection().await?;
    let contact = queries::get_contact(&mut connection, owner.user_id, *id).await?;
    Ok(Json(contact))
}

#[utoipa::path(params(("id" = ContactId, Path)), responses((status = OK, body = Contact)))]
#[patch("/contacts/{id}")]
async fn update_contact(
    state: AppState,
    owner: Owner,
    id: Path<ContactId>,
    changes: Json<ContactChanges>,
) -> ApiResult<Json<Contact>> {
    let contact = editing::update_contact(&state, owner.user_id, *id, changes.0).await?;
    Ok(Json(contact))
}

/// Calls, texts, blocks and opt-outs stay under the contact's numbers.
#[utoipa::path(params(("id" = ContactId, Path)), responses((status = NO_CONTENT)))]
#[delete("/contacts/{id}")]
async fn delete_contact(
    state: AppState,
    owner: Owner,
    id: Path<ContactId>,
) -> ApiResult<HttpResponse> {
    editing::delete_contact(&state, owner.user_id, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}
