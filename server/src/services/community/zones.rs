//! Stores an account's privacy zones and its walks' endpoints. Callers hold the user's row lock.

use anyhow::Context;
use geo::Coord;
use sea_orm::prelude::*;
use sea_orm::{DatabaseTransaction, Set, raw_sql};

use super::tracks::WalkTrack;
use crate::clients::database::INSERT_BATCH_SIZE;
use crate::concurrency::run_blocking;
use crate::domain::community::trimming::{PrivacyZone, RecurrenceDetector, ZoneSet};
use crate::domain::community::viewport::BoundingBox;
use crate::entities::community::{privacy_zone, walk_endpoint};
use crate::error::ApiResult;

/// Bounds the endpoints in memory: a zone has some for each walk that used it.
const ZONES_PER_ENDPOINT_QUERY: usize = 100;

/// Returns the account's zones around `tracks`, after creating one for each endpoint without any.
pub async fn load_or_create_zones(
    transaction: &DatabaseTransaction,
    user_id: Uuid,
    tracks: &[WalkTrack],
) -> ApiResult<ZoneSet> {
    let rows = find_nearby_zones(transaction, user_id, tracks).await?;
    let endpoints: Vec<_> = list_endpoints(tracks).collect();
    let (zones, missing_centers) = run_blocking(|| {
        let zones: ZoneSet = rows.into_iter().map(PrivacyZone::from).collect();
        let missing_centers = zones.choose_missing_centers(endpoints);
        (zones, missing_centers)
    })
    .await?;
    if missing_centers.is_empty() {
        return Ok(zones);
    }
    let mut new_zones = Vec::new();
    for centers in missing_centers.chunks(INSERT_BATCH_SIZE) {
        let new_rows = centers.iter().map(|center| privacy_zone::ActiveModel {
            user_id: Set(user_id),
            lat: Set(center.y),
            lng: Set(center.x),
            ..Default::default()
        });
        let inserted_rows = privacy_zone::Entity::insert_many(new_rows)
            .exec_with_returning(transaction)
            .await?;
        new_zones.extend(inserted_rows.into_iter().map(PrivacyZone::from));
    }
    Ok(run_blocking(move || zones.iter().chain(new_zones).collect()).await?)
}

async fn find_nearby_zones(
    transaction: &DatabaseTransaction,
    user_id: Uuid,
    tracks: &[WalkTrack],
) -> Result<Vec<privacy_zone::Model>, DbErr> {
    let (wests, souths, easts, norths): (Vec<_>, Vec<_>, Vec<_>, Vec<_>) = tracks
        .iter()
        .flat_map(|walk| ZoneSet::list_search_areas(&walk.track))
        .flat_map(BoundingBox::list_wrapped_copies)
        .map(|area| (area.west, area.south, area.east, area.north))
        .collect();
    // Overlapping areas are merged within each band of the index, so that each zone is read once.
    // OFFSET 0 makes each range a separate index scan, whatever the statistics say.
    let statement = raw_sql!(
        Postgres,
        "SELECT zones.* FROM (
             SELECT band, unnest(range_agg(numrange(west::numeric, east::numeric))) AS lngs
             FROM unnest({wests}, {souths}, {easts}, {norths}) AS areas (west, south, east, north),
                 generate_series(floor(south * 500)::integer, floor(north * 500)::integer) AS band
             GROUP BY band
         ) AS ranges, LATERAL (
             SELECT * FROM privacy_zones
             WHERE user_id = {user_id} AND floor(lat * 500)::integer = band
                 AND lng BETWEEN lower(lngs)::float8 AND upper(lngs)::float8
             OFFSET 0
         ) AS zones"
    );
    privacy_zone::Entity::find()
        .from_raw_sql(statement)
        .all(transaction)
        .await
}

/// Stores the endpoints of `tracks`, and returns the zones that they made recurring.
pub async fn store_endpoints(
    transaction: &DatabaseTransaction,
    user_id: Uuid,
    tracks: &[WalkTrack],
) -> ApiResult<ZoneSet> {
    let zones = load_or_create_zones(transaction, user_id, tracks).await?;
    let endpoints: Vec<_> = tracks
        .iter()
        .flat_map(|WalkTrack { walk, track }| track.endpoints.iter().map(|&point| (walk.id, point)))
        .collect();
    let (rows, zones) =
        run_blocking(move || (create_endpoint_rows(&zones, &endpoints), zones)).await?;
    let rows = rows.context("an endpoint has no privacy zone")?;
    for batch in rows.chunks(INSERT_BATCH_SIZE) {
        walk_endpoint::Entity::insert_many(batch.to_vec())
            .on_conflict_do_nothing()
            .exec_without_returning(transaction)
            .await?;
    }
    mark_recurring_zones(transaction, zones, list_endpoints(tracks).collect()).await
}

fn create_endpoint_rows(
    zones: &ZoneSet,
    endpoints: &[(Uuid, Coord)],
) -> Option<Vec<walk_endpoint::ActiveModel>> {
    let rows = endpoints.iter().map(|&(walk_id, endpoint)| {
        Some(walk_endpoint::ActiveModel {
            walk_id: Set(walk_id),
            lat: Set(endpoint.y),
            lng: Set(endpoint.x),
            zone_id: Set(zones.find_endpoint_zone(endpoint)?.id),
        })
    });
    rows.collect()
}

async fn mark_recurring_zones(
    transaction: &DatabaseTransaction,
    zones: ZoneSet,
    new_endpoints: Vec<Coord>,
) -> ApiResult<ZoneSet> {
    let (neighbor_ids, mut detector) = run_blocking(move || {
        let candidates = zones.find_recurrence_candidates(new_endpoints);
        let neighbor_ids = zones.find_neighbors(&candidates).list_ids();
        (neighbor_ids, RecurrenceDetector::new(candidates))
    })
    .await?;
    for zone_ids in neighbor_ids.chunks(ZONES_PER_ENDPOINT_QUERY) {
        let endpoints = walk_endpoint::Entity::find()
            .filter(walk_endpoint::Column::ZoneId.eq_any(zone_ids.to_vec()))
            .all(transaction)
            .await?;
        for endpoint in endpoints {
            detector.add_endpoint(endpoint.walk_id, (endpoint.lng, endpoint.lat).into());
        }
    }

    let recurring_zones = detector.into_recurring_zones();
    if !recurring_zones.is_empty() {
        privacy_zone::Entity::update_many()
            .col_expr(privacy_zone::Column::IsRecurring, Expr::value(true))
            .filter(privacy_zone::Column::Id.eq_any(recurring_zones.list_ids()))
            .exec(transaction)
            .await?;
    }
    Ok(recurring_zones)
}

fn list_endpoints(tracks: &[WalkTrack]) -> impl Iterator<Item = Coord> {
    tracks
        .iter()
        .flat_map(|walk| &walk.track.endpoints)
        .copied()
}

impl From<privacy_zone::Model> for PrivacyZone {
    fn from(row: privacy_zone::Model) -> Self {
        Self {
            id: row.id,
            center: (row.lng, row.lat).into(),
            is_recurring: row.is_recurring,
        }
    }
}
