//! Bad input is accepted or gets a 4xx in the `{code, message}` form, never a 5xx.

use diesel_async::RunQueryDsl;
use rand::prelude::*;
use reqwest::{
    Method, RequestBuilder,
    header::CONTENT_TYPE,
    multipart::{Form, Part},
};
use serde_json::Value;
use shopbell::{
    db::schema::rate_limits,
    subscriptions::billing::{SIGNATURE_HEADER, TIMESTAMP_HEADER, build_webhook_message},
};
use shopbell_dev::flood::format_client_address;

use super::{
    bad_values::{list_bad_values, list_damaged_images, list_damaged_recordings},
    operations::{Operation, list_operations},
    samples::Samples,
};
use crate::{
    calls::fixtures::TestLine,
    support::{ApiResponse, TestApp},
};

const SEED: u64 = 1;

/// Sends requests past the rate limits, which would hide the validation behind them.
struct ResponseChecker {
    line: TestLine,
    request_count: u32,
    failures: Vec<String>,
}

impl ResponseChecker {
    async fn spawn() -> Self {
        let app = TestApp::spawn_with(|options| options.trusted_proxy_count = 1).await;
        Self {
            line: TestLine::create_on(app).await,
            request_count: 0,
            failures: Vec::new(),
        }
    }

    async fn check_response(
        &mut self,
        description: String,
        build_request: impl Fn(&TestLine) -> RequestBuilder,
    ) {
        let mut response = self.send_as_new_client(build_request(&self.line)).await;
        if response.status == 429 {
            let mut connection = self.line.app.get_connection().await;
            diesel::delete(rate_limits::table)
                .execute(&mut connection)
                .await
                .unwrap();
            response = self.send_as_new_client(build_request(&self.line)).await;
        }
        let (status, body) = (response.status, response.body);
        let has_error_form = body["code"].is_string() && body["message"].is_string();
        if status >= 500 || (status >= 400 && !has_error_form) {
            self.failures
                .push(format!("{status} for {description:.150}"));
        }
    }

    async fn send_as_new_client(&mut self, request: RequestBuilder) -> ApiResponse {
        self.request_count += 1;
        let address = format_client_address(self.request_count);
        ApiResponse::fetch_from(request.header("X-Forwarded-For", address)).await
    }

    fn assert_no_failures(self) {
        println!("{} requests", self.request_count);
        assert!(self.failures.is_empty(), "{:#?}", self.failures);
    }
}

/// Signs the billing webhook, so that its body is parsed.
fn build_signed_request(line: &TestLine, operation: &Operation, input: &Value) -> RequestBuilder {
    let request = operation.build_request(&line.owner, input);
    if operation.path != "/billing/webhook" {
        return request;
    }
    let timestamp = line.app.state.now().as_second().to_string();
    let message = build_webhook_message(&timestamp, input["body"].to_string().as_bytes());
    request.header(TIMESTAMP_HEADER, timestamp).header(
        SIGNATURE_HEADER,
        line.app.state.keys.billing.sign_message(message),
    )
}

#[tokio::test]
async fn bad_value_in_any_field_causes_no_server_error() {
    let mut checker = ResponseChecker::spawn().await;
    let samples = Samples::create_for(&checker.line).await;
    let mut rng = StdRng::seed_from_u64(SEED);

    for operation in list_operations() {
        for field in operation.list_fields() {
            let mut values = list_bad_values(&field, &samples, &mut rng);
            if field.pointer == "/body" {
                // The last request leaves the record valid for the next operation.
                values.push(samples.build_value(&field));
            }
            for value in values {
                let description = format!("{operation} with {} = {value}", field.pointer);
                let input = operation.build_input_with(&samples, &field.pointer, value);
                checker
                    .check_response(description, |line| {
                        build_signed_request(line, &operation, &input)
                    })
                    .await;
            }
        }
    }

    checker.assert_no_failures();
}

#[tokio::test]
async fn malformed_body_causes_no_server_error() {
    let mut checker = ResponseChecker::spawn().await;
    let samples = Samples::create_for(&checker.line).await;
    let bodies = [
        ("application/json", Vec::new()),
        ("application/json", b"{\"name\": \"\xff".to_vec()),
        ("application/json", b"{\"a\":".repeat(10_000)),
        ("application/json", vec![b' '; 270_000]),
        ("multipart/form-data", b"{}".to_vec()),
        ("multipart/form-data; boundary=x", b"--x\r\n\r\n".to_vec()),
    ];

    for operation in list_operations() {
        if operation.get_body_content_type().is_none() {
            continue;
        }
        let input = operation.build_valid_input(&samples);
        for (index, (content_type, body)) in bodies.iter().enumerate() {
            checker
                .check_response(format!("{operation} with body {index}"), |line| {
                    let request = operation.build_request_without_body(&line.owner, &input);
                    request
                        .header(CONTENT_TYPE, *content_type)
                        .body(body.clone())
                })
                .await;
        }
    }

    checker.assert_no_failures();
}

#[tokio::test]
async fn unsupported_method_gets_the_error_form() {
    let app = TestApp::spawn().await;

    for operation in list_operations() {
        let request = app.build_request(Method::TRACE, operation.path);

        ApiResponse::fetch_from(request)
            .await
            .assert_error(404, "not_found");
    }
}

#[tokio::test]
async fn damaged_file_causes_no_server_error() {
    let mut checker = ResponseChecker::spawn().await;
    let mut rng = StdRng::seed_from_u64(SEED);

    for (method, path, files) in [
        (Method::POST, "/attachments", list_damaged_images(&mut rng)),
        (
            Method::PUT,
            "/greeting/recording",
            list_damaged_recordings(&mut rng),
        ),
    ] {
        for file in files {
            checker
                .check_response(format!("{path} with {}", file.escape_ascii()), |line| {
                    let form = Form::new().part("file", Part::bytes(file.clone()));
                    line.owner
                        .build_request(method.clone(), path)
                        .multipart(form)
                })
                .await;
        }
    }

    checker.assert_no_failures();
}
