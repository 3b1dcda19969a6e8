use axum::RequestPartsExt;
use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use axum_extra::TypedHeader;
use axum_extra::headers::Authorization;
use axum_extra::headers::authorization::Bearer;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::services::sessions;
use crate::state::AppState;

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
