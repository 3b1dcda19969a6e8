use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_health))
}

/// Check that the database answers
#[utoipa::path(
    get, path = "/health", tag = "health", security(()),
    responses((status = OK, description = "The database answered")),
)]
async fn get_health(State(state): State<AppState>) -> ApiResult<()> {
    state
        .database
        .ping()
        .await
        .map_err(|error| ApiError::Unavailable(error.into()))
}
