//! A walk's trimmed route whatever the profile says, for a picture that its owner sends.

use uuid::Uuid;

use super::trimming::load_trimmings;
use crate::concurrency::run_blocking;
use crate::domain::community::plane::encode_points;
use crate::domain::community::shape::build_route_shape;
use crate::error::{ApiError, ApiResult};
use crate::schemas::community::TrimmedRoute;
use crate::services::users::run_user_transaction;
use crate::services::walks::find_walk;
use crate::state::AppState;

pub async fn get_trimmed_route(
    state: &AppState,
    user_id: Uuid,
    local_id: Uuid,
) -> ApiResult<TrimmedRoute> {
    let trimmings = run_user_transaction(state, user_id, async |transaction, _| {
        let walk = find_walk(transaction, user_id, local_id).await?;
        load_trimmings(transaction, user_id, &[walk.ok_or(ApiError::NotFound)?]).await
    })
    .await?;
    let polylines = run_blocking(move || {
        trimmings
            .iter()
            .filter_map(|trimming| build_route_shape(&trimming.track.lines, &trimming.zones))
            .flat_map(|shape| shape.lines)
            .map(encode_points)
            .collect()
    })
    .await?;
    Ok(TrimmedRoute { polylines })
}
