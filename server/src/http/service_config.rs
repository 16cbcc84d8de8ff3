use actix_web::{dev::HttpServiceFactory, web};
use utoipa_actix_web::{OpenApiFactory, service_config};

/// Receives a feature's routes. Only the OpenAPI document needs their schemas, which would take
/// 5 MiB in each HTTP worker.
pub enum ServiceConfig<'a, 'b> {
    Server(&'a mut web::ServiceConfig),
    Document(&'a mut service_config::ServiceConfig<'b>),
}

impl ServiceConfig<'_, '_> {
    pub fn service(
        &mut self,
        handler: impl HttpServiceFactory + OpenApiFactory + 'static,
    ) -> &mut Self {
        match self {
            Self::Server(config) => _ = config.service(handler),
            Self::Document(config) => _ = config.service(handler),
        }
        self
    }
}
