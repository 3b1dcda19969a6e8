//! The idempotent upload of a walk, and its conflict rules.

use chrono::{DateTime, Utc};
use sea_orm::prelude::*;
use sea_orm::{DatabaseTransaction, IntoActiveModel, Set, TransactionTrait};

use super::community::publishing::apply_sharing;
use super::rate_limits::WALK_WRITE_BY_USER;
use super::scoring::rescore_walks;
use super::users::lock_user;
use super::walks::{find_walk, load_walk};
use crate::domain::scoring::is_qualifying;
use crate::domain::walk::{WalkStatistics, calculate_statistics, normalize_upload};
use crate::entities::{marker, segment, walk};
use crate::error::{ApiError, ApiResult};
use crate::schemas::walk::{PrayerMarker, Walk, WalkSegment, WalkUpload};
use crate::state::AppState;

const MAX_SHARE_REQUEST_TIMES: usize = 50;

pub async fn upsert_walk(
    state: &AppState,
    user_id: Uuid,
    local_id: Uuid,
    upload: WalkUpload,
) -> ApiResult<Walk> {
    let upload = normalize_upload(upload)?;
    let statistics = calculate_statistics(&upload.segments, upload.time_zone, state.now())?;
    WALK_WRITE_BY_USER.count_request(state, user_id).await?;

    let transaction = state.database.begin().await?;
    let user = lock_user(&transaction, user_id).await?;
    // Read under the lock, so that clamped timestamps ascend in commit order.
    let now = state.now();
    let stored_walk = find_walk(&transaction, user.id, local_id).await?;
    let is_stale = stored_walk
        .as_ref()
        .is_some_and(|walk| walk.updated_at > upload.updated_at);
    let was_shared = stored_walk.as_ref().is_some_and(|walk| walk.shared);
    let walk = match stored_walk {
        None => insert_walk(&transaction, user.id, local_id, upload, statistics, now).await?,
        Some(walk) if !is_stale => update_walk(&transaction, walk, upload, now).await?,
        // `shared: false` applies despite an older `updated_at`, which a slow clock can cause.
        Some(walk) if upload.shared == Some(false) => unshare_walk(&transaction, walk).await?,
        Some(walk) => walk,
    };
    if walk.shared != was_shared {
        apply_sharing(&transaction, &user, &walk, now).await?;
    }
    let response = load_walk(&transaction, user.id, walk.local_id).await?;
    transaction.commit().await?;
    if is_stale {
        return Err(ApiError::StaleUpdate);
    }
    Ok(response)
}

async fn insert_walk(
    transaction: &DatabaseTransaction,
    user_id: Uuid,
    local_id: Uuid,
    upload: WalkUpload,
    statistics: WalkStatistics,
    now: DateTime<Utc>,
) -> Result<walk::Model, DbErr> {
    let shared = upload.shared.unwrap_or(false);
    let walk = walk::ActiveModel {
        id: Set(Uuid::new_v4()),
        user_id: Set(user_id),
        local_id: Set(local_id),
        time_zone: Set(upload.time_zone.to_string()),
        local_date: Set(statistics.local_date),
        started_at: Set(statistics.started_at),
        ended_at: Set(statistics.ended_at),
        moving_seconds: Set(statistics.moving_seconds),
        distance_m: Set(statistics.distance_m),
        coordinate_count: Set(statistics.coordinate_count),
        focus: Set(upload.focus),
        note: Set(upload.note),
        shared: Set(shared),
        share_request_times: Set(Vec::from_iter(shared.then_some(upload.updated_at))),
        qualifying: Set(is_qualifying(
            statistics.distance_m,
            statistics.moving_seconds,
        )),
        updated_at: Set(upload.updated_at.min(now)),
        ..Default::default()
    }
    .insert(transaction)
    .await?;
    insert_segments(transaction, walk.id, upload.segments).await?;
    insert_markers(transaction, walk.id, upload.markers.unwrap_or_default()).await?;
    rescore_walks(transaction, user_id, walk.local_date).await?;
    Ok(walk)
}

async fn update_walk(
    transaction: &DatabaseTransaction,
    walk: walk::Model,
    upload: WalkUpload,
    now: DateTime<Utc>,
) -> Result<walk::Model, DbErr> {
    if let Some(markers) = upload.markers {
        marker::Entity::delete_many()
            .filter(marker::Column::WalkId.eq(walk.id))
            .exec(transaction)
            .await?;
        insert_markers(transaction, walk.id, markers).await?;
    }
    let mut share_request_times = walk.share_request_times.clone();
    let mut changes = walk.into_active_model();
    match upload.shared {
        // A retry is ignored, because another phone may have unshared the walk in between.
        Some(true) if !share_request_times.contains(&upload.updated_at) => {
            share_request_times.insert(0, upload.updated_at);
            share_request_times.truncate(MAX_SHARE_REQUEST_TIMES);
            changes.shared = Set(true);
            changes.share_request_times = Set(share_request_times);
        }
        Some(false) => changes.shared = Set(false),
        _ => {}
    }
    changes.focus = Set(upload.focus);
    changes.note = Set(upload.note);
    changes.updated_at = Set(upload.updated_at.min(now));
    changes.update(transaction).await
}

async fn unshare_walk(
    transaction: &DatabaseTransaction,
    walk: walk::Model,
) -> Result<walk::Model, DbErr> {
    let mut changes = walk.into_active_model();
    changes.shared = Set(false);
    changes.update(transaction).await
}

async fn insert_segments(
    transaction: &DatabaseTransaction,
    walk_id: Uuid,
    segments: Vec<WalkSegment>,
) -> Result<(), DbErr> {
    let rows = (0..)
        .zip(segments)
        .map(|(index, segment)| segment::ActiveModel {
            walk_id: Set(walk_id),
            index: Set(index),
            started_at: Set(segment.started_at),
            ended_at: Set(segment.ended_at),
            polylines: Set(segment.polylines),
        });
    segment::Entity::insert_many(rows)
        .exec_without_returning(transaction)
        .await?;
    Ok(())
}

async fn insert_markers(
    transaction: &DatabaseTransaction,
    walk_id: Uuid,
    markers: Vec<PrayerMarker>,
) -> Result<(), DbErr> {
    let rows = (0..)
        .zip(markers)
        .map(|(index, marker)| marker::ActiveModel {
            walk_id: Set(walk_id),
            index: Set(index),
            id: Set(marker.id),
            lat: Set(marker.lat),
            lng: Set(marker.lng),
            created_at: Set(marker.created_at),
            text: Set(marker.text),
            answered: Set(marker.answered),
        });
    marker::Entity::insert_many(rows)
        .exec_without_returning(transaction)
        .await?;
    Ok(())
}
