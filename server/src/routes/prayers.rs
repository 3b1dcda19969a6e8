use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::cursor::CursorQuery;
use crate::error::{ApiResult, ErrorBody};
use crate::extractors::{AuthenticatedUser, Json, Path, Query};
use crate::schemas::prayer::{Prayer, PrayerChanges, PrayerUpload};
use crate::services::prayers;
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(upsert_prayer, delete_prayer))
        .routes(routes!(list_prayer_changes))
}

/// Add or edit a prayer
#[utoipa::path(
    put, path = "/prayers/{id}", tag = "prayers",
    params(("id" = Uuid, Path)),
    request_body = PrayerUpload,
    responses(
        (status = OK, body = Prayer, description = "The stored prayer"),
        (status = GONE, body = ErrorBody, description = "prayer_deleted"),
        (
            status = UNPROCESSABLE_ENTITY, body = ErrorBody,
            description = "invalid_value or prayer_limit_reached",
        ),
    ),
)]
async fn upsert_prayer(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(upload): Json<PrayerUpload>,
) -> ApiResult<Json<Prayer>> {
    prayers::upsert_prayer(&state, user.user_id, id, upload)
        .await
        .map(Json)
}

/// Delete a prayer
#[utoipa::path(
    delete, path = "/prayers/{id}", tag = "prayers",
    params(("id" = Uuid, Path)),
    responses(
        (status = NO_CONTENT, description = "Also when it was deleted before or never uploaded"),
    ),
)]
async fn delete_prayer(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    prayers::delete_prayer(&state, user.user_id, id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// List the changes after a cursor, oldest first
#[utoipa::path(
    get, path = "/prayers", tag = "prayers",
    params(CursorQuery),
    responses((status = OK, body = PrayerChanges, description = "One page of changes")),
)]
async fn list_prayer_changes(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Query(query): Query<CursorQuery>,
) -> ApiResult<Json<PrayerChanges>> {
    let changes =
        prayers::list_prayer_changes(&state.database, user.user_id, query.parse_cursor()?);
    Ok(Json(changes.await?))
}
