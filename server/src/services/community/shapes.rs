//! Builds `route_shapes` rows from stored walks.

use std::collections::HashMap;

use anyhow::Context;
use geo::{Coord, LineString};
use sea_orm::ActiveValue::{NotSet, Set};
use sea_orm::{
    ColumnTrait, DatabaseTransaction, EntityTrait, LoaderTrait, QueryFilter, QueryOrder,
};
use uuid::Uuid;

use crate::domain::community::plane::encode_points;
use crate::domain::community::privacy::{PrivacyZone, Segment, assign_zones, find_endpoints};
use crate::domain::community::shape::{RouteShape, build_route_shape};
use crate::domain::geometry::decode_polyline;
use crate::entities::community::{privacy_zone, route_shape};
use crate::entities::{segment, user, walk};
use crate::error::ApiResult;

/// Bounds the number of full routes in memory.
const WALK_BATCH_SIZE: usize = 100;
/// Keeps an insert below PostgreSQL's limit of 65,535 parameters.
pub const INSERT_BATCH_SIZE: usize = 1_000;

/// Returns the row of each walk that has a public shape, by walk id and without `route_id`.
/// Stores the privacy zones that trimming creates.
pub async fn build_shape_rows(
    transaction: &DatabaseTransaction,
    user: &user::Model,
    walks: &[walk::Model],
) -> ApiResult<HashMap<Uuid, route_shape::ActiveModel>> {
    let mut zones = load_zones(transaction, user.id).await?;
    let stored_zone_count = zones.len();
    let mut rows = HashMap::new();
    for batch in walks.chunks(WALK_BATCH_SIZE) {
        let ordered_segments = segment::Entity::find().order_by_asc(segment::Column::Index);
        let routes = batch.load_many(ordered_segments, transaction).await?;
        let trim_ends = user.trim_ends;
        let shapes: Vec<_>;
        (shapes, zones) = tokio::task::spawn_blocking(move || {
            let shapes = routes
                .iter()
                .map(|segments| build_shape(segments, trim_ends, &mut zones));
            (shapes.collect(), zones)
        })
        .await
        .context("cannot build route shapes")?;
        for (walk, shape) in batch.iter().zip(shapes) {
            rows.extend(shape.map(|shape| (walk.id, create_shape_row(walk, shape))));
        }
    }
    insert_zones(transaction, user.id, &zones[stored_zone_count..]).await?;
    Ok(rows)
}

fn build_shape(
    segments: &[segment::Model],
    trim_ends: bool,
    account_zones: &mut Vec<PrivacyZone>,
) -> Option<RouteShape> {
    let segments: Vec<_> = segments.iter().map(decode_segment).collect();
    let endpoints = if trim_ends {
        find_endpoints(&segments)
    } else {
        Vec::new()
    };
    let lines: Vec<_> = segments
        .into_iter()
        .flat_map(|segment| segment.lines)
        .collect();
    build_route_shape(&lines, &assign_zones(&endpoints, account_zones))
}

fn decode_segment(segment: &segment::Model) -> Segment {
    let decode =
        |polyline: &String| decode_polyline(polyline).expect("polylines are validated on upload");
    Segment {
        started_at: segment.started_at,
        ended_at: segment.ended_at,
        lines: segment.polylines.iter().map(decode).collect(),
    }
}

fn create_shape_row(walk: &walk::Model, shape: RouteShape) -> route_shape::ActiveModel {
    let encode_lines = |lines: Vec<LineString>| lines.into_iter().map(encode_points).collect();
    route_shape::ActiveModel {
        route_id: NotSet,
        user_id: Set(walk.user_id),
        walked_on: Set(walk.local_date),
        west: Set(shape.bounds.west),
        south: Set(shape.bounds.south),
        east: Set(shape.bounds.east),
        north: Set(shape.bounds.north),
        overview_polylines: Set(encode_lines(shape.overview_lines)),
        polylines: Set(encode_lines(shape.lines)),
        cells: Set(shape
            .cells
            .into_iter()
            .map(|cell| u64::from(cell).cast_signed())
            .collect()),
        sample_lats: Set(shape.samples.iter().map(|point| point.y as f32).collect()),
        sample_lngs: Set(shape.samples.iter().map(|point| point.x as f32).collect()),
    }
}

async fn load_zones(
    transaction: &DatabaseTransaction,
    user_id: Uuid,
) -> ApiResult<Vec<PrivacyZone>> {
    let zones = privacy_zone::Entity::find()
        .filter(privacy_zone::Column::UserId.eq(user_id))
        .order_by_asc(privacy_zone::Column::Id)
        .all(transaction)
        .await?;
    Ok(zones
        .iter()
        .map(|zone| PrivacyZone {
            center: Coord {
                x: zone.lng,
                y: zone.lat,
            },
        })
        .collect())
}

async fn insert_zones(
    transaction: &DatabaseTransaction,
    user_id: Uuid,
    zones: &[PrivacyZone],
) -> ApiResult<()> {
    for batch in zones.chunks(INSERT_BATCH_SIZE) {
        let rows = batch.iter().map(|zone| privacy_zone::ActiveModel {
            id: NotSet,
            user_id: Set(user_id),
            lat: Set(zone.center.y),
            lng: Set(zone.center.x),
        });
        privacy_zone::Entity::insert_many(rows)
            .exec_without_returning(transaction)
            .await?;
    }
    Ok(())
}
