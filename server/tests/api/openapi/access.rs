use serde_json::json;
use uuid::Uuid;

use super::{
    operations::{Field, Operation, list_operations},
    samples::Samples,
};
use crate::{calls::fixtures::TestLine, support::ApiClient};

/// Two owners with the same customer, each on an instance of their own.
async fn spawn_two_owners() -> [(TestLine, Samples); 2] {
    let line = TestLine::spawn().await;
    let samples = Samples::create_for(&line).await;
    let second_app = line.app.spawn_second_instance().await;
    let other_line = TestLine::create_on(second_app).await;
    let other_samples = Samples::create_for(&other_line).await;
    [(line, samples), (other_line, other_samples)]
}

fn list_private_operations() -> impl Iterator<Item = Operation> {
    list_operations().into_iter().filter(Operation::is_private)
}

fn list_ids_outside_the_path(operation: &Operation) -> Vec<Field> {
    let mut fields = operation.list_fields();
    fields.retain(|field| field.type_name.ends_with("Id") && !field.pointer.starts_with("/path"));
    fields
}

/// Such an ID only narrows a selection of the owner's records, so an unknown one is no error.
fn is_filter(operation: &Operation, field: &Field) -> bool {
    field.pointer == "/query/labelId"
        || matches!(operation.path, "/calls/read" | "/campaigns/preview")
}

async fn assert_private_routes_refuse(client: &ApiClient, samples: &Samples) {
    for operation in list_private_operations() {
        let input = operation.build_valid_input(samples);

        let response = operation.send_request(client, &input).await;

        assert_eq!(response.status, 401, "{operation}");
    }
}

#[test]
fn only_the_expected_routes_are_public() {
    let public_routes: Vec<String> = list_operations()
        .iter()
        .filter(|operation| !operation.is_private())
        .map(Operation::to_string)
        .collect();

    assert_eq!(
        public_routes,
        [
            "POST /auth/code",
            "POST /auth/nonce",
            "POST /auth/platform",
            "POST /auth/verify",
            "POST /billing/webhook",
            "GET /config",
            "GET /greeting/default.wav",
            "GET /health",
            "GET /ready",
            "GET /square/callback",
        ]
    );
}

#[tokio::test]
async fn private_routes_refuse_a_missing_token() {
    let line = TestLine::spawn().await;
    let samples = Samples::create_for(&line).await;

    assert_private_routes_refuse(&line.app, &samples).await;
}

#[tokio::test]
async fn private_routes_refuse_a_revoked_token() {
    let line = TestLine::spawn().await;
    let samples = Samples::create_for(&line).await;

    line.owner
        .post("/auth/sign-out", json!({}))
        .await
        .expect_success();

    assert_private_routes_refuse(&line.owner, &samples).await;
}

#[tokio::test]
async fn path_with_an_id_is_found_only_by_its_owner() {
    let [(line, samples), (other_line, other_samples)] = spawn_two_owners().await;
    let is_path_id =
        |field: &Field| field.pointer.starts_with("/path") && field.schema["format"] == "uuid";

    for operation in list_private_operations() {
        if !operation.list_fields().iter().any(is_path_id) {
            continue;
        }
        let input = operation.build_valid_input(&samples);
        let other_input =
            operation.build_input_with(&other_samples, "/path", input["path"].clone());

        let other_response = operation
            .send_request(&other_line.owner, &other_input)
            .await;
        let response = operation.send_request(&line.owner, &input).await;

        assert_eq!(other_response.status, 404, "{operation}");
        assert_ne!(response.status, 404, "{operation}");
    }
}

#[tokio::test]
async fn id_in_a_body_or_query_is_found_only_by_its_owner() {
    let [(line, samples), (_other_line, other_samples)] = spawn_two_owners().await;

    for operation in list_private_operations() {
        for field in list_ids_outside_the_path(&operation) {
            if is_filter(&operation, &field) {
                continue;
            }
            let [foreign_input, own_input] = [&other_samples, &samples]
                .map(|source| source.get_record_id(&field))
                .map(|id| operation.build_input_with(&samples, &field.pointer, id));

            let foreign_response = operation.send_request(&line.owner, &foreign_input).await;
            let own_response = operation.send_request(&line.owner, &own_input).await;

            assert_eq!(
                foreign_response.status, 404,
                "{operation} {}",
                field.pointer
            );
            assert_ne!(own_response.status, 404, "{operation} {}", field.pointer);
        }
    }
}

#[tokio::test]
async fn filter_treats_the_id_of_another_owner_as_unknown() {
    let [(line, samples), (_other_line, other_samples)] = spawn_two_owners().await;

    for operation in list_private_operations() {
        for field in list_ids_outside_the_path(&operation) {
            if !is_filter(&operation, &field) {
                continue;
            }
            let [foreign_input, unknown_input] =
                [other_samples.get_record_id(&field), json!(Uuid::now_v7())]
                    .map(|id| operation.build_input_with(&samples, &field.pointer, id));

            let foreign_response = operation.send_request(&line.owner, &foreign_input).await;
            let unknown_response = operation.send_request(&line.owner, &unknown_input).await;

            assert_eq!(
                foreign_response.expect_success(),
                unknown_response.expect_success(),
                "{operation}"
            );
        }
    }
}
