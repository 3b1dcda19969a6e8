//! Blocks and hidden routes.

use sea_orm::ActiveValue::Set;
use sea_orm::prelude::*;
use sea_orm::sea_query::{OnConflict, SelectStatement};
use sea_orm::{QueryOrder, QuerySelect, QueryTrait, SqlErr};

use crate::entities::community::{active_block, block, hidden_route, named_walker};
use crate::error::{ApiError, ApiResult};
use crate::schemas::community::BlockedWalker;
use crate::services::users::run_user_transaction;
use crate::state::AppState;

pub fn select_blocked_user_ids(user_id: Uuid) -> SelectStatement {
    active_block::Entity::find()
        .select_only()
        .column(active_block::Column::BlockedUserId)
        .filter(active_block::Column::UserId.eq(user_id))
        .into_query()
}

pub async fn list_blocked_walkers(
    database: &DatabaseConnection,
    user_id: Uuid,
) -> ApiResult<Vec<BlockedWalker>> {
    let blocks = active_block::Entity::find()
        .filter(active_block::Column::UserId.eq(user_id))
        .order_by_asc(active_block::Column::DisplayName)
        .all(database)
        .await?;
    Ok(blocks
        .into_iter()
        .map(|block| BlockedWalker {
            walker_handle: block.walker_handle,
            display_name: block.display_name,
        })
        .collect())
}

pub async fn block_walker(state: &AppState, user_id: Uuid, walker_handle: Uuid) -> ApiResult<()> {
    let blocked_user_id = find_named_user_id(&state.database, walker_handle)
        .await?
        .ok_or(ApiError::NotFound)?;
    if blocked_user_id == user_id {
        return Err(ApiError::invalid_value(
            "walker_handle",
            "walker_handle must not be the caller's",
        ));
    }
    let block = block::ActiveModel {
        user_id: Set(user_id),
        blocked_user_id: Set(blocked_user_id),
    };
    insert_if_missing(state, user_id, block).await
}

pub async fn unblock_walker(state: &AppState, user_id: Uuid, walker_handle: Uuid) -> ApiResult<()> {
    let Some(blocked_user_id) = find_named_user_id(&state.database, walker_handle).await? else {
        return Ok(());
    };
    run_user_transaction(state, user_id, async |transaction, _| {
        block::Entity::delete_by_id((user_id, blocked_user_id))
            .exec(transaction)
            .await?;
        Ok(())
    })
    .await
}

pub async fn hide_route(state: &AppState, user_id: Uuid, route_id: Uuid) -> ApiResult<()> {
    let hidden_route = hidden_route::ActiveModel {
        user_id: Set(user_id),
        route_id: Set(route_id),
    };
    insert_if_missing(state, user_id, hidden_route).await
}

/// Fails with 404 if `row` references a missing route or user.
pub(super) async fn insert_if_missing<A: ActiveModelTrait>(
    state: &AppState,
    user_id: Uuid,
    row: A,
) -> ApiResult<()> {
    let statement = A::Entity::insert(row)
        .on_conflict(OnConflict::new().do_nothing().to_owned())
        .into_query();
    run_user_transaction(state, user_id, async |transaction, _| {
        let result = transaction.execute(&statement).await;
        result.map(drop).map_err(|error| match error.sql_err() {
            Some(SqlErr::ForeignKeyConstraintViolation(_)) => ApiError::NotFound,
            _ => error.into(),
        })
    })
    .await
}

async fn find_named_user_id(
    database: &DatabaseConnection,
    walker_handle: Uuid,
) -> ApiResult<Option<Uuid>> {
    let walker = named_walker::Entity::find_by_id(walker_handle)
        .one(database)
        .await?;
    Ok(walker.map(|walker| walker.user_id))
}
