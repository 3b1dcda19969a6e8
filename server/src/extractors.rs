//! Request extractors whose rejections are [`ApiError`]s.

use std::error::Error;
use std::net::{IpAddr, SocketAddr};

use anyhow::Context;
use axum::RequestPartsExt;
use axum::extract::rejection::{JsonRejection, PathRejection, QueryRejection};
use axum::extract::{ConnectInfo, FromRequest, FromRequestParts};
use axum::http::request::Parts;
use axum::http::{HeaderMap, StatusCode};
use axum::response::{IntoResponse, Response};
use axum_extra::TypedHeader;
use axum_extra::headers::Authorization;
use axum_extra::headers::authorization::Bearer;
use serde::Serialize;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::services::sessions;
use crate::state::AppState;

#[derive(FromRequest)]
#[from_request(via(axum::Json), rejection(ApiError))]
pub struct Json<T>(pub T);

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Query), rejection(ApiError))]
pub struct Query<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Path), rejection(ApiError))]
pub struct Path<T>(pub T);

impl From<JsonRejection> for ApiError {
    fn from(rejection: JsonRejection) -> Self {
        let message = rejection.body_text();
        match rejection.status() {
            StatusCode::PAYLOAD_TOO_LARGE => Self::PayloadTooLarge,
            StatusCode::UNPROCESSABLE_ENTITY => Self::InvalidValue {
                field: find_invalid_field::<serde_json::Error>(&rejection),
                message,
            },
            status => Self::InvalidRequest { status, message },
        }
    }
}

impl From<QueryRejection> for ApiError {
    fn from(rejection: QueryRejection) -> Self {
        Self::InvalidValue {
            field: find_invalid_field::<serde::de::value::Error>(&rejection),
            message: rejection.body_text(),
        }
    }
}

impl From<PathRejection> for ApiError {
    fn from(rejection: PathRejection) -> Self {
        Self::InvalidValue {
            field: None,
            message: rejection.body_text(),
        }
    }
}

/// Returns the path of the field at which the deserializer with error type `E` failed.
fn find_invalid_field<E: Error + 'static>(rejection: &(dyn Error + 'static)) -> Option<String> {
    let path = std::iter::successors(Some(rejection), |&error| error.source())
        .find_map(|error| error.downcast_ref::<serde_path_to_error::Error<E>>())?
        .path();
    path.iter().next().is_some().then(|| path.to_string())
}

/// The caller, identified by a Bearer token whose session still exists.
#[derive(Clone, Copy, Debug)]
pub struct AuthenticatedUser {
    pub user_id: Uuid,
    pub session_id: Uuid,
}

impl FromRequestParts<AppState> for AuthenticatedUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let header: TypedHeader<Authorization<Bearer>> =
            parts.extract().await.map_err(|_| ApiError::Unauthorized)?;
        let session = sessions::authenticate_token(state, header.token()).await?;
        Ok(Self {
            user_id: session.user_id,
            session_id: session.id,
        })
    }
}

/// The caller's IP address: the peer's, or the one that the outermost trusted proxy saw.
pub struct ClientAddress(pub IpAddr);

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let peer: ConnectInfo<SocketAddr> = parts
            .extract()
            .await
            .context("the peer address is missing")?;
        let forwarded_address =
            find_forwarded_address(&parts.headers, state.config.trusted_proxy_count);
        Ok(Self(forwarded_address.unwrap_or(peer.ip())))
    }
}

/// Each proxy appends one entry, so entries before the last `proxy_count` may be forged.
fn find_forwarded_address(headers: &HeaderMap, proxy_count: usize) -> Option<IpAddr> {
    let entry = headers
        .get_all("x-forwarded-for")
        .iter()
        .flat_map(|value| value.as_bytes().split(|&byte| byte == b','))
        .nth_back(proxy_count.checked_sub(1)?)?;
    str::from_utf8(entry).ok()?.trim().parse().ok()
}
