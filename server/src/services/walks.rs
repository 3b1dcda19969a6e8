//! Reading a user's walks.

use sea_orm::prelude::*;
use sea_orm::{DatabaseTransaction, LoaderTrait, QueryOrder, SelectExt};

use crate::clients::database::begin_snapshot;
use crate::entities::{marker, segment, walk, walk_tombstone};
use crate::error::{ApiError, ApiResult};
use crate::schemas::walk::{Walk, WalkSegment};
use crate::state::AppState;

const MAX_BATCH_WALK_COUNT: usize = 200;
/// A batch ends with the walk that reaches either total.
const TARGET_BATCH_COORDINATE_COUNT: i32 = 30_000;
const TARGET_BATCH_DISTANCE_M: i32 = 1_000_000;

/// Whether a response has the walk's `segments`.
#[derive(Clone, Copy, PartialEq)]
pub enum TrackInclusion {
    Include,
    Omit,
}

pub async fn get_walk(
    state: &AppState,
    user_id: Uuid,
    local_id: Uuid,
    track_inclusion: TrackInclusion,
) -> ApiResult<Walk> {
    let snapshot = begin_snapshot(&state.database).await?;
    load_walk(&snapshot, user_id, local_id, track_inclusion).await
}

/// Returns `None` for a walk that was never uploaded, and fails for one that was deleted.
pub async fn find_walk(
    database: &impl ConnectionTrait,
    user_id: Uuid,
    local_id: Uuid,
) -> ApiResult<Option<walk::Model>> {
    let walk = walk::Entity::find()
        .filter(walk::Column::UserId.eq(user_id))
        .filter(walk::Column::LocalId.eq(local_id))
        .one(database)
        .await?;
    let tombstone = walk_tombstone::Entity::find_by_id((user_id, local_id));
    if walk.is_none() && tombstone.exists(database).await? {
        return Err(ApiError::WalkDeleted);
    }
    Ok(walk)
}

pub async fn load_walk(
    transaction: &DatabaseTransaction,
    user_id: Uuid,
    local_id: Uuid,
    track_inclusion: TrackInclusion,
) -> ApiResult<Walk> {
    let walk = find_walk(transaction, user_id, local_id).await?;
    let mut walks = load_walk_contents(transaction, Vec::from_iter(walk), track_inclusion).await?;
    walks.pop().ok_or(ApiError::NotFound)
}

/// Returns the whole recording of `walk`.
pub async fn load_segments(
    transaction: &DatabaseTransaction,
    walk: &walk::Model,
) -> Result<Vec<WalkSegment>, DbErr> {
    let rows = walk
        .find_related(segment::Entity)
        .order_by_asc(segment::Column::Index)
        .all(transaction)
        .await?;
    Ok(rows.into_iter().map(WalkSegment::from).collect())
}

/// Adds their segments and markers to `walks`, in two queries.
pub async fn load_walk_contents(
    transaction: &DatabaseTransaction,
    walks: Vec<walk::Model>,
    track_inclusion: TrackInclusion,
) -> ApiResult<Vec<Walk>> {
    let segment_query = segment::Entity::find().order_by_asc(segment::Column::Index);
    let marker_query = marker::Entity::find().order_by_asc(marker::Column::Index);
    let segments = match track_inclusion {
        TrackInclusion::Include => walks.load_many(segment_query, transaction).await?,
        TrackInclusion::Omit => vec![Vec::new(); walks.len()],
    };
    let markers = walks.load_many(marker_query, transaction).await?;
    walks
        .into_iter()
        .zip(segments)
        .zip(markers)
        .map(|((walk, segments), markers)| Ok(Walk::new(walk, segments, markers)?))
        .collect()
}

/// Splits `walks` so that the tracks of one batch fit in a few megabytes.
pub fn split_into_batches(walks: &[walk::Model]) -> Vec<&[walk::Model]> {
    let (mut walk_count, mut coordinate_count, mut distance_m) = (0, 0, 0);
    let ends_batch = |walk: &walk::Model| {
        walk_count += 1;
        coordinate_count += walk.coordinate_count;
        distance_m += walk.distance_m;
        let is_full = walk_count == MAX_BATCH_WALK_COUNT
            || coordinate_count >= TARGET_BATCH_COORDINATE_COUNT
            || distance_m >= TARGET_BATCH_DISTANCE_M;
        if is_full {
            (walk_count, coordinate_count, distance_m) = (0, 0, 0);
        }
        is_full
    };
    walks.split_inclusive(ends_batch).collect()
}
