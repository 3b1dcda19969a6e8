//! Limits on concurrent work, so that one user's requests cannot delay another's.

use std::collections::HashMap;
use std::hash::Hash;
use std::sync::{Arc, Mutex};
use std::time::Duration;

use anyhow::Context;
use tokio::sync::{OwnedSemaphorePermit, Semaphore};
use tokio::time::timeout;
use uuid::Uuid;

const PERMIT_TIMEOUT: Duration = Duration::from_secs(10);

/// A separate semaphore for each key.
pub struct KeyedSemaphore<K> {
    permit_count: usize,
    semaphores: Mutex<HashMap<K, Arc<Semaphore>>>,
}

impl<K: Eq + Hash> KeyedSemaphore<K> {
    pub fn new(permit_count: usize) -> Self {
        Self {
            permit_count,
            semaphores: Mutex::default(),
        }
    }

    pub async fn acquire(&self, key: K) -> OwnedSemaphorePermit {
        acquire_permit(self.get_semaphore(key)).await
    }

    fn get_semaphore(&self, key: K) -> Arc<Semaphore> {
        let mut semaphores = self
            .semaphores
            .lock()
            .expect("no holder of the lock panics");
        // Each holder of a permit, and each waiter, has a reference.
        semaphores.retain(|_, semaphore| Arc::strong_count(semaphore) > 1);
        let create_semaphore = || Arc::new(Semaphore::new(self.permit_count));
        semaphores
            .entry(key)
            .or_insert_with(create_semaphore)
            .clone()
    }
}

/// Admits one writer for each user, and leaves half of the connection pool to readers.
pub struct WriteLimiter {
    user_permits: KeyedSemaphore<Uuid>,
    connection_permits: Arc<Semaphore>,
}

impl WriteLimiter {
    pub fn new(pool_size: u32) -> Self {
        Self {
            user_permits: KeyedSemaphore::new(1),
            connection_permits: Arc::new(Semaphore::new(pool_size as usize / 2)),
        }
    }

    /// Waits for the user's earlier writes however long they take, but only briefly for others'.
    pub async fn acquire(&self, user_id: Uuid) -> anyhow::Result<[OwnedSemaphorePermit; 2]> {
        let user_permit = self.user_permits.acquire(user_id).await;
        let connection_permit = timeout(
            PERMIT_TIMEOUT,
            acquire_permit(self.connection_permits.clone()),
        )
        .await
        .with_context(|| format!("no write permit was free within {PERMIT_TIMEOUT:?}"))?;
        Ok([user_permit, connection_permit])
    }
}

async fn acquire_permit(semaphore: Arc<Semaphore>) -> OwnedSemaphorePermit {
    let permit = semaphore.acquire_owned().await;
    permit.expect("the semaphore is never closed")
}

/// Runs `compute` off the threads that serve requests.
pub async fn run_blocking<T: Send + 'static>(
    compute: impl FnOnce() -> T + Send + 'static,
) -> anyhow::Result<T> {
    tokio::task::spawn_blocking(compute)
        .await
        .context("a blocking task failed")
}
