//! CPU-bound work off the async threads.

use std::sync::Arc;

use tokio::sync::Semaphore;

/// Runs a bounded number of tasks at once, which also bounds their memory.
pub struct BlockingPool(Arc<Semaphore>);

impl BlockingPool {
    pub fn new(concurrency: usize) -> Self {
        Self(Arc::new(Semaphore::new(concurrency)))
    }

    pub async fn run_task<T: Send + 'static>(
        &self,
        task: impl FnOnce() -> T + Send + 'static,
    ) -> anyhow::Result<T> {
        let permit = self.0.clone().acquire_owned().await?;
        let output = tokio::task::spawn_blocking(move || {
            let _permit = permit;
            task()
        });
        Ok(output.await?)
    }
}
