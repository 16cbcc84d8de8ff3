//! The parts of the OpenAPI document that no single route declares.

use utoipa::{
    OpenApi,
    openapi::{
        Content, Ref, ResponseBuilder,
        security::{Http, HttpAuthScheme, SecurityScheme},
    },
};
use utoipa_actix_web::AppExt;

use super::service_config::ServiceConfig;
use crate::{error::ApiError, events::Event, providers::push::PushData};

/// Every route needs a session token, unless it declares `security(())`.
#[derive(OpenApi)]
#[openapi(
    info(title = "Shopbell API", description = "The API of the Shopbell app."),
    components(schemas(ApiError, Event, PushData)),
    security(("session" = [])),
)]
struct BaseDocument;

pub fn build_document(configure_routes: fn(&mut ServiceConfig)) -> utoipa::openapi::OpenApi {
    let (_app, mut document) = actix_web::App::new()
        .into_utoipa_app()
        .openapi(BaseDocument::openapi())
        .configure(|config| configure_routes(&mut ServiceConfig::Document(config)))
        .split_for_parts();
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "session",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );

    let error_response = ResponseBuilder::new()
        .description("The request failed.")
        .content(
            "application/json",
            Content::new(Some(Ref::from_schema_name("ApiError"))),
        )
        .build();
    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.post,
            &mut path.put,
            &mut path.patch,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            operation.tags = None;
            operation
                .responses
                .responses
                .insert("default".into(), error_response.clone().into());
        }
    }
    document
}
