use chrono::NaiveDate;
use sea_orm::sea_query::{Expr, ExprTrait, Func};
use sea_orm::{
    ActiveEnum, ColumnTrait, DatabaseConnection, EntityTrait, QueryFilter, QueryOrder, QuerySelect,
};
use uuid::Uuid;

use super::moderation::select_blocked_user_ids;
use crate::entities::community::leaderboard_row::{self, LeaderboardPeriod};
use crate::entities::community::score_count;
use crate::error::ApiResult;
use crate::schemas::community::{Leaderboard, LeaderboardRow, clamp_to_i32};

const MAX_ROW_COUNT: u64 = 100;

/// Returns the leaderboard of the `period` that contains `local_date`.
pub async fn get_leaderboard(
    database: &DatabaseConnection,
    user_id: Uuid,
    period: LeaderboardPeriod,
    local_date: NaiveDate,
) -> ApiResult<Leaderboard> {
    let period_start = Func::cust("get_period_start")
        .arg(ActiveEnum::as_enum(&period))
        .arg(local_date);
    let in_period = Expr::col("period")
        .eq(ActiveEnum::as_enum(&period))
        .and(Expr::col("period_start").eq(period_start));

    let top_rows = leaderboard_row::Entity::find()
        .filter(in_period.clone())
        .filter(leaderboard_row::Column::UserId.not_in_subquery(select_blocked_user_ids(user_id)))
        .order_by_desc(leaderboard_row::Column::Points)
        .order_by_asc(leaderboard_row::Column::Tiebreaker)
        .limit(MAX_ROW_COUNT);
    let own_row = leaderboard_row::Entity::find()
        .filter(in_period.clone())
        .filter(leaderboard_row::Column::UserId.eq(user_id));
    let totals = score_count::Entity::find()
        .select_only()
        .expr(score_count::Column::WalkerCount.sum())
        .expr(score_count::Column::DistanceKm.sum().cast_as("bigint"))
        .filter(in_period)
        .group_by(score_count::Column::Period)
        .into_tuple::<(i64, i64)>();
    let (top_rows, own_row, totals) = tokio::try_join!(
        top_rows.all(database),
        own_row.one(database),
        totals.one(database)
    )?;

    let (walker_count, total_distance_km) = totals.unwrap_or_default();
    Ok(Leaderboard {
        rows: top_rows
            .into_iter()
            .map(|row| redact_row(row, user_id))
            .collect(),
        current_user_row: own_row.map(|row| redact_row(row, user_id)),
        total_distance_km: clamp_to_i32(total_distance_km),
        walker_count: clamp_to_i32(walker_count),
    })
}

/// Rounds other walkers' distance down, because an exact length reveals the trimmed part of a route.
fn redact_row(row: leaderboard_row::Model, viewer_id: Uuid) -> LeaderboardRow {
    let is_current_user = row.user_id == viewer_id;
    let distance_m = clamp_to_i32(row.distance_m);
    LeaderboardRow {
        rank: row.rank,
        display_name: row.display_name,
        walker_handle: row.walker_handle,
        points: row.points,
        distance_m: if is_current_user {
            distance_m
        } else {
            distance_m / 1000 * 1000
        },
        walks: row.walks,
        is_current_user,
    }
}
