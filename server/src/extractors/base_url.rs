use std::convert::Infallible;

use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use axum_extra::headers::{HeaderMapExt, Host};

use crate::state::AppState;

/// The server's public address without a trailing slash: `PUBLIC_URL`, or else the address that
/// the caller used. The latter is safe because it is never stored, and only the caller sees it.
pub struct BaseUrl(pub String);

impl FromRequestParts<AppState> for BaseUrl {
    type Rejection = Infallible;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, Infallible> {
        if let Some(url) = &state.config.public_url {
            return Ok(Self(url.as_str().trim_end_matches('/').to_owned()));
        }
        let scheme = match parts.headers.get("x-forwarded-proto") {
            Some(value) if value.as_bytes().starts_with(b"https") => "https",
            _ => "http",
        };
        Ok(Self(match parts.headers.typed_get::<Host>() {
            Some(host) => format!("{scheme}://{host}"),
            None => format!("{scheme}://{}", state.config.listen_address),
        }))
    }
}
