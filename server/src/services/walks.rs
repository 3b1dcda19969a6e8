//! Reading and deleting a user's walks.

use sea_orm::prelude::*;
use sea_orm::{
    DatabaseTransaction, ExprTrait, LoaderTrait, QueryOrder, SelectExt, Set, TransactionTrait,
};

use super::accounts::lock_user;
use super::rate_limits::WALK_WRITE_BY_USER;
use super::scoring::rescore_walks;
use crate::clients::database::begin_snapshot;
use crate::entities::{marker, segment, walk, walk_tombstone};
use crate::error::{ApiError, ApiResult};
use crate::schemas::walk::Walk;
use crate::state::AppState;

pub async fn get_walk(state: &AppState, user_id: Uuid, local_id: Uuid) -> ApiResult<Walk> {
    let snapshot = begin_snapshot(&state.database).await?;
    load_walk(&snapshot, user_id, local_id).await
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
) -> ApiResult<Walk> {
    let walk = find_walk(transaction, user_id, local_id).await?;
    let mut walks = load_walk_contents(transaction, Vec::from_iter(walk)).await?;
    walks.pop().ok_or(ApiError::NotFound)
}

/// Adds their segments and markers to `walks`, in two queries.
pub async fn load_walk_contents(
    transaction: &DatabaseTransaction,
    walks: Vec<walk::Model>,
) -> ApiResult<Vec<Walk>> {
    let segment_query = segment::Entity::find().order_by_asc(segment::Column::Index);
    let marker_query = marker::Entity::find().order_by_asc(marker::Column::Index);
    let segments = walks.load_many(segment_query, transaction).await?;
    let markers = walks.load_many(marker_query, transaction).await?;
    walks
        .into_iter()
        .zip(segments)
        .zip(markers)
        .map(|((walk, segments), markers)| Ok(Walk::new(walk, segments, markers)?))
        .collect()
}

/// Deletes the walk whose `id` or `local_id` is `id`, and leaves a tombstone.
pub async fn delete_walk(state: &AppState, user_id: Uuid, id: Uuid) -> ApiResult<()> {
    WALK_WRITE_BY_USER.count_request(state, user_id).await?;

    let transaction = state.database.begin().await?;
    lock_user(&transaction, user_id).await?;
    let matching_walks = walk::Entity::find()
        .filter(walk::Column::Id.eq(id).or(walk::Column::LocalId.eq(id)))
        .all(&transaction)
        .await?;
    if let Some(walk) = matching_walks.iter().find(|walk| walk.user_id == user_id) {
        insert_tombstone(&transaction, user_id, walk.local_id, Some(walk.id)).await?;
        walk::Entity::delete_by_id(walk.id)
            .exec(&transaction)
            .await?;
        rescore_walks(&transaction, user_id, walk.local_date).await?;
    } else if !has_tombstone(&transaction, user_id, id).await? {
        if !matching_walks.is_empty() {
            return Err(ApiError::NotFound);
        }
        // The upload of this walk may still be in flight.
        insert_tombstone(&transaction, user_id, id, None).await?;
    }
    Ok(transaction.commit().await?)
}

async fn has_tombstone(
    transaction: &DatabaseTransaction,
    user_id: Uuid,
    id: Uuid,
) -> Result<bool, DbErr> {
    use walk_tombstone::Column;

    walk_tombstone::Entity::find()
        .filter(Column::UserId.eq(user_id))
        .filter(Column::WalkId.eq(id).or(Column::LocalId.eq(id)))
        .exists(transaction)
        .await
}

async fn insert_tombstone(
    transaction: &DatabaseTransaction,
    user_id: Uuid,
    local_id: Uuid,
    walk_id: Option<Uuid>,
) -> Result<(), DbErr> {
    walk_tombstone::ActiveModel {
        user_id: Set(user_id),
        local_id: Set(local_id),
        walk_id: Set(walk_id),
        ..Default::default()
    }
    .insert(transaction)
    .await?;
    Ok(())
}
