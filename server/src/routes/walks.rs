use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::cursor::CursorQuery;
use crate::error::{ApiResult, ErrorBody};
use crate::extractors::{AuthenticatedUser, Json, Path, Query};
use crate::schemas::walk::{Walk, WalkChanges, WalkUpload};
use crate::services::walks::TrackInclusion;
use crate::services::{walk_changes, walk_deletion, walk_uploads, walks};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(upsert_walk, get_walk, delete_walk))
        .routes(routes!(list_walk_changes))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct TrackQuery {
    /// False leaves `segments` out of the response.
    #[param(nullable = false)]
    include_track: Option<bool>,
}

impl From<TrackQuery> for TrackInclusion {
    fn from(query: TrackQuery) -> Self {
        match query.include_track {
            Some(false) => Self::Omit,
            Some(true) | None => Self::Include,
        }
    }
}

/// Upload or edit a walk
#[utoipa::path(
    put, path = "/walks/{local_id}", tag = "walks",
    params(("local_id" = Uuid, Path), TrackQuery),
    request_body = WalkUpload,
    responses(
        (status = OK, body = Walk, description = "The stored walk with its score"),
        (status = CONFLICT, body = ErrorBody, description = "stale_update"),
        (status = GONE, body = ErrorBody, description = "walk_deleted"),
        (
            status = UNPROCESSABLE_ENTITY, body = ErrorBody,
            description = "invalid_value, walk_in_future, walk_too_fast or walk_too_long",
        ),
    ),
)]
async fn upsert_walk(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(local_id): Path<Uuid>,
    Query(track_query): Query<TrackQuery>,
    Json(upload): Json<WalkUpload>,
) -> ApiResult<Json<Walk>> {
    walk_uploads::upsert_walk(&state, user.user_id, local_id, upload, track_query.into())
        .await
        .map(Json)
}

/// Get a walk
#[utoipa::path(
    get, path = "/walks/{local_id}", tag = "walks",
    params(("local_id" = Uuid, Path), TrackQuery),
    responses(
        (status = OK, body = Walk, description = "The stored walk"),
        (status = NOT_FOUND, body = ErrorBody, description = "not_found"),
        (status = GONE, body = ErrorBody, description = "walk_deleted"),
    ),
)]
async fn get_walk(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(local_id): Path<Uuid>,
    Query(track_query): Query<TrackQuery>,
) -> ApiResult<Json<Walk>> {
    walks::get_walk(&state, user.user_id, local_id, track_query.into())
        .await
        .map(Json)
}

/// Delete a walk
#[utoipa::path(
    delete, path = "/walks/{local_id}", tag = "walks",
    params(("local_id" = Uuid, Path, description = "The walk's local_id or id")),
    responses(
        (status = NO_CONTENT, description = "Also when it was deleted before or never uploaded"),
        (status = NOT_FOUND, body = ErrorBody, description = "It belongs to another user"),
    ),
)]
async fn delete_walk(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(local_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    walk_deletion::delete_walk(&state, user.user_id, local_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// List the changes after a cursor, oldest first
#[utoipa::path(
    get, path = "/walks", tag = "walks",
    params(CursorQuery, TrackQuery),
    responses((status = OK, body = WalkChanges, description = "One page of changes")),
)]
async fn list_walk_changes(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Query(query): Query<CursorQuery>,
    Query(track_query): Query<TrackQuery>,
) -> ApiResult<Json<WalkChanges>> {
    let cursor = query.parse_cursor()?;
    walk_changes::list_walk_changes(&state, user.user_id, cursor, track_query.into())
        .await
        .map(Json)
}
