use axum::extract::State;
use chrono_tz::Tz;
use serde::Deserialize;
use utoipa::IntoParams;

use crate::entities::community::leaderboard_row::LeaderboardPeriod;
use crate::error::ApiResult;
use crate::extractors::{AuthenticatedUser, Json, Query};
use crate::schemas::community::Leaderboard;
use crate::services::community::leaderboard;
use crate::state::AppState;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct LeaderboardParameters {
    period: LeaderboardPeriod,
    /// The IANA time zone that selects the current week or month.
    #[param(value_type = Option<String>, default = "Europe/Dublin")]
    time_zone: Option<Tz>,
}

/// Returns the top 100 walkers of the current period, and the caller's own row.
#[utoipa::path(
    get,
    path = "/leaderboard",
    tag = "community",
    params(LeaderboardParameters),
    responses((status = 200, body = Leaderboard))
)]
pub async fn get_leaderboard(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Query(LeaderboardParameters { period, time_zone }): Query<LeaderboardParameters>,
) -> ApiResult<Json<Leaderboard>> {
    let time_zone = time_zone.unwrap_or(Tz::Europe__Dublin);
    let local_date = state.now().with_timezone(&time_zone).date_naive();
    leaderboard::get_leaderboard(&state.database, user.user_id, period, local_date)
        .await
        .map(Json)
}
