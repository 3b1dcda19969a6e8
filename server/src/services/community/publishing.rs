//! Adds routes to the community map and removes them. Callers hold the lock on the user's row.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use sea_orm::ActiveValue::Set;
use sea_orm::{
    ActiveModelTrait, ColumnTrait, DatabaseConnection, DatabaseTransaction, EntityTrait,
    IntoActiveModel, QueryFilter, raw_sql,
};
use uuid::Uuid;

use super::shapes::{INSERT_BATCH_SIZE, build_shape_rows};
use super::towns::announce_newly_covered_towns;
use crate::domain::community::calendar::{PUBLIC_DAYS, get_window_start};
use crate::entities::community::{route, route_shape};
use crate::entities::{user, walk};
use crate::error::ApiResult;

/// Publishes or withdraws a walk whose `shared` flag changed, and stores the towns that it newly
/// covers.
pub async fn apply_sharing(
    transaction: &DatabaseTransaction,
    user: &user::Model,
    walk: &walk::Model,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    if !user.is_public() || walk.local_date < get_window_start(now, PUBLIC_DAYS) {
        return Ok(());
    }
    if !walk.shared {
        let route = route::Entity::find().filter(route::Column::WalkId.eq(walk.id));
        if let Some(route) = route.one(transaction).await? {
            route_shape::Entity::delete_by_id(route.id)
                .exec(transaction)
                .await?;
        }
        return Ok(());
    }
    let shapes = build_shape_rows(transaction, user, std::slice::from_ref(walk)).await?;
    let towns = insert_shapes(transaction, shapes, now).await?;
    if towns != walk.newly_covered_towns {
        let mut changes = walk.clone().into_active_model();
        changes.newly_covered_towns = Set(towns);
        changes.update(transaction).await?;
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
    // Built before the deletion, which takes the community lock.
    let mut shapes = HashMap::new();
    if user.is_public() {
        let walks = walk::Entity::find()
            .filter(walk::Column::UserId.eq(user.id))
            .filter(walk::Column::Shared.eq(true))
            .filter(walk::Column::LocalDate.gte(get_window_start(now, PUBLIC_DAYS)))
            .all(transaction)
            .await?;
        shapes = build_shape_rows(transaction, user, &walks).await?;
    }
    route_shape::Entity::delete_many()
        .filter(route_shape::Column::UserId.eq(user.id))
        .exec(transaction)
        .await?;
    insert_shapes(transaction, shapes, now).await?;
    Ok(())
}

/// Reclaims space. Queries exclude expired routes whether or not this has run.
pub async fn delete_expired_shapes(
    database: &DatabaseConnection,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    route_shape::Entity::delete_many()
        .filter(route_shape::Column::WalkedOn.lt(get_window_start(now, PUBLIC_DAYS)))
        .exec(database)
        .await?;
    Ok(())
}

/// Inserts the shapes of the routes that are not moderated. Returns the newly covered towns.
pub async fn insert_shapes(
    transaction: &DatabaseTransaction,
    mut shapes_by_walk_id: HashMap<Uuid, route_shape::ActiveModel>,
    now: DateTime<Utc>,
) -> ApiResult<Vec<String>> {
    if shapes_by_walk_id.is_empty() {
        return Ok(Vec::new());
    }
    let walk_ids: Vec<Uuid> = shapes_by_walk_id.keys().copied().collect();
    // The update changes nothing, and makes RETURNING include the existing routes.
    let upsert = raw_sql!(
        Postgres,
        "INSERT INTO routes (walk_id) SELECT unnest({walk_ids})
         ON CONFLICT (walk_id) DO UPDATE SET moderated = false WHERE NOT routes.moderated
         RETURNING *"
    );
    let routes = route::Entity::find()
        .from_raw_sql(upsert)
        .all(transaction)
        .await?;

    for batch in routes.chunks(INSERT_BATCH_SIZE) {
        let rows = batch.iter().filter_map(|route| {
            let shape = shapes_by_walk_id.remove(&route.walk_id)?;
            Some(route_shape::ActiveModel {
                route_id: Set(route.id),
                ..shape
            })
        });
        route_shape::Entity::insert_many(rows)
            .exec_without_returning(transaction)
            .await?;
    }
    announce_newly_covered_towns(
        transaction,
        routes.iter().map(|route| route.id).collect(),
        now,
    )
    .await
}
