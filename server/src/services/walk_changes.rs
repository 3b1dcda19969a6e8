//! The paged feed of a user's uploaded, edited, rescored and deleted walks.

use sea_orm::prelude::*;
use sea_orm::{DatabaseTransaction, QueryOrder, QuerySelect};

use super::walks::{TrackInclusion, load_walk_contents};
use crate::clients::database::begin_snapshot;
use crate::entities::{walk, walk_tombstone};
use crate::error::ApiResult;
use crate::schemas::walk::WalkChanges;
use crate::state::AppState;

const MAX_PAGE_CHANGES: usize = 100;
/// A page ends with the walk that reaches this total, about 200 KB, to suit a slow connection.
const TARGET_PAGE_COORDINATES: i32 = 50_000;

enum Change {
    Upsert(Box<walk::Model>),
    Deletion(walk_tombstone::Model),
}

impl Change {
    fn sequence(&self) -> i64 {
        match self {
            Self::Upsert(walk) => walk.change_sequence,
            Self::Deletion(tombstone) => tombstone.change_sequence,
        }
    }
}

/// Returns the next page of changes after `cursor`, which is a `change_sequence` value.
pub async fn list_walk_changes(
    state: &AppState,
    user_id: Uuid,
    cursor: i64,
    track_inclusion: TrackInclusion,
) -> ApiResult<WalkChanges> {
    // Without one snapshot, the cursor could pass a change that commits between two queries.
    let snapshot = begin_snapshot(&state.database).await?;
    let mut walks = Vec::new();
    let mut deleted_local_ids = Vec::new();
    let mut coordinate_count = 0;
    let mut next_cursor = cursor;
    for change in find_changes(&snapshot, user_id, cursor).await? {
        next_cursor = change.sequence();
        match change {
            Change::Upsert(walk) => {
                coordinate_count += walk.coordinate_count;
                walks.push(*walk);
            }
            Change::Deletion(tombstone) => deleted_local_ids.push(tombstone.local_id),
        }
        if track_inclusion == TrackInclusion::Include && coordinate_count >= TARGET_PAGE_COORDINATES
        {
            break;
        }
    }

    let remaining_count = select_walks(user_id, next_cursor).count(&snapshot).await?
        + select_tombstones(user_id, next_cursor)
            .count(&snapshot)
            .await?;
    Ok(WalkChanges {
        walks: load_walk_contents(&snapshot, walks, track_inclusion).await?,
        deleted_local_ids,
        next_cursor: next_cursor.to_string(),
        has_more: remaining_count > 0,
        remaining_count: remaining_count as i32,
    })
}

async fn find_changes(
    snapshot: &DatabaseTransaction,
    user_id: Uuid,
    cursor: i64,
) -> Result<Vec<Change>, DbErr> {
    let limit = MAX_PAGE_CHANGES as u64;
    let walks = select_walks(user_id, cursor)
        .limit(limit)
        .all(snapshot)
        .await?;
    let tombstones = select_tombstones(user_id, cursor)
        .limit(limit)
        .all(snapshot)
        .await?;
    let mut changes: Vec<Change> = walks
        .into_iter()
        .map(|walk| Change::Upsert(Box::new(walk)))
        .chain(tombstones.into_iter().map(Change::Deletion))
        .collect();
    changes.sort_by_key(Change::sequence);
    changes.truncate(MAX_PAGE_CHANGES);
    Ok(changes)
}

fn select_walks(user_id: Uuid, cursor: i64) -> Select<walk::Entity> {
    walk::Entity::find()
        .filter(walk::Column::UserId.eq(user_id))
        .filter(walk::Column::ChangeSequence.gt(cursor))
        .order_by_asc(walk::Column::ChangeSequence)
}

fn select_tombstones(user_id: Uuid, cursor: i64) -> Select<walk_tombstone::Entity> {
    walk_tombstone::Entity::find()
        .filter(walk_tombstone::Column::UserId.eq(user_id))
        .filter(walk_tombstone::Column::ChangeSequence.gt(cursor))
        .order_by_asc(walk_tombstone::Column::ChangeSequence)
}
