//! Recomputes totals and coverage from the walks, without reading any stored aggregate.

use std::collections::BTreeSet;

use chrono::{Days, NaiveDate};
use geo::Coord;
use sea_orm::{ColumnTrait, EntityTrait, ModelTrait, QueryFilter};
use turas_server::domain::community::coverage::calculate_area_m2;
use turas_server::domain::community::plane::{encode_points, sample_line};
use turas_server::domain::community::shape::{RouteShape, build_route_shape};
use turas_server::domain::community::trimming::{PrivacyZone, Track, ZoneSet};
use turas_server::domain::geometry::{calculate_distance_m, decode_polyline};
use turas_server::entities::community::{privacy_zone, town};
use turas_server::entities::{segment, user, walk};
use uuid::Uuid;

use super::support::{HOME, HOME_BBOX, ISLAND_BBOX};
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

    let nearby_towns = town::Entity::find()
        .filter(town::Column::Lat.between(HOME.y - 0.1, HOME.y + 0.1))
        .filter(town::Column::Lng.between(HOME.x - 0.1, HOME.x + 0.1))
        .all(app.database())
        .await
        .unwrap();
    let expected_town_ids: BTreeSet<_> = filter_shapes(90)
        .flat_map(|shape| shape.lines.clone())
        .flat_map(|line| sample_line(&decode_polyline(&encode_points(line)).unwrap()))
        .filter_map(|sample| find_covered_town_id(&nearby_towns, sample))
        .collect();
    let towns = viewer.list_towns().await;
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
                 SELECT (period, period_start, points, sum(walker_count), sum(distance_km))::text
                 FROM score_counts GROUP BY period, period_start, points
                 HAVING sum(walker_count) <> 0 OR sum(distance_km) <> 0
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
        let track = Track::new(&[segments[0].clone().into()]).unwrap();
        let zones = find_zones(app, walk.user_id, &track).await;
        shapes
            .extend(build_route_shape(&track.lines, &zones).map(|shape| (walk.local_date, shape)));
    }
    shapes
}

async fn find_zones(app: &TestApp, user_id: Uuid, track: &Track) -> ZoneSet {
    let user = user::Entity::find_by_id(user_id)
        .one(app.database())
        .await
        .unwrap()
        .unwrap();
    if !user.trim_ends {
        return ZoneSet::default();
    }
    let rows = privacy_zone::Entity::find()
        .filter(privacy_zone::Column::UserId.eq(user_id))
        .all(app.database())
        .await
        .unwrap();
    let account_zones: ZoneSet = rows.into_iter().map(PrivacyZone::from).collect();
    account_zones.select_for_track(track).unwrap()
}

fn find_covered_town_id(towns: &[town::Model], point: Coord) -> Option<i32> {
    let measure_distance_m =
        |town: &town::Model| calculate_distance_m(point, (town.lng, town.lat).into());
    towns
        .iter()
        .filter(|town| measure_distance_m(town) <= town.radius_m.into())
        .min_by_key(|town| (measure_distance_m(town).to_bits(), town.id))
        .map(|town| town.id)
}
