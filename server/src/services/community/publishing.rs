//! Adds routes to the community map and removes them.
//!
//! Callers that pass a transaction hold the user's row lock, and commit soon afterwards, because
//! [`announce_newly_covered_towns`] can take a lock that all users share.

use chrono::{DateTime, Utc};
use sea_orm::prelude::*;
use sea_orm::{DatabaseTransaction, QuerySelect, QueryTrait, TransactionTrait, raw_sql};

use super::coverage::CoverageChanges;
use super::shapes::write_shapes;
use super::towns::announce_newly_covered_towns;
use super::trimming::{backfill_zones, find_calling_walks, register_tracks};
use crate::domain::community::calendar::{PUBLIC_DAYS, get_window_start};
use crate::domain::community::trimming::ZoneSet;
use crate::entities::community::{route, route_shape};
use crate::entities::{user, walk};
use crate::error::ApiResult;
use crate::services::users::run_user_transaction;
use crate::state::AppState;

/// Adds a new or adjusted walk's endpoints to the account, and trims again each other public route
/// that this affects. Returns the zones that became recurring.
pub async fn apply_new_endpoints(
    transaction: &DatabaseTransaction,
    user: &user::Model,
    walk: &walk::Model,
    now: DateTime<Utc>,
) -> ApiResult<ZoneSet> {
    let recurring_zones = register_tracks(transaction, user.id, std::slice::from_ref(walk)).await?;
    if user.is_public() {
        let other_walks = select_shared_walks(user.id, now).filter(walk::Column::Id.ne(walk.id));
        let calling_walks = find_calling_walks(transaction, other_walks, &recurring_zones).await?;
        write_shapes(transaction, user, &calling_walks).await?;
    }
    Ok(recurring_zones)
}

/// Publishes or withdraws a walk whose `shared` flag changed, and stores the towns that it newly
/// covers. A trigger removes each of those when the route stops covering it.
pub async fn apply_sharing(
    transaction: &DatabaseTransaction,
    user: &user::Model,
    walk: &walk::Model,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    if !walk.shared {
        let route_id = route::Entity::find()
            .select_only()
            .column(route::Column::Id)
            .filter(route::Column::WalkId.eq(walk.id));
        let condition = route_shape::Column::RouteId.in_subquery(route_id.into_query());
        return delete_shapes(transaction, condition).await;
    }
    if !user.is_public() || walk.local_date < get_window_start(now, PUBLIC_DAYS) {
        return Ok(());
    }
    let route_ids = write_shapes(transaction, user, std::slice::from_ref(walk)).await?;
    let towns = announce_newly_covered_towns(transaction, route_ids, now).await?;
    if !towns.is_empty() {
        walk::Entity::update_many()
            .col_expr(walk::Column::NewlyCoveredTowns, Expr::value(towns))
            .filter(walk::Column::Id.eq(walk.id))
            .exec(transaction)
            .await?;
    }
    Ok(())
}

/// Applies a change of visibility or trimming to the user's past walks.
pub async fn apply_privacy_settings(
    transaction: &DatabaseTransaction,
    previous_user: &user::Model,
    user: &user::Model,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    if previous_user.is_public() == user.is_public() && previous_user.trim_ends == user.trim_ends {
        return Ok(());
    }
    if !user.is_public() {
        return delete_shapes(transaction, route_shape::Column::UserId.eq(user.id)).await;
    }
    let walks = select_shared_walks(user.id, now).all(transaction).await?;
    let route_ids = write_shapes(transaction, user, &walks).await?;
    announce_newly_covered_towns(transaction, route_ids, now).await?;
    Ok(())
}

/// Publishes the routes that a migration withdrew, without announcing their towns again.
pub async fn republish_routes(state: &AppState, user_id: Uuid) -> ApiResult<()> {
    run_user_transaction(state, user_id, async |transaction, user| {
        backfill_zones(transaction, user_id).await?;
        if user.is_public() {
            let walks = select_shared_walks(user_id, state.now())
                .all(transaction)
                .await?;
            write_shapes(transaction, &user, &walks).await?;
        }
        let statement = raw_sql!(
            Postgres,
            "SELECT prune_newly_covered_towns(routes.id)
             FROM routes JOIN walks ON walks.id = walk_id WHERE user_id = {user_id}"
        );
        transaction.execute_raw(statement).await?;
        Ok(())
    })
    .await
}

/// Queries exclude expired routes whether or not this has run.
pub async fn delete_expired_shapes(
    database: &DatabaseConnection,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let transaction = database.begin().await?;
    let coverage_changes = CoverageChanges::defer_changes(&transaction).await?;
    let is_expired = route_shape::Column::WalkedOn.lt(get_window_start(now, PUBLIC_DAYS));
    delete_shapes(&transaction, is_expired).await?;
    transaction.commit().await?;
    coverage_changes.apply(database).await
}

fn select_shared_walks(user_id: Uuid, now: DateTime<Utc>) -> Select<walk::Entity> {
    walk::Entity::find()
        .filter(walk::Column::UserId.eq(user_id))
        .filter(walk::Column::Shared.eq(true))
        .filter(walk::Column::LocalDate.gte(get_window_start(now, PUBLIC_DAYS)))
}

async fn delete_shapes(transaction: &DatabaseTransaction, condition: Expr) -> ApiResult<()> {
    route_shape::Entity::delete_many()
        .filter(condition)
        .exec(transaction)
        .await?;
    Ok(())
}
