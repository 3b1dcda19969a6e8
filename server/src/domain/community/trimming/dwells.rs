//! Finds where the walker stayed within 50 m of one position.

use geo::{Coord, Vector2DOps};

use super::timeline::TimedPoint;
use crate::domain::community::plane::{calculate_offset_m, translate_point};

pub const DWELL_RADIUS_M: f64 = 50.0;
/// Bounds the number of windows that contain one point, however dense the track.
const MIN_WINDOW_STEP_MS: i64 = 5_000;
const MIN_POINT_WEIGHT_MS: i64 = 100;

/// Returns the center of each dwell of `duration_ms`. A longer dwell can give several.
pub fn find_dwells(mut timeline: &[TimedPoint], duration_ms: i64) -> Vec<Coord> {
    let mut centers = Vec::new();
    while let Some(first_point) = timeline.first() {
        let last_index = find_index_at(timeline, first_point.earliest_arrival_ms + duration_ms);
        let Some(window) = timeline.get(..=last_index) else {
            break;
        };
        let next_index = if let Some(center) = find_dwell_center(window) {
            centers.push(center);
            last_index + 1
        } else {
            find_index_at(
                timeline,
                first_point.latest_departure_ms + MIN_WINDOW_STEP_MS,
            )
        };
        timeline = &timeline[next_index..];
    }
    centers
}

fn find_index_at(timeline: &[TimedPoint], time_ms: i64) -> usize {
    timeline.partition_point(|point| point.latest_departure_ms < time_ms)
}

/// Returns the time-weighted mean position of `window`, if every point is within 50 m of it.
fn find_dwell_center(window: &[TimedPoint]) -> Option<Coord> {
    let origin = window.first()?.position;
    let calculate_offset = |point: &TimedPoint| calculate_offset_m(origin, point.position);
    // A slow walker who crosses the circle is not dwelling in it.
    if calculate_offset(window.last()?).magnitude() > DWELL_RADIUS_M {
        return None;
    }

    let (mut weighted_sum, mut total_weight) = (Coord::zero(), 0.0);
    for point in window {
        let weight =
            (MIN_POINT_WEIGHT_MS + point.latest_departure_ms - point.earliest_arrival_ms) as f64;
        weighted_sum = weighted_sum + calculate_offset(point) * weight;
        total_weight += weight;
    }
    let center = weighted_sum / total_weight;
    window
        .iter()
        .all(|point| (calculate_offset(point) - center).magnitude() <= DWELL_RADIUS_M)
        .then(|| translate_point(origin, center.x, center.y))
}
