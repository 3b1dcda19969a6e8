//! Which of a walk's sections its groups may receive.

use geo::LineString;

use crate::domain::community::plane::sample_line;
use crate::domain::community::point_index::PointIndex;
use crate::domain::community::trimming::{Track, ZoneSet};

/// Covers the distance from a track to a far carriageway, and that between two samples.
const MAX_SAMPLE_DISTANCE_M: f64 = 75.0;

pub struct TrimmedRoute {
    zones: ZoneSet,
    samples: PointIndex<()>,
}

impl TrimmedRoute {
    pub fn new(track: &Track, zones: ZoneSet) -> Self {
        let lines = zones.clip_lines(&track.lines);
        let samples = lines.iter().flat_map(sample_line);
        Self {
            samples: samples.map(|sample| (sample, ())).collect(),
            zones,
        }
    }

    /// Returns whether a section of the untrimmed route is outside every zone, and beside a part
    /// of the route that trimming left.
    pub fn retains_section(&self, line: &LineString) -> bool {
        let is_near_route = |point| {
            let mut samples = self.samples.find_within(point, MAX_SAMPLE_DISTANCE_M);
            samples.next().is_some()
        };
        !self.zones.intersects_line(line) && sample_line(line).into_iter().any(is_near_route)
    }
}
