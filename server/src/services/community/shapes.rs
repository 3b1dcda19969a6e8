//! Writes the `route_shapes` rows of public walks. Callers hold the user's row lock.

use std::collections::HashMap;

use geo::LineString;
use sea_orm::prelude::*;
use sea_orm::sea_query::LockType;
use sea_orm::{DatabaseTransaction, IntoActiveModel, QuerySelect, Set};

use super::route_towns::{RouteGeometry, insert_route_towns};
use super::trimming::{WalkTrimming, load_trimmings};
use crate::concurrency::run_blocking;
use crate::domain::community::plane::encode_points;
use crate::domain::community::shape::build_route_shape;
use crate::domain::community::trimming::ZoneSet;
use crate::entities::community::{route, route_shape};
use crate::entities::{user, walk};
use crate::error::ApiResult;
use crate::services::walks::split_into_batches;

/// Builds or rebuilds the shapes of `walks`, except moderated ones. Returns their route ids.
pub async fn write_shapes(
    transaction: &DatabaseTransaction,
    user: &user::Model,
    walks: &[walk::Model],
) -> ApiResult<Vec<Uuid>> {
    let mut written_route_ids = Vec::new();
    for batch in split_into_batches(walks) {
        let route_ids = lock_unmoderated_routes(transaction, batch).await?;
        written_route_ids.extend(route_ids.values());
        route_shape::Entity::delete_many()
            .filter(route_shape::Column::RouteId.eq_any(route_ids.values().copied()))
            .exec(transaction)
            .await?;

        let trimmings = load_trimmings(transaction, user.id, batch).await?;
        let trim_ends = user.trim_ends;
        let build_row = move |trimming: WalkTrimming| {
            build_shape_row(*route_ids.get(&trimming.walk.id)?, trimming, trim_ends)
        };
        let rows: Vec<_> =
            run_blocking(|| trimmings.into_iter().filter_map(build_row).collect()).await?;
        let geometries = rows.iter().map(RouteGeometry::from).collect();
        route_shape::Entity::insert_many(rows.into_iter().map(IntoActiveModel::into_active_model))
            .exec_without_returning(transaction)
            .await?;
        insert_route_towns(transaction, geometries).await?;
    }
    Ok(written_route_ids)
}

/// Creates the missing routes, and returns route ids by walk id. The lock makes a concurrent
/// moderation wait, so that it deletes the new shape.
async fn lock_unmoderated_routes(
    transaction: &DatabaseTransaction,
    walks: &[walk::Model],
) -> Result<HashMap<Uuid, Uuid>, DbErr> {
    let new_routes = walks.iter().map(|walk| route::ActiveModel {
        walk_id: Set(walk.id),
        ..Default::default()
    });
    route::Entity::insert_many(new_routes)
        .on_conflict_do_nothing_on([route::Column::WalkId])
        .exec_without_returning(transaction)
        .await?;
    let routes = route::Entity::find()
        .filter(route::Column::WalkId.eq_any(walks.iter().map(|walk| walk.id)))
        .filter(route::Column::Moderated.eq(false))
        .lock(LockType::Share)
        .all(transaction)
        .await?;
    Ok(routes
        .iter()
        .map(|route| (route.walk_id, route.id))
        .collect())
}

/// Returns `None` if nothing of the walk is left to show.
fn build_shape_row(
    route_id: Uuid,
    WalkTrimming { walk, track, zones }: WalkTrimming,
    trim_ends: bool,
) -> Option<route_shape::Model> {
    let zones = if trim_ends { zones } else { ZoneSet::default() };
    let shape = build_route_shape(&track.lines, &zones)?;
    let encode_lines = |lines: Vec<LineString>| lines.into_iter().map(encode_points).collect();
    Some(route_shape::Model {
        route_id,
        user_id: walk.user_id,
        walked_on: walk.local_date,
        west: shape.bounds.west,
        south: shape.bounds.south,
        east: shape.bounds.east,
        north: shape.bounds.north,
        overview_polylines: encode_lines(shape.overview_lines),
        polylines: encode_lines(shape.lines),
        cells: shape
            .cells
            .into_iter()
            .map(|cell| u64::from(cell).cast_signed())
            .collect(),
    })
}
