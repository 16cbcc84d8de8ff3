//! Waiting for a condition in a test.

use std::time::Duration;

/// Long enough for a loaded machine. Only a failing test waits for it.
pub const WAIT_TIMEOUT: Duration = Duration::from_secs(60);
const POLL_INTERVAL: Duration = Duration::from_millis(10);

/// Polls until `is_satisfied` returns true.
pub async fn wait_until(description: &str, mut is_satisfied: impl AsyncFnMut() -> bool) {
    let polling = async {
        while !is_satisfied().await {
            tokio::time::sleep(POLL_INTERVAL).await;
        }
    };
    let result = tokio::time::timeout(WAIT_TIMEOUT, polling).await;
    assert!(result.is_ok(), "timeout waiting until {description}");
}
