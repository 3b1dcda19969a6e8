use axum::extract::State;
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::domain::community::calendar::{PUBLIC_DAYS, get_window_start};
use crate::error::{ApiError, ApiResult};
use crate::extractors::{AuthenticatedUser, Json, Path, Query};
use crate::schemas::community::{CommunityRoutes, PublicRoute, TownCoverage, TrimmedRoute};
use crate::services::community::map::{self, MapRequest};
use crate::services::community::{public_route, towns, trimmed_route};
use crate::state::AppState;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct RouteParameters {
    /// `west,south,east,north` in degrees. West greater than east crosses the antimeridian.
    bbox: String,
    #[param(minimum = 1, maximum = 90, default = 90)]
    days: Option<u32>,
}

/// Returns the public routes and the covered area within a viewport.
#[utoipa::path(
    get,
    path = "/community/routes",
    tag = "community",
    params(RouteParameters),
    responses((status = 200, body = CommunityRoutes))
)]
pub async fn get_community_routes(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Query(parameters): Query<RouteParameters>,
) -> ApiResult<Json<CommunityRoutes>> {
    let days = parameters.days.unwrap_or(PUBLIC_DAYS);
    if !(1..=PUBLIC_DAYS).contains(&days) {
        let message = format!("days must be between 1 and {PUBLIC_DAYS}, got {days}");
        return Err(ApiError::invalid_value("days", message));
    }
    let request = MapRequest {
        viewer_id: user.user_id,
        viewport: parameters.bbox.parse()?,
        window_start: get_window_start(state.now(), days),
    };
    Ok(Json(
        map::get_community_routes(&state.database, &request).await?,
    ))
}

/// Returns the part of the caller's walk that other users see, or the reason why they see none.
#[utoipa::path(
    get,
    path = "/walks/{local_id}/public-route",
    tag = "community",
    params(("local_id" = Uuid, Path)),
    responses((status = 200, body = PublicRoute))
)]
pub async fn get_public_route(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(local_id): Path<Uuid>,
) -> ApiResult<Json<PublicRoute>> {
    Ok(Json(
        public_route::get_public_route(&state, user.user_id, local_id).await?,
    ))
}

/// Returns the caller's walk without its privacy zones, whatever its sharing and the profile say.
#[utoipa::path(
    get,
    path = "/walks/{local_id}/trimmed-route",
    tag = "community",
    params(("local_id" = Uuid, Path)),
    responses((status = 200, body = TrimmedRoute))
)]
pub async fn get_trimmed_route(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(local_id): Path<Uuid>,
) -> ApiResult<Json<TrimmedRoute>> {
    trimmed_route::get_trimmed_route(&state, user.user_id, local_id)
        .await
        .map(Json)
}

/// Returns every town, and whether a public route of the last 90 days covers it.
#[utoipa::path(
    get,
    path = "/community/towns",
    tag = "community",
    responses((status = 200, body = TownCoverage))
)]
pub async fn get_town_coverage(
    State(state): State<AppState>,
    _user: AuthenticatedUser,
) -> ApiResult<Json<TownCoverage>> {
    let towns = towns::list_towns(&state.database, state.now()).await?;
    Ok(Json(TownCoverage { towns }))
}
