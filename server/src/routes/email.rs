use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::error::{ApiResult, ErrorBody};
use crate::extractors::{AuthenticatedUser, Json};
use crate::schemas::account::{EmailChange, EmailConfirmation, Profile};
use crate::services::emails;
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(request_email_code))
        .routes(routes!(confirm_email))
        .routes(routes!(request_email_change, cancel_email_change))
}

/// Mail a confirmation code
///
/// The code goes to `pending_email`, or else to an unconfirmed `email`. That `email` then gets no
/// password reset code until it is confirmed.
#[utoipa::path(
    post, path = "/me/email-code", tag = "profile",
    responses((status = NO_CONTENT, description = "Also when no address needs confirmation")),
)]
async fn request_email_code(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<StatusCode> {
    emails::request_email_code(&state, user.user_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Confirm the address that received the code
#[utoipa::path(
    post, path = "/me/email-confirmation", tag = "profile",
    request_body = EmailConfirmation,
    responses(
        (status = OK, body = Profile, description = "Also when no address needs confirmation"),
        (status = CONFLICT, body = ErrorBody, description = "email_taken"),
        (status = UNPROCESSABLE_ENTITY, body = ErrorBody, description = "invalid_value"),
    ),
)]
async fn confirm_email(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(confirmation): Json<EmailConfirmation>,
) -> ApiResult<Json<Profile>> {
    emails::confirm_email(&state, user.user_id, &confirmation.code)
        .await
        .map(Json)
}

/// Mail a confirmation code to a new address
#[utoipa::path(
    post, path = "/me/email-change", tag = "profile",
    request_body = EmailChange,
    responses(
        (status = OK, body = Profile, description = "The profile, with pending_email"),
        (status = FORBIDDEN, body = ErrorBody, description = "wrong_password"),
        (status = CONFLICT, body = ErrorBody, description = "email_taken"),
    ),
)]
async fn request_email_change(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(change): Json<EmailChange>,
) -> ApiResult<Json<Profile>> {
    emails::request_email_change(&state, user.user_id, change)
        .await
        .map(Json)
}

/// Cancel a pending email change
#[utoipa::path(
    delete, path = "/me/email-change", tag = "profile",
    responses((status = OK, body = Profile, description = "The profile, without pending_email")),
)]
async fn cancel_email_change(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Json<Profile>> {
    emails::cancel_email_change(&state, user.user_id)
        .await
        .map(Json)
}
