use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::{State, WebSocketUpgrade};
use axum::http::StatusCode;
use axum::response::Response;
use chrono::TimeDelta;
use serde::Deserialize;
use utoipa::IntoParams;

use super::live_connection::LiveConnection;
use crate::error::{ApiError, ApiResult};
use crate::extractors::{AuthenticatedUser, Json, Query};
use crate::schemas::community::DeviceRegistration;
use crate::services::community::devices;
use crate::services::rate_limits::RateLimit;
use crate::state::AppState;

const CONNECTION_BY_USER: RateLimit = RateLimit::new("live_user", 600, TimeDelta::hours(1));
/// Also the read buffer size, whose default of 128 KiB would dominate the memory of a socket.
const MAX_MESSAGE_BYTES: usize = 1024;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct LiveParameters {
    /// The token of a registered device. Without it, the socket carries no notifications.
    device_token: Option<String>,
}

/// Registers a device, or switches its community notifications on or off.
#[utoipa::path(
    post,
    path = "/devices",
    tag = "community",
    request_body = DeviceRegistration,
    responses((status = 204))
)]
pub async fn register_device(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(registration): Json<DeviceRegistration>,
) -> ApiResult<StatusCode> {
    devices::register_device(&state, user.user_id, registration).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Opens a WebSocket that sends `LiveMessage` and receives `LiveClientMessage`.
///
/// It closes with code 4401 when the session is revoked, and after 60 s without a client message.
#[utoipa::path(
    get,
    path = "/community/live",
    tag = "community",
    params(LiveParameters),
    responses((status = 101))
)]
pub async fn open_live_updates(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Query(LiveParameters { device_token }): Query<LiveParameters>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let upgrade = upgrade.map_err(|rejection| ApiError::InvalidRequest {
        status: rejection.status(),
        message: rejection.body_text(),
    })?;
    if let Some(token) = &device_token {
        devices::check_device_token("device_token", token)?;
    }
    CONNECTION_BY_USER
        .count_request(&state, user.user_id)
        .await?;
    let subscription = state
        .live_updates
        .subscribe()
        .ok_or(ApiError::RateLimited {
            retry_after_seconds: 60,
        })?;
    Ok(upgrade
        .read_buffer_size(MAX_MESSAGE_BYTES)
        .max_frame_size(MAX_MESSAGE_BYTES)
        .max_message_size(MAX_MESSAGE_BYTES)
        .on_upgrade(move |socket| {
            LiveConnection::new(state, user, device_token, socket).run_until_closed(subscription)
        }))
}
