//! Community notifications. A notification waits until each device acknowledges it.

use chrono::{DateTime, TimeDelta, Utc};
use sea_orm::ActiveValue::Set;
use sea_orm::{
    ColumnTrait, ConnectionTrait, DatabaseConnection, EntityTrait, QueryFilter, QueryOrder,
    QuerySelect, QueryTrait,
};
use serde_json::json;
use uuid::Uuid;

use crate::clients::database::INSERT_BATCH_SIZE;
use crate::domain::community::calendar::get_completed_week_start;
use crate::entities::community::leaderboard_row::{self, LeaderboardPeriod};
use crate::entities::community::{
    device, notification, notification_receipt, pending_notification,
};
use crate::error::ApiResult;
use crate::schemas::community::{CommunityNotification, clamp_to_i32};

const RETENTION: TimeDelta = TimeDelta::days(14);

pub async fn list_pending_notifications(
    database: &DatabaseConnection,
    user_id: Uuid,
    device_token: &str,
    now: DateTime<Utc>,
) -> ApiResult<Vec<pending_notification::Model>> {
    Ok(pending_notification::Entity::find()
        .filter(pending_notification::Column::UserId.eq(user_id))
        .filter(pending_notification::Column::DeviceToken.eq(device_token))
        .filter(pending_notification::Column::ExpiresAt.gt(now))
        .order_by_asc(pending_notification::Column::ExpiresAt)
        .all(database)
        .await?)
}

pub async fn acknowledge_notification(
    database: &DatabaseConnection,
    device_id: i64,
    notification_id: Uuid,
) -> ApiResult<()> {
    let receipt = notification_receipt::ActiveModel {
        device_id: Set(device_id),
        notification_id: Set(notification_id),
    };
    notification_receipt::Entity::insert(receipt)
        .on_conflict_do_nothing()
        .exec_without_returning(database)
        .await?;
    Ok(())
}

/// Queues last week's result for each of its walkers who has notifications enabled.
pub async fn create_weekly_results(
    database: &DatabaseConnection,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let week_start = get_completed_week_start(now);
    let subscriber_ids = device::Entity::find()
        .select_only()
        .column(device::Column::UserId)
        .filter(device::Column::CommunityEnabled.eq(true));
    let rows = leaderboard_row::Entity::find()
        .filter(leaderboard_row::Column::Period.eq(LeaderboardPeriod::Week))
        .filter(leaderboard_row::Column::PeriodStart.eq(week_start))
        .filter(leaderboard_row::Column::UserId.in_subquery(subscriber_ids.into_query()))
        .all(database)
        .await?;
    let notifications: Vec<_> = rows
        .iter()
        .map(|row| {
            let result = CommunityNotification::WeeklyResult {
                points: row.points,
                rank: row.rank,
                distance_m: clamp_to_i32(row.distance_m),
                walks: row.walks,
            };
            create_notification_row(
                Some(row.user_id),
                format!("weekly_result:{week_start}"),
                &result,
                now,
            )
        })
        .collect();
    insert_notifications(database, &notifications).await
}

/// Milestones are kept, because their rows prevent repeats.
pub async fn delete_expired_weekly_results(
    database: &DatabaseConnection,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    notification::Entity::delete_many()
        .filter(notification::Column::UserId.is_not_null())
        .filter(notification::Column::ExpiresAt.lte(now))
        .exec(database)
        .await?;
    Ok(())
}

/// A `user_id` of `None` addresses every user.
pub(super) fn create_notification_row(
    user_id: Option<Uuid>,
    deduplication_key: String,
    notification: &CommunityNotification,
    now: DateTime<Utc>,
) -> notification::ActiveModel {
    notification::ActiveModel {
        user_id: Set(user_id),
        deduplication_key: Set(deduplication_key),
        payload: Set(json!(notification)),
        expires_at: Set(now + RETENTION),
        ..Default::default()
    }
}

/// Skips each row whose recipient and deduplication key are already stored.
pub(super) async fn insert_notifications(
    database: &impl ConnectionTrait,
    rows: &[notification::ActiveModel],
) -> ApiResult<()> {
    for batch in rows.chunks(INSERT_BATCH_SIZE) {
        notification::Entity::insert_many(batch.to_vec())
            .on_conflict_do_nothing_on([
                notification::Column::UserId,
                notification::Column::DeduplicationKey,
            ])
            .exec_without_returning(database)
            .await?;
    }
    Ok(())
}
