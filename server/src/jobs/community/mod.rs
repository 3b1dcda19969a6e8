//! Scheduled work of the community map and leaderboard.

use chrono::{DateTime, Utc};

use crate::error::ApiResult;
use crate::services::community::notifications::{
    create_weekly_results, delete_expired_weekly_results,
};
use crate::services::community::publishing::delete_expired_shapes;
use crate::state::AppState;

/// Every task is idempotent, so the next run completes the work of a missed or failed run.
pub async fn run_hourly_tasks(state: &AppState, now: DateTime<Utc>) -> ApiResult<()> {
    delete_expired_shapes(&state.database, now).await?;
    delete_expired_weekly_results(&state.database, now).await?;
    create_weekly_results(&state.database, now).await
}
