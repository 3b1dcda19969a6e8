//! The idempotent deletion of a walk.

use sea_orm::prelude::*;
use sea_orm::{DatabaseTransaction, ExprTrait, SelectExt, Set};

use super::exports::invalidate_export;
use super::rate_limits::WALK_WRITE_BY_USER;
use super::scoring::rescore_walks;
use super::users::run_user_transaction;
use crate::entities::{walk, walk_tombstone};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// Deletes the walk whose `id` or `local_id` is `id`, and leaves a tombstone.
pub async fn delete_walk(state: &AppState, user_id: Uuid, id: Uuid) -> ApiResult<()> {
    WALK_WRITE_BY_USER.count_request(state, user_id).await?;

    run_user_transaction(state, user_id, async |transaction, _| {
        let matching_walks = walk::Entity::find()
            .filter(walk::Column::Id.eq(id).or(walk::Column::LocalId.eq(id)))
            .all(transaction)
            .await?;
        if let Some(walk) = matching_walks.iter().find(|walk| walk.user_id == user_id) {
            // A trigger inserts the tombstone.
            walk::Entity::delete_by_id(walk.id)
                .exec(transaction)
                .await?;
            rescore_walks(transaction, user_id, walk.local_date).await?;
            invalidate_export(transaction, user_id, state.now()).await?;
        } else if !has_tombstone(transaction, user_id, id).await? {
            if !matching_walks.is_empty() {
                return Err(ApiError::NotFound);
            }
            // The upload of this walk may still be in flight.
            insert_tombstone(transaction, user_id, id).await?;
        }
        Ok(())
    })
    .await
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
) -> Result<(), DbErr> {
    walk_tombstone::ActiveModel {
        user_id: Set(user_id),
        local_id: Set(local_id),
        ..Default::default()
    }
    .insert(transaction)
    .await?;
    Ok(())
}
