use chrono::{TimeDelta, Utc};
use hmac::{Hmac, KeyInit, Mac};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use sha2::Sha256;
use uuid::Uuid;

pub const SESSION_LIFETIME: TimeDelta = TimeDelta::days(730);

#[derive(Serialize, Deserialize)]
pub struct Claims {
    #[serde(rename = "sub")]
    pub user_id: Uuid,
    #[serde(rename = "sid")]
    pub session_id: Uuid,
    exp: i64,
}

/// Signs session tokens and computes keyed hashes with `JWT_SECRET`.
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
