use chrono::TimeDelta;
use geo::{Coord, Densify, LineString};
use serde_json::json;
use turas_server::domain::community::plane::translate_point;
use turas_server::domain::geometry::{EARTH, calculate_distance_m, decode_polylines};
use turas_server::schemas::community::{
    CommunityRoutes, Leaderboard, PublicRoute, Town, TownCoverage,
};
use uuid::Uuid;

use crate::support::{START_TIME, TestApp, TestUser, WalkBuilder};

/// The position of the town of Athenry, which has no other town within 5 km.
pub const HOME: Coord = Coord {
    x: -8.7489,
    y: 53.3039,
};
pub const HOME_BBOX: &str = "-8.786,53.282,-8.696,53.332";
pub const ISLAND_BBOX: &str = "-11,51,-5,56";

/// Returns points at (east, north) offsets from `origin`.
pub fn create_line(origin: Coord, offsets_m: &[(i32, i32)]) -> LineString {
    offsets_m
        .iter()
        .map(|&(east, north)| translate_point(origin, east.into(), north.into()))
        .collect()
}

/// A shared walk of about 2,400 m north from `origin`.
pub fn create_walk_from(origin: Coord) -> WalkBuilder {
    WalkBuilder::new()
        .shared(true)
        .route(create_line(origin, &[(0, 0), (0, 2400)]))
}

pub fn create_past_walk(origin: Coord, age_days: i64) -> WalkBuilder {
    create_walk_from(origin).started_at(START_TIME - TimeDelta::days(age_days))
}

pub fn decode_lines(polylines: &[String]) -> Vec<LineString> {
    decode_polylines(polylines).unwrap()
}

pub fn measure_min_distance_m(polylines: &[String], target: Coord) -> f64 {
    decode_lines(polylines)
        .iter()
        .flat_map(|line| EARTH.densify(line, 5.0))
        .map(|point| calculate_distance_m(point, target))
        .reduce(f64::min)
        .expect("polylines is not empty")
}

#[track_caller]
pub fn assert_trimmed_around(polylines: &[String], endpoint: Coord) {
    let distance_m = measure_min_distance_m(polylines, endpoint);
    assert!((200.0..=301.0).contains(&distance_m), "{distance_m}");
}

impl TestApp {
    pub async fn register_named_user(&self) -> TestUser {
        let user = self.register_user().await;
        user.set_visibility("public_named").await;
        user
    }

    /// Registers a user who is Public with name and has shared one walk from `HOME`.
    pub async fn register_walker(&self) -> TestUser {
        let user = self.register_named_user().await;
        user.upload_walk(create_walk_from(HOME)).await;
        user
    }
}

impl TestUser {
    pub async fn set_visibility(&self, visibility: &str) {
        self.update_profile(json!({ "route_visibility": visibility }))
            .await;
    }

    pub async fn set_trim_ends(&self, trim_ends: bool) {
        self.update_profile(json!({ "trim_ends": trim_ends })).await;
    }

    pub async fn get_map(&self, bbox: &str) -> CommunityRoutes {
        self.get(&format!("/community/routes?bbox={bbox}"))
            .expect_success()
            .await
            .json()
    }

    pub async fn get_recent_map(&self, bbox: &str, days: u32) -> CommunityRoutes {
        self.get_map(&format!("{bbox}&days={days}")).await
    }

    pub async fn get_public_route(&self, local_id: Uuid) -> PublicRoute {
        self.get(&format!("/walks/{local_id}/public-route"))
            .expect_success()
            .await
            .json()
    }

    pub async fn get_leaderboard(&self, period: &str) -> Leaderboard {
        self.get(&format!("/leaderboard?period={period}"))
            .expect_success()
            .await
            .json()
    }

    pub async fn list_towns(&self) -> Vec<Town> {
        self.get("/community/towns")
            .expect_success()
            .await
            .json::<TownCoverage>()
            .towns
    }

    pub async fn list_covered_towns(&self) -> Vec<String> {
        let towns = self.list_towns().await.into_iter();
        towns
            .filter(|town| town.covered)
            .map(|town| town.name)
            .collect()
    }

    pub async fn assert_nothing_public_near(&self, center: Coord) {
        let [min, max] = [-80.0, 80.0].map(|offset_m| translate_point(center, offset_m, offset_m));
        let map = self
            .get_map(&format!("{},{},{},{}", min.x, min.y, max.x, max.y))
            .await;
        assert_eq!((map.route_count, map.covered_area_m2), (0, 0.0));
    }

    /// Asserts that this user sees no route, covered area or covered town.
    pub async fn assert_empty_map(&self) {
        for bbox in [HOME_BBOX, ISLAND_BBOX] {
            let map = self.get_map(bbox).await;
            assert_eq!(
                (map.routes.len(), map.route_count, map.covered_area_m2),
                (0, 0, 0.0)
            );
        }
        assert!(self.list_covered_towns().await.is_empty());
    }
}
