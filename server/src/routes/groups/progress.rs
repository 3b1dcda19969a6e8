use axum::extract::State;
use tower_http::compression::CompressionLayer;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::error::{ApiResult, ErrorBody};
use crate::extractors::{AuthenticatedUser, BaseUrl, Json, Path};
use crate::schemas::groups::{
    AreaPreview, AreaPreviewRequest, GroupGeometry, GroupProgress, GroupStreets, WalkContributions,
};
use crate::services::groups::access::MemberKey;
use crate::services::groups::{areas, contributions, responses};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_group_geometry))
        // The fastest level, which the other routes use, does not compress polylines.
        .layer(CompressionLayer::new())
        .routes(routes!(get_group_progress))
        .routes(routes!(list_group_streets))
        .routes(routes!(preview_group_area))
        .routes(routes!(list_walk_contributions))
}

/// Get the names and shapes of a group's streets
#[utoipa::path(
    get, path = "/groups/{id}/geometry", tag = "groups",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = GroupGeometry, description = "© OpenStreetMap contributors")),
)]
async fn get_group_geometry(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<GroupGeometry>> {
    let key = MemberKey::new(user.user_id, id);
    responses::get_geometry(&state, key).await.map(Json)
}

/// Get a group with the state of each street and section
#[utoipa::path(
    get, path = "/groups/{id}/progress", tag = "groups",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = GroupProgress)),
)]
async fn get_group_progress(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    BaseUrl(base_url): BaseUrl,
) -> ApiResult<Json<GroupProgress>> {
    let key = MemberKey::new(user.user_id, id);
    responses::get_progress(&state, key, &base_url)
        .await
        .map(Json)
}

/// List a group's streets with their progress
#[utoipa::path(
    get, path = "/groups/{id}/streets", tag = "groups",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = GroupStreets)),
)]
async fn list_group_streets(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<GroupStreets>> {
    let key = MemberKey::new(user.user_id, id);
    let streets = responses::list_streets(&state, key).await?;
    Ok(Json(GroupStreets { streets }))
}

/// Count the streets inside a boundary
#[utoipa::path(
    post, path = "/groups/area-preview", tag = "groups",
    request_body = AreaPreviewRequest,
    responses((status = OK, body = AreaPreview)),
)]
async fn preview_group_area(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(request): Json<AreaPreviewRequest>,
) -> ApiResult<Json<AreaPreview>> {
    areas::preview_area(&state, user.user_id, request)
        .await
        .map(Json)
}

/// List what a walk added to each of its groups
#[utoipa::path(
    get, path = "/walks/{local_id}/groups", tag = "groups",
    params(("local_id" = Uuid, Path)),
    responses(
        (status = OK, body = WalkContributions),
        (status = NOT_FOUND, body = ErrorBody, description = "not_found"),
        (status = GONE, body = ErrorBody, description = "walk_deleted"),
    ),
)]
async fn list_walk_contributions(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(local_id): Path<Uuid>,
) -> ApiResult<Json<WalkContributions>> {
    let groups = contributions::list_contributions(&state, user.user_id, local_id).await?;
    Ok(Json(WalkContributions { groups }))
}
