//! The walks that a new member may choose to count.

use std::sync::Arc;

use geo::Intersects;
use sea_orm::prelude::*;
use sea_orm::{DatabaseTransaction, raw_sql};

use super::access::{MemberKey, load_membership};
use super::walks::write_group_walks;
use crate::clients::database::begin_snapshot;
use crate::concurrency::run_blocking;
use crate::domain::groups::boundary::Boundary;
use crate::entities::groups::group;
use crate::entities::walk;
use crate::error::ApiResult;
use crate::services::community::tracks::load_tracks;
use crate::services::exports::invalidate_export;
use crate::services::users::run_user_transaction;
use crate::services::walks::split_into_batches;
use crate::state::AppState;

/// Keeps the lock on the group's counts short, since every member's upload needs it.
const WALKS_PER_TRANSACTION: usize = 10;

/// After a failure, a repeated call adds the remaining walks.
pub async fn include_past_walks(state: &AppState, key: MemberKey) -> ApiResult<()> {
    let snapshot = begin_snapshot(&state.database).await?;
    let group = load_membership(&snapshot, key).await?.group;
    let past_walks = find_past_walks(&snapshot, key.user_id, &group).await?;
    snapshot.commit().await?;
    for batch in past_walks.chunks(WALKS_PER_TRANSACTION) {
        include_walks(state, key, batch.iter().map(|walk| walk.id).collect()).await?;
    }
    Ok(())
}

/// Checks the membership and each walk again, because another phone may have changed them.
async fn include_walks(state: &AppState, key: MemberKey, walk_ids: Vec<Uuid>) -> ApiResult<()> {
    run_user_transaction(state, key.user_id, async |transaction, user| {
        load_membership(transaction, key).await?;
        let statement = raw_sql!(
            Postgres,
            "UPDATE walks SET group_ids = array_append(group_ids, {key.group_id})
             WHERE id = ANY ({walk_ids}) AND group_withdrawal_id IS NULL
                 AND {key.group_id} <> ALL (group_ids)
             RETURNING *"
        );
        let walks = walk::Entity::find()
            .from_raw_sql(statement)
            .all(transaction)
            .await?;
        invalidate_export(transaction, user.id, state.now()).await?;
        write_group_walks(transaction, &user, &walks).await
    })
    .await
}

/// Returns the user's recorded walks in the group's area and dates that were never switched off,
/// and that do not count for it yet.
pub async fn find_past_walks(
    transaction: &DatabaseTransaction,
    user_id: Uuid,
    group: &group::Model,
) -> ApiResult<Vec<walk::Model>> {
    let boundary = Arc::new(Boundary::parse(&group.boundary_polyline)?);
    let (min, max) = (boundary.bounds.min(), boundary.bounds.max());
    // A walk from version 1.0.0 has no bounds until its account's zones are backfilled.
    let statement = raw_sql!(
        Postgres,
        "SELECT * FROM walks
         WHERE user_id = {user_id} AND source = 'recorded' AND group_withdrawal_id IS NULL
             AND local_date BETWEEN {group.starts_on} AND coalesce({group.ends_on}, 'infinity')
             AND {group.id} <> ALL (group_ids)
             AND NOT EXISTS (
                 SELECT FROM walk_bounds WHERE walk_id = walks.id
                     AND (east < {min.x} OR west > {max.x} OR north < {min.y} OR south > {max.y})
             )
         ORDER BY started_at"
    );
    let nearby_walks = walk::Entity::find()
        .from_raw_sql(statement)
        .all(transaction)
        .await?;
    let mut past_walks = Vec::new();
    for batch in split_into_batches(&nearby_walks) {
        let mut tracks = load_tracks(transaction, batch).await?;
        let boundary = boundary.clone();
        let filter_walks = move || {
            tracks.retain(|walk| {
                walk.track
                    .lines
                    .iter()
                    .any(|line| boundary.polygon.intersects(line))
            });
            tracks.into_iter().map(|track| track.walk)
        };
        past_walks.extend(run_blocking(filter_walks).await?);
    }
    Ok(past_walks)
}
