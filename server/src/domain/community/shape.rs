//! The public geometry of a walk. All of it derives from the trimmed route.

use std::collections::BTreeSet;

use geo::{BoundingRect, Coord, LineString, MultiLineString, Simplify};
use h3o::{CellIndex, LatLng};

use super::{
    coverage::COVERAGE_RESOLUTION,
    plane::{METERS_PER_DEGREE, unwrap_line},
    privacy::{PrivacyZone, trim_route},
    viewport::BoundingBox,
};
use crate::domain::geometry::{calculate_distance_m, calculate_length_m};

const MAX_DETAIL_POINT_COUNT: usize = 500;
const MAX_OVERVIEW_POINT_COUNT: usize = 40;
const INITIAL_TOLERANCE_M: f64 = 4.0;
/// Bounds the recursion depth and the quadratic worst case of Douglas-Peucker.
const SIMPLIFICATION_CHUNK_SIZE: usize = 500;
const SAMPLE_SPACING_M: f64 = 40.0;
/// The limit of the map projection. Planar trimming is also inaccurate nearer to the poles.
const MAX_LATITUDE: f64 = 85.06;

#[derive(Debug)]
pub struct RouteShape {
    pub lines: Vec<LineString>,
    /// A coarser version of `lines`, for views that hold many routes.
    pub overview_lines: Vec<LineString>,
    pub bounds: BoundingBox,
    pub samples: Vec<Coord>,
    pub cells: BTreeSet<CellIndex>,
}

/// Returns `None` when no part of `route` lies outside `zones`.
pub fn build_route_shape(route: &[LineString], zones: &[PrivacyZone]) -> Option<RouteShape> {
    let reference_lng = route.iter().flatten().next()?.x;
    let unwrapped_lines: Vec<_> = route
        .iter()
        .filter(|line| line.coords().all(|point| point.y.abs() <= MAX_LATITUDE))
        .map(|line| unwrap_line(line, reference_lng))
        .collect();

    let lines = simplify_route(
        trim_route(&unwrapped_lines, zones),
        zones,
        MAX_DETAIL_POINT_COUNT,
    );
    let samples: Vec<_> = lines.iter().flat_map(sample_line).collect();
    Some(RouteShape {
        bounds: MultiLineString(lines.clone()).bounding_rect()?.into(),
        overview_lines: simplify_route(lines.clone(), zones, MAX_OVERVIEW_POINT_COUNT),
        cells: samples
            .iter()
            .flat_map(|point| LatLng::new(point.y, point.x))
            .map(|point| point.to_cell(COVERAGE_RESOLUTION))
            .collect(),
        samples,
        lines,
    })
}

/// Reduces `lines` to about `max_point_count` points. The result is trimmed again, because a
/// chord that replaces a curve around a zone can cross that zone.
fn simplify_route(
    lines: Vec<LineString>,
    zones: &[PrivacyZone],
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
            return keep_longest_lines(trim_route(&lines, zones), max_line_count);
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
    line.0
        .chunks(SIMPLIFICATION_CHUNK_SIZE)
        .flat_map(|chunk| {
            let lng_scale = chunk[0].y.to_radians().cos();
            let projected: LineString = chunk
                .iter()
                .map(|point| (point.x * lng_scale, point.y))
                .collect();
            let indices = projected.simplify_idx(tolerance_m / METERS_PER_DEGREE);
            indices.into_iter().map(|index| chunk[index])
        })
        .collect()
}

/// Returns the vertices of `line`, and points between them at most 40 m apart.
fn sample_line(line: &LineString) -> impl Iterator<Item = Coord> {
    line.lines()
        .flat_map(|leg| {
            let step_count = (calculate_distance_m(leg.start, leg.end) / SAMPLE_SPACING_M).ceil();
            (0..step_count as u32)
                .map(move |step| leg.start + leg.delta() * (f64::from(step) / step_count))
        })
        .chain(line.0.last().copied())
}
