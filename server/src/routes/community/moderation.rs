use axum::extract::State;
use axum::http::StatusCode;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::extractors::{AuthenticatedUser, Json, Path};
use crate::schemas::community::{BlockedWalkers, ReportRequest};
use crate::services::community::{moderation, reports};
use crate::services::rate_limits::REPORT_BY_USER;
use crate::state::AppState;

/// Reports a route or a display name to the operator.
#[utoipa::path(
    post,
    path = "/community/reports",
    tag = "community",
    request_body = ReportRequest,
    responses((status = 204))
)]
pub async fn create_report(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(request): Json<ReportRequest>,
) -> ApiResult<StatusCode> {
    REPORT_BY_USER.count_request(&state, user.user_id).await?;
    reports::create_report(&state, user.user_id, request).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Returns the blocked walkers who are currently Public with name.
#[utoipa::path(
    get,
    path = "/community/blocks",
    tag = "community",
    responses((status = 200, body = BlockedWalkers))
)]
pub async fn list_blocked_walkers(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Json<BlockedWalkers>> {
    let walkers = moderation::list_blocked_walkers(&state.database, user.user_id).await?;
    Ok(Json(BlockedWalkers { walkers }))
}

/// Hides a walker's routes and leaderboard row from the caller, while that walker is named.
#[utoipa::path(
    put,
    path = "/community/blocks/{walker_handle}",
    tag = "community",
    params(("walker_handle" = Uuid, Path)),
    responses((status = 204))
)]
pub async fn block_walker(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(walker_handle): Path<Uuid>,
) -> ApiResult<StatusCode> {
    moderation::block_walker(&state, user.user_id, walker_handle).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Removes a block.
#[utoipa::path(
    delete,
    path = "/community/blocks/{walker_handle}",
    tag = "community",
    params(("walker_handle" = Uuid, Path)),
    responses((status = 204))
)]
pub async fn unblock_walker(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(walker_handle): Path<Uuid>,
) -> ApiResult<StatusCode> {
    moderation::unblock_walker(&state, user.user_id, walker_handle).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Hides one route from the caller.
#[utoipa::path(
    put,
    path = "/community/hidden-routes/{route_id}",
    tag = "community",
    params(("route_id" = Uuid, Path)),
    responses((status = 204))
)]
pub async fn hide_route(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(route_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    moderation::hide_route(&state, user.user_id, route_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
