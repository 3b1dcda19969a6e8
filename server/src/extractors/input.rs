//! Wrappers of axum's body, query and path extractors.

use std::error::Error;

use axum::body::Bytes;
use axum::extract::rejection::{JsonRejection, PathRejection, QueryRejection};
use axum::extract::{FromRequest, FromRequestParts, Request};
use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use serde::de::DeserializeOwned;

use crate::error::ApiError;

#[derive(FromRequest)]
#[from_request(via(axum::Json), rejection(ApiError))]
pub struct Json<T>(pub T);

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

/// A body that is absent, empty or `null` has the default value, whatever its content type.
pub struct OptionalJson<T>(pub T);

impl<T: DeserializeOwned + Default, S: Send + Sync> FromRequest<S> for OptionalJson<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> Result<Self, ApiError> {
        let body = Bytes::from_request(request, state).await;
        let value = match body.map_err(JsonRejection::from)?.as_ref() {
            [] => None,
            bytes => axum::Json::<Option<T>>::from_bytes(bytes)?.0,
        };
        Ok(Self(value.unwrap_or_default()))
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
