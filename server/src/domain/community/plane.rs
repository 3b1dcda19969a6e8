//! Local equirectangular approximations. In a `Coord`, `x` is longitude and `y` is latitude.

use geo::{Coord, LineString, Simplify};

use crate::domain::geometry::{EARTH_RADIUS_M, calculate_distance_m, encode_polyline};

/// The length of one degree of latitude.
pub const METERS_PER_DEGREE: f64 = EARTH_RADIUS_M * 1_f64.to_radians();
const SAMPLE_SPACING_M: f64 = 40.0;
/// Bounds the recursion depth and the quadratic worst case of Douglas-Peucker.
const SIMPLIFICATION_CHUNK_SIZE: usize = 500;

/// Maps `degrees` into [-180, 180].
pub fn wrap_longitude(degrees: f64) -> f64 {
    degrees - 360.0 * (degrees / 360.0).round_ties_even()
}

/// Returns the position of `point` in meters east (`x`) and north (`y`) of `origin`.
pub fn calculate_offset_m(origin: Coord, point: Coord) -> Coord {
    let east = wrap_longitude(point.x - origin.x) * origin.y.to_radians().cos();
    Coord::from((east, point.y - origin.y)) * METERS_PER_DEGREE
}

/// The inverse of [`calculate_offset_m`].
pub fn translate_point(origin: Coord, east_m: f64, north_m: f64) -> Coord {
    let east = east_m / METERS_PER_DEGREE / origin.y.to_radians().cos();
    Coord {
        x: wrap_longitude(origin.x + east),
        y: origin.y + north_m / METERS_PER_DEGREE,
    }
}

/// Shifts longitudes by whole turns, so that `line` starts within 180 degrees of
/// `reference_lng` and has no discontinuity at the antimeridian.
pub fn unwrap_line(line: &LineString, reference_lng: f64) -> LineString {
    line.coords()
        .scan(reference_lng, |lng, point| {
            *lng += wrap_longitude(point.x - *lng);
            Some(Coord {
                x: *lng,
                y: point.y,
            })
        })
        .collect()
}

/// Encodes `points` as a polyline, with longitudes wrapped into [-180, 180].
pub fn encode_points(points: impl IntoIterator<Item = Coord>) -> String {
    let wrapped_points = points.into_iter().map(|point| Coord {
        x: wrap_longitude(point.x),
        y: point.y,
    });
    encode_polyline(wrapped_points).expect("wrapped coordinates are in range")
}

/// Returns the vertices of `line`, and points between them at most 40 m apart.
/// Longitudes must be unwrapped.
pub fn sample_line(line: &LineString) -> Vec<Coord> {
    line.lines()
        .flat_map(|leg| {
            let step_count = (calculate_distance_m(leg.start, leg.end) / SAMPLE_SPACING_M).ceil();
            (0..step_count as u32)
                .map(move |step| leg.start + leg.delta() * (f64::from(step) / step_count))
        })
        .chain(line.0.last().copied())
        .collect()
}

/// Returns the ascending indices of the `points` that Douglas-Peucker simplification keeps.
pub fn find_simplified_indices(points: &[Coord], tolerance_m: f64) -> Vec<usize> {
    let mut indices = Vec::new();
    for (chunk_index, chunk) in points.chunks(SIMPLIFICATION_CHUNK_SIZE).enumerate() {
        let offsets_m: LineString = chunk
            .iter()
            .map(|&point| calculate_offset_m(chunk[0], point))
            .collect();
        let first_index = chunk_index * SIMPLIFICATION_CHUNK_SIZE;
        let chunk_indices = offsets_m.simplify_idx(tolerance_m);
        indices.extend(chunk_indices.iter().map(|index| first_index + index));
    }
    indices
}
