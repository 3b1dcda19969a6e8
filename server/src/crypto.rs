//! Session tokens, keyed hashes and password hashes.

use std::sync::Arc;

use argon2::Argon2;
use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher as _, PasswordVerifier};
use chrono::{TimeDelta, Utc};
use hmac::{Hmac, KeyInit, Mac};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use sha2::Sha256;
use tokio::sync::Semaphore;
use unicode_normalization::UnicodeNormalization;
use uuid::Uuid;

pub const SESSION_LIFETIME: TimeDelta = TimeDelta::days(730);
/// Each Argon2 computation occupies a thread and 19 MiB.
const MAX_CONCURRENT_HASHES: usize = 2;

#[derive(Serialize, Deserialize)]
pub struct Claims {
    #[serde(rename = "sub")]
    pub user_id: Uuid,
    #[serde(rename = "sid")]
    pub session_id: Uuid,
    exp: i64,
}

pub struct Signer {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
    mac: Hmac<Sha256>,
}

impl Signer {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation: Validation::new(Algorithm::HS256),
            mac: Hmac::new_from_slice(secret.as_bytes())?,
        })
    }

    pub fn sign_token(&self, user_id: Uuid, session_id: Uuid) -> anyhow::Result<String> {
        // jsonwebtoken checks `exp` against the system clock, so the injected clock is not used.
        let claims = Claims {
            user_id,
            session_id,
            exp: (Utc::now() + SESSION_LIFETIME).timestamp(),
        };
        Ok(jsonwebtoken::encode(
            &Header::new(Algorithm::HS256),
            &claims,
            &self.encoding_key,
        )?)
    }

    /// Returns the claims of a valid `token`.
    pub fn verify_token(&self, token: &str) -> Option<Claims> {
        let token = jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &self.validation);
        Some(token.ok()?.claims)
    }

    /// Hashes a guessable `value` with the secret, so that a database dump does not reveal it.
    pub fn hash_value(&self, purpose: &str, value: &str) -> Vec<u8> {
        let mac = self.mac.clone().chain_update(format!("{purpose}:{value}"));
        mac.finalize().into_bytes().to_vec()
    }
}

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
            .run_blocking(move || Argon2::default().hash_password(&password))
            .await??;
        Ok(hash.to_string())
    }

    pub async fn verify_password(&self, password: &str, hash: &str) -> anyhow::Result<bool> {
        let password = normalize_password(password);
        let hash = PasswordHash::new(hash)?;
        self.run_blocking(move || Argon2::default().verify_password(&password, &hash).is_ok())
            .await
    }

    async fn run_blocking<T: Send + 'static>(
        &self,
        compute: impl FnOnce() -> T + Send + 'static,
    ) -> anyhow::Result<T> {
        // The task owns the permit because it keeps running when the request is cancelled.
        let permit = self.semaphore.clone().acquire_owned().await?;
        let task = tokio::task::spawn_blocking(move || {
            let _permit = permit;
            compute()
        });
        Ok(task.await?)
    }
}

/// Keyboards differ in whether an accent is a separate code point.
fn normalize_password(password: &str) -> Vec<u8> {
    password.nfc().collect::<String>().into_bytes()
}
