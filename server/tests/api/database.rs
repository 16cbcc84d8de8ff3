use diesel::{dsl::sql, sql_types::Text};
use diesel_async::{RunQueryDsl, SimpleAsyncConnection};
use shopbell::error::{ApiError, ErrorCode};

use crate::support::TestApp;

#[tokio::test]
async fn query_that_the_database_terminates_is_a_temporary_failure() {
    let app = TestApp::spawn().await;
    let statement = "SELECT pg_terminate_backend(pg_backend_pid()), pg_sleep(10)";

    let result = app.get_connection().await.batch_execute(statement).await;

    let error = ApiError::from(result.unwrap_err());
    assert_eq!(error.code, ErrorCode::ServiceUnavailable);
}

#[tokio::test]
async fn pooled_connection_has_an_idle_transaction_timeout() {
    let app = TestApp::spawn().await;
    let setting = sql::<Text>("current_setting('idle_in_transaction_session_timeout')");

    let timeout: String = diesel::select(setting)
        .get_result(&mut app.get_connection().await)
        .await
        .unwrap();

    assert_eq!(timeout, "30s");
}
