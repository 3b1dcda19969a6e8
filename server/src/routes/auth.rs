use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::error::{ApiResult, ErrorBody};
use crate::extractors::{AuthenticatedUser, ClientAddress, Json};
use crate::schemas::account::{
    AuthResponse, LoginRequest, PasswordResetConfirmation, PasswordResetRequest, RegisterRequest,
};
use crate::services::{accounts, password_resets, sessions};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(register_user))
        .routes(routes!(log_in))
        .routes(routes!(log_out))
        .routes(routes!(request_password_reset))
        .routes(routes!(confirm_password_reset))
}

/// Create an account and sign in
#[utoipa::path(
    post, path = "/auth/register", tag = "auth", security(()),
    request_body = RegisterRequest,
    responses(
        (status = CREATED, body = AuthResponse, description = "A Private account with trimming on"),
        (status = CONFLICT, body = ErrorBody, description = "email_taken"),
    ),
)]
async fn register_user(
    State(state): State<AppState>,
    ClientAddress(address): ClientAddress,
    Json(request): Json<RegisterRequest>,
) -> ApiResult<(StatusCode, Json<AuthResponse>)> {
    let response = accounts::register_user(&state, address, request).await?;
    Ok((StatusCode::CREATED, Json(response)))
}

/// Sign in
#[utoipa::path(
    post, path = "/auth/login", tag = "auth", security(()),
    request_body = LoginRequest,
    responses(
        (status = OK, body = AuthResponse, description = "A new session"),
        (status = UNAUTHORIZED, body = ErrorBody, description = "invalid_credentials"),
    ),
)]
async fn log_in(
    State(state): State<AppState>,
    ClientAddress(address): ClientAddress,
    Json(request): Json<LoginRequest>,
) -> ApiResult<Json<AuthResponse>> {
    sessions::log_in(&state, address, request).await.map(Json)
}

/// Revoke the current session
#[utoipa::path(
    post, path = "/auth/logout", tag = "auth",
    responses((status = NO_CONTENT, description = "The token is revoked")),
)]
async fn log_out(State(state): State<AppState>, user: AuthenticatedUser) -> ApiResult<StatusCode> {
    sessions::revoke_session(&state, user.session_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Mail a password reset code
#[utoipa::path(
    post, path = "/auth/password-reset", tag = "auth", security(()),
    request_body = PasswordResetRequest,
    responses((status = NO_CONTENT, description = "The same whether or not the account exists")),
)]
async fn request_password_reset(
    State(state): State<AppState>,
    ClientAddress(address): ClientAddress,
    Json(request): Json<PasswordResetRequest>,
) -> ApiResult<StatusCode> {
    password_resets::request_password_reset(&state, address, &request.email).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Set a new password with a reset code
#[utoipa::path(
    post, path = "/auth/password-reset/confirm", tag = "auth", security(()),
    request_body = PasswordResetConfirmation,
    responses(
        (status = OK, body = AuthResponse, description = "A new session; all others are revoked"),
        (status = UNPROCESSABLE_ENTITY, body = ErrorBody, description = "invalid_reset_code or invalid_value"),
    ),
)]
async fn confirm_password_reset(
    State(state): State<AppState>,
    ClientAddress(address): ClientAddress,
    Json(confirmation): Json<PasswordResetConfirmation>,
) -> ApiResult<Json<AuthResponse>> {
    password_resets::confirm_password_reset(&state, address, confirmation)
        .await
        .map(Json)
}
