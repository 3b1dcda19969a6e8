//! The public geometry of a walk. All of it derives from the trimmed route.

use std::collections::BTreeSet;

use geo::{BoundingRect, LineString, MultiLineString};
use h3o::{CellIndex, LatLng};

use super::coverage::COVERAGE_RESOLUTION;
use super::plane::{find_simplified_indices, sample_line};
use super::trimming::ZoneSet;
use super::viewport::BoundingBox;
use crate::domain::geometry::calculate_length_m;

const MAX_DETAIL_POINT_COUNT: usize = 500;
const MAX_OVERVIEW_POINT_COUNT: usize = 40;
const INITIAL_TOLERANCE_M: f64 = 4.0;

#[derive(Debug)]
pub struct RouteShape {
    pub lines: Vec<LineString>,
    /// A coarser version of `lines`, for views that hold many routes.
    pub overview_lines: Vec<LineString>,
    pub bounds: BoundingBox,
    pub cells: BTreeSet<CellIndex>,
}

/// Returns `None` when no part of `track_lines` lies outside `zones`.
pub fn build_route_shape(track_lines: &[LineString], zones: &ZoneSet) -> Option<RouteShape> {
    let lines = simplify_route(zones.clip_lines(track_lines), zones, MAX_DETAIL_POINT_COUNT);
    Some(RouteShape {
        bounds: MultiLineString(lines.clone()).bounding_rect()?.into(),
        overview_lines: simplify_route(lines.clone(), zones, MAX_OVERVIEW_POINT_COUNT),
        cells: lines
            .iter()
            .flat_map(sample_line)
            .flat_map(|point| LatLng::new(point.y, point.x))
            .map(|point| point.to_cell(COVERAGE_RESOLUTION))
            .collect(),
        lines,
    })
}

/// Reduces `lines` to about `max_point_count` points. The result is trimmed again, because a
/// chord that replaces a curve around a zone can cross that zone.
fn simplify_route(
    lines: Vec<LineString>,
    zones: &ZoneSet,
    max_point_count: usize,
) -> Vec<LineString> {
    let max_line_count = max_point_count / 4;
    let mut lines = keep_longest_lines(lines, max_line_count);
    let mut tolerance_m = INITIAL_TOLERANCE_M;
    loop {
        lines = lines
            .iter()
            .map(|line| simplify_line(line, tolerance_m))
            .collect();
        if lines.iter().flatten().count() <= max_point_count {
            return keep_longest_lines(zones.clip_lines(&lines), max_line_count);
        }
        tolerance_m *= 1.5;
    }
}

fn keep_longest_lines(mut lines: Vec<LineString>, max_line_count: usize) -> Vec<LineString> {
    if lines.len() > max_line_count {
        lines.sort_by_cached_key(|line| -calculate_length_m(line) as i64);
        lines.truncate(max_line_count);
    }
    lines
}

fn simplify_line(line: &LineString, tolerance_m: f64) -> LineString {
    let indices = find_simplified_indices(&line.0, tolerance_m);
    indices.into_iter().map(|index| line[index]).collect()
}
