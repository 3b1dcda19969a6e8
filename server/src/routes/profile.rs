use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::error::{ApiResult, ErrorBody};
use crate::extractors::{AuthenticatedUser, ClientAddress, Json};
use crate::schemas::account::{
    DataExport, DataExportStatus, PasswordChange, Profile, ProfileUpdate,
};
use crate::services::{accounts, exports, passwords, profiles, restore, sign_in_limits};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_profile, update_profile, delete_account))
        .routes(routes!(change_password))
        .routes(routes!(complete_resync))
        .routes(routes!(request_data_export, get_data_export))
}

/// Get the profile
#[utoipa::path(
    get, path = "/me", tag = "profile",
    responses((status = OK, body = Profile, description = "The caller's profile")),
)]
async fn get_profile(
    State(state): State<AppState>,
    ClientAddress(address): ClientAddress,
    user: AuthenticatedUser,
) -> ApiResult<Json<Profile>> {
    let profile = profiles::get_profile(&state, user.user_id).await?;
    // Every sync sends this request.
    sign_in_limits::remember_network(&state, &profile.email, address).await?;
    Ok(Json(profile))
}

/// Change the display name or privacy settings
#[utoipa::path(
    patch, path = "/me", tag = "profile",
    request_body = ProfileUpdate,
    responses((status = OK, body = Profile, description = "The updated profile")),
)]
async fn update_profile(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(update): Json<ProfileUpdate>,
) -> ApiResult<Json<Profile>> {
    profiles::update_profile(&state, user.user_id, update)
        .await
        .map(Json)
}

/// Delete the account and all of its data
#[utoipa::path(
    delete, path = "/me", tag = "profile",
    responses((status = NO_CONTENT, description = "Deleted; a confirmation mail follows")),
)]
async fn delete_account(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<StatusCode> {
    accounts::delete_account(&state, user.user_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Change the password
#[utoipa::path(
    post, path = "/me/password", tag = "profile",
    request_body = PasswordChange,
    responses(
        (status = NO_CONTENT, description = "Changed; all other sessions are revoked"),
        (status = FORBIDDEN, body = ErrorBody, description = "wrong_password"),
    ),
)]
async fn change_password(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(change): Json<PasswordChange>,
) -> ApiResult<StatusCode> {
    passwords::change_password(&state, user.user_id, user.session_id, change).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Start building a zip of the account's data
#[utoipa::path(
    post, path = "/me/export", tag = "profile",
    responses((status = ACCEPTED, body = DataExport, description = "The pending export")),
)]
async fn request_data_export(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<(StatusCode, Json<DataExport>)> {
    exports::request_data_export(&state, user.user_id).await?;
    let export = DataExport::without_download_url(DataExportStatus::Pending);
    Ok((StatusCode::ACCEPTED, Json(export)))
}

/// Get the state of the latest export
#[utoipa::path(
    get, path = "/me/export", tag = "profile",
    responses((status = OK, body = DataExport, description = "The status is none once it expires")),
)]
async fn get_data_export(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Json<DataExport>> {
    exports::get_data_export(&state, user.user_id)
        .await
        .map(Json)
}

/// Report that a phone has sent everything that a restored backup lacked
#[utoipa::path(
    post, path = "/me/resync-completion", tag = "profile",
    responses((status = NO_CONTENT, description = "The user's routes and name are no longer hidden")),
)]
async fn complete_resync(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<StatusCode> {
    restore::complete_resync(&state, user.user_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
