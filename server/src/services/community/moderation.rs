//! Reports, blocks and hidden routes.

use sea_orm::ActiveValue::{NotSet, Set};
use sea_orm::sea_query::OnConflict;
use sea_orm::{ColumnTrait, DatabaseConnection, EntityTrait, QueryFilter, QueryOrder};
use uuid::Uuid;

use super::errors::map_missing_reference;
use crate::entities::community::{active_block, block, hidden_route, named_walker, report};
use crate::error::{ApiError, ApiResult};
use crate::schemas::community::{BlockedWalker, ReportRequest};

/// Stores a report. Repeating one changes nothing.
pub async fn create_report(
    database: &DatabaseConnection,
    user_id: Uuid,
    request: ReportRequest,
) -> ApiResult<()> {
    let reported_user_id = match (request.route_id, request.walker_handle) {
        (Some(_), _) => None,
        (None, Some(handle)) => Some(
            find_named_user_id(database, handle)
                .await?
                .ok_or(ApiError::NotFound)?,
        ),
        (None, None) => {
            return Err(ApiError::invalid_value(
                "route_id",
                "route_id or walker_handle is required",
            ));
        }
    };
    let report = report::ActiveModel {
        id: NotSet,
        reporter_id: Set(user_id),
        route_id: Set(request.route_id),
        reported_user_id: Set(reported_user_id),
        reason: Set(request.reason),
    };
    report::Entity::insert(report)
        .on_conflict(OnConflict::new().do_nothing().to_owned())
        .exec_without_returning(database)
        .await
        .map_err(map_missing_reference)?;
    Ok(())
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

pub async fn block_walker(
    database: &DatabaseConnection,
    user_id: Uuid,
    walker_handle: Uuid,
) -> ApiResult<()> {
    let blocked_user_id = find_named_user_id(database, walker_handle)
        .await?
        .ok_or(ApiError::NotFound)?;
    if blocked_user_id == user_id {
        return Err(ApiError::invalid_value(
            "walker_handle",
            "walker_handle must not be the caller's",
        ));
    }
    block::Entity::insert(block::ActiveModel {
        user_id: Set(user_id),
        blocked_user_id: Set(blocked_user_id),
    })
    .on_conflict_do_nothing()
    .exec_without_returning(database)
    .await
    .map_err(map_missing_reference)?;
    Ok(())
}

pub async fn unblock_walker(
    database: &DatabaseConnection,
    user_id: Uuid,
    walker_handle: Uuid,
) -> ApiResult<()> {
    if let Some(blocked_user_id) = find_named_user_id(database, walker_handle).await? {
        block::Entity::delete_by_id((user_id, blocked_user_id))
            .exec(database)
            .await?;
    }
    Ok(())
}

pub async fn hide_route(
    database: &DatabaseConnection,
    user_id: Uuid,
    route_id: Uuid,
) -> ApiResult<()> {
    hidden_route::Entity::insert(hidden_route::ActiveModel {
        user_id: Set(user_id),
        route_id: Set(route_id),
    })
    .on_conflict_do_nothing()
    .exec_without_returning(database)
    .await
    .map_err(map_missing_reference)?;
    Ok(())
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
