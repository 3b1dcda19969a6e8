use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::error::{ApiResult, ErrorBody};
use crate::extractors::{AuthenticatedUser, Json, Path};
use crate::schemas::streets::WalkStreets;
use crate::services::streets::walk_streets;
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_walk_streets))
}

/// List the streets that a walk's untrimmed route followed
#[utoipa::path(
    get, path = "/walks/{local_id}/streets", tag = "walks",
    params(("local_id" = Uuid, Path)),
    responses(
        (status = OK, body = WalkStreets, description = "© OpenStreetMap contributors"),
        (status = NOT_FOUND, body = ErrorBody, description = "not_found"),
        (status = GONE, body = ErrorBody, description = "walk_deleted"),
    ),
)]
async fn list_walk_streets(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(local_id): Path<Uuid>,
) -> ApiResult<Json<WalkStreets>> {
    let streets = walk_streets::list_walk_streets(&state, user.user_id, local_id).await?;
    Ok(Json(WalkStreets { streets }))
}
