//! Recomputes totals and coverage from the walks, without reading any stored aggregate.

use std::collections::BTreeSet;

use chrono::{Days, NaiveDate};
use geo::Coord;
use sea_orm::{ColumnTrait, EntityTrait, ModelTrait, QueryFilter, QueryOrder};
use turas_server::domain::community::coverage::calculate_area_m2;
use turas_server::domain::community::privacy::{PrivacyZone, assign_zones};
use turas_server::domain::community::shape::{RouteShape, build_route_shape};
use turas_server::domain::geometry::calculate_distance_m;
use turas_server::entities::community::privacy_zone;
use turas_server::entities::{segment, user, walk};
use turas_server::schemas::community::Town;
use uuid::Uuid;

use super::support::{HOME_BBOX, ISLAND_BBOX, decode_lines};
use crate::support::{TestApp, TestUser};

/// Requires that every walk is one polyline within `HOME_BBOX`.
pub async fn assert_aggregates_match_walks(app: &TestApp, viewer: &TestUser) {
    assert_totals_match_walks(app).await;

    let shapes = recompute_shapes(app).await;
    let filter_shapes = |days: u32| {
        let window_start = app.now().date_naive() - Days::new(days.into());
        shapes
            .iter()
            .filter(move |(date, _)| *date >= window_start)
            .map(|(_, shape)| shape)
    };
    for days in [90, 30] {
        let cells = filter_shapes(days).flat_map(|shape| &shape.cells);
        let expected_area_m2 = calculate_area_m2(&cells.map(|&cell| (cell, 1)).collect());
        for bbox in [HOME_BBOX, "-9,53.2,-8.5,53.4", ISLAND_BBOX] {
            let map = viewer.get_recent_map(bbox, days).await;
            assert_eq!(map.routes.len(), filter_shapes(days).count());
            assert!(
                (map.covered_area_m2 - expected_area_m2).abs() <= 1.0,
                "{bbox}, {days} days"
            );
        }
    }

    let mut towns = viewer.list_towns().await;
    towns.retain(|town| town.covered || town.county == "Galway");
    let expected_town_ids: BTreeSet<_> = filter_shapes(90)
        .flat_map(|shape| &shape.samples)
        .filter_map(|&sample| find_covered_town_id(&towns, sample))
        .collect();
    let town_ids = towns.iter().filter(|town| town.covered).map(|town| town.id);
    assert_eq!(town_ids.collect::<BTreeSet<_>>(), expected_town_ids);
}

async fn assert_totals_match_walks(app: &TestApp) {
    let differences: Vec<String> = app
        .query_column(
            "WITH expected_rows AS (
                 SELECT user_id, period, period_start, sum(points) AS points,
                     sum(distance_m) AS distance_m, count(*),
                     rank() OVER (PARTITION BY period, period_start ORDER BY sum(points) DESC)
                 FROM walks, LATERAL (VALUES
                     ('week', local_date - extract(isodow FROM local_date)::integer + 1),
                     ('month', local_date - extract(day FROM local_date)::integer + 1),
                     ('all', '1970-01-01')
                 ) AS periods (period, period_start)
                 GROUP BY user_id, period, period_start
             ), expected AS (
                 SELECT expected_rows::text FROM expected_rows
                 UNION ALL
                 SELECT (period, period_start, points, count(*), sum(distance_m / 1000))::text
                 FROM expected_rows GROUP BY period, period_start, points
             ), actual AS (
                 SELECT (user_id, period, period_start, points, distance_m, walks, rank)::text
                 FROM leaderboard_rows
                 UNION ALL
                 SELECT score_counts::text FROM score_counts
             )
             (TABLE expected EXCEPT TABLE actual) UNION ALL (TABLE actual EXCEPT TABLE expected)",
        )
        .await;
    assert!(differences.is_empty(), "{differences:?}");
}

async fn recompute_shapes(app: &TestApp) -> Vec<(NaiveDate, RouteShape)> {
    let walk_ids: Vec<Uuid> = app
        .query_column(
            "SELECT walks.id FROM walks JOIN users ON users.id = user_id
             WHERE shared AND route_visibility <> 'private'
                 AND walks.id NOT IN (SELECT walk_id FROM routes WHERE moderated)",
        )
        .await;
    let walks = walk::Entity::find().filter(walk::Column::Id.is_in(walk_ids));
    let mut shapes = Vec::new();
    for walk in walks.all(app.database()).await.unwrap() {
        let segments = walk
            .find_related(segment::Entity)
            .all(app.database())
            .await
            .unwrap();
        let lines = decode_lines(&segments[0].polylines);
        let endpoints = [lines[0][0], *lines[0].0.last().unwrap()];
        let zones = find_zones(app, walk.user_id, &endpoints).await;
        shapes.extend(build_route_shape(&lines, &zones).map(|shape| (walk.local_date, shape)));
    }
    shapes
}

async fn find_zones(app: &TestApp, user_id: Uuid, endpoints: &[Coord]) -> Vec<PrivacyZone> {
    let user = user::Entity::find_by_id(user_id)
        .one(app.database())
        .await
        .unwrap()
        .unwrap();
    if !user.trim_ends {
        return Vec::new();
    }
    let rows = privacy_zone::Entity::find()
        .filter(privacy_zone::Column::UserId.eq(user_id))
        .order_by_asc(privacy_zone::Column::Id)
        .all(app.database())
        .await
        .unwrap();
    let zones = rows.iter().map(|row| PrivacyZone {
        center: (row.lng, row.lat).into(),
    });
    assign_zones(endpoints, &mut zones.collect())
}

fn find_covered_town_id(towns: &[Town], sample: Coord) -> Option<i32> {
    // Samples are stored in single precision.
    let point = Coord::from([sample.x, sample.y].map(|degrees| f64::from(degrees as f32)));
    towns
        .iter()
        .map(|town| {
            (
                town.id,
                calculate_distance_m(point, (town.lng, town.lat).into()),
            )
        })
        .filter(|&(_, distance_m)| distance_m <= 1500.0)
        .min_by(|a, b| a.1.total_cmp(&b.1))
        .map(|(id, _)| id)
}
