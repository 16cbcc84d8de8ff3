//! The route to which the carrier posts messages and delivery reports.

use actix_web::{
    HttpRequest, HttpResponse,
    http::{
        StatusCode,
        header::{CONTENT_TYPE, WWW_AUTHENTICATE},
    },
    post,
    web::{self, Data, Payload},
};
use actix_web_httpauth::extractors::basic::BasicAuth;
use anyhow::anyhow;
use aws_lc_rs::constant_time::verify_slices_are_equal;
use secrecy::{ExposeSecret, SecretString};

use super::{
    envelope::Transaction,
    inbound::{InboundRequest, parse_request},
    mime::MimeBody,
};
use crate::{
    phone::Country,
    providers::{
        carrier_events::CarrierEventHandler,
        messaging::{DeliveryReceipt, InboundMessage},
    },
};

const MAX_REQUEST_SIZE: usize = 10 * 1024 * 1024;

pub struct RouteConfig {
    pub username: String,
    pub password: SecretString,
    pub default_country: Country,
}

impl RouteConfig {
    fn accepts_credentials(&self, credentials: &BasicAuth) -> bool {
        let password = credentials.password().unwrap_or_default().as_bytes();
        verify_slices_are_equal(password, self.password.expose_secret().as_bytes()).is_ok()
            && credentials.user_id() == self.username
    }
}

enum Fault {
    /// The request is invalid, so the carrier should not repeat it.
    Client,
    /// The request was not committed, so the carrier should repeat it.
    Server,
}

/// Reads the body only after authentication, and reports success only after the commit.
#[post("/carrier/mm7")]
pub async fn receive_request(
    config: Data<RouteConfig>,
    handler: Data<dyn CarrierEventHandler>,
    credentials: Option<BasicAuth>,
    http_request: HttpRequest,
    payload: Payload,
) -> actix_web::Result<HttpResponse> {
    if !credentials.is_some_and(|credentials| config.accepts_credentials(&credentials)) {
        let challenge = (WWW_AUTHENTICATE, r#"Basic realm="MM7""#);
        return Ok(HttpResponse::Unauthorized()
            .insert_header(challenge)
            .finish());
    }
    let Ok(content) = payload.to_bytes_limited(MAX_REQUEST_SIZE).await else {
        return Ok(reject_request(anyhow!(
            "body exceeds {MAX_REQUEST_SIZE} bytes"
        )));
    };
    let content_type = http_request
        .headers()
        .get(CONTENT_TYPE)
        .and_then(|value| value.to_str().ok());
    let body = MimeBody {
        content_type: content_type.unwrap_or_default().to_owned(),
        content: content?,
    };
    Ok(
        match web::block(move || parse_request(&body, config.default_country)).await? {
            Ok(request) => answer_request(request, handler.get_ref()).await,
            Err(error) => reject_request(error),
        },
    )
}

async fn answer_request(
    request: InboundRequest,
    handler: &dyn CarrierEventHandler,
) -> HttpResponse {
    let transaction = request.transaction;
    if let Err(error) = commit_events(request.messages, request.receipt, handler).await {
        tracing::error!("MM7 request was not committed: {error:#}");
        return build_fault_response(&transaction, Fault::Server);
    }
    let operation =
        transaction.build_operation(request.response_name, &build_status(1000, "Success"));
    build_response(StatusCode::OK, &transaction, &operation)
}

async fn commit_events(
    messages: Vec<InboundMessage>,
    receipt: Option<DeliveryReceipt>,
    handler: &dyn CarrierEventHandler,
) -> anyhow::Result<()> {
    for message in messages {
        handler.handle_message(message).await?;
    }
    match receipt {
        Some(receipt) => handler.handle_receipt(receipt).await,
        None => Ok(()),
    }
}

fn reject_request(error: anyhow::Error) -> HttpResponse {
    tracing::error!("MM7 request is invalid: {error:#}");
    build_fault_response(&Transaction::new(String::new()), Fault::Client)
}

fn build_fault_response(transaction: &Transaction, fault: Fault) -> HttpResponse {
    let (http_status, fault_code, status_code, status_text) = match fault {
        Fault::Client => (StatusCode::BAD_REQUEST, "Client", 4004, "Validation error"),
        Fault::Server => (
            StatusCode::INTERNAL_SERVER_ERROR,
            "Server",
            4006,
            "Service unavailable",
        ),
    };
    let detail =
        transaction.build_operation("VASPErrorRsp", &build_status(status_code, status_text));
    let fault_xml = format!(
        "<env:Fault><faultcode>env:{fault_code}</faultcode><faultstring>{status_text}</faultstring>\
         <detail>{detail}</detail></env:Fault>"
    );
    build_response(http_status, transaction, &fault_xml)
}

fn build_status(code: u16, text: &str) -> String {
    format!("<Status><StatusCode>{code}</StatusCode><StatusText>{text}</StatusText></Status>")
}

fn build_response(status: StatusCode, transaction: &Transaction, body_xml: &str) -> HttpResponse {
    HttpResponse::build(status)
        .content_type("text/xml; charset=utf-8")
        .body(transaction.build_envelope(body_xml))
}
