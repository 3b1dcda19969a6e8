//! The one error type of the API and its JSON shape.

mod groups;

use axum::Json;
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};
use sea_orm::DbErr;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::clients::database::is_transient_error;
use crate::config::MAX_BODY_BYTES;
use crate::domain::groups::GroupError;
use crate::domain::names::{InvalidName, NameRefusal};
use crate::domain::prayer::MAX_PRAYER_COUNT;
use crate::domain::validation::InvalidValue;
use crate::domain::walk::InvalidWalk;

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    InvalidRequest,
    InvalidValue,
    Unauthorized,
    AccountDeleted,
    InvalidCredentials,
    WrongPassword,
    EmailTaken,
    InvalidResetCode,
    NotFound,
    MethodNotAllowed,
    StaleUpdate,
    WalkDeleted,
    WalkInFuture,
    WalkTooFast,
    WalkTooLong,
    PrayerDeleted,
    PrayerLimitReached,
    OrganiserRequired,
    LastOrganiser,
    AreaEmpty,
    AreaTooLarge,
    DatesNarrowed,
    GroupFull,
    TooManyGroups,
    TooManyClaims,
    StreetNotFound,
    StreetClaimed,
    StreetCompleted,
    PayloadTooLarge,
    RateLimited,
    Unavailable,
    Internal,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct ErrorBody {
    pub code: ErrorCode,
    /// For developers. The app chooses its own text from `code`.
    pub message: String,
    /// The request field that caused the error.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub field: Option<String>,
    /// With `invalid_value`: why a name was refused.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub reason: Option<NameRefusal>,
    /// With `unauthorized`: the token's account neither exists nor was deleted, as after a restore.
    #[serde(default, skip_serializing_if = "std::ops::Not::not")]
    pub account_missing: bool,
}

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{message}")]
    InvalidRequest { status: StatusCode, message: String },
    #[error("{message}")]
    InvalidValue {
        field: Option<String>,
        message: String,
    },
    #[error("the Bearer token is missing, invalid or revoked")]
    Unauthorized,
    #[error("the Bearer token's account was deleted")]
    AccountDeleted,
    #[error("the Bearer token's account is unknown")]
    AccountMissing,
    #[error("email and password do not match an account")]
    InvalidCredentials,
    #[error("current_password does not match the account's password")]
    WrongPassword,
    #[error("email belongs to an existing account")]
    EmailTaken,
    #[error("code is incorrect, expired or already used")]
    InvalidResetCode,
    #[error("the resource does not exist")]
    NotFound,
    #[error("the resource does not support this HTTP method")]
    MethodNotAllowed,
    #[error("the stored walk has a later updated_at")]
    StaleUpdate,
    #[error("the walk was deleted")]
    WalkDeleted,
    #[error("the prayer was deleted")]
    PrayerDeleted,
    #[error("an account must have at most {MAX_PRAYER_COUNT} prayers")]
    PrayerLimitReached,
    #[error(transparent)]
    InvalidName(#[from] InvalidName),
    #[error(transparent)]
    InvalidWalk(#[from] InvalidWalk),
    #[error(transparent)]
    Group(#[from] GroupError),
    #[error("the request body must have at most {MAX_BODY_BYTES} bytes")]
    PayloadTooLarge,
    #[error("the rate limit was exceeded; retry after {retry_after_seconds} s")]
    RateLimited { retry_after_seconds: i64 },
    #[error("the service is temporarily unavailable")]
    Unavailable(#[source] anyhow::Error),
    #[error("internal server error")]
    Internal(#[from] anyhow::Error),
}

impl ApiError {
    pub fn invalid_value(field: &str, message: impl Into<String>) -> Self {
        Self::InvalidValue {
            field: Some(field.to_owned()),
            message: message.into(),
        }
    }

    fn status_and_code(&self) -> (StatusCode, ErrorCode) {
        const UNPROCESSABLE: StatusCode = StatusCode::UNPROCESSABLE_ENTITY;
        match self {
            Self::InvalidRequest { status, .. } => (*status, ErrorCode::InvalidRequest),
            Self::InvalidValue { .. }
            | Self::InvalidName(_)
            | Self::InvalidWalk(InvalidWalk::Malformed(_)) => {
                (UNPROCESSABLE, ErrorCode::InvalidValue)
            }
            Self::InvalidWalk(InvalidWalk::InFuture { .. }) => {
                (UNPROCESSABLE, ErrorCode::WalkInFuture)
            }
            Self::InvalidWalk(InvalidWalk::TooFast { .. }) => {
                (UNPROCESSABLE, ErrorCode::WalkTooFast)
            }
            Self::InvalidWalk(InvalidWalk::TooLong { .. }) => {
                (UNPROCESSABLE, ErrorCode::WalkTooLong)
            }
            Self::InvalidResetCode => (UNPROCESSABLE, ErrorCode::InvalidResetCode),
            Self::Unauthorized | Self::AccountMissing => {
                (StatusCode::UNAUTHORIZED, ErrorCode::Unauthorized)
            }
            Self::AccountDeleted => (StatusCode::UNAUTHORIZED, ErrorCode::AccountDeleted),
            Self::InvalidCredentials => (StatusCode::UNAUTHORIZED, ErrorCode::InvalidCredentials),
            Self::WrongPassword => (StatusCode::FORBIDDEN, ErrorCode::WrongPassword),
            Self::EmailTaken => (StatusCode::CONFLICT, ErrorCode::EmailTaken),
            Self::NotFound => (StatusCode::NOT_FOUND, ErrorCode::NotFound),
            Self::MethodNotAllowed => (StatusCode::METHOD_NOT_ALLOWED, ErrorCode::MethodNotAllowed),
            Self::StaleUpdate => (StatusCode::CONFLICT, ErrorCode::StaleUpdate),
            Self::WalkDeleted => (StatusCode::GONE, ErrorCode::WalkDeleted),
            Self::PrayerDeleted => (StatusCode::GONE, ErrorCode::PrayerDeleted),
            Self::PrayerLimitReached => (UNPROCESSABLE, ErrorCode::PrayerLimitReached),
            Self::Group(error) => groups::get_status_and_code(error),
            Self::PayloadTooLarge => (StatusCode::PAYLOAD_TOO_LARGE, ErrorCode::PayloadTooLarge),
            Self::RateLimited { .. } => (StatusCode::TOO_MANY_REQUESTS, ErrorCode::RateLimited),
            Self::Unavailable(_) => (StatusCode::SERVICE_UNAVAILABLE, ErrorCode::Unavailable),
            Self::Internal(_) => (StatusCode::INTERNAL_SERVER_ERROR, ErrorCode::Internal),
        }
    }

    fn field(&self) -> Option<&str> {
        match self {
            Self::InvalidValue { field, .. } => field.as_deref(),
            Self::InvalidName(error) => Some(error.value.field),
            Self::InvalidWalk(_) => Some("segments"),
            Self::Group(error) => groups::get_field(error),
            Self::WrongPassword => Some("current_password"),
            Self::EmailTaken => Some("email"),
            Self::InvalidResetCode => Some("code"),
            _ => None,
        }
    }
}

impl From<InvalidValue> for ApiError {
    fn from(error: InvalidValue) -> Self {
        Self::invalid_value(error.field, error.to_string())
    }
}

impl From<DbErr> for ApiError {
    fn from(error: DbErr) -> Self {
        if is_transient_error(&error) {
            Self::Unavailable(error.into())
        } else {
            Self::Internal(error.into())
        }
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let (status, code) = self.status_and_code();
        let body = ErrorBody {
            code,
            message: self.to_string(),
            field: self.field().map(str::to_owned),
            reason: match &self {
                Self::InvalidName(error) => Some(error.reason),
                _ => None,
            },
            account_missing: matches!(self, Self::AccountMissing),
        };
        let mut response = (status, Json(body)).into_response();
        match self {
            Self::RateLimited {
                retry_after_seconds,
            } => {
                response
                    .headers_mut()
                    .insert(header::RETRY_AFTER, retry_after_seconds.into());
            }
            // `Debug` would include PostgreSQL's detail field, which quotes row values.
            Self::Unavailable(cause) | Self::Internal(cause) => {
                tracing::error!("request failed: {cause}")
            }
            _ => {}
        }
        response
    }
}
