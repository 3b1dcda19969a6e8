//! The rule for which towns a route covers.

use std::collections::BTreeSet;

use geo::{Coord, LineString};

use super::plane::{sample_line, unwrap_line};
use super::point_index::PointIndex;
use crate::domain::geometry::calculate_distance_m;
use crate::entities::community::town;

/// Equals the constraint on `towns.radius_m`.
pub const MAX_TOWN_RADIUS_M: f64 = 20_000.0;

pub struct TownIndex {
    towns: PointIndex<town::Model>,
    max_radius_m: f64,
}

impl TownIndex {
    pub fn new(towns: Vec<town::Model>) -> Self {
        let max_radius_m = towns.iter().map(|town| town.radius_m).max();
        Self {
            max_radius_m: max_radius_m.unwrap_or(0).into(),
            towns: towns
                .into_iter()
                .map(|town| ((town.lng, town.lat).into(), town))
                .collect(),
        }
    }

    pub fn find_covered_town_ids(&self, lines: &[LineString]) -> BTreeSet<i32> {
        lines
            .iter()
            .flat_map(|line| sample_line(&unwrap_line(line, 0.0)))
            .filter_map(|point| self.find_covered_town_id(point))
            .collect()
    }

    /// Returns the nearest of the towns whose radius contains `point`.
    fn find_covered_town_id(&self, point: Coord) -> Option<i32> {
        self.towns
            .find_within(point, self.max_radius_m)
            .filter_map(|town| {
                let distance_m = calculate_distance_m(point, (town.lng, town.lat).into());
                (distance_m <= town.radius_m.into()).then_some((distance_m, town.id))
            })
            .min_by(|a, b| a.0.total_cmp(&b.0).then(a.1.cmp(&b.1)))
            .map(|(_, id)| id)
    }
}
