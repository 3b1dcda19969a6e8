use geo_types::LineString;
use glam::DVec3;
use itertools::Itertools;

use crate::cells::find_cells_in_radius;
use crate::geometry::{Curve, convert_to_coordinate, convert_to_point};
use crate::graph::MAX_SECTION_LENGTH_M;

/// The furthest that a track can lie from the road that it follows: a pavement plus GPS error.
pub(super) const MAX_ROAD_DISTANCE_M: f64 = 40.0;
pub(super) const SAMPLE_STEP_M: f64 = 10.0;
/// The route between two fixes that are further apart is unknown.
const MAX_FIX_DISTANCE_M: f64 = 100.0;

/// Walked lines, sampled at even steps.
pub struct Track {
    /// The samples of each stretch that has no gap in its fixes.
    pub(super) runs: Vec<Vec<DVec3>>,
}

impl Track {
    pub fn new(lines: &[LineString]) -> Self {
        let mut runs = Vec::new();
        for line in lines {
            let points = line.coords().copied().map(convert_to_point).collect_vec();
            let curves = points
                .chunk_by(|from, to| from.distance(*to) <= MAX_FIX_DISTANCE_M)
                .map(|run| Curve::new(run.to_vec()))
                .filter(|curve| curve.length_m() > 0.0);
            runs.extend(curves.map(|curve| curve.sample_points(SAMPLE_STEP_M)));
        }
        Self { runs }
    }

    /// Returns, in ascending order, the cells of every section that the track could follow.
    pub fn find_cells(&self) -> Vec<i64> {
        let radius_m = MAX_ROAD_DISTANCE_M + MAX_SECTION_LENGTH_M / 2.0;
        let samples = self.runs.iter().flatten();
        samples
            .flat_map(|&sample| find_cells_in_radius(convert_to_coordinate(sample), radius_m))
            .sorted_unstable()
            .dedup()
            .collect()
    }
}
