use std::sync::Arc;

use argon2::Argon2;
use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher as _, PasswordVerifier};
use tokio::sync::Semaphore;
use unicode_normalization::UnicodeNormalization;

use crate::concurrency::run_blocking;

/// Each Argon2 computation occupies a thread and 19 MiB.
const MAX_CONCURRENT_HASHES: usize = 2;

#[derive(Clone)]
pub struct PasswordHasher {
    semaphore: Arc<Semaphore>,
}

impl Default for PasswordHasher {
    fn default() -> Self {
        Self {
            semaphore: Arc::new(Semaphore::new(MAX_CONCURRENT_HASHES)),
        }
    }
}

impl PasswordHasher {
    pub async fn hash_password(&self, password: &str) -> anyhow::Result<String> {
        let password = normalize_password(password);
        let hash = self
            .run_with_permit(move || Argon2::default().hash_password(&password))
            .await??;
        Ok(hash.to_string())
    }

    pub async fn verify_password(&self, password: &str, hash: &str) -> anyhow::Result<bool> {
        let password = normalize_password(password);
        let hash = PasswordHash::new(hash)?;
        self.run_with_permit(move || Argon2::default().verify_password(&password, &hash).is_ok())
            .await
    }

    async fn run_with_permit<T: Send + 'static>(
        &self,
        compute: impl FnOnce() -> T + Send + 'static,
    ) -> anyhow::Result<T> {
        // The task owns the permit because it keeps running when the request is cancelled.
        let permit = self.semaphore.clone().acquire_owned().await?;
        run_blocking(move || {
            let _permit = permit;
            compute()
        })
        .await
    }
}

/// Keyboards differ in whether an accent is a separate code point.
fn normalize_password(password: &str) -> Vec<u8> {
    password.nfc().collect::<String>().into_bytes()
}
