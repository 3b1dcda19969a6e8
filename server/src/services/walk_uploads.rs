//! The idempotent upload of a new or edited walk.

use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use sea_orm::prelude::*;
use sea_orm::{DatabaseTransaction, IntoActiveModel, QueryOrder, Set};

use super::exports::invalidate_export;
use super::groups::walks::filter_group_ids;
use super::rate_limits::WALK_WRITE_BY_USER;
use super::users::run_user_transaction;
use super::walk_adjustment::store_adjustment;
use super::walk_effects::apply_walk_change;
use super::walks::{TrackInclusion, find_walk, load_walk};
use crate::domain::field_edits::accept_edits;
use crate::domain::walk::{
    Adjustment, WalkStatistics, apply_upload, calculate_statistics, is_stale_upload,
    normalize_upload,
};
use crate::entities::field_times::FieldTimes;
use crate::entities::segment::TimeOffsets;
use crate::entities::{marker, segment, user, walk};
use crate::error::{ApiError, ApiResult};
use crate::schemas::walk::{PrayerMarker, Walk, WalkSegment, WalkUpload};
use crate::state::AppState;

struct ValidatedTrack {
    segments: Vec<WalkSegment>,
    time_zone: Tz,
    statistics: WalkStatistics,
}

pub async fn upsert_walk(
    state: &AppState,
    user_id: Uuid,
    local_id: Uuid,
    upload: WalkUpload,
    track_inclusion: TrackInclusion,
) -> ApiResult<Walk> {
    let mut upload = normalize_upload(upload)?;
    let track = upload
        .segments
        .take()
        .map(|segments| validate_track(segments, upload.time_zone, state.now()))
        .transpose()?;
    WALK_WRITE_BY_USER.count_request(state, user_id).await?;

    let (response, is_stale) = run_user_transaction(state, user_id, async |transaction, user| {
        // Read under the lock, so that clamped timestamps ascend in commit order.
        let now = state.now();
        let stored_walk = find_walk(transaction, user_id, local_id).await?;
        let is_stale = stored_walk
            .as_ref()
            .is_some_and(|walk| is_stale_upload(walk, &upload));
        if let Some(group_ids) = &mut upload.group_ids {
            filter_group_ids(transaction, user_id, stored_walk.as_ref(), group_ids).await?;
        }
        let walk = match (stored_walk.clone(), track) {
            (Some(walk), _) => update_walk(transaction, walk, upload, now).await?,
            (None, Some(track)) => {
                insert_walk(transaction, &user, local_id, upload, track, now).await?
            }
            (None, None) => {
                let message = "segments is required on the first upload";
                return Err(ApiError::invalid_value("segments", message));
            }
        };
        apply_walk_change(transaction, &user, stored_walk.as_ref(), walk, now).await?;
        let response = load_walk(transaction, user_id, local_id, track_inclusion).await?;
        Ok((response, is_stale))
    })
    .await?;
    if is_stale {
        return Err(ApiError::StaleUpdate);
    }
    Ok(response)
}

fn validate_track(
    segments: Vec<WalkSegment>,
    time_zone: Option<Tz>,
    now: DateTime<Utc>,
) -> ApiResult<ValidatedTrack> {
    let time_zone = time_zone.ok_or_else(|| {
        ApiError::invalid_value("time_zone", "time_zone is required with segments")
    })?;
    Ok(ValidatedTrack {
        statistics: calculate_statistics(&segments, time_zone, now)?,
        segments,
        time_zone,
    })
}

async fn insert_walk(
    transaction: &DatabaseTransaction,
    user: &user::Model,
    local_id: Uuid,
    upload: WalkUpload,
    track: ValidatedTrack,
    now: DateTime<Utc>,
) -> ApiResult<walk::Model> {
    let statistics = track.statistics;
    let shared = upload.shared.unwrap_or(false);
    let group_ids = upload.group_ids.unwrap_or_default();
    let adjustment = Adjustment {
        started_at: upload.adjusted_started_at.flatten(),
        ended_at: upload.adjusted_ended_at.flatten(),
    };
    let mut field_times = FieldTimes::default();
    accept_edits(
        &mut field_times,
        upload.field_updated_at.unwrap_or_default(),
        now,
    );
    let walk = walk::ActiveModel {
        id: Set(Uuid::new_v4()),
        user_id: Set(user.id),
        local_id: Set(local_id),
        source: Set(upload.source),
        time_zone: Set(track.time_zone.to_string()),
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
        withdrawal_id: Set(upload.withdrawal_id),
        group_request_times: Set(Vec::from_iter(group_ids.first().map(|_| upload.updated_at))),
        group_ids: Set(group_ids),
        group_withdrawal_id: Set(upload.group_withdrawal_id),
        qualifying: Set(statistics.is_qualifying(upload.source)),
        updated_at: Set(upload.updated_at.min(now)),
        field_updated_at: Set(field_times),
        ..Default::default()
    }
    .insert(transaction)
    .await?;
    insert_segments(transaction, walk.id, track.segments).await?;
    insert_markers(transaction, walk.id, upload.markers.unwrap_or_default()).await?;
    invalidate_export(transaction, user.id, now).await?;
    store_adjustment(transaction, walk, adjustment, now).await
}

async fn update_walk(
    transaction: &DatabaseTransaction,
    stored_walk: walk::Model,
    upload: WalkUpload,
    now: DateTime<Utc>,
) -> ApiResult<walk::Model> {
    let marker_rows = stored_walk
        .find_related(marker::Entity)
        .order_by_asc(marker::Column::Index)
        .all(transaction)
        .await?;
    let stored_markers: Vec<_> = marker_rows.into_iter().map(PrayerMarker::from).collect();
    let (mut walk, mut markers) = (stored_walk.clone(), stored_markers.clone());
    apply_upload(&mut walk, &mut markers, upload, now)?;
    if walk == stored_walk && markers == stored_markers {
        return Ok(walk);
    }

    if markers != stored_markers {
        marker::Entity::delete_many()
            .filter(marker::Column::WalkId.eq(walk.id))
            .exec(transaction)
            .await?;
        insert_markers(transaction, walk.id, markers).await?;
    }
    invalidate_export(transaction, walk.user_id, now).await?;
    let adjustment = Adjustment::from(&walk);
    let mut changes = stored_walk.into_active_model();
    changes.focus = Set(walk.focus);
    changes.note = Set(walk.note);
    changes.shared = Set(walk.shared);
    changes.share_request_times = Set(walk.share_request_times);
    changes.withdrawal_id = Set(walk.withdrawal_id);
    changes.group_ids = Set(walk.group_ids);
    changes.group_request_times = Set(walk.group_request_times);
    changes.group_withdrawal_id = Set(walk.group_withdrawal_id);
    changes.updated_at = Set(walk.updated_at);
    changes.field_updated_at = Set(walk.field_updated_at);
    let walk = changes.update(transaction).await?;
    store_adjustment(transaction, walk, adjustment, now).await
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
            time_offsets_s: Set(segment.time_offsets_s.map(TimeOffsets)),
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
            answer: Set(marker.answer),
        });
    marker::Entity::insert_many(rows)
        .exec_without_returning(transaction)
        .await?;
    Ok(())
}
