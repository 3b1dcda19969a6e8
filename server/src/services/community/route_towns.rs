//! Stores which towns each public route covers.

use std::collections::{BTreeSet, HashSet};

use sea_orm::prelude::*;
use sea_orm::{DatabaseTransaction, DerivePartialModel, QuerySelect, TransactionTrait, raw_sql};

use crate::concurrency::run_blocking;
use crate::domain::community::plane::METERS_PER_DEGREE;
use crate::domain::community::towns::{MAX_TOWN_RADIUS_M, TownIndex};
use crate::domain::geometry::decode_polylines;
use crate::entities::community::{route_shape, route_town, town};
use crate::error::ApiResult;

const ROUTES_PER_PAGE: u64 = 1_000;

#[derive(DerivePartialModel)]
#[sea_orm(entity = "route_shape::Entity")]
pub struct RouteGeometry {
    route_id: Uuid,
    south: f64,
    north: f64,
    polylines: Vec<String>,
}

impl From<&route_shape::Model> for RouteGeometry {
    fn from(shape: &route_shape::Model) -> Self {
        Self {
            route_id: shape.route_id,
            south: shape.south,
            north: shape.north,
            polylines: shape.polylines.clone(),
        }
    }
}

pub async fn insert_route_towns(
    transaction: &DatabaseTransaction,
    routes: Vec<RouteGeometry>,
) -> ApiResult<()> {
    let pairs = match_towns(transaction, routes).await?;
    let (route_ids, town_ids): (Vec<_>, Vec<_>) = pairs.into_iter().unzip();
    // The locking join skips a town that the operator is deleting.
    let statement = raw_sql!(
        Postgres,
        "INSERT INTO route_towns (route_id, town_id, walked_on)
         SELECT route_id, town_id, (SELECT walked_on FROM route_shapes WHERE route_id = pairs.route_id)
         FROM unnest({route_ids}, {town_ids}) AS pairs (route_id, town_id)
         JOIN towns ON towns.id = town_id
         FOR KEY SHARE OF towns"
    );
    transaction.execute_raw(statement).await?;
    Ok(())
}

/// Corrects the routes whose towns differ after an edit of the `towns` table.
pub async fn reassign_towns(database: &DatabaseConnection) -> ApiResult<()> {
    let mut last_route_id = Uuid::nil();
    loop {
        let routes: Vec<RouteGeometry> = route_shape::Entity::find()
            .cursor_by(route_shape::Column::RouteId)
            .into_partial_model()
            .after(last_route_id)
            .first(ROUTES_PER_PAGE)
            .all(database)
            .await?;
        let Some(last_route) = routes.last() else {
            return Ok(());
        };
        last_route_id = last_route.route_id;
        for route_id in find_outdated_route_ids(database, routes).await? {
            replace_route_towns(database, route_id).await?;
        }
    }
}

async fn find_outdated_route_ids(
    database: &DatabaseConnection,
    routes: Vec<RouteGeometry>,
) -> ApiResult<BTreeSet<Uuid>> {
    let rows = route_town::Entity::find()
        .filter(route_town::Column::RouteId.eq_any(routes.iter().map(|route| route.route_id)))
        .all(database)
        .await?;
    let stored_pairs = rows.iter().map(|row| (row.route_id, row.town_id)).collect();
    let expected_pairs = match_towns(database, routes).await?;
    let differences = expected_pairs.symmetric_difference(&stored_pairs);
    Ok(differences.map(|&(route_id, _)| route_id).collect())
}

/// Locks only one route, so that its owner's requests neither wait long nor deadlock.
async fn replace_route_towns(database: &DatabaseConnection, route_id: Uuid) -> ApiResult<()> {
    let transaction = database.begin().await?;
    let routes = route_shape::Entity::find_by_id(route_id)
        .lock_exclusive()
        .into_partial_model()
        .all(&transaction)
        .await?;
    if !routes.is_empty() {
        route_town::Entity::delete_many()
            .filter(route_town::Column::RouteId.eq(route_id))
            .exec(&transaction)
            .await?;
        insert_route_towns(&transaction, routes).await?;
    }
    Ok(transaction.commit().await?)
}

/// Returns a route id and a town id for each town that one of `routes` covers.
async fn match_towns(
    database: &impl ConnectionTrait,
    routes: Vec<RouteGeometry>,
) -> ApiResult<HashSet<(Uuid, i32)>> {
    let margin = MAX_TOWN_RADIUS_M / METERS_PER_DEGREE;
    let south = routes.iter().map(|route| route.south).fold(90.0, f64::min);
    let north = routes.iter().map(|route| route.north).fold(-90.0, f64::max);
    let towns = town::Entity::find()
        .filter(town::Column::Lat.between(south - margin, north + margin))
        .all(database)
        .await?;
    let find_pairs = move || {
        let town_index = TownIndex::new(towns);
        let mut pairs = HashSet::new();
        for route in routes {
            let town_ids = town_index.find_covered_town_ids(&decode_polylines(&route.polylines)?);
            pairs.extend(town_ids.into_iter().map(|id| (route.route_id, id)));
        }
        anyhow::Ok(pairs)
    };
    Ok(run_blocking(find_pairs).await??)
}
